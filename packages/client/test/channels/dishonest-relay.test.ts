import {
    fromBase64,
    linkKeys,
    randomId,
    randomKey,
    toBase64,
} from "@ems/crypto";
import {
    DAY_MS,
    documentHash,
    EMPTY_CHAIN,
    openRecord,
    postIdOf,
    signCard,
    signEntry,
    signRecord,
    signVoucher,
} from "@ems/protocol";
import { describe, expect, it } from "vitest";

import { sealBody } from "../../src/channels/opening.ts";
import { ROLE_PRESETS } from "../../src/index.ts";
import { textsOf } from "../support/index.ts";
import {
    copyOfDatabase,
    crypto,
    keysWithin,
    linkOf,
    readWith,
    secretsOf,
} from "./insider.ts";
import {
    appoint,
    channelsOf,
    channelWith,
    expectTexts,
    goOffline,
    goOnline,
    post,
    refusal,
    viewOf,
    whenView,
} from "./support.ts";

const PUBLIC = { visibility: "public" };

/** A well-formed post by this person, whatever their role. */
function forgePost(charter, person, text, previous = EMPTY_CHAIN) {
    const { key: author, signing } = secretsOf(person, charter);
    const draft = {
        author,
        kind: "post",
        nonce: randomId(crypto),
        previous,
        revision: 0,
        silent: false,
    };
    const scope = {
        channelId: charter.id,
        epochKey: fromBase64(charter.publishedKey),
        postId: postIdOf(crypto, charter.id, draft),
        revision: 0,
    };
    const body = sealBody(crypto, scope, {
        content: { kind: "text", text },
        reactionKey: randomKey(crypto),
    });
    const { header } = signRecord(crypto, signing, charter, draft, body);
    return { body, header };
}

function swapRecord(device, seq, forged) {
    tamper(device, ({ records = [] }) => {
        for (const record of records)
            if (record.seq === seq) Object.assign(record, forged);
    });
}

/** Whatever carries records or entries to the device, pushed or asked for, goes through `change`. */
function tamper(device, change) {
    device.onIncoming = (event) => {
        for (const part of [event, ...(event.result?.pages ?? [])])
            change(part);
        return [event];
    };
}

describe("a dishonest relay", () => {
    it("cannot pass on a subscriber's post, though the same forgery by an admin passes", async () => {
        const { ann, bob, cat, eve, id, world } = await channelWith(
            ["bob", "cat", "eve"],
            PUBLIC,
        );
        await appoint(ann, id, bob, ROLE_PRESETS.poster);
        const { charter } = copyOfDatabase(world.server, id);
        for (const [index, forger] of [eve, bob].entries()) {
            swapRecord(
                cat,
                2 * index + 1,
                forgePost(charter, forger, `by ${forger.handle}`),
            );
            await post(ann, id, "decoy");
            await post(ann, id, `real ${index}`);
            await expect
                .poll(() => textsOf(cat, id))
                .toContain(`real ${index}`);
        }
        expect(await textsOf(cat, id)).toEqual(["real 0", "by bob", "real 1"]);
    });

    it("cannot alter a post, or bring back a deleted one", async () => {
        const { ann, cat, eve, id, world } = await channelWith(
            ["cat", "eve"],
            PUBLIC,
        );
        const first = await post(ann, id, "regret");
        const { charter, records } = copyOfDatabase(world.server, id);
        await channelsOf(ann).posts.delete(id, first);
        await goOffline(cat);
        await post(ann, id, "decoy");
        await post(ann, id, "original");
        await post(ann, id, "real");
        const forged = {
            3: { body: records[0].body, header: records[0].header },
            4: { body: forgePost(charter, eve, "altered").body },
        };
        tamper(cat, (part) =>
            part.records?.forEach((record) =>
                Object.assign(record, forged[record.seq]),
            ),
        );
        await goOnline(cat);
        await expect
            .poll(async () =>
                (await textsOf(cat, id)).filter((text) => text !== "[deleted]"),
            )
            .toEqual(["real"]);
    });

    it("cannot pass on a demoted admin's post, however it is dated", async () => {
        const { ann, bob, cat, id, world } = await channelWith(
            ["bob", "cat"],
            PUBLIC,
        );
        await appoint(ann, id, bob, ROLE_PRESETS.poster);
        await goOffline(cat);
        await post(ann, id, "decoy");
        await post(bob, id, "in office");
        const before = copyOfDatabase(world.server, id);
        await channelsOf(ann).roles.appoint(id, bob.id, []);
        for (const text of ["decoy", "decoy", "real"])
            await post(ann, id, text);

        const { mark } = openRecord(crypto, id, before.records[1]);
        const forged = {
            1: forgePost(before.charter, bob, "dated before their last post"),
            3: forgePost(
                before.charter,
                bob,
                "dated after their last post",
                mark,
            ),
            4: forgePost(
                copyOfDatabase(world.server, id).charter,
                bob,
                "dated today",
                mark,
            ),
        };
        tamper(cat, (part) =>
            part.records?.forEach((record) =>
                Object.assign(record, forged[record.seq]),
            ),
        );
        await goOnline(cat);
        await expectTexts(cat, id, ["in office", "real"]);
    });

    it("loses the posts that it slipped in while it hid a demotion", async () => {
        const { ann, bob, cat, id, world } = await channelWith(
            ["bob", "cat"],
            PUBLIC,
        );
        await appoint(ann, id, bob, ROLE_PRESETS.poster);
        await whenView(cat, id, (view) => view.adminCount === 2);
        const { charter } = copyOfDatabase(world.server, id);
        const record = {
            ...forgePost(charter, bob, "slipped in"),
            at: Date.now(),
            seq: 1,
        };
        cat.onIncoming = (event) => {
            for (const page of event.result?.pages ?? []) page.entries = [];
            return [
                event.type === "charter.entry"
                    ? {
                          channelId: id,
                          records: [record],
                          type: "channel.records",
                      }
                    : event,
            ];
        };
        await channelsOf(ann).roles.appoint(id, bob.id, []);
        await expectTexts(cat, id, ["slipped in"]);

        cat.onIncoming = undefined;
        await channelsOf(cat).refresh(id);
        expect(await textsOf(cat, id)).toEqual([]);
    });

    it("cannot have an admin's earlier posts dropped by hiding them from a demotion", async () => {
        const { ann, bob, cat, id, world } = await channelWith(
            ["bob", "cat"],
            PUBLIC,
        );
        await appoint(ann, id, bob, ROLE_PRESETS.poster);
        ann.onIncoming = (event) =>
            event.type === "channel.records" ? [] : [event];
        await post(bob, id, "in office");
        await expectTexts(cat, id, ["in office"]);

        world.server.query(
            "UPDATE admins SET recordCount = 0, recordHash = NULL RETURNING 1",
        );
        ann.clockOffsetMs = DAY_MS;
        await channelsOf(ann).roles.appoint(id, bob.id, []);
        await whenView(cat, id, (view) => view.adminCount === 1);
        expect(await textsOf(cat, id)).toEqual(["in office"]);
    });

    it.each(["their own", "the owner's"])(
        "cannot invent an admin in %s name",
        async (whose) => {
            const { ann, cat, eve, id, world } = await channelWith(
                ["cat", "eve"],
                PUBLIC,
            );
            const { charter } = copyOfDatabase(world.server, id);
            const { key, sealing, signing } = secretsOf(eve, charter);
            const publicKey =
                whose === "their own"
                    ? signing.publicKey
                    : fromBase64(charter.owner);
            const entry = signEntry(
                crypto,
                { ...signing, publicKey },
                charter,
                {
                    lastRecord: EMPTY_CHAIN,
                    member: key,
                    rights: ["post"],
                    sealingKey: toBase64(sealing.publicKey),
                    seats: null,
                    seed: null,
                    type: "role",
                },
                Date.now(),
            );
            const invented = {
                ...charter,
                head: documentHash(crypto, entry),
                version: 2,
            };
            const forged = forgePost(invented, eve, "as an admin");
            tamper(cat, (part) => {
                if (part.entry) part.entry = entry;
                if (part.entries?.length) part.entries = [entry];
                part.records?.forEach((record) =>
                    Object.assign(record, forged),
                );
            });
            await channelsOf(ann).setSettings(id, { showAuthors: true });
            await post(ann, id, "real");

            expect(await refusal(channelsOf(cat).refresh(id))).toBe(
                "untrusted_reply",
            );
            expect(viewOf(cat, id).adminCount).toBe(1);
            expect(await textsOf(cat, id)).toEqual([]);
            await expect.poll(() => cat.errors).not.toEqual([]);
            await goOffline(cat);
            cat.onIncoming = undefined;
            await goOnline(cat);
            await expectTexts(cat, id, ["real"]);
            expect(
                new Set(cat.errors.splice(0).map(({ code }) => code)),
            ).toEqual(new Set(["untrusted_reply"]));
        },
    );

    it("cannot invent a subscriber, or bring back a removed one", async () => {
        const { ann, bob, cat, dan, id, link, relay, world } =
            await channelWith(["bob", "cat", "dan"]);
        const eve = await world.person("eve");
        const [bobsJoin] = world.server.query(
            "SELECT card, admission FROM members WHERE userId = ?",
            bob.id,
        );
        await channelsOf(ann).subscribers.remove(id, bob.id);

        const { charter } = copyOfDatabase(world.server, id);
        const secrets = secretsOf(eve, charter);
        const card = signCard(
            crypto,
            id,
            { key: secrets.account, userId: eve.id },
            secrets,
        );
        const admittedBy = ({ signing }) =>
            signVoucher(crypto, signing, {
                conversationId: id,
                subject: documentHash(crypto, card),
                type: "admission",
            });
        const invented = [
            { admission: null, card },
            {
                admission: admittedBy(linkKeys(crypto, randomKey(crypto), id)),
                card,
            },
            { admission: admittedBy(linkOf(link)), card },
            { admission: admittedBy(secretsOf(cat, charter)), card },
            bobsJoin,
        ].map(({ admission, card }) => ({
            admission: admission && toBase64(admission),
            card: toBase64(card),
        }));
        const uploaded = [];
        relay.refuse = ({ body }) =>
            void uploaded.push(...(body?.grants ?? []));
        relay.rewrite = ({ path }, truth) =>
            path.endsWith("/chores") && {
                ...truth,
                unseated: [...invented, ...truth.unseated],
            };

        await channelsOf(ann).subscribers.remove(id, dan.id);
        await post(ann, id, "secret");
        await expectTexts(cat, id, ["secret"]);
        expect(JSON.stringify(relay.answers)).toContain(invented[0].card);
        expect(uploaded).toEqual([]);
        const now = copyOfDatabase(world.server, id);
        const pairs = [
            secrets.sealing,
            secretsOf(bob, charter).sealing,
            linkOf(link).sealing,
        ];
        expect(readWith(now, keysWithin([now], pairs))).toEqual([]);
    });

    it("cannot hide a removal from another manager's next re-key", async () => {
        const { ann, bob, cat, dan, id, relay } = await channelWith([
            "bob",
            "cat",
            "dan",
        ]);
        await appoint(ann, id, cat, ["manage"]);
        await cat.client.close();
        await channelsOf(ann).subscribers.remove(id, bob.id);
        await ann.client.close();
        relay.rewrite = ({ body, path }, truth) =>
            !body &&
            path.endsWith("/seats") && {
                ...truth,
                entries: truth.entries.slice(0, -1),
            };
        const rekeys = [];
        relay.refuse = ({ path }) =>
            void (path.endsWith("/rekey") && rekeys.push(path));
        await cat.restart();
        await goOnline(cat);
        await channelsOf(cat).refresh(id);
        expect(
            await refusal(channelsOf(cat).subscribers.remove(id, dan.id)),
        ).toBe("seats_changed");
        expect(rekeys).toEqual([]);
    });

    it("cannot steer a promotion to someone else's key", async () => {
        const { ann, bob, eve, id, relay, world } = await channelWith(
            ["bob", "eve"],
            PUBLIC,
        );
        const secrets = secretsOf(
            eve,
            copyOfDatabase(world.server, id).charter,
        );
        const card = signCard(
            crypto,
            id,
            { key: secrets.account, userId: bob.id },
            secrets,
        );
        relay.rewrite = ({ path }, truth) =>
            path.endsWith(`/members/${bob.id}`) && {
                ...truth,
                card: toBase64(card),
            };
        expect(
            await refusal(
                channelsOf(ann).roles.appoint(id, bob.id, ["post"], {
                    acceptNewKey: true,
                }),
            ),
        ).toBe("safety_number_changed");
    });
});
