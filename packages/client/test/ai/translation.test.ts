import { expect, test } from "vitest";

import { translationKey } from "../../src/index.ts";
import {
    channelsOf,
    channelWith,
    expectTexts,
    post,
} from "../channels/support.ts";
import { deliver } from "../support/chatting.ts";
import { createWorld } from "../support/world.ts";
import { worldWithModel } from "./support.ts";

const JAPANESE = "明日の朝、港で会いましょう";
const ENGLISH = "Meet me at the harbour tomorrow";

async function received(world, options = {}) {
    const { ann, bob } = await world.pair();
    const key = {
        conversationId: ann.id,
        id: await deliver(ann, bob, JAPANESE, options),
    };
    return {
        ann,
        attempt: () =>
            bob.messenger.translator.state.getState()[translationKey(key)],
        bob,
        key,
        stored: () => bob.messenger.timeline.find(ann.id, key.id),
        async translate() {
            await bob.messenger.translator.consent.give();
            await bob.messenger.translator.translate(key, "en");
        },
    };
}

test("nothing is sent before the user agrees, and the result is kept sealed", async () => {
    const world = await worldWithModel();
    world.model.script = ENGLISH;
    const { bob, key, stored, translate } = await received(world);

    await expect(
        bob.messenger.translator.translate(key, "en"),
    ).rejects.toMatchObject({ code: "consent_required" });
    expect(world.model.requests).toEqual([]);

    await translate();
    await bob.restart();
    expect((await stored()).translation).toEqual({
        lang: "en",
        standIn: false,
        text: ENGLISH,
    });
    expect(bob.messenger.translator.consent.state.getState().given).toBe(true);
    const everywhere = [
        await bob.storedBytes(),
        await world.server.storedBytes(),
        world.server.logs(),
    ].join();
    expect(everywhere).not.toContain(ENGLISH);
    expect(everywhere).not.toContain(JAPANESE);
});

test("the chat's language goes before the device's", async () => {
    const world = await worldWithModel();
    const { ann, bob, translate } = await received(world);
    await bob.messenger.translator.setTarget(ann.id, "km");
    await translate();
    expect(world.model.requests[0].messages).toEqual([
        { content: expect.stringContaining("into Khmer"), role: "system" },
        { content: JAPANESE, role: "user" },
    ]);
});

test("a demo with no model marks its stand-in", async () => {
    const { stored, translate } = await received(await createWorld());
    await translate();
    expect((await stored()).translation).toEqual({
        lang: "en",
        standIn: true,
        text: `[en] ${JAPANESE}`,
    });
});

test("a failure is shown until a retry works", async () => {
    const world = await worldWithModel();
    const { attempt, stored, translate } = await received(world);
    world.model.script = ({ raw }) => raw.writeHead(500).end();
    await translate();
    expect(attempt()).toBe("model_failed");

    world.model.script = ENGLISH;
    await translate();
    expect(attempt()).toBeUndefined();
    expect((await stored()).translation.text).toBe(ENGLISH);
});

test("a translation that arrives after its message was deleted is dropped", async () => {
    const world = await worldWithModel();
    const { bob, key, stored, translate } = await received(world);
    await translate();
    world.model.script = async ({ finish, say }) => {
        await bob.messenger.chats.deleteForEveryone(key.conversationId, key.id);
        say(ENGLISH);
        finish();
    };
    await translate();
    expect((await stored()).content.kind).toBe("deleted");
    expect((await stored()).translation).toBeUndefined();
});

test("a burn message is translated only once opened, and burns with its translation", async () => {
    const world = await worldWithModel();
    const { bob, key, stored, translate } = await received(world, {
        burnAfterSec: 3600,
    });
    await translate();
    expect(world.model.requests).toEqual([]);

    await bob.messenger.chats.reveal(key.conversationId, [key.id]);
    await translate();
    expect((await stored()).translation).toBeDefined();

    bob.clockOffsetMs = 3601_000;
    await bob.restart();
    expect((await stored()).content.kind).toBe("burned");
    expect((await stored()).translation).toBeUndefined();
});

test("editing or deleting a post takes its translation along", async () => {
    const { ann, bob, id } = await channelWith(["bob"]);
    const ids = [await post(ann, id, "**one**"), await post(ann, id, "two")];
    await expectTexts(bob, id, ["**one**", "two"]);
    const { timeline, translator } = bob.messenger;
    const translations = () =>
        Promise.all(
            ids.map(
                async (postId) =>
                    (await timeline.find(id, postId)).translation?.text,
            ),
        );
    await translator.consent.give();
    for (const postId of ids)
        await translator.translate({ conversationId: id, id: postId }, "km");
    expect(await translations()).toEqual(["[km] one", "[km] two"]);

    await channelsOf(ann).posts.edit(id, ids[0], "three");
    await channelsOf(ann).posts.delete(id, ids[1]);
    await expectTexts(bob, id, ["three", "[deleted]"]);
    expect(await translations()).toEqual([undefined, undefined]);
});
