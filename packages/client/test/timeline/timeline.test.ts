import { range } from "es-toolkit";
import { expect, test } from "vitest";

import { textOf } from "../../src/index.ts";
import { until } from "../support/index.ts";
import { createWorld } from "../support/world.ts";

async function chatOf(texts) {
    const { ann, bob } = await (await createWorld()).pair();
    const ids = await Promise.all(
        texts.map((text) => ann.messenger.chats.sendText(bob.id, text)),
    );
    await until(
        bob.messenger.timeline.list,
        ({ byId }) => byId.get(ann.id)?.unreadCount === texts.length,
    );
    return { ann, bob, ids };
}

test("a window opens at the first unread message, pages both ways and jumps", async () => {
    const { ann, bob, ids } = await chatOf(range(300).map(String));
    const { timeline } = bob.messenger;
    await timeline.markRead(
        ann.id,
        (await timeline.find(ann.id, ids[149])).position,
    );
    const window = timeline.open(ann.id);
    const span = () =>
        [0, -1].map((end) =>
            textOf(window.state.getState().messages.at(end).content),
        );

    expect(
        await until(window.state, ({ status }) => status === "ready"),
    ).toMatchObject({
        firstUnread: { count: 150, id: ids[150] },
        hasNewer: true,
        hasOlder: true,
    });
    expect(span()).toEqual(["100", "199"]);
    await Promise.all([window.loadOlder(), window.loadNewer()]);
    expect(span()).toEqual(["50", "249"]);

    await bob.messenger.chats.sendText(ann.id, "beyond the window");
    expect(await window.jumpTo("unknown")).toBe(false);
    expect(span()).toEqual(["50", "249"]);
    expect(await window.jumpTo(ids[3])).toBe(true);
    expect(span()).toEqual(["0", "52"]);
    await window.jumpToLatest();
    await ann.messenger.chats.sendText(bob.id, "live");
    await expect.poll(span).toEqual(["251", "live"]);
});

test("search finds words in any script, whatever their case, width or accents", async () => {
    const filler = range(1100).map((n) => `filler ${n}`);
    const { ann, bob } = await chatOf([
        "Café at ＥＩＧＨＴ",
        "明日の朝、港で会いましょう",
        "100% sure",
        ...filler,
    ]);
    const find = async (query, options) =>
        (await bob.messenger.timeline.search(query, options)).map(
            ({ content }) => textOf(content),
        );

    expect(await find("eight CAFE")).toEqual(["Café at ＥＩＧＨＴ"]);
    expect(await find("港", { conversationId: ann.id })).toEqual([
        "明日の朝、港で会いましょう",
    ]);
    expect(await find("%")).toEqual(["100% sure"]);
    expect(await find("港", { conversationId: bob.id })).toEqual([]);
    expect(await find("  ")).toEqual([]);
    expect(await find("filler")).toEqual(filler.slice(-100).reverse());
});
