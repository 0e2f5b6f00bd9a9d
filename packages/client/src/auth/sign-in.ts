import type { RouteOutput, SignInAddress } from "@ems/protocol";

import { authRoutes, botRoutes, parseInput, SECOND_MS } from "@ems/protocol";

import type { DeviceServices } from "../core.ts";
import type { Login } from "./logins.ts";

import { requestRoute } from "../network/request.ts";
import { serverAddressSchema } from "./server-address.ts";

export type CodeDelivery = RouteOutput<typeof authRoutes.requestCode>;

export interface SignIn {
    /** For the bot service, which holds the server's `EMS_BOT_TOKEN`. It replaces any login. */
    asBot(serverUrl: string, id: string, token: string): Promise<void>;
    chooseServer(typedAddress: string): Promise<void>;
    /** How the chosen server can send codes. It also shows that the server is there. */
    methods(): Promise<RouteOutput<typeof authRoutes.signInMethods>>;
    requestCode(address: SignInAddress, locale?: string): Promise<CodeDelivery>;
    /** The chats and keys stay, for the next sign-in. */
    signOut(): Promise<void>;
    /** Then follow `account.state`. */
    verifyCode(address: SignInAddress, code: string): Promise<void>;
}

export function createSignIn({ http, logins }: DeviceServices): SignIn {
    return {
        async asBot(serverUrl, id, token) {
            const server = { serverUrl, timeoutMs: 15 * SECOND_MS };
            const tokens = await requestRoute(server, botRoutes.signIn, {
                id,
                token,
            });
            await logins.replace({ ...tokens, serverUrl });
        },
        chooseServer: async (typedAddress) =>
            logins.chooseServer(parseInput(serverAddressSchema, typedAddress)),
        methods: () => http.call(authRoutes.signInMethods, {}),
        requestCode: (address, locale) =>
            http.call(authRoutes.requestCode, { ...address, locale }),
        async signOut() {
            // Signing out works offline too: the tokens are then forgotten here, and expire there.
            await http.call(authRoutes.signOut, {}).catch(() => undefined);
            await logins.replace(undefined);
        },
        async verifyCode(address, code) {
            const { serverUrl } = logins.state.getState();
            const tokens = await http.call(authRoutes.verifyCode, {
                ...address,
                code,
            });
            await logins.replace({ ...tokens, serverUrl });
        },
    };
}

/** Ends a login that the device has already forgotten. Its access token may have expired. */
export async function revokeLogin(
    { refreshToken, serverUrl }: Login,
    timeoutMs: number,
): Promise<void> {
    const server = { serverUrl, timeoutMs };
    const tokens = await requestRoute(server, authRoutes.refresh, {
        refreshToken,
    });
    await requestRoute({ ...server, ...tokens }, authRoutes.signOut, {});
}
