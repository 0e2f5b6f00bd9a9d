import { toBase64 } from "@ems/crypto";
import {
    DAY_MS,
    documentHash,
    HOUR_MS,
    signCard,
    signVoucher,
} from "@ems/protocol";
import { describe, expect, it } from "vitest";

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
    OPEN,
    post,
} from "./support.ts";

function readWithLink(world, id, url) {
    const copy = copyOfDatabase(world.server, id);
    return readWith(copy, keysWithin([copy], [linkOf(url).sealing]));
}

describe("a link that has ended", () => {
    it("gets no new key from a removal that keeps the links open", async () => {
        const { ann, id, link, world } = await channelWith([]);
        const bob = await world.person("bob");
        const once = await channelsOf(ann).invites.create(id, {
            ...OPEN,
            maxUses: 1,
        });
        await channelsOf(bob).join(once.url);
        await channelsOf(ann).subscribers.remove(id, bob.id, {
            keepLinksOpen: true,
        });
        await post(ann, id, "later");
        expect(readWithLink(world, id, link)).toEqual(["later"]);
        expect(readWithLink(world, id, once.url)).toEqual([]);
    });

    it("loses the key though the relay says that it never expires", async () => {
        const { ann, id, relay, world } = await channelWith([]);
        const brief = await channelsOf(ann).invites.create(id, {
            ...OPEN,
            expiresAt: Date.now() + HOUR_MS,
        });
        relay.rewrite = ({ path }, { links }) =>
            path.endsWith("/links") && {
                links: links.map((use) => ({ ...use, expiresAt: null })),
            };
        ann.clockOffsetMs = DAY_MS;
        await ann.restart();
        await expect
            .poll(() => copyOfDatabase(world.server, id).charter.keyring.epochs)
            .toHaveLength(2);
        await post(ann, id, "later");
        expect(readWithLink(world, id, brief.url)).toEqual([]);
    });

    it("gets no seat for a card that the relay brings after it was revoked", async () => {
        const { ann, bob, id, invite, link, relay, world } = await channelWith([
            "bob",
        ]);
        const eve = await world.person("eve");
        await channelsOf(ann).invites.revoke(id, invite.key);

        const secrets = secretsOf(
            eve,
            copyOfDatabase(world.server, id).charter,
        );
        const card = signCard(
            crypto,
            id,
            { key: secrets.account, userId: eve.id },
            secrets,
        );
        const admission = signVoucher(crypto, linkOf(link).signing, {
            conversationId: id,
            subject: documentHash(crypto, card),
            type: "admission",
        });
        const late = { admission: toBase64(admission), card: toBase64(card) };
        const granted = [];
        relay.refuse = ({ body }) => void granted.push(...(body?.grants ?? []));
        relay.rewrite = ({ path }, truth) =>
            path.endsWith("/chores") && {
                ...truth,
                unseated: [late, ...truth.unseated],
            };

        await channelsOf(ann).subscribers.remove(id, bob.id);
        expect(JSON.stringify(relay.answers)).toContain(late.card);
        expect(granted.map(({ userId }) => userId)).not.toContain(eve.id);
    });

    it.each(["revoking it", "dismissing its maker"])(
        "keeps those who joined by it before %s",
        async (how) => {
            const { ann, bob, cat, id, world } = await channelWith([
                "bob",
                "cat",
            ]);
            const dan = await world.person("dan");
            await appoint(ann, id, bob, ["manage"]);
            const { key, url } = await channelsOf(bob).invites.create(id, OPEN);
            await bob.client.close();
            // Ann is not told of the join, so her device seats nobody unasked.
            ann.onIncoming = (event) =>
                event.type === "members.changed" ? [] : [event];
            await channelsOf(ann).refresh(id);
            await channelsOf(dan).join(url);
            await (how === "revoking it"
                ? channelsOf(ann).invites.revoke(id, key)
                : channelsOf(ann).roles.appoint(id, bob.id, []));
            await channelsOf(ann).subscribers.remove(id, cat.id);
            await post(ann, id, "later");
            await expectTexts(dan, id, ["later"]);
        },
    );
});
