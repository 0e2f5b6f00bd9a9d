import { HOUR_MS } from "@ems/client";
import { expect, onTestFinished, test, vi } from "vitest";

import { createAnswering } from "../src/answering.ts";

const DOCUMENT = { id: "1", text: "Parcels ship on Monday.", title: "Post" };
const SHOP = {
    business: {
        document: async () => DOCUMENT,
        documents: async () => [DOCUMENT],
        rules: async () => [],
        statusOf: async () => "person",
    },
    desk: {
        orders: async () => ({
            enabled: true,
            escalateKeyword: "human",
            locale: "en",
        }),
    },
};

test("a bot asks the model 300 times an hour, and quotes for the rest of it", async () => {
    vi.useFakeTimers({ now: 0, toFake: ["Date"] });
    onTestFinished(() => void vi.useRealTimers());
    const model = vi.fn(async () => ({ text: "On Monday" }));
    const answer = createAnswering(SHOP, model);
    const ask = async () =>
        (await answer({ customer: {}, text: "parcels" })).texts[0];
    for (let asked = 0; asked < 300; asked += 1) await ask();

    expect(await ask()).toContain(DOCUMENT.text);
    expect(model).toHaveBeenCalledTimes(300);
    vi.setSystemTime(HOUR_MS);
    expect(await ask()).toContain("On Monday");
});
