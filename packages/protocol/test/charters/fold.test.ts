import * as fc from "fast-check";
import { describe, expect, it } from "vitest";

import {
    CHARTER_LIMITS,
    EMPTY_CHAIN,
    foldEntry,
    may,
    ProtocolError,
    RIGHTS,
    rightsOf,
    signEntry,
} from "../../src/index.ts";
import {
    addLink,
    append,
    crypto,
    found,
    newMember,
    PROFILE,
    refusal,
    setRole,
    someDigest,
    someSeal,
} from "./support.ts";

const [owner, ann, bob, eve] = Array.from({ length: 4 }, newMember);
const rename = { profile: { ...PROFILE, name: "New" }, type: "profile" };

describe("entries", () => {
    it("must follow the head, in their own conversation", () => {
        const charter = found(owner);
        const entry = signEntry(crypto, owner.signing, charter, rename, 1);
        const next = foldEntry(crypto, charter, entry);
        expect(next).toMatchObject({ id: charter.id, version: 2 });
        expect(JSON.parse(JSON.stringify(next))).toEqual(next);
        expect(refusal(() => foldEntry(crypto, next, entry))).toBe(
            "charter_changed",
        );
        expect(refusal(() => foldEntry(crypto, found(owner), entry))).toBe(
            "bad_signature",
        );
    });

    it("are refused with a code when any byte changes, or at random", () => {
        const charter = found(owner);
        const entry = signEntry(crypto, owner.signing, charter, rename, 1);
        const flipped = fc
            .tuple(fc.nat(entry.length - 1), fc.integer({ max: 255, min: 1 }))
            .map(([at, mask]) =>
                entry.map((byte, index) => (index === at ? byte ^ mask : byte)),
            );
        const property = fc.property(
            fc.oneof(flipped, fc.uint8Array({ maxLength: 200 })),
            (bytes) => {
                expect(() => foldEntry(crypto, charter, bytes)).toThrow(
                    ProtocolError,
                );
            },
        );
        fc.assert(property, { numRuns: 300, seed: 11 });
    });

    it("cannot publish a private channel's key or give it a handle", () => {
        const keys = { published: someDigest() };
        expect(refusal(() => found(owner, { keys }))).toBe("bad_request");
        const profile = { ...PROFILE, handle: "crew" };
        expect(refusal(() => found(owner, { profile }))).toBe("bad_request");
    });
});

describe("roles", () => {
    it("never give, or take from anyone, a right that the actor lacks", () => {
        const people = [owner, ann, bob, eve];
        const step = fc.tuple(
            fc.constantFrom(...people),
            fc.constantFrom(...people),
            fc.subarray([...RIGHTS]),
        );
        const steps = fc.array(step, { maxLength: 30, size: "max" });
        const property = fc.property(steps, (changes) => {
            let charter = found(owner);
            for (const [actor, target, rights] of changes) {
                const before = charter;
                const refused = refusal(() => {
                    charter = setRole(before, actor, target, rights);
                });
                if (refused) continue;
                const held = rightsOf(before, actor.key);
                expect(held).toEqual(
                    expect.arrayContaining([
                        ...rights,
                        ...rightsOf(before, target.key),
                    ]),
                );
                expect(held.includes("appoint") || actor === target).toBe(true);
                expect(rightsOf(charter, target.key)).toEqual(rights);
            }
            expect(rightsOf(charter, owner.key)).toEqual(RIGHTS);
        });
        fc.assert(property, { numRuns: 60, seed: 13 });
    });

    it("revoke a demoted manager's links and keep the others", () => {
        const appointed = setRole(found(owner), owner, ann, ["post", "manage"]);
        const owners = addLink(appointed, owner);
        const anns = addLink(owners.charter, ann);
        const charter = setRole(anns.charter, owner, ann, ["post"]);
        expect(Object.keys(charter.links)).toEqual([owners.key]);
        expect(charter.admins[ann.key].seed).toBeNull();
        expect(charter.keyring.seed.holders).toContain(ann.key);
    });
});

describe("ownership", () => {
    const offer = { heir: ann.key, type: "offer" };
    const offered = () =>
        append(setRole(found(owner), owner, ann, RIGHTS), owner, offer);

    it("moves only when the heir accepts", () => {
        const charter = offered();
        expect(may(charter, owner.key, { type: "leave" })).toBe(false);
        expect(refusal(() => append(charter, owner, { type: "accept" }))).toBe(
            "forbidden",
        );
        const moved = append(charter, ann, { type: "accept" });
        expect(moved).toMatchObject({ heir: null, owner: ann.key });
        expect(may(moved, owner.key, { type: "leave" })).toBe(true);
    });

    it("is no longer on offer once the heir's role changes", () => {
        const charter = setRole(offered(), owner, ann, ["post"]);
        expect(refusal(() => append(charter, ann, { type: "accept" }))).toBe(
            "forbidden",
        );
        expect(refusal(() => append(charter, owner, offer))).toBe(
            "bad_request",
        );
    });
});

describe("new keys", () => {
    const epoch = (fields) => ({
        commitment: someDigest(),
        openLinks: {},
        previous: someSeal(),
        seats: EMPTY_CHAIN,
        type: "epoch",
        ...fields,
    });

    it("close every link that is not kept open", () => {
        const closed = addLink(found(owner), owner);
        const kept = addLink(closed.charter, owner);
        const openLinks = { [kept.key]: someSeal() };
        const { keyring, links } = append(
            kept.charter,
            owner,
            epoch({ openLinks }),
        );
        expect(links[closed.key]).toMatchObject({
            approval: true,
            epochKey: null,
        });
        expect(links[kept.key].epochKey).toBe(openLinks[kept.key]);
        expect(keyring.keyedLinks).toEqual([kept.key]);
    });

    it("cannot take the seat log back", () => {
        const seats = { hash: someDigest(), length: 2 };
        const charter = append(found(owner), owner, epoch({ seats }));
        expect(refusal(() => append(charter, owner, epoch()))).toBe(
            "seats_changed",
        );
    });

    it("give a new seed to every manager and nobody else", () => {
        const charter = setRole(found(owner), owner, ann, ["manage"]);
        const reseed = (...members) =>
            append(charter, owner, {
                commitment: someDigest(),
                openLinks: [],
                seats: EMPTY_CHAIN,
                seeds: Object.fromEntries(
                    members.map(({ key }) => [key, someSeal()]),
                ),
                type: "reseed",
            });
        expect(refusal(() => reseed(owner))).toBe("bad_request");
        expect(refusal(() => reseed(owner, ann, eve))).toBe("bad_request");
        expect(reseed(owner, ann).keyring).toMatchObject({
            reseeding: true,
            seed: { generation: 1 },
        });
    });
});

describe("an admin who floods the charter", () => {
    it("cannot do it by giving themself the rights that they have", () => {
        const charter = setRole(found(owner), owner, ann, ["post"]);
        expect(refusal(() => setRole(charter, ann, ann, ["post"]))).toBe(
            "bad_request",
        );
    });

    it("leaves the owner room to dismiss them", () => {
        const { entries, ownerEntries } = CHARTER_LIMITS;
        const flooded = {
            ...setRole(found(owner), owner, ann, ["settings"]),
            version: entries - ownerEntries,
        };
        expect(refusal(() => append(flooded, ann, rename))).toBe("too_large");
        expect(rightsOf(setRole(flooded, owner, ann, []), ann.key)).toEqual([]);
        expect(
            refusal(() =>
                append({ ...flooded, version: entries }, owner, rename),
            ),
        ).toBe("too_large");
    });
});
