import type { Approval } from "@ems/protocol";
import type { SelectQueryBuilder } from "kysely";

import {
    approvalRoutes,
    equalBytes,
    LIMITS,
    ProtocolError,
    randomId,
} from "@ems/protocol";

import type { Login } from "../auth/logins.ts";
import type { Sql } from "../database/database.ts";
import type { Tables } from "../database/schema.ts";
import type { Feature } from "../feature.ts";
import type { Services } from "../services.ts";

import { endpoint } from "../http/endpoint.ts";
import { RATES } from "../limits/rates.ts";
import { lockUser } from "../profiles/users.ts";
import { announceAccountChange } from "../socket/signals.ts";

/** Each field is filled once, and only after the one that it names. */
const COMES_AFTER = {
    approverKey: "commitment",
    requesterKey: "approverKey",
    sealedAccountKey: "requesterKey",
} as const;

type Row = Tables["approvals"];

export function createApprovals({
    bus,
    crypto,
    database,
    limiter,
    now,
}: Services): Required<Pick<Feature, "endpoints" | "sweep">> {
    const oldestAlive = (): number => now() - LIMITS.approvalLifetimeMs;

    /** A device sees all of its account's requests, and a new login only its own. */
    function visibleTo(
        sql: Sql,
        { deviceId, loginId, userId }: Login,
    ): SelectQueryBuilder<Tables, "approvals", Row> {
        const open = sql
            .selectFrom("approvals")
            .selectAll()
            .where("userId", "=", userId)
            .where("createdAt", ">", oldestAlive());
        return deviceId === null ? open.where("loginId", "=", loginId) : open;
    }

    const find = (sql: Sql, login: Login, id: string): Promise<Row> =>
        visibleTo(sql, login)
            .where("id", "=", id)
            .executeTakeFirstOrThrow(
                () =>
                    new ProtocolError(
                        "approval_ended",
                        "The request was refused or has expired",
                    ),
            );

    async function change(
        { userId }: Login,
        job: (sql: Sql) => Promise<void>,
    ): Promise<void> {
        await database.write(async (sql) => {
            await lockUser(sql, userId);
            await job(sql);
        });
        announceAccountChange(bus, userId);
    }

    const fill = (
        login: Login,
        id: string,
        field: keyof typeof COMES_AFTER,
        value: Uint8Array,
    ): Promise<void> =>
        change(login, async (sql) => {
            const row = await find(sql, login, id);
            if (
                (field === "requesterKey") !==
                (row.loginId === login.loginId)
            ) {
                throw new ProtocolError(
                    "forbidden",
                    "This step is the other device's",
                );
            }
            if (!row[COMES_AFTER[field]]) {
                throw new ProtocolError(
                    "bad_request",
                    "An earlier step is missing",
                );
            }
            if (!equalBytes(row[field] ?? value, value)) {
                throw new ProtocolError(
                    "forbidden",
                    "This step has been taken already",
                );
            }
            await sql
                .updateTable("approvals")
                .set(field, value)
                .where("id", "=", id)
                .execute();
        });

    return {
        endpoints: [
            endpoint(approvalRoutes.request, async (request, login) => {
                const { loginId, userId } = login;
                await limiter.take(RATES.approvalRequests, userId);
                const id = randomId(crypto);
                await change(login, async (sql) => {
                    await sql
                        .deleteFrom("approvals")
                        .where("userId", "=", userId)
                        .where("loginId", "=", loginId)
                        .execute();
                    await sql
                        .insertInto("approvals")
                        .values({
                            ...request,
                            createdAt: now(),
                            id,
                            loginId,
                            userId,
                        })
                        .execute();
                });
                return { approvalId: id };
            }),
            endpoint(
                approvalRoutes.answer,
                ({ approvalId, approverKey }, login) =>
                    fill(login, approvalId, "approverKey", approverKey),
            ),
            endpoint(
                approvalRoutes.reveal,
                ({ approvalId, requesterKey }, login) =>
                    fill(login, approvalId, "requesterKey", requesterKey),
            ),
            endpoint(
                approvalRoutes.grant,
                ({ approvalId, sealedAccountKey }, login) =>
                    fill(
                        login,
                        approvalId,
                        "sealedAccountKey",
                        sealedAccountKey,
                    ),
            ),
            endpoint(approvalRoutes.read, async ({ approvalId }, login) =>
                toApproval(await find(database.read, login, approvalId)),
            ),
            endpoint(approvalRoutes.pending, async (_, login) => {
                const rows = await visibleTo(database.read, login)
                    .where("sealedAccountKey", "is", null)
                    .orderBy("createdAt")
                    .execute();
                return { approvals: rows.map(toApproval) };
            }),
            endpoint(approvalRoutes.end, ({ approvalId }, login) =>
                change(login, async (sql) => {
                    await sql
                        .deleteFrom("approvals")
                        .where("id", "=", approvalId)
                        .where(
                            "id",
                            "in",
                            visibleTo(sql, login).clearSelect().select("id"),
                        )
                        .execute();
                }),
            ),
        ],
        async sweep() {
            await database.write((sql) =>
                sql
                    .deleteFrom("approvals")
                    .where("createdAt", "<=", oldestAlive())
                    .execute(),
            );
        },
    };
}

function toApproval(row: Row): Approval {
    return {
        ...row,
        approverKey: row.approverKey ?? undefined,
        requesterKey: row.requesterKey ?? undefined,
        sealedAccountKey: row.sealedAccountKey ?? undefined,
    };
}
