import { expect, test } from "vitest";

import { appoint, channelsOf, viewOf } from "../channels/support.ts";
import { createWorld } from "../support/world.ts";
import {
    eventually,
    filesUnder,
    newFile,
    plaintextOf,
    received,
} from "./support.ts";

const TIMETABLE = Buffer.from("Boats leave on the hour. ".repeat(4000));

/** Ann's public channel, which the other people have joined. */
async function channelWith(handles, history = "last-30-days") {
    const world = await createWorld();
    const [ann, bob, cat] = await Promise.all(
        ["ann", ...handles].map((handle) => world.person(handle)),
    );
    const id = await channelsOf(ann).create({
        avatarId: null,
        description: "",
        handle: "ferries",
        history,
        name: "Ferries",
        visibility: "public",
    });
    const link = viewOf(ann, id).shareUrl;
    for (const person of [bob, cat].filter(Boolean))
        await channelsOf(person).join(link);
    return { ann, bob, cat, id, link, world };
}

async function postFile(ann, id) {
    const attachment = await ann.messenger.media.attach(id, newFile(TIMETABLE));
    const content = { attachment, kind: "attachment", text: "Times" };
    return {
        attachment,
        postId: await channelsOf(ann).posts.send(id, content),
    };
}

test("a post's file stays for later subscribers and through an edit, and goes when any admin deletes the post", async () => {
    const { ann, bob, id, link, world } = await channelWith(["bob"]);
    const { attachment, postId } = await postFile(ann, id);
    await received(bob, id, postId);
    expect(TIMETABLE.equals(await plaintextOf(bob, attachment))).toBe(true);
    await channelsOf(ann).posts.edit(id, postId, "New times");

    const cat = await world.person("cat");
    await channelsOf(cat).join(link);
    await received(cat, id, postId);
    expect(TIMETABLE.equals(await plaintextOf(cat, attachment))).toBe(true);

    await appoint(ann, id, bob, ["delete"]);
    await channelsOf(bob).posts.delete(id, postId);
    await world.server.sweep();
    expect(await filesUnder(world.server.dataDir, "media")).toEqual([]);
    for (const { folder } of [ann, bob, cat])
        await eventually(async () =>
            expect(await filesUnder(folder, "media")).toEqual([]),
        );
});

test("with no history, the file goes once every subscriber has it", async () => {
    const { ann, bob, cat, id, world } = await channelWith(
        ["bob", "cat"],
        "new-posts",
    );
    const { attachment, postId } = await postFile(ann, id);
    for (const person of [bob, cat]) {
        await received(person, id, postId);
        expect(TIMETABLE.equals(await plaintextOf(person, attachment))).toBe(
            true,
        );
    }
    await eventually(async () =>
        expect(await filesUnder(world.server.dataDir, "media")).toEqual([]),
    );
});

test("someone who only previews a channel keeps nothing of a file once it is closed", async () => {
    const { ann, id, world } = await channelWith([]);
    const { attachment } = await postFile(ann, id);
    await ann.messenger.sendsSettled();
    const cat = await world.person("cat");

    expect(TIMETABLE.equals(await plaintextOf(cat, attachment))).toBe(true);
    await eventually(async () =>
        expect(await filesUnder(cat.folder, "media")).toEqual([]),
    );
});
