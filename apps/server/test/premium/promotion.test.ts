import {
    ASSISTANT_PATH,
    businessRoutes,
    FREE_LIMITS,
    KIB,
} from "@ems/protocol";
import { expect, test } from "vitest";

import { ownServer } from "../fixtures.ts";
import { outcomeOf, signUp } from "../support/index.ts";
import { newId } from "../wallet/support.ts";

async function onePastEachLimit(promotion) {
    const server = await ownServer({
        settings: { EMS_PREMIUM_PROMOTION: promotion },
    });
    const ann = await signUp(server.url);
    const outcomes = {};
    for (let sent = 0; sent <= FREE_LIMITS.assistantMessagesPerDay; sent += 1) {
        const response = await fetch(server.url + ASSISTANT_PATH, {
            body: JSON.stringify({
                locale: "en",
                notes: [],
                now: "2030-01-01 09:00",
                tasks: [],
                turns: [{ role: "user", text: "Hello" }],
            }),
            headers: {
                authorization: `Bearer ${ann.accessToken}`,
                "content-type": "application/json",
            },
            method: "POST",
        });
        const lastLine = (await response.text()).trim().split("\n").at(-1);
        outcomes.assistant = JSON.parse(lastLine).error?.code ?? "ok";
    }
    for (let kept = 0; kept <= FREE_LIMITS.knowledgeBytes; kept += 200 * KIB) {
        outcomes.knowledge = await outcomeOf(
            ann.call(businessRoutes.saveDocument, {
                id: newId(),
                text: "x".repeat(200 * KIB),
                title: "Prices",
            }),
        );
    }
    return outcomes;
}

test.each([
    ["on", "ok"],
    ["off", "premium_required"],
])("with the promotion %s, going past a limit is %s", async (flag, outcome) => {
    expect(await onePastEachLimit(flag)).toEqual({
        assistant: outcome,
        knowledge: outcome,
    });
});
