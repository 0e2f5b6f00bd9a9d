import type { KeyPair, Primitives } from "@ems/crypto";

import { context, randomId, toBase64, utf8ToBytes } from "@ems/crypto";
import { z } from "zod";

import type { Charter } from "../charters/charter.ts";
import type { Mark } from "../charters/documents.ts";

import {
    digestSchema,
    documentHash,
    openDocument,
    signDocument,
} from "../charters/documents.ts";
import { idSchema } from "../values.ts";

const admissionSchema = z.object({
    accountKey: digestSchema,
    nonce: idSchema,
    /** The entry that last removed this person, if any has. */
    removal: digestSchema.nullable(),
    signer: digestSchema,
    userId: idSchema,
});

/** Lets one account into a group, once. It names the account, so someone offline can be added. */
export type Admission = z.infer<typeof admissionSchema> & {
    hash: string;
    person: string;
};

/** Commits to the first `length` admissions of a group's join log, by their hashes. */
export function markJoins(
    crypto: Primitives,
    joins: readonly string[],
    length: number = joins.length,
): Mark {
    if (length === 0) return { hash: null, length };
    const text = joins.slice(0, length).join();
    return { hash: toBase64(crypto.sha256(utf8ToBytes(text))), length };
}

/** Checks the signature. Whether its signer may admit anyone is for `admits` to say. */
export function openAdmission(
    crypto: Primitives,
    groupId: string,
    bytes: Uint8Array,
): Admission {
    const purpose = context("group-admission", groupId);
    const admission = openDocument(crypto, admissionSchema, purpose, bytes);
    return {
        ...admission,
        hash: documentHash(crypto, bytes),
        person: personIn(crypto, groupId, admission.userId),
    };
}

/** How a group's charter names an account, without giving its id to whoever reads the charter. */
export function personIn(
    crypto: Primitives,
    groupId: string,
    userId: string,
): string {
    return toBase64(crypto.sha256(context("group-person", groupId, userId)));
}

export function signAdmission(
    crypto: Primitives,
    signer: KeyPair,
    { door, id }: Pick<Charter, "door" | "id">,
    { accountKey, userId }: Pick<Admission, "accountKey" | "userId">,
): Uint8Array {
    return signDocument(crypto, signer, context("group-admission", id), {
        accountKey,
        nonce: randomId(crypto),
        removal: door?.removals[personIn(crypto, id, userId)] ?? null,
        userId,
    });
}
