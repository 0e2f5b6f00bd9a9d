import { sampleId, SECOND_MS } from "@ems/protocol";
import { expect, onTestFinished, test, vi } from "vitest";

import { ClientError } from "../../src/index.ts";
import { createWorld } from "../support/world.ts";

const ORIGIN = "https://tea.example";
const ORDER = {
    amountMinor: 350,
    currency: "USD",
    description: "Tea",
    orderId: "1",
};

async function host(permissions) {
    const world = await createWorld();
    const ann = await world.person("ann");
    const { developer, miniApps } = ann.messenger;
    const id = await developer.save(
        { category: "other", name: "Tea", permissions, url: `${ORIGIN}/shop` },
        { submit: true },
    );
    world.server.query("update miniApps set status = 'live'");
    const prompts = { close: vi.fn(), pay: vi.fn(), shareProfile: vi.fn() };
    const bridge = miniApps.connect(await miniApps.open(id), prompts);
    const call = async (method, params, origin = ORIGIN) => {
        const text = JSON.stringify({ ems: 1, id: 7, method, params });
        const reply = await bridge(origin, text);
        return reply && JSON.parse(reply);
    };
    return { ann, bridge, call, id, prompts, world };
}

test("a method that was not declared is refused, and asks the user nothing", async () => {
    const { call, prompts } = await host(["close"]);

    for (const method of ["pay", "profile", "load", "save", "constructor"])
        expect((await call(method, ORDER)).error.code).toBe(
            "method_undeclared",
        );
    expect(prompts.pay).not.toHaveBeenCalled();
    expect(prompts.shareProfile).not.toHaveBeenCalled();
    expect(await call("close")).toEqual({ ems: 1, id: 7, result: {} });
    expect(prompts.close).toHaveBeenCalledOnce();
});

test("a message from another origin, or that is no call, gets no answer", async () => {
    const { bridge, call, prompts } = await host(["pay", "close"]);

    for (const origin of [
        "https://tea.example.evil.example",
        "https://tea.example:8443",
        "http://tea.example",
        "null",
        "",
    ])
        expect(await call("pay", ORDER, origin)).toBeUndefined();
    for (const message of ["{", "null", { ems: 1 }, '{"ems":2,"id":1}'])
        expect(await bridge(ORIGIN, message)).toBeUndefined();
    expect(await call("close", "x".repeat(70_000))).toBeUndefined();
    expect(prompts.pay).not.toHaveBeenCalled();
    expect(prompts.close).not.toHaveBeenCalled();
});

test("the profile needs consent, and a mini-app that is still live", async () => {
    const { ann, call, id, prompts, world } = await host(["profile"]);

    prompts.shareProfile.mockResolvedValueOnce(false).mockResolvedValue(true);
    expect((await call("profile")).error.code).toBe("cancelled");
    expect(Object.keys((await call("profile")).result)).toEqual([
        "displayName",
        "handle",
        "locale",
    ]);
    world.server.query("update miniApps set status = 'rejected'");
    expect((await call("profile")).error.code).toBe("mini_app_not_live");
    await expect(ann.messenger.miniApps.open(id)).rejects.toMatchObject({
        code: "mini_app_not_live",
    });
});

test("pay requests are checked, come one at a time, and cannot trap the user", async () => {
    const { call, prompts } = await host(["pay"]);
    const codeOf = async (order = ORDER) =>
        (await call("pay", order)).error.code;
    vi.useFakeTimers({ toFake: ["Date"] });
    onTestFinished(() => vi.useRealTimers());
    prompts.pay.mockRejectedValue(new ClientError("cancelled"));

    for (const amountMinor of [0, -1, 1.5, "350"])
        expect(await codeOf({ ...ORDER, amountMinor })).toBe("bad_request");
    expect(await Promise.all([codeOf(), codeOf()])).toEqual([
        "cancelled",
        "rate_limited",
    ]);
    expect([await codeOf(), await codeOf(), await codeOf()]).toEqual([
        "cancelled",
        "cancelled",
        "rate_limited",
    ]);
    vi.setSystemTime(Date.now() + 5 * SECOND_MS);
    expect(await codeOf()).toBe("cancelled");
});

test("what a mini-app saves is read back only at the same origin", async () => {
    const { ann, call, id, prompts, world } = await host(["storage"]);
    const { miniApps } = ann.messenger;

    await call("save", { value: "two coins" });
    expect((await call("load")).result).toEqual({ value: "two coins" });
    world.server.query("update miniApps set url = 'https://new.example/'");
    const moved = miniApps.connect(await miniApps.open(id), prompts);
    expect(
        await moved("https://new.example", '{"ems":1,"id":1,"method":"load"}'),
    ).toContain('"value":null');
});

test("a mini-app at the server's own origin is not opened", async () => {
    const { ann, id, world } = await host([]);
    world.server.query("update miniApps set url = ?", `${world.server.url}/`);

    await expect(ann.messenger.miniApps.open(id)).rejects.toThrow(
        "origin of its own",
    );
});

test("nearby offers are those whose radius reaches the device", async () => {
    const { ann, id } = await host([]);
    const { developer, miniApps } = ann.messenger;
    const offer = (title, longitude, radiusKm) =>
        developer.addOffer({
            latitude: -16.8,
            longitude,
            miniAppId: id,
            place: "Taveuni",
            radiusKm,
            title,
        });
    await offer("Across the date line", -179.98, 5);
    await offer("In the cell, out of reach", 179.96, 2);
    await offer("Far and wide", 179.5, 60);

    const found = await miniApps.nearbyOffers({
        latitude: -16.8,
        longitude: 179.99,
    });
    expect(found.map(({ title }) => title)).toEqual([
        "Across the date line",
        "Far and wide",
    ]);
});

test("deleting the account warns of the balance and of mini-apps", async () => {
    const { deletion, wallet } = (await host([])).ann.messenger;
    await wallet.topUp(1250);

    expect(await deletion.concerns()).toMatchObject([
        { blocks: false, kind: "mini-app", name: "Tea" },
        { blocks: false, kind: "balance", name: "12.50 USD" },
    ]);
});

test("only a sample is told the language", async () => {
    const { ann, id } = await host([]);
    const addressesOf = async (miniAppId) => {
        const { frameUrl, url } = await ann.messenger.miniApps.open(
            miniAppId,
            "km",
        );
        const frame = await (await fetch(frameUrl)).text();
        return [url, frame].map((text) => text.includes("?language=km"));
    };

    expect(await addressesOf(sampleId("bills"))).toEqual([true, true]);
    expect(await addressesOf(id)).toEqual([false, false]);
});
