import * as fc from "fast-check";
import * as nodeCrypto from "node:crypto";
import { describe, expect, it } from "vitest";

import {
    coverSeats,
    createNodePrimitives,
    CryptoError,
    KEY_BYTES,
    openReactionToken,
    randomKey,
    REACTION_TOKEN_BYTES,
    reactionToken,
    SEAT_TREE_DEPTH,
    seatPath,
    splitWraps,
    toBase64,
    unwrapEpochKey,
    wrapEpochKey,
} from "../../src/index.ts";

const crypto = createNodePrimitives(nodeCrypto, (bytes) => Buffer.from(bytes));
const tree = { channelId: "channel", seed: randomKey(crypto) };

const seating = (most: number) =>
    fc.integer({ max: most, min: 1 }).chain((leaves) =>
        fc.record({
            leaves: fc.constant(leaves),
            vacated: fc.uniqueArray(fc.nat(leaves - 1)),
        }),
    );
const range = (length: number) => Array.from({ length }, (_, index) => index);

describe("the cover", () => {
    it("holds each remaining seat once, no other, and no two siblings", () => {
        const property = fc.property(seating(600), ({ leaves, vacated }) => {
            const cover = coverSeats(leaves, vacated);
            const covered = cover.flatMap(({ first, height }) =>
                range(2 ** height).map((offset) => first + offset),
            );
            expect(covered).toEqual(
                range(leaves).filter((leaf) => !vacated.includes(leaf)),
            );
            const parents = cover.map(
                ({ first, height }) => `${height}:${first >> (height + 1)}`,
            );
            expect(new Set(parents).size).toBe(cover.length);
            expect(
                cover.every(({ first, height }) => first % 2 ** height === 0),
            ).toBe(true);
        });
        fc.assert(property, { seed: 3 });
    });

    it("takes 21 subtrees for one removal among 100,000", () => {
        expect(coverSeats(100_000, [12_345])).toHaveLength(21);
    });

    it("reaches the last leaf of the tree", () => {
        const leaves = 2 ** SEAT_TREE_DEPTH;
        expect(coverSeats(leaves, [])).toEqual([{ first: 0, height: 32 }]);
        const cover = coverSeats(leaves, [0]);
        const key = randomKey(crypto);
        const last = splitWraps(wrapEpochKey(crypto, tree, cover, 1, key))[31];
        expect(last.last).toBe(leaves - 1);
        const path = seatPath(crypto, tree, leaves - 1);
        const opened = unwrapEpochKey(crypto, "channel", 1, path, last.wrap);
        expect(toBase64(opened)).toBe(toBase64(key));
    });
});

describe("wraps", () => {
    it("open for every remaining seat, and for no vacated one", () => {
        const property = fc.property(seating(24), ({ leaves, vacated }) => {
            const key = randomKey(crypto);
            const cover = coverSeats(leaves, vacated);
            const wraps = splitWraps(wrapEpochKey(crypto, tree, cover, 7, key));
            for (const leaf of range(leaves)) {
                const path = seatPath(crypto, tree, leaf);
                for (const { first, last, wrap } of wraps) {
                    const open = () =>
                        toBase64(
                            unwrapEpochKey(crypto, "channel", 7, path, wrap),
                        );
                    if (leaf < first || leaf > last) {
                        expect(open).toThrow(CryptoError);
                    } else expect(open()).toBe(toBase64(key));
                }
            }
        });
        fc.assert(property, { numRuns: 25, seed: 5 });
    });

    it("are bound to their channel, epoch and seed", () => {
        const cover = coverSeats(1, []);
        const wrap = wrapEpochKey(crypto, tree, cover, 1, randomKey(crypto));
        const path = seatPath(crypto, tree, 0);
        const old = seatPath(crypto, { ...tree, seed: randomKey(crypto) }, 0);
        expect(unwrapEpochKey(crypto, "channel", 1, path, wrap)).toHaveLength(
            KEY_BYTES,
        );
        for (const [channelId, epoch, keys] of [
            ["other", 1, path],
            ["channel", 2, path],
            ["channel", 1, old],
        ]) {
            expect(() =>
                unwrapEpochKey(crypto, channelId, epoch, keys, wrap),
            ).toThrow(CryptoError);
        }
    });
});

describe("reaction tokens", () => {
    const scope = {
        channelId: "channel",
        postId: "post",
        reactionKey: randomKey(crypto),
    };

    it.each(["👍", "❤️", "🇰🇭", "👩🏽‍❤️‍💋‍👨🏿"])("hide %s, equally each time", (emoji) => {
        const token = reactionToken(scope, emoji);
        expect(token).toHaveLength(REACTION_TOKEN_BYTES);
        expect(reactionToken(scope, emoji)).toEqual(token);
        expect(openReactionToken(scope, token)).toBe(emoji);
    });

    it("mean nothing on another post", () => {
        const other = { ...scope, postId: "other" };
        const token = reactionToken(scope, "👍");
        expect(reactionToken(other, "👍")).not.toEqual(token);
        expect(openReactionToken(other, token)).toBeUndefined();
    });
});
