import type {
    Action,
    Charter,
    ConversationProfile,
    ConversationSettings,
    Ending,
    Listing,
    ReportReason,
    Right,
} from "@ems/protocol";

import type { Invites, Roles, Subscribers } from "../charters/types.ts";
import type { ReadonlyStore } from "../support/store.ts";
import type { SentContent } from "../timeline/content.ts";
import type { Message } from "../timeline/messages.ts";

export interface Channel extends Pick<
    Charter,
    "history" | "id" | "profile" | "settings" | "visibility"
> {
    adminCount: number;
    /** Whether you may do this now: `can({ type: "post" })`. Only leaving, unless you are a member. */
    can: (action: Action) => boolean;
    /** Whether a link is neither revoked nor expired. Even a used-up one may still carry the key. */
    hasLinks: boolean;
    memberCount: number;
    /** Yours. A post is your own if this is its `authorId`. */
    memberKey: string;
    ownership: "offered-to-another" | "offered-to-you" | undefined;
    /** In the order of the feed. `timeline.find` gives each post. */
    pinnedIds: readonly string[];
    /** Set while seats get new keys and posts wait. Only a manager's device knows the numbers. */
    rekeying: undefined | { done: number; total: number };
    /** Join requests that wait, for a manager. */
    requests: number;
    rights: readonly Right[];
    role: "admin" | "owner" | "subscriber";
    /** A public channel's link, to share or show as a QR code. */
    shareUrl: string | undefined;
    /** An ended channel stays, to say why, until `leave` removes it from the device. */
    standing: "member" | "requested" | Ending;
}

/** Of a group too, since a link does not say which it leads to. */
export interface ChannelPreview extends Pick<
    Charter,
    "history" | "id" | "kind" | "profile" | "settings" | "visibility"
> {
    memberCount: number;
    /** Joining makes a request. */
    needsApproval: boolean;
    /** The newest, oldest first. None if the channel is private or its history is `new-posts`. */
    posts: Message[];
    shareUrl: string | undefined;
}

/**
 * A channel is also a conversation in the `timeline`, which pages, searches, marks read, mutes,
 * keeps drafts, and retries or discards a post that failed. Its posts are messages with a `post`.
 */
export interface Channels {
    /** Resolves with its id. Rejects with `handle_taken`, or `bad_request` naming the field. */
    create(channel: NewChannel): Promise<string>;
    /** For everyone, and for good. */
    delete(channelId: string): Promise<void>;
    /** Public channels and groups, the largest first. With no query, the popular ones. */
    discover(
        query: string,
        offset?: number,
    ): Promise<{ listings: Listing[]; more: boolean }>;
    invites: Invites;
    /** For checking as one types. People and channels share their handles. */
    isHandleFree(handle: string): Promise<boolean>;
    /** Takes what `preview` takes, and rejects as it does. Joining twice is harmless. */
    join(
        idOrLink: string,
    ): Promise<{ id: string; standing: "member" | "requested" }>;
    /** Also resigns as an admin, takes back a request, or clears away an ended channel. */
    leave(channelId: string): Promise<void>;
    posts: Posts;
    /**
     * Takes a public channel's id, or text that holds a link. Rejects with `link_invalid`,
     * `other_server`, `invite_expired`, `invite_used_up`, `invite_revoked`, `banned`, `taken_down`
     * or `not_found`.
     */
    preview(idOrLink: string): Promise<ChannelPreview>;
    /** Fetches what is new now. Everything but the subscriber count also arrives by itself. */
    refresh(channelId: string): Promise<void>;
    report(
        channelId: string,
        reason: ReportReason,
        note: string,
    ): Promise<void>;
    roles: Roles;
    setProfile(
        channelId: string,
        change: Partial<ConversationProfile>,
    ): Promise<void>;
    setSettings(
        channelId: string,
        change: Partial<ConversationSettings>,
    ): Promise<void>;
    /** Every channel on this device. A `Channel` keeps its identity until it changes. */
    state: ReadonlyStore<{ byId: ReadonlyMap<string, Channel> }>;
    subscribers: Subscribers;
    /** Call while a channel's feed is on screen. Its totals are live until `close`. */
    watch(channelId: string): ChannelWatch;
}

export interface ChannelWatch {
    close(): void;
    /** These posts are on screen: counts the view once, and fetches their totals. Call it freely. */
    show(postIds: readonly string[]): void;
}

export interface NewChannel
    extends ConversationProfile, Pick<Charter, "history" | "visibility"> {}

export interface PostDetails {
    /** Only if the channel showed authors when it was posted. */
    authorName?: string | undefined;
    /** Its place in its author's chain of records. */
    chainLength?: number;
    editedAt?: number;
    nonce: string;
    pinned?: boolean;
    /** A reaction that waits in the outbox. `postReactions` already counts it. */
    queuedReaction?: undefined | { emoji: null | string };
    reactionKey?: Uint8Array | undefined;
    /** By this device's clock. `sentAt` is the relay's word. */
    receivedAt?: number;
    revision: number;
    silent: boolean;
    /** As the relay last gave them. Show `postReactions` instead of `mine` and `reactions`. */
    tally: {
        mine: null | string;
        reactions: { count: number; emoji: string }[];
        views: number;
    };
    viewed?: boolean;
}

export interface PostOptions {
    /** Subscribers get no notification. */
    silent?: boolean;
}

/** Posts and reactions queue offline. Edits, deletions and pins need the network, and say so. */
export interface Posts {
    delete(channelId: string, postId: string): Promise<void>;
    /** Replaces the text, or an attachment's caption. */
    edit(channelId: string, postId: string, text: string): Promise<void>;
    pin(channelId: string, postId: string, pinned: boolean): Promise<void>;
    /** Replaces your reaction; null takes it back. Rejects with `reactions_closed`. */
    react(
        channelId: string,
        postId: string,
        emoji: null | string,
    ): Promise<void>;
    /** Resolves, with the post's id, once it is safely queued. */
    send(
        channelId: string,
        content: SentContent,
        options?: PostOptions,
    ): Promise<string>;
    /** As `send`, and clears the draft. Markup such as `**bold**` stays in the text. */
    sendText(
        channelId: string,
        text: string,
        options?: PostOptions,
    ): Promise<string>;
}
