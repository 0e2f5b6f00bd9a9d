import type {
    Action,
    Charter,
    ConversationProfile,
    Ending,
    Profile,
    Right,
} from "@ems/protocol";

import type {
    Invites,
    KeyConsent,
    Roles,
    Subscribers,
} from "../charters/types.ts";
import type { ReadonlyStore } from "../support/store.ts";

export interface Group extends Pick<Charter, "id" | "profile" | "visibility"> {
    /** Whether you may do this now. Only leaving, unless you are a member. */
    can: (action: Action) => boolean;
    /** Set while this device gives its key to many devices, which its next message waits for. */
    handout: undefined | { done: number; total: number };
    memberCount: number;
    memberKey: string;
    /** Whether you may delete other people's messages, and set the burn default. */
    moderates: boolean;
    ownership: "offered-to-another" | "offered-to-you" | undefined;
    /** Join requests that wait, for a manager. */
    requests: number;
    rights: readonly Right[];
    role: "admin" | "member" | "owner";
    /** A public group's link, to share or show as a QR code. */
    shareUrl: string | undefined;
    /** An ended group keeps its messages until `leave` removes it from the device. */
    standing: "member" | "requested" | Ending;
}

/** Removing a member of a private group always closes its open links. */
export interface GroupMembers extends Subscribers {
    /** All or none. Rejects with `group_full`. */
    add(
        groupId: string,
        userIds: readonly string[],
        consent?: KeyConsent,
    ): Promise<void>;
    /** By the relay's word. */
    includes(groupId: string, userId: string): Promise<boolean>;
}

/** A group is also a conversation in the `timeline`, and `chats` writes to it. */
export interface Groups {
    /** The names and pictures of those who wrote something. `load` brings one into `state`. */
    authors: {
        load(userId: string): void;
        state: ReadonlyStore<{ byId: ReadonlyMap<string, Profile> }>;
    };
    /** Resolves with its id. Rejects with `handle_taken`, or `bad_request` naming the field. */
    create(group: NewGroup): Promise<string>;
    /** For everyone, and for good. */
    delete(groupId: string): Promise<void>;
    invites: Invites;
    /** Takes a public group's id, or text that holds a link. Rejects with `group_full`. */
    join(
        idOrLink: string,
    ): Promise<{ id: string; standing: "member" | "requested" }>;
    /** Also resigns as an admin, takes back a request, or clears away an ended group. */
    leave(groupId: string): Promise<void>;
    members: GroupMembers;

    /** An author's name and picture. It needs no network once a message of theirs has arrived. */
    profileOf(userId: string): Promise<Profile>;
    /** Fetches what is new now. Everything but a large group's member count also arrives by itself. */
    refresh(groupId: string): Promise<void>;
    roles: Roles;
    setProfile(
        groupId: string,
        change: Partial<ConversationProfile>,
    ): Promise<void>;
    /** Every group on this device. A `Group` keeps its identity until it changes. */
    state: ReadonlyStore<{ byId: ReadonlyMap<string, Group> }>;
}

export interface NewGroup
    extends ConversationProfile, Pick<Charter, "visibility"> {}
