import {
    addDevice,
    reachStage,
    signIn,
    signUp,
    startDevice,
    textsOf,
    whenReady,
} from "@ems/client/testing";
import { startTestServer } from "@ems/server/testing";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { expect, onTestFinished } from "vitest";

import { readSettings, startBots } from "../src/index.ts";

const EMS_BOT_TOKEN = "t".repeat(32);

/** A server with its bot service, for one test. Only the service is told of the model. */
export async function createTown(botSettings = {}) {
    const server = await startTestServer({ settings: { EMS_BOT_TOKEN } });
    const folder = await mkdtemp(join(tmpdir(), "ems-bots-"));
    const settings = readSettings({
        EMS_BOT_DATA_DIR: folder,
        EMS_BOT_TOKEN,
        EMS_SERVER_URL: server.url,
        ...botSettings,
    });
    const people = [];
    let log = "";
    const start = () => startBots(settings, { write: (line) => (log += line) });
    let service = await start();
    onTestFinished(async () => {
        await service.close();
        await Promise.all(people.map((person) => person.close()));
        await server.close();
        await rm(folder, { force: true, recursive: true });
        expect(log).not.toContain("work failed");
        expect(people.flatMap(({ errors }) => errors)).toEqual([]);
    });

    async function person(handle) {
        people.push(await signUp(server.url, handle));
        return people.at(-1);
    }

    return {
        async addDevice(owner) {
            people.push(await addDevice(server.url, owner));
            return people.at(-1);
        },
        folder,
        log: () => log,
        person,
        server,
        /** An operator whose bot is running, with a rule for "hours". */
        async shop(handle) {
            const owner = await person(handle);
            const { business } = owner.messenger;
            await business.saveBot({
                displayName: "Shop",
                enabled: true,
                escalateKeyword: "human",
                greeting: "Welcome!",
                handle: `${handle}_shop`,
            });
            await business.saveRule({ keyword: "hours", reply: "9 to 5" });
            const { bot } = await business.bot();
            await expect
                .poll(() =>
                    server.query(
                        "select 1 from deviceLists where userId = ?",
                        bot.id,
                    ),
                )
                .toHaveLength(1);
            return { bot, business, owner };
        },
        async startFresh({ handle }) {
            const device = await startDevice(server.url);
            people.push(device);
            await signIn(device, handle);
            await reachStage(device, "needs-key");
            await device.messenger.account.startFresh();
            return whenReady(device, handle);
        },
        async whileStopped(work) {
            await service.close();
            await work();
            service = await start();
        },
    };
}

/** A customer's chat with a bot. */
export async function visit(customer, { id }) {
    await customer.messenger.chats.open(id);
    const texts = () => textsOf(customer, id);
    const send = (text, options) =>
        customer.messenger.chats.sendText(id, text, options);
    const hears = (reply) =>
        expect.poll(async () => (await texts()).at(-1)).toEqual(reply);
    return {
        async ask(text, reply) {
            await send(text);
            await hears(reply);
        },
        hears,
        send,
        texts,
    };
}
