import { ADDRESS_LIMITS } from "@ems/protocol";
import { describe, expect, test } from "vitest";

import { reachStage, whenReady } from "../support/index.ts";
import { createWorld } from "../support/world.ts";

async function signUpByPhone(world, handle, phone) {
    const device = await world.device();
    await device.client.signIn.requestCode({ phone });
    await device.client.signIn.verifyCode({ phone }, "000000");
    await reachStage(device, "needs-profile");
    await device.messenger.profile.change({ displayName: handle, handle });
    return whenReady(device, handle);
}

const handlesIn = async (person, addresses, region) =>
    (
        await person.messenger.finder.inAddressBook(
            [{ addresses, name: "Someone" }],
            region,
        )
    ).map(({ profile }) => profile.handle);

describe("the address book", () => {
    test("matches a number however it is spelled", async () => {
        const world = await createWorld();
        const ann = await world.person("ann");
        const lee = await signUpByPhone(world, "lee", "+442079460001");
        await signUpByPhone(world, "kim", "+442079460958");
        for (const [written, region] of [
            ["+44 20 7946 0958", undefined],
            ["+44 (0)20 7946-0958", "US"],
            ["0044 20 7946 0958", "US"],
            ["011 44 20 7946 0958", "US"],
            ["0011 44 20 7946 0958", "AU"],
            ["(020) 7946.0958", "GB"],
            ["020 7946 0958 ext. 12", "GB"],
            ["tel:+44-20-7946-0958", "nowhere"],
            ["\u202a０２０ ７９４６\u00a0０９５８\u202c", "GB"],
            ["๐๒๐๗๙๔๖๐๙๕๘", "GB"],
        ])
            expect(await handlesIn(ann, [written], region), written).toEqual([
                "kim",
            ]);
        expect(await handlesIn(ann, ["020 7946 0958"], "FR")).toEqual([]);
        expect(await handlesIn(lee, ["020 7946 0958"], "FR")).toEqual(["kim"]);
    });

    test("gives its own names, leaves the user out, and leaves nothing on the server", async () => {
        const world = await createWorld();
        const { ann, bob } = await world.pair();
        const matches = await ann.messenger.finder.inAddressBook(
            [
                {
                    addresses: [" BOB@Example.com", "bob@example.com"],
                    name: "Bobby Tables",
                },
                { addresses: ["ann@example.com"], name: "Me" },
                { addresses: ["+12025550143", "*100#", ""], name: "Dentist" },
            ],
            "US",
        );
        expect(matches).toMatchObject([
            { name: "Bobby Tables", profile: { id: bob.id } },
        ]);
        const kept =
            (await world.server.storedBytes()).toString("latin1") +
            world.server.logs();
        expect(kept).not.toMatch(/Bobby|Dentist|2025550143/);
    });

    test("has a size and a daily allowance", async () => {
        const now = Date.now();
        const ann = await (await createWorld({ now: () => now })).person("ann");
        const many = Array.from(
            { length: ADDRESS_LIMITS.perBook },
            (_, at) => `p${at}@example.com`,
        );
        await expect(
            handlesIn(ann, [...many, "one@more.com"]),
        ).rejects.toMatchObject({ code: "address_book_too_large" });
        expect(await handlesIn(ann, many)).toEqual([]);
        await expect(handlesIn(ann, ["one@more.com"])).rejects.toMatchObject({
            code: "rate_limited",
        });
    });
});

test("a contact code finds its person, and only with their key", async () => {
    const { ann, bob } = await (await createWorld()).pair();
    const { finder } = ann.messenger;
    const code = bob.messenger.finder.ownCode();
    expect(await finder.byCode(`Add me: ${code}.`)).toMatchObject({
        handle: "bob",
    });
    for (const [text, refusal] of [
        ["https://example.com", "contact_code_invalid"],
        [finder.ownCode(), "own_code"],
        [finder.ownCode().replace(ann.id, bob.id), "contact_code_stale"],
        [code.replace(bob.id, "A".repeat(22)), "contact_code_unknown"],
    ])
        await expect(finder.byCode(text)).rejects.toMatchObject({
            code: refusal,
        });
});
