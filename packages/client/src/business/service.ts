import { botRoutes, SECOND_MS } from "@ems/protocol";

import { requestRoute } from "../network/request.ts";

/** Every bot on a server, for the service that holds its `EMS_BOT_TOKEN`. */
export async function listBots(
    serverUrl: string,
    token: string,
): Promise<string[]> {
    const server = { serverUrl, timeoutMs: 15 * SECOND_MS };
    return (await requestRoute(server, botRoutes.list, { token })).botIds;
}
