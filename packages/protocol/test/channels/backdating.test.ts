import { randomId } from "@ems/crypto";
import { describe, expect, it } from "vitest";

import {
    admitRecord,
    EMPTY_CHAIN,
    NO_SEATS,
    openRecord,
    openSeatEntry,
    signRecord,
    signSeatEntry,
    vetRecords,
} from "../../src/index.ts";
import {
    crypto,
    found,
    newMember,
    refusal,
    setRole,
} from "../charters/support.ts";

const [owner, ann, eve] = Array.from({ length: 3 }, newMember);
const body = Uint8Array.of(1);
const charter = setRole(found(owner), owner, ann, ["post", "manage"]);

function write(member, at, previous = EMPTY_CHAIN, fields = {}) {
    const draft = {
        author: member.key,
        kind: "post",
        nonce: randomId(crypto),
        previous,
        revision: 0,
        silent: false,
        ...fields,
    };
    const sealed = signRecord(crypto, member.signing, at, draft, body);
    return openRecord(crypto, at.id, sealed);
}

describe("records", () => {
    const first = write(ann, charter);
    const second = write(ann, charter, first.mark);
    const demoted = setRole(charter, owner, ann, [], {
        lastRecord: second.mark,
    });
    const valid = (...records) =>
        [...vetRecords(demoted, records).valid].reverse();

    it("from before a demotion still count", () => {
        expect(valid(first, second)).toEqual([first, second]);
    });

    it("wait for the chain to reach the one that the demotion named", () => {
        expect(vetRecords(demoted, [first])).toEqual({
            unproven: true,
            valid: new Set(),
        });
    });

    it("cannot be backdated to any place in the chain", () => {
        const forged = [EMPTY_CHAIN, first.mark, second.mark].map((previous) =>
            write(ann, charter, previous),
        );
        const late = write(ann, demoted, second.mark);
        expect(
            valid(forged[0], first, forged[1], second, forged[2], late),
        ).toEqual([first, second]);
    });

    it("do not count from a subscriber, or beyond the signer's rights", () => {
        const edit = { author: owner.key, kind: "edit", revision: 1 };
        const records = [
            write(eve, charter),
            write(ann, charter, EMPTY_CHAIN, edit),
        ];
        expect(vetRecords(charter, records).valid.size).toBe(0);
    });

    it("cannot be posted in another's name", () => {
        expect(
            refusal(() =>
                write(ann, charter, EMPTY_CHAIN, { author: owner.key }),
            ),
        ).toBe("bad_request");
    });

    it("delete a post whatever revision an edit has taken it to", () => {
        const revision = Number.MAX_SAFE_INTEGER;
        const deletion = { ...first, bodyHash: null, kind: "delete", revision };
        const stored = {
            lastRecord: EMPTY_CHAIN,
            post: { deleted: false, revision },
        };
        expect(
            refusal(() => admitRecord(charter, deletion, stored)),
        ).toBeUndefined();
    });

    it("are admitted only at the head, in order, and until deletion", () => {
        const admit = (at, record, stored) =>
            refusal(() =>
                admitRecord(at, record, { lastRecord: EMPTY_CHAIN, ...stored }),
            );
        const edit = write(ann, charter, EMPTY_CHAIN, {
            kind: "edit",
            revision: 1,
        });
        const post = { deleted: false, revision: 0 };
        expect([
            admit(charter, first),
            admit(demoted, first),
            admit(setRole(charter, owner, eve, ["post"]), first),
            admit(charter, second),
            admit(charter, edit, { post }),
            admit(charter, edit, { post: { ...post, revision: 1 } }),
            admit(charter, edit, { post: { ...post, deleted: true } }),
        ]).toEqual([
            undefined,
            "forbidden",
            "charter_changed",
            "posts_changed",
            undefined,
            "posts_changed",
            "post_deleted",
        ]);
    });
});

describe("the seat log", () => {
    const entry = (member, head) =>
        signSeatEntry(crypto, member.signing, charter.id, head, {
            seat: [],
            vacate: [randomId(crypto)],
        });
    const first = entry(ann, NO_SEATS);
    const { head } = openSeatEntry(crypto, charter, NO_SEATS, first);
    const demoted = setRole(charter, owner, ann, [], { seats: head });

    it("keeps what a manager wrote before their demotion", () => {
        expect(openSeatEntry(crypto, demoted, NO_SEATS, first).head).toEqual(
            head,
        );
    });

    it("takes nothing from them afterwards, in its place or after it", () => {
        const open = (at) => openSeatEntry(crypto, demoted, at, entry(ann, at));
        expect(refusal(() => open(NO_SEATS))).toBe("seats_changed");
        expect(refusal(() => open(head))).toBe("forbidden");
    });
});
