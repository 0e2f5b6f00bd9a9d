import { expect, test } from "vitest";

import messages from "../../src/auth/code-messages.json" with { type: "json" };
import { codeMessage } from "../../src/auth/strings.ts";

test.each(Object.keys(messages))(
    "the %s message carries the code and its lifetime",
    (language) => {
        const { body, sms } = codeMessage(language, "482193", 10);
        expect(body).toMatch(/482193[^{}]*10[^{}]*$/);
        expect(sms).toContain("482193");
    },
);

test("the message is in the closest language there is", () => {
    expect(codeMessage("zh-Hant-TW", "1", 1).subject).toBe(
        messages["zh-hant"].subject,
    );
    expect(codeMessage("sw", "1", 1).subject).toBe(messages.en.subject);
});
