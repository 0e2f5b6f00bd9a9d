import { expect, test } from "vitest";

import { ASSISTANT_ID } from "../../src/index.ts";
import { worldWithModel } from "../ai/support.ts";
import { deliver } from "../support/chatting.ts";
import { textsOf, until } from "../support/people.ts";

async function ask({ messenger: { assistant } }, text) {
    await assistant.open("Assistant");
    await assistant.consent.give();
    await assistant.ask(text, "en");
    return settled(assistant);
}

async function settled(assistant) {
    return (await until(assistant.state, ({ text }) => text === undefined))
        .failure;
}

const tasksOf = ({ messenger }) =>
    messenger.assistant.tasks.state.getState().items;

test("nothing is sent before the user agrees", async () => {
    const { model, person } = await worldWithModel();
    const { assistant } = (await person("ann")).messenger;
    await assistant.open("Assistant");
    await expect(assistant.ask("Hello", "en")).rejects.toMatchObject({
        code: "consent_required",
    });
    expect(model.requests).toEqual([]);
});

test("a reply shows as it is written, and can be stopped and asked for again", async () => {
    const { model, person } = await worldWithModel();
    const ann = await person("ann");
    const { assistant } = ann.messenger;
    const hungUp = Promise.withResolvers();
    model.script = ({ raw, say }) => {
        say("สวัส");
        say("ดี");
        raw.once("close", hungUp.resolve);
    };
    const asking = ask(ann, "Hello");
    await until(assistant.state, ({ text }) => text === "สวัสดี");
    await expect(assistant.ask("More", "en")).rejects.toMatchObject({
        code: "assistant_busy",
    });
    assistant.stop();
    await Promise.all([asking, hungUp.promise]);

    model.script = "Hello, Ann";
    assistant.retry("en");
    await settled(assistant);
    expect(await textsOf(ann, ASSISTANT_ID)).toEqual(["Hello", "Hello, Ann"]);
});

test("a prompt holds its own user's notes and tasks, and no other chat or person", async () => {
    const { model, pair, server } = await worldWithModel();
    const { ann, bob } = await pair();
    await deliver(ann, bob, "the door code is 4821");
    await ann.messenger.assistant.notes.save({
        text: "Ann is allergic to peanuts",
        updatedAt: 1,
    });
    await ann.messenger.assistant.tasks.save({
        done: false,
        due: "",
        title: "Ann's dentist",
    });
    await bob.messenger.assistant.notes.save({
        text: "Bob keeps bees",
        updatedAt: 1,
    });
    await ask(ann, "What is for dinner?");
    await ask(bob, "What do you know?");

    const [hers, his] = model.requests.map(({ messages }) =>
        JSON.stringify(messages),
    );
    expect(hers).toMatch(/dentist.*peanuts.*dinner/);
    expect(hers).not.toMatch(/bees|door code/);
    expect(his).toContain("bees");
    expect(his).not.toMatch(/peanuts|dentist|dinner|door code/);
    const kept = [
        await ann.storedBytes(),
        await server.storedBytes(),
        server.logs(),
    ].join();
    expect(kept).not.toMatch(/peanuts|dentist|dinner/);
});

test("it adds and completes tasks through tool calls, and they outlive its chat", async () => {
    const { model, person } = await worldWithModel();
    const ann = await person("ann");
    model.script = ({ call, finish }) => {
        call("add_task", { title: "Buy rice" });
        call("add_task", {
            due: "2031-05-09T14:30:00",
            title: "Renew the ferry pass",
        });
        finish();
    };
    await ask(ann, "Add two tasks");
    expect(tasksOf(ann)).toMatchObject([
        { done: false, due: "2031-05-09 14:30", title: "Renew the ferry pass" },
        { done: false, due: "", title: "Buy rice" },
    ]);

    model.script = ({ call, finish, say }) => {
        say("Well done.");
        call("complete_task", { id: tasksOf(ann)[1].id });
        finish();
    };
    await ask(ann, "I bought rice");
    expect(model.requests[1].messages.map(({ role }) => role).join()).toBe(
        "system,user,assistant,tool,assistant,tool,user",
    );

    await ann.messenger.assistant.deleteChat();
    await ann.restart();
    expect(tasksOf(ann).map(({ done }) => done)).toEqual([false, true]);
    expect(await textsOf(ann, ASSISTANT_ID)).toEqual([]);
});

test("one bad tool call fails the reply, and changes no task", async () => {
    const { model, person } = await worldWithModel();
    const ann = await person("ann");
    for (const [name, input] of [
        ["add_task", '{"title": '],
        ["add_task", { title: " " }],
        ["add_task", { due: "2031-02-30", title: "Never" }],
        ["complete_task", { id: "made-up" }],
        ["send_money", {}],
    ]) {
        model.script = ({ call, finish }) => {
            call("add_task", { title: "Fine" });
            call(name, input);
            finish();
        };
        expect(await ask(ann, "Go")).toBe("model_failed");
    }
    expect(tasksOf(ann)).toEqual([]);
});

test("notes keep to their length and number", async () => {
    const { person } = await worldWithModel();
    const { notes } = (await person("ann")).messenger.assistant;
    const save = (text) => notes.save({ text, updatedAt: 1 });
    await expect(save("x".repeat(2001))).rejects.toMatchObject({
        code: "bad_request",
    });
    for (let count = 0; count < 50; count += 1) await save("x".repeat(2000));
    await expect(save("One more")).rejects.toMatchObject({
        code: "too_many_notes",
    });
    expect(notes.state.getState().items).toHaveLength(50);
});
