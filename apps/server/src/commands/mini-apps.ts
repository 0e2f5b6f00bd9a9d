import type { Services } from "../services.ts";
import type { Command } from "./command.ts";

import { quote, withServices } from "./operator.ts";

const USAGE = "[approve REVIEW | reject REVIEW REASON]";

export const miniApps: Command = {
    name: "mini-apps",
    async run([verb, reviewId, ...words]) {
        if (verb === undefined) return withServices(printSubmitted);
        const reason = words.join(" ").trim();
        const isApproval = verb === "approve" && reason === "";
        const isRejection = verb === "reject" && reason !== "";
        if (!reviewId || !(isApproval || isRejection))
            throw new Error(`Usage: ems mini-apps ${USAGE}`);
        await withServices((services) => judge(services, reviewId, reason));
    },
    summary:
        "List the mini-apps that are in review or live, or give a verdict. Rejecting a live one takes it down.",
    usage: USAGE,
};

/** An empty reason approves. */
async function judge(
    { database, print }: Services,
    reviewId: string,
    reason: string,
): Promise<void> {
    const judged = await database.write((sql) =>
        sql
            .updateTable("miniApps")
            .set({
                reason: reason || null,
                status: reason ? "rejected" : "live",
            })
            .where("reviewId", "=", reviewId.toLowerCase())
            .where("status", "<>", "draft")
            .returning(["name", "status"])
            .executeTakeFirst(),
    );
    if (!judged) {
        throw new Error(
            `There is no review ${quote(reviewId)}. Its mini-app may have changed since: run ems mini-apps`,
        );
    }
    print(`${quote(judged.name)} is ${judged.status}.`);
}

async function printSubmitted({ database, print }: Services): Promise<void> {
    const rows = await database.read
        .selectFrom("miniApps")
        .leftJoin("handles", "handles.ownerId", "miniApps.developerId")
        .selectAll()
        .where("status", "in", ["in_review", "live"])
        .orderBy("status")
        .orderBy("name")
        .execute();
    if (rows.length === 0) print("No mini-app is in review or live.");
    for (const row of rows) {
        print(
            `${row.reviewId}  ${row.status}  ${quote(row.name)} by @${row.handle ?? ""}  ${row.category}`,
        );
        print(`  ${row.url}  permissions: ${row.permissions || "none"}`);
    }
}
