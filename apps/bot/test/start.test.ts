import { signUp } from "@ems/client/testing";
import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtemp, readdir, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { fileURLToPath } from "node:url";
import { expect, onTestFinished, test } from "vitest";

import { visit } from "./support.ts";

const EMS = fileURLToPath(new URL("../../../scripts/ems.js", import.meta.url));

async function expectAnswer(url, handle) {
    const customer = await signUp(url, handle);
    const bot = await customer.messenger.contacts.findByHandle("shop");
    const chat = await visit(customer, bot);
    await chat.ask("hours?", "9 to 5");
    await customer.close();
}

async function startDemo(folder) {
    const demo = spawn(process.execPath, [EMS, "serve", "--demo"], {
        env: { EMS_DATA_DIR: join(folder, "data"), PORT: "0" },
    });
    // The bot service shares the demo's output, so this waits for it too.
    const closed = once(demo, "close");
    const stop = (signal) => (demo.kill(signal), closed);
    onTestFinished(() => stop());
    const [greeting] = await once(demo.stdout, "data");
    return { stop, url: / is at (\S+)/.exec(greeting)[1] };
}

test("the demo runs the bot service, which follows the server to another port", async () => {
    const folder = await mkdtemp(join(tmpdir(), "ems-demo-"));
    onTestFinished(() => rm(folder, { force: true, recursive: true }));
    const first = await startDemo(folder);
    const ann = await signUp(first.url, "ann");
    const { business } = ann.messenger;
    await business.saveBot({
        displayName: "Shop",
        enabled: true,
        escalateKeyword: "human",
        greeting: "Hi",
        handle: "shop",
    });
    await business.saveRule({ keyword: "hours", reply: "9 to 5" });
    const { bot } = await business.bot();
    await expect
        .poll(() => ann.messenger.chats.open(bot.id).catch(String))
        .toBeUndefined();
    await ann.close();
    await expectAnswer(first.url, "bob");
    // Even this stops the server and the service.
    await first.stop("SIGKILL");

    await expectAnswer((await startDemo(folder)).url, "cat");
    expect(await readdir(join(folder, "data-bots"))).toEqual([bot.id]);
});
