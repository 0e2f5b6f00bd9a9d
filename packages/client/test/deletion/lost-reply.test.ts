import { deletionRoutes } from "@ems/protocol";
import { expect, test } from "vitest";

import { startRelayProxy } from "../channels/relay-proxy.ts";
import { reachStage, signUp } from "../support/index.ts";
import { createWorld } from "../support/world.ts";

const isDeletion = ({ path }) =>
    path.endsWith(deletionRoutes.deleteAccount.path);

const ERASED = { holdsChats: false, stage: "signed-out" };

function accountOf({ client }) {
    return client.state.getState().messenger?.account.state.getState();
}

async function behindProxy() {
    const world = await createWorld();
    const relay = await startRelayProxy(world.server.url);
    const ann = await world.track(signUp(relay.url, "ann"));
    return { ann, relay };
}

test("the device erases itself though the reply to the deletion is lost", async () => {
    const { ann, relay } = await behindProxy();
    relay.rewrite = (request) => {
        if (isDeletion(request)) throw new Error("The connection drops");
    };

    await ann.messenger.deletion.deleteAccount();

    expect(accountOf(ann)).toEqual(ERASED);
});

test("if the server then cannot be reached, it does so at its next start", async () => {
    const { ann, relay } = await behindProxy();
    ann.setOnline(false);
    relay.rewrite = (request) => {
        if (!isDeletion(request)) return;
        relay.refuse = () => true;
        throw new Error("The connection drops");
    };
    await expect(ann.messenger.deletion.deleteAccount()).rejects.toThrow();

    relay.refuse = undefined;
    await ann.restart();

    await expect.poll(() => accountOf(ann)).toEqual(ERASED);
});

test("a deletion that never happened erases nothing at a later sign-out", async () => {
    const { ann, relay } = await behindProxy();
    relay.refuse = isDeletion;
    await expect(ann.messenger.deletion.deleteAccount()).rejects.toThrow();
    relay.answers.length = 0;

    await ann.client.signIn.signOut();
    await reachStage(ann, "signed-out");
    await expect.poll(() => relay.answers).toContainEqual({ deleted: false });
    await ann.restart();

    await expect
        .poll(() => accountOf(ann))
        .toEqual({ holdsChats: true, stage: "signed-out" });
});
