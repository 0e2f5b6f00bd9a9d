import {
    aiRoutes,
    ASSISTANT_PATH,
    DAY_MS,
    premiumRoutes,
    randomId,
} from "@ems/protocol";
import { expect, onTestFinished, test, vi } from "vitest";

import { standIn } from "../../src/ai/model.ts";
import { readSettings } from "../../src/index.ts";
import { ownServer } from "../fixtures.ts";
import {
    outcomeOf,
    signUp,
    startScriptedModel,
    testCrypto,
} from "../support/index.ts";

const SECRET = "the door code is 4821";

async function setUp(settings = {}) {
    const model = await startScriptedModel();
    onTestFinished(model.close);
    const server = await ownServer({
        settings: { ...model.settings, ...settings },
    });
    const user = await signUp(server.url);
    return {
        /** How the reply ended: "done", or the code of its failure. */
        async chat(accessToken = user.accessToken) {
            const response = await fetch(server.url + ASSISTANT_PATH, {
                body: JSON.stringify({
                    locale: "en",
                    notes: [],
                    now: "2030-01-01 09:00",
                    tasks: [],
                    turns: [{ role: "user", text: SECRET }],
                }),
                headers: {
                    authorization: `Bearer ${accessToken}`,
                    "content-type": "application/json",
                },
                method: "POST",
            });
            const last = JSON.parse(
                (await response.text()).trim().split("\n").at(-1),
            );
            return last.error?.code ?? last.type;
        },
        model,
        server,
        translate: () =>
            outcomeOf(
                user.call(aiRoutes.translate, { target: "ja", text: SECRET }),
            ),
        user,
    };
}

const sse = (raw, body) =>
    raw.writeHead(200, { "content-type": "text/event-stream" }).end(body);

const FAULTS = {
    "a cut connection": ({ raw }) => raw.destroy(),
    "an empty reply": ({ finish, say }) => [say(" "), finish()],
    "an endless reply": ({ say }) => say("again ".repeat(10_000)),
    "an error that quotes the prompt": ({ raw }) =>
        raw.writeHead(500).end(SECRET),
    "a page of HTML": ({ raw }) => raw.end("<html></html>"),
    "a redirect": ({ raw }) =>
        raw.writeHead(307, { location: "/elsewhere" }).end(),
    "a reply cut off at its limit": ({ finish, say }) => [
        say("Half"),
        finish("length"),
    ],
    "a reply that stops halfway": ({ raw, say }) => [say("Half"), raw.end()],
    "broken JSON": ({ raw }) => sse(raw, `data: {"${SECRET}\n\n`),
    "content that is not text": ({ delta, finish }) => [
        delta({ content: { a: 1 } }),
        finish(),
    ],
    "JSON of another shape": ({ raw }) => sse(raw, "data: {}\n\n"),
};

test("whatever is wrong with a reply, it fails as a whole and no text is logged", async () => {
    const { chat, model, server, translate } = await setUp();
    const printed = vi.spyOn(console, "error");
    for (const [fault, script] of Object.entries(FAULTS)) {
        model.script = script;
        expect([await translate(), await chat()], fault).toEqual([
            "model_failed",
            "model_failed",
        ]);
    }
    expect(model.requests).toHaveLength(2 * Object.keys(FAULTS).length);
    expect(printed).not.toHaveBeenCalled();
    expect(
        server.logs() + (await server.storedBytes()).toString(),
    ).not.toContain("door code");
});

test("a refusal is told apart", async () => {
    const { chat, model, translate } = await setUp();
    model.script = ({ finish }) => finish("content_filter");
    expect([await translate(), await chat()]).toEqual([
        "model_refused",
        "model_refused",
    ]);
});

test("a model that never starts, or never finishes, times out", async () => {
    const { chat, model, translate } = await setUp({
        EMS_MODEL_TIMEOUT_SEC: "0.2",
    });
    for (const script of [() => undefined, ({ say }) => say("Half")]) {
        model.script = script;
        expect([await translate(), await chat()]).toEqual([
            "model_timeout",
            "model_timeout",
        ]);
    }
});

test("only the operator's settings reach the model, and only those signed in", async () => {
    vi.stubEnv("OPENAI_API_KEY", "someone-elses-key");
    onTestFinished(() => vi.unstubAllEnvs());
    const { chat, model } = await setUp();
    expect([await chat("nonsense"), await chat()]).toEqual([
        "unauthorized",
        "done",
    ]);
    expect(model.requests).toMatchObject([
        { headers: { authorization: "Bearer none" }, model: "scripted" },
    ]);
    expect(() =>
        readSettings({ EMS_MODEL_URL: model.settings.EMS_MODEL_URL }),
    ).toThrow("EMS_MODEL_NAME");
});

test("outside a demo there is no stand-in", () => {
    expect(() =>
        standIn({ settings: readSettings({}) }, "en", "Hello"),
    ).toThrow("no model");
});

test("past 50 answered messages a day the assistant needs premium", async () => {
    const { chat, model, server, user } = await setUp({
        EMS_PREMIUM_PROMOTION: "off",
    });
    model.script = FAULTS["a cut connection"];
    await chat();
    model.script = "OK";
    for (let count = 0; count < 50; count += 1)
        expect(await chat()).toBe("done");
    expect(await chat()).toBe("premium_required");

    await user.call(premiumRoutes.purchase, {
        id: randomId(testCrypto),
        plan: "month",
        renewing: false,
    });
    expect(await chat()).toBe("done");
    server.advance(DAY_MS);
    await server.sweep();
    expect(await server.query("select * from assistantUse")).toEqual([]);
});
