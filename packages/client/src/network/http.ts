import type { Route, RouteInput, RouteOutput } from "@ems/protocol";

import { authRoutes, ProtocolError } from "@ems/protocol";

import type { Login, Logins } from "../auth/logins.ts";

import { failureCode } from "../errors.ts";
import { requestRoute } from "./request.ts";

export interface Http {
    /** Runs `attempt` with the current login. A 401 gets one refresh, and then signs out. */
    authorized<T>(attempt: (login: Login) => Promise<T>): Promise<T>;
    call<R extends Route>(
        route: R,
        input: RouteInput<R>,
    ): Promise<RouteOutput<R>>;
    url(path: string): string;
}

export function createHttp(logins: Logins, timeoutMs: number): Http {
    let refreshing: Promise<void> | undefined;

    const serverUrl = (): string => logins.state.getState().serverUrl;

    function currentLogin(loginId?: string): Login {
        const { login } = logins.state.getState();
        if (login && (loginId ?? login.loginId) === login.loginId) return login;
        throw new ProtocolError("unauthorized", "Signed out");
    }

    async function refresh(login: Login): Promise<void> {
        const tokens = await requestRoute(
            { serverUrl: login.serverUrl, timeoutMs },
            authRoutes.refresh,
            { refreshToken: login.refreshToken },
        );
        await logins.update(login.loginId, tokens);
    }

    /** Requests that met the same stale token share one refresh, even if they come back late. */
    async function renewed(stale: Login): Promise<Login> {
        if (currentLogin(stale.loginId).accessToken === stale.accessToken) {
            refreshing ??= refresh(stale).finally(() => {
                refreshing = undefined;
            });
            await refreshing;
        }
        return currentLogin(stale.loginId);
    }

    async function authorized<T>(
        attempt: (login: Login) => Promise<T>,
    ): Promise<T> {
        const login = currentLogin();
        try {
            return await attempt(login);
        } catch (error) {
            if (failureCode(error) !== "unauthorized") throw error;
        }
        try {
            return await attempt(await renewed(login));
        } catch (error) {
            if (failureCode(error) === "unauthorized") {
                await logins.update(login.loginId, undefined);
            }
            throw error;
        }
    }

    return {
        authorized,
        call: (route, input) =>
            route.access === "anyone"
                ? requestRoute(
                      { serverUrl: serverUrl(), timeoutMs },
                      route,
                      input,
                  )
                : authorized((login) =>
                      requestRoute({ ...login, timeoutMs }, route, input),
                  ),
        url: (path) => serverUrl() + path,
    };
}
