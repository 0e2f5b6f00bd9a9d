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
