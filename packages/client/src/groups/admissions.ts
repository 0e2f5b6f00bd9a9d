import type { Admission, Charter, Mark } from "@ems/protocol";

import { toBase64, unlessRefused } from "@ems/crypto";
import {
    admits,
    doorOf,
    groupResults,
    markJoins,
    mayAdmit,
    openAdmission,
    sameMark,
} from "@ems/protocol";

import type { Core } from "../core.ts";

import { ask } from "../charters/asking.ts";
import { ClientError } from "../errors.ts";

/** Whether a group's charter honours an admission. The relay's word counts for nothing here. */
export interface Admissions {
    /** For an entry that must name the join log's end. */
    endOfLog(charter: Charter): Promise<Mark>;
    honoured<Item>(
        charter: Charter,
        items: readonly Item[],
        admissionOf: (item: Item) => Signed | undefined,
    ): Promise<Item[]>;
}

/** What a roster keeps of an admission. */
export type Signed = Pick<Admission, "hash" | "person" | "removal" | "signer">;

/** Nothing unless it is signed, and for this account and, if one is given, this account key. */
export function admissionFor(
    { crypto }: Core,
    groupId: string,
    bytes: Uint8Array,
    {
        accountKey,
        userId,
    }: { accountKey?: Uint8Array | undefined; userId: string },
): Admission | undefined {
    const admission = unlessRefused(() =>
        openAdmission(crypto, groupId, bytes),
    );
    const isTheirs =
        admission?.userId === userId &&
        (!accountKey || toBase64(accountKey) === admission.accountKey);
    return isTheirs ? admission : undefined;
}

export function createAdmissions(core: Core): Admissions {
    const logs = new Map<
        string,
        { mark: Mark; positions: Map<string, number> }
    >();

    async function fetchLog(charter: Charter): Promise<string[]> {
        const joins: string[] = [];
        for (let more = true; more;) {
            const page = await ask(core, groupResults["group.joins"], {
                after: joins.length,
                groupId: charter.id,
                type: "group.joins",
            });
            joins.push(...page.joins);
            more = page.more && page.joins.length > 0;
        }
        const mark = doorOf(charter).joins;
        if (!sameMark(mark, markJoins(core.crypto, joins, mark.length)))
            throw new ClientError("untrusted_reply");
        return joins;
    }

    async function positionsIn(charter: Charter): Promise<Map<string, number>> {
        const mark = doorOf(charter).joins;
        const known = logs.get(charter.id);
        if (known && sameMark(known.mark, mark)) return known.positions;
        const final = (await fetchLog(charter)).slice(0, mark.length);
        const positions = new Map(
            final.map((hash, position) => [hash, position]),
        );
        logs.set(charter.id, { mark, positions });
        return positions;
    }

    return {
        endOfLog: async (charter) =>
            markJoins(core.crypto, await fetchLog(charter)),
        async honoured(charter, items, admissionOf) {
            const { retired } = doorOf(charter);
            const needsLog = items.some((item) => {
                const signer = admissionOf(item)?.signer ?? "";
                return signer in retired && !mayAdmit(charter, signer);
            });
            const positions = needsLog ? await positionsIn(charter) : undefined;
            return items.filter((item) => {
                const admission = admissionOf(item);
                return (
                    admission &&
                    admits(charter, admission, positions?.get(admission.hash))
                );
            });
        },
    };
}
