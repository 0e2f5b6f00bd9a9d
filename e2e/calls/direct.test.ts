import { callRoutes } from "@ems/protocol";
import { signUp } from "@ems/server/testing";

import { expectAccessible } from "../support/axe.ts";
import {
    badge,
    callLaunchOptions,
    callScreen,
    expectMedia,
    observeCalls,
    readMedia,
    skipAhead,
} from "../support/calls.ts";
import { startChat } from "../support/chats.ts";
import { test as base, expect } from "../support/fixtures.ts";
import { PIN, setPin, typePin } from "../support/lock.ts";
import { press } from "../support/onboarding.ts";

const relay = { aheadMs: 0 };

const test = base.extend({
    /** Ann, in her chat with Bob, and Bob. */
    async pages({ signUp: join }, use) {
        const pages = (await Promise.all([join("Ann"), join("Bob")])).map(
            ({ page }) => page,
        );
        for (const page of pages) await observeCalls(page);
        await startChat(pages[0], "bob");
        await use(pages);
    },
});
test.use({
    launchOptions: callLaunchOptions,
    serverOptions: { now: () => Date.now() + relay.aheadMs },
});

test("a locked app rings with no name, answers after unlock, and the call outlives a drop", async ({
    pages,
    server,
}) => {
    const [ann, bob] = pages;
    await setPin(bob);
    await press(bob, "Lock now");
    await press(ann, "Video call");
    await expect(callScreen(ann).getByText("Calling")).toBeVisible();
    await expect(bob.getByText("Unlock to answer")).toBeVisible();
    await expect(bob.getByText("Ann")).toHaveCount(0);

    await typePin(bob, PIN);
    await expect(bob.getByRole("button", { name: "Answer" })).toBeVisible();
    await expectAccessible(bob);
    await press(bob, "Answer");
    for (const page of pages) {
        await expect(badge(page)).toBeVisible();
        await expectMedia(page, 1);
    }
    await ann.getByRole("switch", { name: "Mute" }).click();
    await expect(
        bob
            .getByRole("group", { name: "Ann" })
            .getByRole("img", { name: "Muted" }),
    ).toBeVisible();
    await expectAccessible(bob);
    await press(ann, "Flip");
    await expectMedia(bob, 1);

    await bob.keyboard.press("Escape");
    await expectAccessible(bob);
    await press(bob, "Lock now");
    await expect(bob.getByText("Call in progress")).toBeVisible();
    await server.stop();
    await expect(callScreen(ann).getByRole("status")).toHaveText(
        "Reconnecting",
    );
    await server.restart();
    await expect(badge(ann)).toBeVisible({ timeout: 40_000 });
    for (const page of pages) await expectMedia(page, 1);

    await server.stop();
    await expect(callScreen(ann).getByRole("status")).toHaveText(
        "Reconnecting",
    );
    await skipAhead(ann, 60_000);
    await expect(ann.getByText("The connection was lost")).toBeVisible();
    await press(ann, "Close");
    await expect(ann.getByText(/^Outgoing video call \(\d/)).toBeVisible();
});

test("a refused microphone, an expired TURN credential and a swapped fingerprint", async ({
    pages,
    server,
}) => {
    const [ann, bob] = pages;

    await test.step("a refused microphone says how to allow it", async () => {
        await ann.evaluate(() => (window.refusesMedia = true));
        await press(ann, "Video call");
        await expect(
            ann.getByText(
                /microphone is off for this app\. Allow it in this site's settings/,
            ),
        ).toBeVisible();
        await press(ann, "Close");
        await ann.evaluate(() => (window.refusesMedia = false));
    });

    await test.step("an expired credential is replaced", async () => {
        const stale = await (
            await signUp(server.url)
        ).call(callRoutes.turn, {});
        relay.aheadMs = 11 * 60_000;
        await ann.route(
            "**/calls/turn",
            (route) => route.fulfill({ json: stale }),
            { times: 1 },
        );
        const renewed = ann.waitForResponse(
            async (response) =>
                response.url().endsWith("/calls/turn") &&
                response.ok() &&
                (await response.json()).username !== stale.username,
            { timeout: 60_000 },
        );
        await press(ann, "Video call");
        await press(bob, "Answer");
        await renewed;
        await expect(badge(ann)).toBeVisible();
        await expectMedia(ann, 1);
        await press(ann, "End");
    });

    await test.step("no media flows to a certificate that was not signalled", async () => {
        await bob.evaluate(() => {
            const { prototype } = window.RTCPeerConnection;
            const set = prototype.setRemoteDescription;
            prototype.setRemoteDescription = function ({ sdp, type }) {
                const swapped = sdp.replaceAll(
                    /(a=fingerprint:\S+) [\dA-F:]{11}/g,
                    "$1 00:00:00:00",
                );
                return set.call(this, { sdp: swapped, type });
            };
        });
        await press(ann, "Video call");
        await press(bob, "Answer");
        await expect
            .poll(() => readMedia(bob))
            .toMatchObject([{ audioBytes: 0, frames: 0, state: "failed" }]);
        for (const page of pages) await expect(badge(page)).toBeHidden();
    });
});
