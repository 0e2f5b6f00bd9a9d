import type { Tokens } from "@ems/protocol";

import { createStore } from "zustand/vanilla";

import type { Platform } from "../platform.ts";
import type { ReadonlyStore } from "../support/store.ts";

import { createSerial } from "../support/serial.ts";

const LOGIN_KEY = "login.v1";
const SERVER_KEY = "server.v1";

/** Kept outside the data key, so that a locked app can still hear that something arrived. */
export interface Login extends Tokens {
    /** Set once the server has tied this login to the device. */
    deviceId?: string;
    /** The tokens go to this server and no other. */
    serverUrl: string;
}

export interface Logins {
    /** Takes effect only while signed out. */
    chooseServer(serverUrl: string): Promise<void>;
    load(): Promise<void>;
    replace(login: Login | undefined): Promise<void>;
    state: ReadonlyStore<{ login: Login | undefined; serverUrl: string }>;
    /** Does nothing if that login has ended meanwhile. `undefined` ends it. */
    update(loginId: string, change: Partial<Login> | undefined): Promise<void>;
}

export function createLogins(
    { preferences, secrets }: Platform,
    defaultServerUrl: string,
): Logins {
    const state = createStore(() => ({
        login: undefined as Login | undefined,
        serverUrl: defaultServerUrl,
    }));
    const inTurn = createSerial();

    async function save(login: Login | undefined): Promise<void> {
        if (login) await secrets.set(LOGIN_KEY, JSON.stringify(login));
        else await secrets.delete(LOGIN_KEY);
        state.setState({ login, ...(login && { serverUrl: login.serverUrl }) });
    }

    return {
        chooseServer: (serverUrl) =>
            inTurn(async () => {
                if (state.getState().login) return;
                await preferences.set(SERVER_KEY, serverUrl);
                state.setState({ serverUrl });
            }),
        load: () =>
            inTurn(async () => {
                const stored = await secrets.get(LOGIN_KEY);
                const login = stored
                    ? (JSON.parse(stored) as Login)
                    : undefined;
                const serverUrl =
                    login?.serverUrl ??
                    (await preferences.get(SERVER_KEY)) ??
                    defaultServerUrl;
                state.setState({ login, serverUrl });
            }),
        replace: (login) => inTurn(() => save(login)),
        state,
        update: (loginId, change) =>
            inTurn(async () => {
                const { login } = state.getState();
                if (login?.loginId !== loginId) return;
                await save(change && { ...login, ...change });
            }),
    };
}
