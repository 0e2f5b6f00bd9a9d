import { DAY_MS, LIMITS, profileRoutes } from "@ems/protocol";
import { describe, expect, test } from "vitest";

import { ownServer, sharedServer } from "../fixtures.ts";
import {
    addDevice,
    connect,
    outcomeOf,
    signIn,
    signUp,
} from "../support/index.ts";

const {
    block,
    blocked,
    changeProfile,
    checkHandle,
    findByHandle,
    me,
    profile,
    unblock,
    uploadAvatar,
} = profileRoutes;
const PNG = Buffer.from("89504e470d0a1a0a0000000d49484452", "hex");
const server = sharedServer();

test("a profile is found by id and by handle, and shows no contact details", async () => {
    const [ann, bob] = [await signUp(server.url), await signUp(server.url)];
    await ann.call(changeProfile, {
        displayName: "  Ann   Lee ",
        handle: "@Ann",
        readReceipts: false,
    });
    await ann.call(changeProfile, { locale: "km" });
    const shown = {
        avatarId: null,
        displayName: "Ann Lee",
        handle: "ann",
        id: ann.userId,
    };

    expect(await ann.call(me)).toEqual({
        ...shown,
        email: ann.email,
        locale: "km",
        phone: null,
        readReceipts: false,
    });
    expect(await bob.call(profile, { userId: ann.userId })).toEqual(shown);
    const headers = { authorization: `Bearer ${bob.accessToken}` };
    const response = await fetch(
        `${server.url}/users?handle=${encodeURIComponent(" ＠ＡＮＮ ")}`,
        { headers },
    );
    expect(await response.json()).toEqual(shown);
    expect(await outcomeOf(bob.call(findByHandle, { handle: "nobody" }))).toBe(
        "not_found",
    );
});

test("of two people who want one handle, one gets it and the other's profile is unchanged", async () => {
    const people = [await signUp(server.url), await signUp(server.url)];
    await Promise.all(
        people.map(({ call }, index) =>
            call(changeProfile, { displayName: "Old", handle: `old${index}` }),
        ),
    );
    const outcomes = await Promise.all(
        people.map(({ call }) =>
            outcomeOf(
                call(changeProfile, { displayName: "New", handle: "wanted" }),
            ),
        ),
    );
    expect(outcomes.toSorted()).toEqual(["handle_taken", "ok"]);

    const lost = outcomes.indexOf("handle_taken");
    const [loser, winner] = [people[lost], people[1 - lost]];
    expect(await loser.call(me)).toMatchObject({
        displayName: "Old",
        handle: `old${lost}`,
    });
    expect(await loser.call(checkHandle, { handle: "wanted" })).toEqual({
        available: false,
    });
    expect(await winner.call(checkHandle, { handle: "wanted" })).toEqual({
        available: true,
    });
    expect(await loser.call(checkHandle, { handle: `old${1 - lost}` })).toEqual(
        { available: true },
    );
});

test("a bare login may set up a new account, but not change one that has keys", async () => {
    const fresh = await signIn(server.url);
    expect(
        await outcomeOf(fresh.call(changeProfile, { displayName: "Cy" })),
    ).toBe("ok");
    const second = await signIn(server.url, (await signUp(server.url)).email);
    expect(
        await outcomeOf(second.call(changeProfile, { displayName: "Eve" })),
    ).toBe("device_required");
});

test("blocks are listed, repeatable, and announced to the other devices", async () => {
    const [ann, bob] = [await signUp(server.url), await signUp(server.url)];
    const laptop = await connect(await addDevice(ann));
    await ann.call(block, { userId: bob.userId });
    await ann.call(block, { userId: bob.userId });
    expect((await ann.call(blocked)).profiles.map(({ id }) => id)).toEqual([
        bob.userId,
    ]);
    expect(await bob.call(blocked)).toEqual({ profiles: [] });
    await expect.poll(() => laptop.of("account.changed")).not.toEqual([]);

    await ann.call(unblock, { userId: bob.userId });
    expect(await ann.call(blocked)).toEqual({ profiles: [] });
    expect(await outcomeOf(ann.call(block, { userId: ann.userId }))).toBe(
        "bad_request",
    );
    expect(await outcomeOf(ann.call(block, { userId: "A".repeat(22) }))).toBe(
        "not_found",
    );
});

test("the list of blocks has a limit", async () => {
    const [ann, bob] = [await signUp(server.url), await signUp(server.url)];
    await server.query(
        `with recursive n(i) as (select 1 union all select i + 1 from n where i < ?)
         insert into users (id, locale, readReceipts, createdAt) select 'filler' || i, 'en', 1, 0 from n`,
        LIMITS.blockedAccounts,
    );
    await server.query(
        "insert into blocks select ?, id, 0, 0 from users where id like 'filler%'",
        ann.userId,
    );
    expect(await outcomeOf(ann.call(block, { userId: bob.userId }))).toBe(
        "too_many_blocked",
    );
});

describe("an avatar", () => {
    test.each([
        ["image/png", PNG],
        [
            "image/jpeg",
            Buffer.concat([Buffer.from("ffd8ffe0", "hex")], LIMITS.avatarBytes),
        ],
        ["image/webp", Buffer.from("RIFF\x10\0\0\0WEBPVP8 ")],
    ])("is served as %s, by its content", async (type, image) => {
        const { avatarId } = await (
            await signIn(server.url)
        ).call(uploadAvatar, { image });
        const response = await fetch(`${server.url}/avatars/${avatarId}`);
        expect(response.headers.get("content-type")).toBe(type);
        expect(response.headers.get("x-content-type-options")).toBe("nosniff");
        expect(image.equals(await response.bytes())).toBe(true);
    });

    test.each(["<svg onload='x()'/>", "<!doctype html>", "GIF89a", ""])(
        "cannot be %j",
        async (text) => {
            const { call } = await signIn(server.url);
            expect(
                await outcomeOf(
                    call(uploadAvatar, { image: Buffer.from(text) }),
                ),
            ).toBe("unsupported_image");
        },
    );

    test("lasts while it is in use, and otherwise for a day", async () => {
        const own = await ownServer();
        const { call } = await signUp(own.url);
        const upload = async () =>
            (await call(uploadAvatar, { image: PNG })).avatarId;
        const [replaced, shown, unused] = [
            await upload(),
            await upload(),
            await upload(),
        ];
        for (const avatarId of [replaced, shown])
            await call(changeProfile, { avatarId });
        expect(
            await outcomeOf(call(changeProfile, { avatarId: "A".repeat(22) })),
        ).toBe("not_found");
        const statuses = async () => {
            await own.sweep();
            return Promise.all(
                [replaced, shown, unused].map(
                    async (id) =>
                        (await fetch(`${own.url}/avatars/${id}`)).status,
                ),
            );
        };

        expect(await statuses()).toEqual([200, 200, 200]);
        own.advance(DAY_MS);
        expect(await statuses()).toEqual([404, 200, 404]);
    });
});
