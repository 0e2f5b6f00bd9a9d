import type {
    ConversationProfile,
    ConversationSettings,
    Deed,
    InviteStatus,
    Profile,
    Right,
} from "@ems/protocol";

/* What channels and groups have in common. All of it needs the network, and rejects with a code. */

export interface AdminSummary {
    /** They have been offered the ownership. */
    isHeir: boolean;
    isOwner: boolean;
    isYou: boolean;
    memberKey: string;
    /** Null once the account is deleted. */
    profile: null | Profile;
    rights: readonly Right[];
}

export interface InviteLink {
    approval: boolean;
    createdAt: number;
    expiresAt: null | number;
    key: string;
    maxUses: null | number;
    name: string;
    status: InviteStatus;
    /** To copy or show as a QR code. Only the admin who made a link has it, while it is active. */
    url: string | undefined;
    uses: number;
}

export interface Invites {
    create(conversationId: string, terms: InviteTerms): Promise<InviteLink>;
    /** Active links first, then ended ones; the newest first in each. */
    list(conversationId: string): Promise<InviteLink[]>;
    revoke(conversationId: string, key: string): Promise<void>;
}

export interface InviteTerms {
    approval: boolean;
    expiresAt: null | number;
    maxUses: null | number;
    name: string;
}

/** Without this, an action on someone whose key changed rejects with `safety_number_changed`. */
export interface KeyConsent {
    acceptNewKey?: boolean;
}

export type LogEvent =
    | Pick<Deed, "postId" | "subject" | "type">
    | { changed: Partial<ConversationProfile>; name: string; type: "profile" }
    | { changed: Partial<ConversationSettings>; type: "settings" }
    /** Only what differs from before. */
    | { heir: null | Profile; type: "offer" }
    | { name: string; type: "found" }
    /** No rights: dismissed as an admin. */
    | { rights: readonly Right[]; subject: null | Profile; type: "role" }
    | { type: "accept" | "link" | "rekey" | "revoke" | "withdraw" };

export interface LogLine {
    /** Null once the account is deleted. */
    actor: null | Profile;
    at: number;
    event: LogEvent;
    id: string;
}

export interface LogPage {
    /** Newest first. */
    lines: LogLine[];
    next: undefined | { at: number; deed: number };
}

export interface MemberPage {
    members: MemberSummary[];
    next: string | undefined;
}

export interface MemberQuery {
    /** The `next` of the page before. */
    after?: string | undefined;
    /** Part of a name or handle. */
    query?: string | undefined;
    standing: "banned" | "member" | "requested";
}

export interface MemberSummary {
    /** Added to a group, and not online since. Until then they cannot be given a role. */
    awaited?: boolean;
    isOwner: boolean;
    memberKey: string;
    /** They asked to come back after "Start fresh", so their safety number has changed. */
    newKey: boolean;
    profile: Profile;
    /** None for an ordinary member. */
    rights: readonly Right[];
    /** When they joined, asked or were banned. */
    since: number;
}

export interface RemoveOptions {
    ban?: boolean;
    /** By default a private channel's open links come to need approval, or they could walk back in. */
    keepLinksOpen?: boolean;
}

export interface Roles {
    acceptOwnership(conversationId: string): Promise<void>;
    /** For any admin. The owner comes first. */
    admins(conversationId: string): Promise<AdminSummary[]>;
    /** Gives a member these rights, in place of any that they have. */
    appoint(
        conversationId: string,
        userId: string,
        rights: readonly Right[],
        consent?: KeyConsent,
    ): Promise<void>;
    /** The member with this exact handle, for an admin who may appoint and not list. Else `not_found`. */
    findMember(conversationId: string, handle: string): Promise<MemberSummary>;
    /** Who did what, for any admin. */
    log(conversationId: string, from?: LogPage["next"]): Promise<LogPage>;
    /** Makes the member an admin with every right at once, and the owner when they accept. */
    offerOwnership(
        conversationId: string,
        userId: string,
        consent?: KeyConsent,
    ): Promise<void>;
    /** Changes an admin's rights. None dismisses them; on yourself, that resigns. */
    setRights(
        conversationId: string,
        admin: Pick<AdminSummary, "memberKey" | "profile">,
        rights: readonly Right[],
        consent?: KeyConsent,
    ): Promise<void>;
    /** The owner takes the offer back, or the heir declines it. */
    withdrawOffer(conversationId: string): Promise<void>;
}

/** For managers, except that anyone in a group may list its members. */
export interface Subscribers {
    approve(
        conversationId: string,
        userId: string,
        consent?: KeyConsent,
    ): Promise<void>;
    decline(
        conversationId: string,
        userId: string,
        options?: Pick<RemoveOptions, "ban">,
    ): Promise<void>;
    /** Subscribers, join requests or bans. */
    list(conversationId: string, query: MemberQuery): Promise<MemberPage>;
    /** Calls back, with the conversation's id, when its lists or links may have changed. */
    onChange(listener: (conversationId: string) => void): () => void;
    /**
     * Dismisses an admin first. A private channel has a new key when it resolves; after a former
     * manager that takes longer, and `Channel.rekeying` shows the progress.
     */
    remove(
        conversationId: string,
        userId: string,
        options?: RemoveOptions,
    ): Promise<void>;
    unban(conversationId: string, userId: string): Promise<void>;
}
