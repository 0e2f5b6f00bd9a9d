import { miniAppRoutes } from "@ems/protocol";
import { expect, test } from "vitest";

import { ownServer, runCli } from "../fixtures.ts";
import { caller, outcomeOf, signUp } from "../support/index.ts";
import {
    customer,
    newId,
    openPayment,
    openShop,
    register,
} from "../wallet/support.ts";

const NO_SAMPLES = { settings: { EMS_SAMPLE_MINI_APPS: "off" } };

const registrationOf = async (user) =>
    (await user.call(miniAppRoutes.registrations)).registrations[0];

const addOffer = (user, miniAppId) =>
    user.call(miniAppRoutes.addOffer, {
        id: newId(),
        latitude: 0,
        longitude: 0,
        miniAppId,
        place: "Here",
        radiusKm: 5,
        title: "Tea",
    });

test("the operator's verdict holds only for what was listed", async () => {
    const server = await ownServer(NO_SAMPLES);
    const ems = (...args) => runCli(["mini-apps", ...args], server.storage);
    const dev = await signUp(server.url);
    const miniAppId = await register(dev);
    const [seen] = (await ems()).output.split(" ");

    await register(dev, { miniAppId, url: "https://swapped.example/" });
    expect((await ems("approve", seen)).code).toBe(1);
    const [{ reviewId }] = await server.query("select reviewId from miniApps");
    await ems("reject", reviewId, "The page", "is blank");
    expect(await registrationOf(dev)).toMatchObject({
        reason: "The page is blank",
        status: "rejected",
    });
    await ems("approve", reviewId);
    expect((await dev.call(miniAppRoutes.gallery)).miniApps).toMatchObject([
        { id: miniAppId, url: "https://swapped.example/" },
    ]);
});

test.each([
    [{ url: "https://tea.example/new" }, "in_review"],
    [{ permissions: ["pay", "profile"] }, "in_review"],
    [{ name: "Your bank", submit: false }, "in_review"],
    [{ category: "bills", url: " HTTPS://Tea.example" }, "live"],
])("changing %j leaves a live mini-app %s", async (change, status) => {
    const { developer, miniAppId } = await openShop(await ownServer());
    await register(developer, { ...change, miniAppId });

    expect((await registrationOf(developer)).status).toBe(status);
});

test("one that is not live is not listed, opened, framed, paid or offered", async () => {
    const server = await ownServer(NO_SAMPLES);
    const ann = await customer(server.url, 500);
    const miniAppId = await register(ann, { submit: false });
    await addOffer(ann, miniAppId);
    expect((await registrationOf(ann)).status).toBe("draft");

    for (const status of ["draft", "in_review", "rejected", "live"]) {
        await server.query("update miniApps set status = ?", status);
        const { offers } = await caller(server.url)(
            miniAppRoutes.nearbyOffers,
            { latitudeCell: 0, longitudeCell: 0 },
        );
        expect([
            (await ann.call(miniAppRoutes.gallery)).miniApps.length,
            offers.length,
            await outcomeOf(ann.call(miniAppRoutes.open, { miniAppId })),
            await outcomeOf(openPayment(ann, miniAppId, 100)),
            (await fetch(`${server.url}/mini-apps/${miniAppId}/frame`)).status,
        ]).toEqual(
            status === "live"
                ? [1, 1, "ok", "ok", 200]
                : [0, 0, "mini_app_not_live", "mini_app_not_live", 403],
        );
    }
});

test("offers are found by their reach, the nearest first, across the date line and the pole", async () => {
    const server = await ownServer(NO_SAMPLES);
    const { miniAppId } = await openShop(server);
    const places = {
        east: [0, -179.9],
        far: [0, 179.5],
        pole: [89.9, 0],
        west: [0.05, 179.95],
    };
    for (const [title, [latitude, longitude]] of Object.entries(places)) {
        await server.query(
            `insert into offers values ('${miniAppId}', '${title.padEnd(22, "_")}', '${title}', 'Shop', ${latitude}, ${longitude}, 20)`,
        );
    }
    const near = async (latitudeCell, longitudeCell) =>
        (
            await caller(server.url)(miniAppRoutes.nearbyOffers, {
                latitudeCell,
                longitudeCell,
            })
        ).offers.map(({ title }) => title);
    expect(await near(0, 1800)).toEqual(["west", "east"]);
    expect(await near(899, 1800)).toEqual(["pole"]);
});

test("the server itself refuses what was not declared, and other people's changes", async () => {
    const server = await ownServer();
    const ann = await customer(server.url, 500);
    const { developer, miniAppId } = await openShop(server, {
        permissions: [],
    });
    await ann.call(miniAppRoutes.unregister, { miniAppId });

    expect([
        await outcomeOf(openPayment(ann, miniAppId, 100)),
        await outcomeOf(ann.call(miniAppRoutes.shareProfile, { miniAppId })),
        await outcomeOf(register(ann, { miniAppId })),
        await outcomeOf(addOffer(ann, miniAppId)),
        (await registrationOf(developer)).status,
    ]).toEqual([
        "method_undeclared",
        "method_undeclared",
        "id_reused",
        "not_found",
        "live",
    ]);
});

test.each([
    "http://tea.example/",
    "javascript:alert(1)",
    "https://bank.example@tea.example/",
    "https://a;script-src.example/",
    "https://*.example/",
    "tea.example",
])("%s is no mini-app's URL", (url) => {
    const { error } = miniAppRoutes.register.input.shape.url.safeParse(url);

    expect(error.issues[0].message).toBe("url_not_https");
});

test("a frame page allows one origin and no script, and a sample has no origin", async () => {
    const server = await ownServer();
    const { miniAppId } = await openShop(server, { name: '"><script>' });
    const frame = await fetch(`${server.url}/mini-apps/${miniAppId}/frame`);
    const sample = await fetch(`${server.url}/mini-app-samples/bills.html`);

    expect(frame.headers.get("content-security-policy")).toContain(
        "default-src 'none'; frame-src https://tea.example;",
    );
    expect(await frame.text()).not.toContain("<script>");
    expect(sample.headers.get("content-security-policy")).toMatch(
        /^sandbox allow-scripts allow-forms;/,
    );
});
