import { CLI_PATH } from "@ems/server/testing";
import { execFileSync } from "node:child_process";
import { readFileSync } from "node:fs";

import { expectAccessible, expectSampleAccessible } from "./support/axe.ts";
import { expect, test } from "./support/fixtures.ts";
import { field, openTab, press } from "./support/onboarding.ts";
import {
    enterWalletPin,
    miniApp,
    openGallery,
    prepareWallet,
} from "./support/wallet.ts";

const BRIDGE = readFileSync(
    new URL("../apps/server/mini-apps/bridge.js", import.meta.url),
    "utf8",
);

const tap = (page, name) => miniApp(page).getByRole("button", { name }).click();

test("check 9: a payment of 8 from a balance of 5 is refused", async ({
    server,
    signUp,
}) => {
    const { page } = await signUp("Ann");
    await prepareWallet(page, "５");
    await expect(page.getByText("Test money")).toBeVisible();
    await openGallery(page);
    await expect(page.getByText("Nearby offers")).toBeVisible();
    await expectAccessible(page);
    await press(page, /Mobile credit/);
    await miniApp(page).getByLabel("Phone number").fill("012 345 678");
    await tap(page, "See packs");
    await tap(page, /\$8\.00/);
    await tap(page, "Pay $8.00");

    const sheet = page.getByRole("dialog", { name: "Pay Mobile credit" });
    await expect(sheet.getByText("Insufficient funds")).toBeVisible();
    await expectAccessible(page);
    await press(page, "Close");
    await expect(miniApp(page).getByRole("alert")).toHaveText(
        "Insufficient funds",
    );
    await press(page, "Back");
    await openTab(page, "Wallet");
    await expect(page.getByText("$5.00", { exact: true })).toBeVisible();
    await expect(
        page.getByRole("button", { name: /Mobile credit.*Insufficient funds/ }),
    ).toBeVisible();
    await expectAccessible(page);
    expect(
        server.query("select status from transfers where kind = 'payment'"),
    ).toEqual([{ status: "failed" }]);
});

test("each sample reaches a receipt or a saved result, and follows the app's language", async ({
    signUp,
}) => {
    const { page } = await signUp("Ann");
    const app = miniApp(page);
    async function pay() {
        await tap(page, /^Pay /);
        await enterWalletPin(page, "Enter your wallet PIN to pay");
        await expect(app.getByRole("heading")).toHaveText("Receipt");
        await tap(page, "Done");
    }
    await prepareWallet(page, "999,50");
    await openGallery(page);

    await press(page, /Hotels/);
    await expectSampleAccessible(page);
    await tap(page, "Search");
    await expectSampleAccessible(page);
    await tap(page, "Lantern Court");
    await tap(page, "Use my profile name");
    await press(page, "Share");
    await expect(app.getByLabel("Guest")).toHaveValue("Ann");
    await expectSampleAccessible(page);
    await pay();

    await press(page, /Flights/);
    await tap(page, "Search");
    await tap(page, "Heron Air");
    await app.getByLabel("Passenger").fill("Ann Lee");
    await pay();

    await press(page, /Bills/);
    await app.getByLabel("Account number").fill("１２３ ４５６");
    await tap(page, "Find my bill");
    await pay();

    await press(page, /Mobile credit/);
    await app.getByLabel("Phone number").fill("+855 12 345 678");
    await tap(page, "See packs");
    await tap(page, "1 GB");
    await pay();

    await press(page, /Crypto holdings/);
    await app.getByLabel("Quantity held").fill("0,5");
    await tap(page, "Save");
    await expect(app.getByText("Saved on this device")).toBeVisible();
    await expectSampleAccessible(page);
    await press(page, "Back");
    await press(page, /Crypto holdings/);
    await expect(app.getByRole("button", { name: /Bitcoin/ })).toContainText(
        "$30,000.00",
    );
    expect(await app.locator("body").evaluate(() => origin)).toBe("null");

    await press(page, "Back");
    await openTab(page, "Me");
    await press(page, /^Language/);
    await page.getByRole("radio", { name: "ខ្មែរ" }).click();
    await press(page, "ថយក្រោយ");
    await openTab(page, "រុករក");
    await press(page, /ទ្រព្យគ្រីបតូ/);
    await expect(app.getByRole("heading")).toHaveText("ទ្រព្យរបស់អ្នក");
    expect(
        await app
            .locator("body")
            .evaluate(
                async () =>
                    (await document.fonts.load("1em Script", "ក")).length,
            ),
    ).toBe(1);
});

test("a third party goes from registering to a paid order, held to its origin", async ({
    server,
    signUp,
}) => {
    const { page } = await signUp("Ann", {
        geolocation: { latitude: 11.57, longitude: 104.92 },
        permissions: ["geolocation"],
    });
    const reached = [];
    await page.route("https://*.example/**", (route) => {
        reached.push(new URL(route.request().url()).host);
        return route.fulfill({
            body: `<script>${BRIDGE}</script><h1>Tea</h1>`,
            contentType: "text/html",
        });
    });
    const ems = (...args) =>
        execFileSync(process.execPath, [CLI_PATH, "mini-apps", ...args], {
            encoding: "utf8",
            env: { EMS_DATA_DIR: server.dataDir },
        });
    const inPage = (script) => miniApp(page).locator("body").evaluate(script);

    await prepareWallet(page, "20");
    await openTab(page, "Me");
    await press(page, /Developer/);
    await press(page, "Register a mini-app");
    await field(page, "Name").fill("Tea shop");
    await field(page, "URL").fill("https://tea.example");
    await page.getByRole("switch", { name: /Payments/ }).click();
    await expectAccessible(page);
    await press(page, "Send for review");
    await press(page, /Tea shop.*In review/);
    await press(page, /Add an offer/);
    await field(page, "Offer").fill("Two for one");
    await field(page, "Place").fill("Night market");
    await field(page, "Latitude and longitude").fill("11.574, 104.927");
    await expectAccessible(page);
    await press(page, "Add offer");
    await expect(page.getByText("Night market · 5 km")).toBeVisible();
    ems("approve", ems().split(" ")[0]);
    await press(page, "Back");
    await press(page, "Back");

    await openGallery(page);
    await press(page, /Nearby offers/);
    const asked = page.waitForRequest("**/offers/nearby");
    await press(page, "Find offers near me");
    expect((await asked).headers()).not.toHaveProperty("authorization");
    expect((await asked).postDataJSON()).toEqual({
        latitudeCell: 116,
        longitudeCell: 1049,
    });
    await press(page, /Two for one/);
    await expect(miniApp(page).getByRole("heading")).toBeVisible();

    expect(await inPage(() => ems.profile().catch(({ code }) => code))).toBe(
        "method_undeclared",
    );
    await expect(inPage(() => top.localStorage.length)).rejects.toThrow(
        "SecurityError",
    );
    const paying = inPage(() =>
        ems.pay({
            amountMinor: 350,
            currency: "USD",
            description: "Green tea",
            orderId: "1",
        }),
    );
    await enterWalletPin(page, "Enter your wallet PIN to pay");
    const { paymentId } = await paying;
    const [{ id }] = server.query("select id from miniApps");
    const verified = await page.request.get(
        `${server.url}/mini-apps/${id}/payments/${paymentId}`,
    );
    expect(await verified.json()).toMatchObject({
        amountMinor: 350,
        status: "succeeded",
    });

    // A page that takes the focus under the pay sheet would get the keys of the PIN.
    await inPage(() => {
        ems.pay({
            amountMinor: 100,
            currency: "USD",
            description: "Tea",
            orderId: "2",
        });
    });
    await expect(page.getByText("Enter your wallet PIN to pay")).toBeVisible();
    await inPage(() => void setTimeout(() => focus()));
    await expect(page.getByText("was stopped")).toBeVisible();
    await expect(page.locator("iframe")).toHaveCount(0);
    await press(page, "Try again");
    await expect(miniApp(page).getByRole("heading")).toBeVisible();

    const stopped = page.waitForEvent("console", (message) =>
        message.text().includes("frame-src https://tea.example"),
    );
    // The violation is expected, so the suite's own listener must not see it.
    await page
        .frameLocator("iframe")
        .locator("body")
        .evaluate(() => {
            addEventListener(
                "securitypolicyviolation",
                (event) => event.stopImmediatePropagation(),
                true,
            );
        });
    await inPage(() => {
        location.href = "https://elsewhere.example/";
    });
    await stopped;
    expect(reached).toEqual(["tea.example", "tea.example"]);

    await press(page, "Back");
    await press(page, "Back");
    await openTab(page, "Wallet");
    await press(page, /Tea shop.*Received/);
    await press(page, "Refund");
    await expectAccessible(page);
    await enterWalletPin(page, "to give back $3.50");
    await expect(page.getByText("Refunded $3.50")).toBeVisible();
});
