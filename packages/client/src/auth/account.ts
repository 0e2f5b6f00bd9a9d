import type { KeyPair } from "@ems/crypto";
import type { HeldRole } from "@ems/protocol";

import { equalBytes, readRecoveryCode, signingKeyPair } from "@ems/crypto";
import { charterRoutes, ProtocolError } from "@ems/protocol";
import { createStore } from "zustand/vanilla";

import type { Core } from "../core.ts";
import type { Directory } from "../devices/directory.ts";
import type { PublishedAccount } from "../devices/enrolment.ts";
import type { FailureCode } from "../errors.ts";
import type { OwnProfile } from "../profiles/own-profile.ts";
import type { ReadonlyStore } from "../support/store.ts";
import type { Login } from "./logins.ts";

import { requestAccountKey } from "../devices/approval.ts";
import { enrol, fetchPublishedAccount, resume } from "../devices/enrolment.ts";
import { ClientError, failureCode } from "../errors.ts";
import { formerKeyOf } from "../holds/holds.ts";
import { createSerial } from "../support/serial.ts";

/** The way from a sign-in code to a working device. */
export interface Account {
    /** Takes the next step that needs nothing from the user. Call it to retry from `stalled`. */
    advance(): Promise<void>;
    /**
     * From `needs-key`: waits for another device, and calls `showCode` when it has answered. That
     * resolves once the user has seen the other device accept the code: until then, whoever
     * answered may be the relay, offering an account key of its own.
     */
    requestApproval(
        showCode: (code: string) => Promise<void>,
        signal?: AbortSignal,
    ): Promise<void>;
    restoreWithRecoveryCode(code: string): Promise<void>;
    /** What `startFresh` would cost. */
    roles(): Promise<HeldRole[]>;
    /** From `needs-key`: makes a new account key, and signs every other device out. */
    startFresh(): Promise<void>;
    state: ReadonlyStore<AccountState>;
    /** From `needs-key`, during a hold: puts the former key back, and signs out whoever replaced it. */
    takeBack(formerCode?: string): Promise<void>;
}

export type AccountState =
    | { holdsChats: boolean; stage: "signed-out" }
    | { reason: FailureCode; stage: "stalled" }
    /** The account has a key that this device lacks. */
    | { stage: "needs-key" }
    /** Save a name and handle with `profile.change`. */
    | { stage: "needs-profile" }
    /** This device holds someone else's chats: erase it, or sign out. */
    | { stage: "other-account" }
    | { stage: "ready"; userId: string }
    | { stage: "working" };

export function createAccount(
    core: Core,
    directory: Directory,
    profile: OwnProfile,
): Account {
    const { crypto, identity, lifetime, logins } = core;
    const state = createStore<AccountState>(
        () => knownOffline() ?? { stage: "working" },
    );
    const inTurn = createSerial();

    function knownOffline(): AccountState | undefined {
        const { login } = logins.state.getState();
        const own = identity.find();
        if (!login) return { holdsChats: !!own, stage: "signed-out" };
        if (own && own.userId !== login.userId)
            return { stage: "other-account" };
        if (own && own.deviceId === login.deviceId) {
            return { stage: "ready", userId: own.userId };
        }
        return undefined;
    }

    function currentLogin(): Login {
        const { login } = logins.state.getState();
        if (login) return login;
        throw new ProtocolError("unauthorized", "Signed out");
    }

    async function join(
        login: Login,
        account: KeyPair,
        published: PublishedAccount | undefined,
    ): Promise<void> {
        let own = identity.find();
        const isListed = published?.list.devices.some(
            ({ id }) => id === own?.deviceId,
        );
        if (own && isListed && holds(own.account, published)) {
            await resume(core, login, own);
        } else {
            own = await enrol(core, login, account, published);
        }
        await logins.update(login.loginId, { deviceId: own.deviceId });
    }

    async function askServer(login: Login): Promise<AccountState> {
        // Tied to keys that are no longer here, so it cannot be tied to new ones.
        if (login.deviceId) await logins.update(login.loginId, undefined);
        const [{ handle }, published] = await Promise.all([
            profile.fetch(),
            fetchPublishedAccount(core, directory, login.userId),
        ]);
        if (handle === null) return { stage: "needs-profile" };
        const account = identity.find()?.account ?? signingKeyPair(crypto);
        if (published && !holds(account, published))
            return { stage: "needs-key" };
        await join(login, account, published);
        return { stage: "working" };
    }

    function show(next: AccountState): void {
        state.setState(knownOffline() ?? next, true);
    }

    const advance = (): Promise<void> =>
        inTurn(async () => {
            show({ stage: "working" });
            if (knownOffline()) return;
            try {
                show(await askServer(currentLogin()));
            } catch (error) {
                show({ reason: failureCode(error), stage: "stalled" });
            }
        });

    /** With no secret, starts fresh. */
    const adoptKey = (secretKey?: Uint8Array): Promise<void> =>
        inTurn(async () => {
            if (knownOffline()) return;
            const login = currentLogin();
            const published = await fetchPublishedAccount(
                core,
                directory,
                login.userId,
            );
            const account = signingKeyPair(crypto, secretKey);
            if (secretKey && !holds(account, published)) {
                throw new ClientError("recovery_code_wrong");
            }
            await join(login, account, published);
        });

    lifetime.onEnd(
        logins.state.subscribe(({ login }, { login: before }) => {
            const isNew =
                login?.loginId !== before?.loginId ||
                login?.deviceId !== before?.deviceId;
            if (!isNew) return;
            show({ stage: "working" });
            lifetime.background(advance);
        }),
    );
    profile.state.subscribe(({ account }) => {
        if (account?.handle && state.getState().stage === "needs-profile") {
            lifetime.background(advance);
        }
    });
    lifetime.background(advance);

    return {
        advance,
        async requestApproval(showCode, signal) {
            const { userId } = currentLogin();
            let accepted: Promise<void> | undefined;
            const secretKey = await requestAccountKey(
                core,
                userId,
                (code) => {
                    accepted = showCode(code);
                },
                signal,
            );
            await accepted;
            await adoptKey(secretKey);
        },
        async restoreWithRecoveryCode(code) {
            const secretKey = readRecoveryCode(crypto, code);
            if (!secretKey) throw new ClientError("recovery_code_mistyped");
            await adoptKey(secretKey);
        },
        roles: async () =>
            (await core.http.call(charterRoutes.ownRoles, {})).roles,
        startFresh: () => adoptKey(),
        state,
        takeBack: (formerCode) =>
            inTurn(async () => {
                if (knownOffline()) return;
                const login = currentLogin();
                const account = await formerKeyOf(core, formerCode);
                const published = await fetchPublishedAccount(
                    core,
                    directory,
                    login.userId,
                );
                await join(login, account, published);
            }),
    };
}

function holds(
    account: KeyPair,
    published: PublishedAccount | undefined,
): boolean {
    return !!published && equalBytes(account.publicKey, published.accountKey);
}
