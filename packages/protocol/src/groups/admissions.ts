import type { KeyPair, Primitives } from "@ems/crypto";

import { context, randomId, toBase64, utf8ToBytes } from "@ems/crypto";
import { z } from "zod";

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
    signer: digestSchema,
    userId: idSchema,
});

/** Lets one account into a group, once. It names the account, so someone offline can be added. */
export type Admission = z.infer<typeof admissionSchema> & { hash: string };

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
    return {
        ...openDocument(crypto, admissionSchema, purpose, bytes),
        hash: documentHash(crypto, bytes),
    };
}

export function signAdmission(
    crypto: Primitives,
    signer: KeyPair,
    groupId: string,
    { accountKey, userId }: Pick<Admission, "accountKey" | "userId">,
): Uint8Array {
    return signDocument(crypto, signer, context("group-admission", groupId), {
        accountKey,
        nonce: randomId(crypto),
        userId,
    });
}
