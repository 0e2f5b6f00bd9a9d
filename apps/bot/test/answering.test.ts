import { createClient } from "@ems/client";
import { createNodePlatform } from "@ems/client/node";
import { startScriptedModel } from "@ems/server/testing";
import { readdir } from "node:fs/promises";
import { join } from "node:path";
import { expect, onTestFinished, test } from "vitest";

import { createTown, visit } from "./support.ts";

const NO_MATCH =
    "I don't have an answer to that. Send “human” to reach a person.";
const REFUNDS = {
    text: "A refund takes five days.\n\nOpening hours vary.",
    title: "Policies",
};
const QUOTED = "“A refund takes five days.”\n\nSource: Policies";

test("with its operator offline it greets, then tries rules, documents and a person", async () => {
    const town = await createTown();
    const { bot, business, owner } = await town.shop("ann");
    await business.saveDocument(REFUNDS);
    await business.saveRule({ keyword: "holiday hours", reply: "Closed" });
    owner.setOnline(false);

    const chat = await visit(await town.person("bob"), bot);
    await chat.ask("hours?", "9 to 5");
    expect((await chat.texts())[1]).toMatch(
        /^Welcome!\nThis is an automated assistant.*reads this chat/,
    );
    await chat.ask("Holiday hours?", "Closed");
    await chat.ask("Do you give refunds?", QUOTED);
    await chat.ask("Is it raining?", NO_MATCH);
    await business.saveDocument({
        text: "It is always raining here.",
        title: "Weather",
    });
    await chat.ask(
        "Is it raining?",
        expect.stringContaining("Source: Weather"),
    );
    expect(
        (await town.server.storedBytes()).toString() + town.log(),
    ).not.toContain("give refunds");
});

test("it answers each message once across restarts", async () => {
    const model = await startScriptedModel(() => undefined);
    onTestFinished(model.close);
    const town = await createTown(model.settings);
    const { bot, business } = await town.shop("ann");
    await business.saveDocument(REFUNDS);
    const chat = await visit(await town.person("bob"), bot);
    await chat.ask("hours", "9 to 5");

    await chat.send("refund");
    await expect.poll(() => model.requests).toHaveLength(1);
    await town.whileStopped(() => (model.script = "Five days."));
    await chat.hears("Five days.\n\nSource: Policies");
    await town.whileStopped(() => chat.send("hours again"));
    await chat.hears("9 to 5");
    await chat.ask("zebra", NO_MATCH);
    expect((await chat.texts()).slice(2)).toEqual([
        "9 to 5",
        "refund",
        "Five days.\n\nSource: Policies",
        "hours again",
        "9 to 5",
        "zebra",
        NO_MATCH,
    ]);
});

test("a prompt holds one owner's documents, and a failing model gives way to a quote", async () => {
    const model = await startScriptedModel("Five days.");
    onTestFinished(model.close);
    const town = await createTown(model.settings);
    const [ann, cat] = [await town.shop("ann"), await town.shop("cat")];
    await ann.business.saveDocument(REFUNDS);
    await cat.business.saveDocument({
        text: "A refund is paid in seashells.",
        title: "Secret",
    });
    const bob = await town.person("bob");
    await (
        await visit(bob, cat.bot)
    ).ask("refund", "Five days.\n\nSource: Secret");
    const chat = await visit(bob, ann.bot);
    await chat.ask("refund", "Five days.\n\nSource: Policies");
    const prompts = model.requests.map(({ messages }) => messages[0].content);
    expect(
        prompts.map((prompt) => [
            prompt.includes("seashells"),
            prompt.includes("five days"),
        ]),
    ).toEqual([
        [true, false],
        [false, true],
    ]);

    model.script = "NO_ANSWER";
    await chat.ask("refund", NO_MATCH);
    for (const script of [
        ({ raw }) => raw.writeHead(500).end(),
        ({ raw, say }) => [say("Fi"), raw.end()],
    ]) {
        model.script = script;
        await chat.ask("refund", QUOTED);
    }
});

test("a slow model gives way to a quote", async () => {
    const model = await startScriptedModel(({ say }) => say("Fi"));
    onTestFinished(model.close);
    const town = await createTown({
        ...model.settings,
        EMS_MODEL_TIMEOUT_SEC: "0.2",
    });
    const { bot, business, owner } = await town.shop("ann");
    await business.saveDocument(REFUNDS);
    await (await visit(owner, bot)).ask("refund", QUOTED);
});

test("it answers no other bot, and nobody while it is off", async () => {
    const town = await createTown();
    const [ann, cat] = [await town.shop("ann"), await town.shop("cat")];
    await cat.business.saveBot({ ...cat.bot, enabled: false });

    /** Opens a bot's folder while the service is stopped. */
    async function asBot({ id }, work) {
        const client = createClient(
            createNodePlatform(join(town.folder, id), "Test"),
            {
                report: () => undefined,
                serverUrl: town.server.url,
            },
        );
        await client.start();
        await work(client.state.getState().messenger);
        await client.close();
    }
    await town.whileStopped(() =>
        asBot(cat.bot, async ({ chats }) => {
            await chats.open(ann.bot.id);
            await chats.sendText(ann.bot.id, "hours?");
        }),
    );
    await (await visit(ann.owner, cat.bot)).send("hours?");

    for (const [bot, chatId] of [
        [ann.bot, cat.bot.id],
        [cat.bot, ann.owner.id],
    ]) {
        await expect
            .poll(() => storedChat(join(town.folder, bot.id), chatId))
            .toEqual([{ author_id: chatId, unread: 0 }]);
    }
});

test("deleting the account removes the documents, the rules, the bot and its folder", async () => {
    const town = await createTown();
    const { bot, business, owner } = await town.shop("ann");
    await business.saveDocument(REFUNDS);
    const bob = await town.person("bob");
    await (await visit(bob, bot)).ask("hours", "9 to 5");

    await owner.messenger.deletion.deleteAccount();
    expect((await town.server.storedBytes()).toString()).not.toMatch(
        /five days|9 to 5|ann_shop|Welcome!/,
    );
    expect(town.server.query("select id from users")).toEqual([{ id: bob.id }]);
    await expect.poll(() => readdir(town.folder)).toEqual([]);
});

/** A chat as a bot's own database has it. Who wrote and what is unread are not sealed. */
async function storedChat(folder, chatId) {
    const database = await createNodePlatform(folder, "Test").sqlite.open();
    try {
        return await database.query(
            "select author_id, unread from messages where conversation_id = ?",
            [chatId],
        );
    } finally {
        await database.close();
    }
}
