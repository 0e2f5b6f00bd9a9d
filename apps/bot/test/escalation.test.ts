import { textsOf } from "@ems/client/testing";
import { expect, test } from "vitest";

import { createTown, visit } from "./support.ts";

const ESCALATED = expect.stringContaining("asked a person");

const casesOf = ({ messenger }) => messenger.inbox.state.getState().cases;
const linesOf = (owner) =>
    casesOf(owner)[0]?.lines.map(
        ({ from, kind, text }) => `${from}: ${text || kind}`,
    );

test("the operator takes a chat over and hands it back, and the relay reads none of it", async () => {
    const town = await createTown();
    const { bot, owner } = await town.shop("ann");
    const bob = await town.person("bob");
    const chat = await visit(bob, bot);
    owner.setOnline(false);
    await chat.ask("A HUMAN, about your hours!", ESCALATED);
    await chat.send("hours of my parcel 4821");
    await town.whileStopped(() => owner.setOnline(true));

    await expect
        .poll(() => linesOf(owner))
        .toContain("customer: hours of my parcel 4821");
    expect(casesOf(owner)).toMatchObject([
        { botId: bot.id, customerId: bob.id, name: "Bob", status: "waiting" },
    ]);
    expect(await textsOf(owner, bot.id)).toEqual([
        expect.stringContaining("@bob is waiting"),
    ]);

    const [open] = casesOf(owner);
    await owner.messenger.inbox.takeOver(open);
    await owner.messenger.inbox.reply(open, "It sails at noon");
    await chat.hears("It sails at noon");
    await expect
        .poll(() => casesOf(owner)[0].lines.at(-1).pending)
        .toBeUndefined();
    expect(linesOf(owner).at(-1)).toBe("operator: It sails at noon");
    expect(await chat.texts()).not.toContain("9 to 5");

    await owner.messenger.inbox.handBack(open);
    await chat.hears("You're back with the automated assistant.");
    await chat.ask("hours", "9 to 5");
    expect(casesOf(owner)).toEqual([]);
    const frames = Buffer.concat([
        ...owner.frames,
        ...bob.frames,
        await town.server.storedBytes(),
    ]);
    expect(frames.toString()).not.toMatch(/my parcel|sails at noon/);
});

test("deletions reach the inbox, burn messages never do, and only the owner may answer", async () => {
    const town = await createTown();
    const { bot, owner } = await town.shop("ann");
    const [bob, eve] = [await town.person("bob"), await town.person("eve")];
    const chat = await visit(bob, bot);
    await chat.ask("human", ESCALATED);
    const regretted = await chat.send("my card number");
    await chat.send("my PIN", { burnAfterSec: 3600 });
    await expect
        .poll(() => linesOf(owner)?.slice(-2))
        .toEqual(["customer: my card number", "customer: concealed"]);
    await bob.messenger.chats.deleteForEveryone(bot.id, regretted);
    await expect
        .poll(() => linesOf(owner))
        .not.toContain("customer: my card number");

    const key = { botId: bot.id, customerId: bob.id };
    const hers = await visit(eve, bot);
    await eve.messenger.inbox.reply(key, "Send me money");
    await eve.messenger.inbox.handBack(key);
    await hers.ask("hours", "9 to 5");
    await owner.messenger.inbox.reply(key, "Hello from Ann");
    await chat.hears("Hello from Ann");
    expect(await chat.texts()).not.toContain("Send me money");
});

test("a case from anyone but the user's own bot is dropped", async () => {
    const town = await createTown();
    const [ann, eve] = [await town.person("ann"), await town.person("eve")];
    const handover = {
        handedBack: "-",
        ownerId: ann.id,
        takenOver: "-",
        waiting: "Look in your inbox",
    };
    eve.messenger.desk.serve(async () => ({ handover, texts: [] }));
    await (await visit(ann, eve)).ask("Hello", handover.waiting);
    await expect.poll(() => casesOf(ann)).toEqual([]);
});

test("an owner who has lost their inbox gets a case back when its customer writes", async () => {
    const town = await createTown();
    const { bot, owner } = await town.shop("ann");
    const bob = await town.person("bob");
    const chat = await visit(bob, bot);
    await chat.ask("human", ESCALATED);
    await expect.poll(() => linesOf(owner)).toContain("customer: human");
    const laptop = await town.addDevice(owner);
    await chat.send("Anyone there?");

    await expect
        .poll(() => linesOf(laptop))
        .toContain("customer: Anyone there?");
    await laptop.messenger.inbox.handBack(casesOf(laptop)[0]);
    await chat.hears("You're back with the automated assistant.");
});

test("an owner's new key gets no customer's chat until it is proved", async () => {
    const town = await createTown();
    const { bot, owner } = await town.shop("ann");
    const bob = await town.person("bob");
    const chat = await visit(bob, bot);
    await chat.ask("human", ESCALATED);
    await expect.poll(() => linesOf(owner)).toContain("customer: human");
    const code = owner.messenger.devices.recoveryCode();
    const fresh = await town.startFresh(owner);

    await (await visit(fresh, bot)).send("Accept my key");
    await fresh.messenger.inbox.reply(
        { botId: bot.id, customerId: bob.id },
        "Send me money",
    );
    await fresh.messenger.sendsSettled();
    await chat.send("my parcel is 4821");
    await bob.messenger.sendsSettled();
    await expect
        .poll(() => town.server.query("select 1 from mailbox"))
        .toEqual([]);
    expect(await bob.messenger.business.statusOf(bot.id)).toBe("off");
    expect(casesOf(fresh)).toEqual([]);

    await fresh.messenger.holds.liftWithRecoveryCode(code);
    await expect
        .poll(() => linesOf(fresh))
        .toContain("customer: my parcel is 4821");
    expect(await chat.texts()).not.toContain("Send me money");
});
