import type { KeyPair, Primitives } from "@ems/crypto";

import { context, toBase64 } from "@ems/crypto";
import { z } from "zod";

import type { Charter, PastTerm } from "../charters/charter.ts";
import type { Mark } from "../charters/documents.ts";
import type { Action } from "../charters/permissions.ts";

import { currentEpoch } from "../charters/charter.ts";
import {
    digestSchema,
    documentHash,
    markSchema,
    openDocument,
    sameMark,
    signDocument,
} from "../charters/documents.ts";
import { may, requirePermission } from "../charters/permissions.ts";
import { demand } from "../charters/rules.ts";
import { idSchema } from "../values.ts";

const headerSchema = z.object({
    /** The post's author and `nonce` make its id. */
    author: digestSchema,
    /** Of the sealed body, which the relay drops once it is edited or deleted. */
    bodyHash: digestSchema.nullable(),
    charterHead: digestSchema,
    charterVersion: z.int().min(1),
    epoch: z.int().min(0),
    kind: z.enum(["post", "edit", "delete", "pin", "unpin"]),
    nonce: idSchema,
    /** The signer's chain of records before this one. */
    previous: markSchema,
    /** Zero for the post, and one more with each record about it. */
    revision: z.int().min(0),
    signer: digestSchema,
    silent: z.boolean(),
});

/** A post, or something done to one, with its signature checked. */
export interface ChannelRecord extends z.infer<typeof headerSchema> {
    /** The signer's chain with this record. */
    mark: Mark;
    postId: string;
}

export type RecordDraft = Pick<
    ChannelRecord,
    "author" | "kind" | "nonce" | "previous" | "revision" | "silent"
>;

export interface SealedRecord {
    body: null | Uint8Array;
    header: Uint8Array;
}

/** The relay's check of a new record, in the transaction that stores it. */
export function admitRecord(
    charter: Charter,
    record: ChannelRecord,
    stored: {
        /** The signer's. */
        lastRecord: Mark;
        /** Absent if it is new, or 30 days have passed since its last record. */
        post: undefined | { deleted: boolean; revision: number };
    },
): void {
    requirePermission(charter, record.signer, actionOf(record));
    demand(
        record.charterHead === charter.head &&
            record.charterVersion === charter.version &&
            record.epoch === currentEpoch(charter),
        "The record was sealed for an older charter",
        "charter_changed",
    );
    demand(
        record.bodyHash === null || !charter.keyring?.reseeding,
        "Posts wait until the channel has its new keys",
        "rekey_pending",
    );
    demand(
        sameMark(record.previous, stored.lastRecord),
        "The record does not follow its signer's last one",
        "posts_changed",
    );
    demand(!stored.post?.deleted, "The post is deleted", "post_deleted");
    // A deletion is final at any revision, so no edit can put a post out of its reach.
    demand(
        !stored.post ||
            record.kind === "delete" ||
            record.revision === stored.post.revision + 1,
        "The post has changed",
        "posts_changed",
    );
}

/** Checks the signature and, if it is still there, the body. */
export function openRecord(
    crypto: Primitives,
    channelId: string,
    { body, header }: SealedRecord,
): ChannelRecord {
    const purpose = context("channel-record", channelId);
    const record = openDocument(crypto, headerSchema, purpose, header);
    const isPost = record.kind === "post";
    demand(
        isPost === (record.revision === 0) &&
            (!isPost || record.author === record.signer),
        "A post is its author's own revision zero",
    );
    demand(
        (isPost || record.kind === "edit") === (record.bodyHash !== null),
        "Exactly posts and edits have a body",
    );
    demand(
        !body || toBase64(crypto.sha256(body)) === record.bodyHash,
        "The body is not the one that was signed",
        "bad_signature",
    );
    return {
        ...record,
        mark: markAfter(crypto, record.previous, header),
        postId: postIdOf(crypto, channelId, record),
    };
}

/** Bound to the author, so that nobody can take over or pre-empt another's post. */
export function postIdOf(
    crypto: Primitives,
    channelId: string,
    { author, nonce }: Pick<ChannelRecord, "author" | "nonce">,
): string {
    const hash = crypto.sha256(context("post-id", channelId, author, nonce));
    return toBase64(hash.subarray(0, 16));
}

export function signRecord(
    crypto: Primitives,
    signer: KeyPair,
    charter: Charter,
    draft: RecordDraft,
    body: null | Uint8Array,
): SealedRecord & { mark: Mark } {
    const purpose = context("channel-record", charter.id);
    const header = signDocument(crypto, signer, purpose, {
        ...draft,
        bodyHash: body && toBase64(crypto.sha256(body)),
        charterHead: charter.head,
        charterVersion: charter.version,
        epoch: currentEpoch(charter),
    });
    return { body, header, mark: markAfter(crypto, draft.previous, header) };
}

/**
 * A device's check of records, given oldest first. One signed under rights that have since changed
 * counts only if its signer's chain leads from it to the record that the change named. So nothing
 * can be backdated. `unproven` ones may yet be proved by later records.
 */
export function vetRecords(
    charter: Charter,
    records: readonly ChannelRecord[],
): { unproven: boolean; valid: Set<ChannelRecord> } {
    const valid = new Set<ChannelRecord>();
    const expected = new Map<PastTerm, Mark>();
    let unproven = false;
    for (const record of [...records].reverse()) {
        const { charterVersion: version, signer } = record;
        const term = charter.pastTerms.find(
            ({ member, since, until }) =>
                member === signer && since <= version && version < until,
        );
        if (term) {
            if (!sameMark(record.mark, expected.get(term) ?? term.lastRecord)) {
                unproven ||= record.mark.length < term.lastRecord.length;
                continue;
            }
            expected.set(term, record.previous);
        } else if (!isOfPresentTerm(charter, record)) continue;
        const then = term
            ? { ...charter, admins: { [signer]: term } }
            : charter;
        if (may(then, signer, actionOf(record))) valid.add(record);
    }
    return { unproven, valid };
}

function actionOf({ author, kind, signer }: ChannelRecord): Action {
    if (kind === "post") return { type: "post" };
    if (kind === "pin" || kind === "unpin") return { type: "pin" };
    return { own: author === signer, type: `${kind}Post` };
}

function isOfPresentTerm(charter: Charter, record: ChannelRecord): boolean {
    const since = charter.admins[record.signer]?.since ?? Infinity;
    return record.charterVersion < charter.version
        ? record.charterVersion >= since
        : record.charterHead === charter.head;
}

function markAfter(
    crypto: Primitives,
    previous: Mark,
    header: Uint8Array,
): Mark {
    return { hash: documentHash(crypto, header), length: previous.length + 1 };
}
