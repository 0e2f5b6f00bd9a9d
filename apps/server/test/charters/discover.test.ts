import { charterRoutes, profileRoutes } from "@ems/protocol";
import { beforeAll, describe, expect, test } from "vitest";

import { fetchFeed, publicChannel } from "../channels/helpers.ts";
import { ownServer, runCli, settle, sharedServer } from "../fixtures.ts";
import { foundChannel, outcomeOf, publish, signUp } from "../support/index.ts";

const { discover, report } = charterRoutes;

describe("Discover", () => {
    const server = sharedServer();
    let reader;
    const handles = async (input) =>
        (await reader.call(discover, input)).listings.map(
            ({ handle }) => handle,
        );

    beforeAll(async () => {
        reader = await signUp(server.url);
        await publicChannel(server.url, 2, {
            description: "Daily news, 100% true",
            handle: "world",
            name: "World Café",
        });
        await publicChannel(server.url, 1, {
            handle: "tokyo",
            name: "東京のニュース速報",
        });
        for (const [handle, name] of Object.entries({
            bangkok: "ข่าวกรุงเทพวันนี้",
            hanoi: "Tin tức Đà Nẵng",
            news: "Small",
            phnom: "ព័ត៌មាន\u200bភ្នំពេញ",
            seoul: "서울 오늘의 뉴스",
        })) {
            await foundChannel(reader, { handle, name });
        }
        await foundChannel(reader, {
            name: "Private news",
            visibility: "private",
        });
    });

    test("lists public channels only, the largest first", async () => {
        const all = await handles();
        expect([all.length, ...all.slice(0, 2)]).toEqual([7, "world", "tokyo"]);
        expect(await handles({ offset: 1 })).toEqual(all.slice(1));
        expect(await handles({ kind: "group" })).toEqual([]);
        expect((await reader.call(discover)).listings[0]).toMatchObject({
            kind: "channel",
            memberCount: 3,
            name: "World Café",
        });
    });

    test.each([
        ["ニュース", ["tokyo"]],
        ["ﾆｭｰｽ", ["tokyo"]],
        ["กรุงเทพ", ["bangkok"]],
        ["ព័ត៌មានភ្នំពេញ", ["phnom"]],
        ["뉴스 서울", ["seoul"]],
        ["da nang", ["hanoi"]],
        ["  ＣＡＦＥ   daily ", ["world"]],
        ["@News", ["news", "world"]],
        ["%", ["world"]],
        ["_", []],
        ["private", []],
        ["' or 1=1 --\0", []],
    ])("a search for %j finds %j", async (query, found) => {
        expect(await handles({ query })).toEqual(found);
    });
});

test("the operator reads reports, and takes a channel down while the server runs", async () => {
    const server = await ownServer();
    const ems = (...args) => runCli(args, server.storage);
    const {
        channel,
        owner,
        subscribers: [member],
    } = await publicChannel(server.url, 1, { handle: "scam" });
    const socket = await member.socket();
    await publish(channel, owner);
    for (const note of ["First", "Steals\n\u001b[2Jmoney"])
        await member.call(report, {
            conversationId: channel.id,
            note,
            reason: "spam",
        });
    expect((await ems("reports")).output).toMatch(
        /^@scam {2}members: 2 {2}reports: 1\n.*spam {2}"Steals \[2Jmoney"\n$/,
    );

    expect(await ems("takedown", "@Scam")).toEqual({
        code: 0,
        output: 'Took down @scam "Channel".\n',
    });
    expect(await outcomeOf(publish(channel, owner))).toBe("taken_down");
    expect(await member.call(discover)).toEqual({ listings: [], more: false });
    expect(
        await member.call(profileRoutes.checkHandle, { handle: "scam" }),
    ).toEqual({ available: false });
    expect([
        await server.query("select * from records"),
        await server.query("select * from reports"),
    ]).toEqual([[], []]);
    for (let beat = 0; beat < 4; beat += 1) {
        await settle(socket);
        await server.heartbeat();
    }
    await expect.poll(() => socket.of("membership.changed")).not.toEqual([]);
    expect(await fetchFeed(channel, member)).toMatchObject({
        ending: "taken_down",
    });
});

test("reports can be cleared, and a private channel is beyond both reports and takedowns", async () => {
    const server = await ownServer();
    const ems = (...args) => runCli(args, server.storage);
    const ann = await signUp(server.url);
    const [open, closed] = [
        await foundChannel(ann, { handle: "fine" }),
        await foundChannel(ann, { visibility: "private" }),
    ];
    const complain = ({ id }) =>
        outcomeOf(
            ann.call(report, { conversationId: id, note: "", reason: "other" }),
        );
    expect([await complain(open), await complain(closed)]).toEqual([
        "ok",
        "bad_request",
    ]);

    expect(await ems("takedown", closed.id)).toMatchObject({
        code: 1,
        output: expect.stringContaining("no public channel"),
    });
    await ems("reports", "--clear", "@fine");
    expect(await server.query("select * from reports")).toEqual([]);
});
