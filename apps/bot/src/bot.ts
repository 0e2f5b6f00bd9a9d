import { createClient } from "@ems/client";
import { createNodePlatform } from "@ems/client/node";
import { join } from "node:path";

import type { Model } from "./model.ts";
import type { Settings } from "./settings.ts";

import { createAnswering } from "./answering.ts";

/** One bot: a client with its own keys and folder. */
export interface Bot {
    close(): Promise<void>;
    /** Takes whatever steps it still needs to be signed in and answering. */
    tend(): Promise<void>;
}

export function createBot(
    id: string,
    settings: Settings,
    model: Model | undefined,
    report: (error: unknown) => void,
): Bot {
    const platform = createNodePlatform(
        join(settings.EMS_BOT_DATA_DIR, id),
        "Bot service",
    );
    const client = createClient(platform, {
        report,
        serverUrl: settings.EMS_SERVER_URL,
    });
    let isServing = false;

    return {
        close: () => client.close(),
        async tend() {
            await client.start();
            const state = client.state.getState();
            if (state.status !== "open") return;
            const { account, desk } = state.messenger;
            const stage = (): string => account.state.getState().stage;
            const { EMS_BOT_TOKEN: token, EMS_SERVER_URL: url } = settings;
            // A login is tied to the address that it was made at, and the server may have moved.
            if (
                stage() === "signed-out" ||
                client.server.getState().serverUrl !== url
            )
                await client.signIn.asBot(url, id, token);
            if (stage() !== "ready") await account.advance();
            // Its folder was lost. Customers will see that its safety number changed.
            if (stage() === "needs-key") await account.startFresh();
            if (stage() !== "ready" || isServing) return;
            isServing = true;
            desk.serve(createAnswering(state.messenger, model));
        },
    };
}
