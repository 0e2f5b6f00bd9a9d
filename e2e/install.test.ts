import { mkdtemp, readFile, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import { docxOf, pdfOf } from "../apps/server/test/business/files.ts";
import {
    test as base,
    chatRow,
    message,
    say,
    startChat,
} from "./support/chats.ts";
import { expect } from "./support/fixtures.ts";
import { CHECKOUT, install } from "./support/install.ts";
import { press } from "./support/onboarding.ts";

const { EMS_INSTALL_FROM = "tarball" } = process.env;

const test = base.extend({
    installed: [
        async ({}, use) => {
            const folder = await mkdtemp(path.join(tmpdir(), "ems-install-"));
            await use(await install(folder, EMS_INSTALL_FROM));
            await rm(folder, { force: true, recursive: true });
        },
        { scope: "worker", timeout: 30 * 60_000 },
    ],
    async server({ installed }, use) {
        const server = await installed.serveDemo();
        await use(server);
        expect(await server.stop()).toEqual([0, null]);
    },
});

const read = (...parts) => readFile(path.join(...parts), "utf8");

test.describe(`installed from a ${EMS_INSTALL_FROM} source`, () => {
    // One worker, so that it is installed once.
    test.describe.configure({ mode: "default" });

    test("ems serve --demo lets two people chat, and runs a support bot", async ({
        addPeer,
        installed,
        server,
        signUp,
    }) => {
        const { business } = (await addPeer("cat")).messenger;
        await business.saveBot({
            displayName: "Shop",
            enabled: true,
            escalateKeyword: "human",
            greeting: "Hi",
            handle: "shop",
        });
        await business.saveRule({ keyword: "hours", reply: "9 to 5" });

        const { page: ann } = await signUp("Ann");
        const { page: bob } = await signUp("Bob");
        await startChat(ann, "bob");
        await say(ann, "hello");
        await chatRow(bob, "Ann").click();
        await expect(message(bob, "hello")).toBeVisible();
        await say(bob, "hello to you");
        await expect(message(ann, "hello to you")).toBeVisible();

        await press(bob, "Back");
        await startChat(bob, "shop");
        await say(bob, "hours?");
        await expect(message(bob, "9 to 5")).toBeVisible();

        await test.step("the parts that lie beside the bundle came with it", async () => {
            for (const file of [pdfOf(["Refunds"]), docxOf("Refunds")]) {
                const text = await business.extractText({
                    read: async (at, length) => file.subarray(at, at + length),
                    size: file.length,
                });
                expect(text).toBe("Refunds");
            }
            const bridge = await fetch(`${server.url}/mini-app-bridge.js`);
            expect(bridge.status).toBe(200);
            const fonts = await ann.evaluate(() =>
                Promise.all(
                    [...document.fonts].map(
                        async (font) => (await font.load()).family,
                    ),
                ),
            );
            expect(fonts).toContain("ionicons");
        });

        await installed.ems("backup", "copy");
        expect(await installed.ems("--help")).toMatch(/ems serve[^]*ems bots/);
    });

    test("it carries the licences of its libraries and fonts", async ({
        installed: { root },
    }) => {
        expect(await read(root, "dist/licenses.txt")).toMatch(
            /^fastify \S+ \(MIT\)[^]*?Permission is hereby granted/m,
        );
        expect(await read(root, "dist/apps/mobile/dist/licenses.txt")).toMatch(
            /The Inter Project Authors[^]*?SIL OPEN FONT LICENSE/,
        );
    });

    test("what npm installs beside it is at the catalog's versions", async ({
        installed: { root },
    }) => {
        const manifest = await read(root, "package.json");
        const catalog = await read(CHECKOUT, "pnpm-workspace.yaml");
        const { node, ...libraries } = JSON.parse(manifest).dependencies;

        expect(manifest).not.toMatch(/"(catalog|workspace):/);
        for (const [name, range] of Object.entries(libraries))
            expect(catalog).toContain(` ${name}: ${range}\n`);
    });
});
