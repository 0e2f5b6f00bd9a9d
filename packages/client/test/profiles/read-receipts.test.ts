import { profileRoutes } from "@ems/protocol";
import { expect, test } from "vitest";

import { requestRoute } from "../../src/network/request.ts";
import { createWorld } from "../support/world.ts";

const areOn = ({ messenger }) =>
    messenger.profile.state.getState().account?.readReceipts;

test("the relay cannot turn read receipts on, on any device, and the user can", async () => {
    const world = await createWorld();
    const ann = await world.person("ann");
    const tablet = await world.addDevice(ann);
    await ann.messenger.profile.change({ readReceipts: false });
    await ann.messenger.sendsSettled();

    const { login } = ann.client.server.getState();
    await requestRoute(
        { ...login, timeoutMs: 60_000 },
        profileRoutes.changeProfile,
        { readReceipts: true },
    );
    await ann.restart();
    const laptop = await world.addDevice(ann);

    for (const device of [ann, tablet, laptop]) {
        await device.messenger.profile.fetch();
        await expect.poll(() => areOn(device)).toBe(false);
    }

    await tablet.messenger.profile.change({ readReceipts: true });
    for (const device of [ann, tablet, laptop])
        await expect.poll(() => areOn(device)).toBe(true);
});
