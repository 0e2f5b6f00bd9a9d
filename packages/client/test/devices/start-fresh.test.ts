import { expect, test } from "vitest";

import { startRelayProxy } from "../channels/relay-proxy.ts";
import { deliver } from "../support/chatting.ts";
import { reachStage, signIn, signUp, whenReady } from "../support/index.ts";
import { createWorld } from "../support/world.ts";

test("a device that comes back under the new key writes to none of the old key's devices", async () => {
    const world = await createWorld();
    const relay = await startRelayProxy(world.server.url);
    const ann = await world.track(signUp(relay.url, "ann"));
    const bob = await world.person("bob");
    await world.addDevice(ann);
    const devices = await ann.messenger.devices.list();
    const stolen = devices.find(({ isThisDevice }) => !isThisDevice);
    const fresh = await world.startFresh(ann);
    const addressed = [];
    relay.rewrite = ({ body, path }) => {
        if (path === "/prekeys/claim") addressed.push(...body.deviceIds);
    };

    await signIn(ann, "ann");
    await reachStage(ann, "needs-key");
    await ann.messenger.account.restoreWithRecoveryCode(
        fresh.messenger.devices.recoveryCode(),
    );
    await whenReady(ann, "ann");
    await ann.messenger.chats.open(bob.id);
    await deliver(ann, bob, "back again");

    expect(addressed).not.toEqual([]);
    expect(addressed).not.toContain(stolen.id);
});
