import { miniAppRoutes } from "@ems/protocol";
import { expect, test } from "vitest";

import { ownServer } from "../fixtures.ts";
import { outcomeOf, signUp } from "../support/index.ts";
import { openShop, register } from "../wallet/support.ts";

test("the id of a deleted mini-app goes to no other developer", async () => {
    const server = await ownServer();
    const { developer, miniAppId } = await openShop(server);
    const ann = await signUp(server.url);
    await developer.call(miniAppRoutes.unregister, { miniAppId });

    expect(await outcomeOf(register(ann, { miniAppId }))).toBe("id_reused");
});

test("a mini-app cannot be opened as a page under the server's own address", async () => {
    const server = await ownServer();
    const { miniAppId } = await openShop(server);
    const openAs = (destination) =>
        fetch(`${server.url}/mini-apps/${miniAppId}/frame`, {
            headers: { "sec-fetch-dest": destination },
        });

    expect((await openAs("iframe")).status).toBe(200);
    expect((await openAs("document")).status).toBe(403);
});
