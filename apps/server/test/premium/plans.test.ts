import { authRoutes, premiumRoutes } from "@ems/protocol";
import { expect, test } from "vitest";

import { ownServer } from "../fixtures.ts";
import { caller, outcomeOf, signUp } from "../support/index.ts";
import { newId } from "../wallet/support.ts";

async function subscriber(settings = { EMS_PREMIUM_PROMOTION: "off" }) {
    const server = await ownServer({ settings });
    let { call, refreshToken } = await signUp(server.url);
    return {
        buy: (plan, renewing, id = newId()) =>
            call(premiumRoutes.purchase, { id, plan, renewing }),
        cancel: () => call(premiumRoutes.cancel),
        /** Moves the clock to this day, and gives the status then. */
        async on(day) {
            server.advance(Date.parse(day) - server.now());
            const tokens = await caller(server.url)(authRoutes.refresh, {
                refreshToken,
            });
            ({ refreshToken } = tokens);
            call = caller(server.url, tokens.accessToken);
            return call(premiumRoutes.status);
        },
    };
}

const endOf = ({ subscription }) =>
    new Date(subscription.expiresAt).toISOString().slice(0, 10);

test("the promotion is on by default, and gives everyone premium", async () => {
    expect(await (await subscriber({})).on("2030-01-01")).toMatchObject({
        hasPremium: true,
        promotion: true,
        subscription: null,
    });
});

test("a one-off plan ends on its day", async () => {
    const ann = await subscriber();

    expect((await ann.on("2030-01-01")).hasPremium).toBe(false);
    expect(endOf(await ann.buy("month", false))).toBe("2030-02-01");
    expect((await ann.on("2030-01-31T23:59:59Z")).hasPremium).toBe(true);
    expect(await ann.on("2030-02-01")).toMatchObject({
        hasPremium: false,
        subscription: { isActive: false, plan: "month" },
    });
});

test("a renewing plan keeps its day of the month, and once cancelled runs out", async () => {
    const ann = await subscriber();
    await ann.on("2030-01-31");

    expect(endOf(await ann.buy("month", true))).toBe("2030-02-28");
    expect(endOf(await ann.on("2030-03-01"))).toBe("2030-03-31");
    expect(await ann.cancel()).toMatchObject({
        hasPremium: true,
        subscription: { renewing: false },
    });
    expect((await ann.on("2030-03-31")).hasPremium).toBe(false);
});

test("a second plan follows the first, and a repeated request adds nothing", async () => {
    const ann = await subscriber();
    const id = newId();
    await Promise.all([
        ann.buy("quarter", true, id),
        ann.buy("quarter", true, id),
    ]);

    expect(endOf(await ann.buy("year", false))).toBe("2031-04-01");
});

test("nothing is sold with the stand-in off", async () => {
    const ann = await subscriber({ EMS_BILLING: "off" });

    expect(await outcomeOf(ann.buy("year", true))).toBe("billing_off");
});
