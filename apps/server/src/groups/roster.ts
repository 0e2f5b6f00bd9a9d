import type { groupResults, RosterRow } from "@ems/protocol";
import type { z } from "zod";

import { sumBy } from "es-toolkit";

import type { Access } from "../charters/access.ts";
import type { Sql } from "../database/database.ts";

import { profilesOf } from "../charters/oversight.ts";
import { BATCH_ROWS, pageBudget, readWithin } from "../charters/paging.ts";
import { prepared } from "../database/prepared.ts";

const ROWS_PER_PAGE = 500;
const PROFILE_AND_KEY_BYTES = 600;

const selectChanges = prepared(
    (
        sql,
        {
            after,
            groupId,
            through,
        }: { after: number; groupId: string; through: number },
    ) =>
        sql
            .selectFrom("members")
            .leftJoin("deviceLists", "deviceLists.userId", "members.userId")
            .select([
                "revision as position",
                "members.userId",
                "standing",
                "admission",
                "deviceLists.accountKey",
                "list",
                "signature",
            ])
            .where("conversationId", "=", groupId)
            .where("revision", ">", after)
            .where("revision", "<=", through)
            // Who was turned away is the managers' business.
            .where("standing", "!=", "declined")
            .orderBy("revision")
            .limit(BATCH_ROWS),
);

/** Senders must hear of it before their next message, in each of the person's groups. */
export async function noteDeviceChange(
    sql: Sql,
    userId: string,
): Promise<void> {
    const groups = await sql
        .updateTable("conversations")
        .set((row) => ({ revision: row("revision", "+", 1) }))
        .where("kind", "=", "group")
        .where(
            "id",
            "in",
            sql
                .selectFrom("members")
                .select("conversationId")
                .where("userId", "=", userId)
                .where("standing", "=", "member"),
        )
        .returning(["id", "revision"])
        .execute();
    for (const { id, revision } of groups) {
        await sql
            .updateTable("members")
            .set({ revision })
            .where("conversationId", "=", id)
            .where("userId", "=", userId)
            .execute();
    }
}

export async function readRoster(
    { conversation, sql }: Access,
    after: number,
): Promise<z.infer<(typeof groupResults)["group.roster"]>> {
    const { id: groupId, memberCount, revision } = conversation;
    const { more, reached, rows } = await readWithin(
        pageBudget(),
        { after, through: revision },
        (range) => selectChanges(sql, { ...range, groupId }),
        ({ admission, list }) =>
            PROFILE_AND_KEY_BYTES +
            sumBy([admission, list], (bytes) => bytes?.length ?? 0),
        ROWS_PER_PAGE,
    );
    const profiles = await profilesOf(
        sql,
        rows.map(({ userId }) => userId),
    );
    return {
        memberCount,
        more,
        rows: rows.map(
            ({
                accountKey,
                admission,
                list,
                position,
                signature,
                standing,
                userId,
            }): RosterRow => {
                const profile = profiles.get(userId);
                const isMember =
                    standing === "member" &&
                    admission &&
                    profile &&
                    accountKey &&
                    list &&
                    signature;
                return {
                    member: isMember
                        ? {
                              admission,
                              deviceList: { accountKey, list, signature },
                              profile,
                          }
                        : null,
                    revision: position,
                    userId,
                };
            },
        ),
        through: reached,
    };
}
