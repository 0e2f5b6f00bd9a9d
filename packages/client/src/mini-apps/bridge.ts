import type {
    MiniApp,
    MiniAppPermission,
    Order,
    WalletTxn,
} from "@ems/protocol";

import {
    demand,
    KIB,
    miniAppRoutes,
    orderSchema,
    parseInput,
    ProtocolError,
    SECOND_MS,
} from "@ems/protocol";
import { attempt } from "es-toolkit";
import { z } from "zod";

import type { Core } from "../core.ts";

import { ClientError, failureCode } from "../errors.ts";
import { defineRecords } from "../storage/records.ts";

const VERSION = 1;
const MESSAGE_LENGTH = 64 * KIB;
const STORED_LENGTH = 16 * KIB;
const CALLS_AT_ONCE = 16;
/** A page that asks again and again must leave the user time to get out. */
const REFUSALS_BEFORE_PAUSE = 3;
const PAUSE_MS = 5 * SECOND_MS;

const callSchema = z.object({
    ems: z.literal(VERSION),
    id: z.int(),
    method: z.string(),
    params: z.unknown().optional(),
});
const storeSchema = z.object({ value: z.string().max(STORED_LENGTH) });

const stored = defineRecords<{ origin: string; value: string }>("mini-app");

/** Takes a message from the page, with the origin that the browser vouches for. Gives the reply, if any. */
export type Bridge = (
    origin: string,
    message: unknown,
) => Promise<string | undefined>;

/** What the app itself draws. The page only hears how it ended. */
export interface BridgePrompts {
    close(): void;
    /** Gives the payment once it has succeeded, and rejects otherwise. */
    pay(order: Order): Promise<WalletTxn>;
    shareProfile(): Promise<boolean>;
}

export interface HostedApp extends MiniApp {
    /** For a browser: a page of our server that frames the mini-app, and keeps it at its origin. */
    frameUrl: string;
    isSample: boolean;
    origin: string;
}

export function createBridge(
    { clock, http, storage }: Core,
    app: HostedApp,
    prompts: BridgePrompts,
): Bridge {
    let running = 0;
    let isAsking = false;
    let hasConsent = false;
    let refusals = { count: 0, lastAt: 0 };

    async function ask<T>(question: () => Promise<T>): Promise<T> {
        const isPaused =
            refusals.count >= REFUSALS_BEFORE_PAUSE &&
            clock.now() < refusals.lastAt + PAUSE_MS;
        demand(!isAsking && !isPaused, "Ask again later", "rate_limited");
        isAsking = true;
        try {
            const answer = await question();
            refusals.count = 0;
            return answer;
        } catch (error) {
            refusals = { count: refusals.count + 1, lastAt: clock.now() };
            throw error;
        } finally {
            isAsking = false;
        }
    }

    async function profile(): Promise<object> {
        hasConsent ||= await ask(async () => {
            if (await prompts.shareProfile()) return true;
            throw new ClientError("cancelled");
        });
        return http.call(miniAppRoutes.shareProfile, { miniAppId: app.id });
    }

    async function pay(params: unknown): Promise<object> {
        const order = parseInput(orderSchema, params);
        return { paymentId: (await ask(() => prompts.pay(order))).id };
    }

    async function load(): Promise<object> {
        const saved = await storage.read((tx) => stored.get(tx, app.id));
        return { value: saved?.origin === app.origin ? saved.value : null };
    }

    async function save(params: unknown): Promise<object> {
        const { value } = parseInput(storeSchema, params);
        await storage.write((tx) =>
            stored.put(tx, app.id, { origin: app.origin, value }),
        );
        return {};
    }

    function close(): Promise<object> {
        prompts.close();
        return Promise.resolve({});
    }

    const methods = new Map<
        string,
        [MiniAppPermission, (params: unknown) => Promise<object>]
    >([
        ["close", ["close", close]],
        ["load", ["storage", load]],
        ["pay", ["pay", pay]],
        ["profile", ["profile", profile]],
        ["save", ["storage", save]],
    ]);

    async function run(method: string, params: unknown): Promise<object> {
        const found = methods.get(method);
        demand(
            found && app.permissions.includes(found[0]),
            "The mini-app has not declared this method",
            "method_undeclared",
        );
        demand(running < CALLS_AT_ONCE, "Too many calls", "rate_limited");
        running += 1;
        try {
            return await found[1](params);
        } finally {
            running -= 1;
        }
    }

    return async (origin, message) => {
        // A sample's sandbox gives it an origin with no name.
        const isOwn =
            origin === app.origin || (app.isSample && origin === "null");
        const call = isOwn ? readCall(message) : undefined;
        if (!call) return undefined;
        const outcome = await run(call.method, call.params).then(
            (result) => ({ result }),
            (error: unknown) => ({ error: describe(error) }),
        );
        return JSON.stringify({ ems: VERSION, id: call.id, ...outcome });
    };
}

function describe(error: unknown): { code: string; message: string } {
    const code = failureCode(error);
    return {
        code,
        message: error instanceof ProtocolError ? error.message : code,
    };
}

function readCall(message: unknown): undefined | z.infer<typeof callSchema> {
    if (typeof message !== "string" || message.length > MESSAGE_LENGTH)
        return undefined;
    const [, parsed] = attempt((): unknown => JSON.parse(message));
    return callSchema.safeParse(parsed).data;
}
