import type { TestServer, TestServerOptions } from "@ems/server/testing";
import type {
    BrowserContext,
    BrowserContextOptions,
    Page,
} from "@playwright/test";

import { startTestServer } from "@ems/server/testing";
import { test as base, expect } from "@playwright/test";

import type { Account } from "./onboarding.ts";

import { accountFor, createAccount } from "./onboarding.ts";

export interface Person extends Account {
    page: Page;
}

interface Fixtures {
    /** A fresh install: a browser context of its own, showing the first screen. */
    openDevice: (options?: BrowserContextOptions) => Promise<Page>;
    /** The real server, new for each test. */
    server: TestServer;
    /** Set with `test.use({ serverOptions })`. */
    serverOptions: TestServerOptions;
    /** A new person on a new device, left on Chats. "Ann" is @ann and ann@example.com. */
    signUp: (name: string, options?: BrowserContextOptions) => Promise<Person>;
    /** Fails the test on any uncaught error or CSP violation in this context's pages. */
    watch: (context: BrowserContext) => Promise<void>;
}

export const test = base.extend<Fixtures>({
    async openDevice({ browser, server, watch }, use) {
        const contexts: BrowserContext[] = [];
        await use(async (options) => {
            const context = await browser.newContext(options);
            contexts.push(context);
            await watch(context);
            const page = await context.newPage();
            await page.goto(server.url);
            return page;
        });
        await Promise.all(contexts.map((context) => context.close()));
    },
    async server({ serverOptions }, use) {
        const server = await startTestServer(serverOptions);
        await use(server);
        await server.close();
    },
    serverOptions: [{}, { option: true }],
    async signUp({ openDevice }, use) {
        await use(async (name, options) => {
            const person = {
                ...accountFor(name),
                page: await openDevice(options),
            };
            await createAccount(person.page, person);
            return person;
        });
    },
    async watch({}, use) {
        const problems: string[] = [];
        await use(async (context) => {
            context.on("weberror", (thrown) => {
                const { message, stack } = thrown.error();
                problems.push(stack || message);
            });
            await context.addInitScript(() => {
                addEventListener("securitypolicyviolation", (event) => {
                    const {
                        blockedURI,
                        effectiveDirective,
                        lineNumber,
                        sourceFile,
                    } = event;
                    throw new Error(
                        `CSP ${effectiveDirective} blocked ${blockedURI} at ${sourceFile}:${lineNumber}`,
                    );
                });
            });
        });
        expect(problems).toEqual([]);
    },
});

export { expect };
