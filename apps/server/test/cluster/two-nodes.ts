import { onTestFinished } from "vitest";

import { ownServer } from "../fixtures.ts";
import { caller, startNats } from "../support/index.ts";

/** The same device, as it reaches another node. */
export const via = ({ url }, device) => ({
    ...device,
    call: caller(url, device.accessToken),
    url,
});

/** Two nodes in this process, with one database, one bus and one clock. */
export async function twoNodes(more = {}) {
    const nats = await startNats();
    onTestFinished(nats.close);
    const settings = { EMS_NATS_URL: nats.url, ...more };
    const east = await ownServer({ settings });
    const { EMS_DATABASE_URL } = east.storage;
    const west = await ownServer({
        now: east.now,
        settings: { ...settings, EMS_DATABASE_URL },
    });
    return { east, nats, nodes: [east, west], west };
}
