import type { OwnAccount, Profile, ProfileChange } from "@ems/protocol";

import {
    AVATAR_PATH,
    LIMITS,
    profileRoutes,
    ProtocolError,
} from "@ems/protocol";
import { createStore } from "zustand/vanilla";

import type { Core } from "../core.ts";
import type { Subscribe } from "../support/emitter.ts";
import type { ReadonlyStore } from "../support/store.ts";
import type { ReceiptsChoice } from "./receipts-choice.ts";

import { defineSingleRecord } from "../storage/records.ts";
import { createEmitter } from "../support/emitter.ts";
import { createSerial } from "../support/serial.ts";

/** Your own account and settings: the server's copy, kept here for use offline. */
export interface OwnProfile {
    avatarUrl(avatarId: string): string;
    change(change: ProfileChange): Promise<void>;
    fetch(): Promise<OwnAccount>;
    isHandleFree(handle: string): Promise<boolean>;
    /** The profile, blocks, devices or approvals may have changed on another device. */
    onRemoteChange: Subscribe<void>;
    setBlocked(userId: string, blocked: boolean): Promise<void>;
    state: ReadonlyStore<OwnProfileState>;
    /** Resolves with the id to save in a profile or a conversation. */
    uploadAvatar(image: Uint8Array): Promise<string>;
}

export interface OwnProfileState {
    account?: OwnAccount;
    blocked: Profile[];
}

const stored = defineSingleRecord<OwnProfileState>("own-profile");

export async function loadOwnProfile(
    core: Core,
    receipts: ReceiptsChoice,
): Promise<OwnProfile> {
    const { connection, http, lifetime, storage } = core;
    const saved = await storage.read((reader) => stored.get(reader));
    let relayed = saved ?? { blocked: [] };
    /** The relay can turn read receipts off, but only the user can turn them back on. */
    const trusted = (): OwnProfileState =>
        relayed.account && !receipts.state.getState().on
            ? {
                  ...relayed,
                  account: { ...relayed.account, readReceipts: false },
              }
            : relayed;
    const state = createStore(trusted);
    receipts.state.subscribe(() => {
        state.setState(trusted());
    });
    const remoteChange = createEmitter();
    // In turn, so that a slow read never overwrites a later change.
    const inTurn = createSerial();

    const keep = <Part extends Partial<OwnProfileState>>(
        request: () => Promise<Part>,
    ): Promise<Part> =>
        inTurn(async () => {
            const part = await request();
            await storage.write((tx) =>
                stored.put(tx, { ...relayed, ...part }),
            );
            relayed = { ...relayed, ...part };
            state.setState(trusted());
            return part;
        });

    const fetchAccount = () =>
        keep(async () => ({ account: await http.call(profileRoutes.me, {}) }));
    const fetchBlocked = () =>
        keep(async () => {
            const { profiles } = await http.call(profileRoutes.blocked, {});
            return { blocked: profiles };
        });

    const sync = lifetime.coalesce(async () => {
        remoteChange.emit();
        await fetchAccount();
        await fetchBlocked();
    });
    lifetime.onEnd(connection.onOpen(sync));
    lifetime.onEnd(
        connection.onEvent(({ type }) => {
            if (type === "account.changed") sync();
        }),
    );

    return {
        avatarUrl: (avatarId) =>
            http.url(AVATAR_PATH.replace(":avatarId", avatarId)),
        async change(change) {
            await keep(async () => ({
                account: await http.call(profileRoutes.changeProfile, change),
            }));
            if (change.readReceipts !== undefined)
                await receipts.choose(change.readReceipts);
        },
        fetch: async () => (await fetchAccount()).account,
        isHandleFree: async (handle) =>
            (await http.call(profileRoutes.checkHandle, { handle })).available,
        onRemoteChange: remoteChange.on,
        async setBlocked(userId, blocked) {
            const route = blocked ? profileRoutes.block : profileRoutes.unblock;
            await http.call(route, { userId });
            await fetchBlocked();
        },
        state,
        async uploadAvatar(image) {
            if (image.length > LIMITS.avatarBytes) {
                throw new ProtocolError(
                    "too_large",
                    "The picture is over 512 KiB",
                );
            }
            return (await http.call(profileRoutes.uploadAvatar, { image }))
                .avatarId;
        },
    };
}
