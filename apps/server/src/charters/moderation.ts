import type { Charter, ReportReason } from "@ems/protocol";

import { digestSchema, handleSchema } from "@ems/protocol";

import type { Services } from "../services.ts";

import { findHandleOwner } from "../profiles/handles.ts";
import { approach } from "./access.ts";
import { editConversation } from "./editing.ts";
import { endConversation } from "./ending.ts";
import { purge } from "./purging.ts";

/* What the server's operator can do. They act as no account. */
const OPERATOR = "";

interface Report {
    at: number;
    handle: string;
    memberCount: number;
    note: string;
    reason: ReportReason;
}

export async function clearReports(
    services: Services,
    name: string,
): Promise<Charter> {
    const charter = await findPublic(services, name);
    await services.database.write((sql) =>
        sql
            .deleteFrom("reports")
            .where("conversationId", "=", charter.id)
            .execute(),
    );
    return charter;
}

export function listReports({ database }: Services): Promise<Report[]> {
    return database.read
        .selectFrom("reports")
        .innerJoin("conversations", "id", "conversationId")
        .innerJoin("handles", "handles.ownerId", "id")
        .select(["handle", "memberCount", "at", "reason", "note"])
        .orderBy("at", "desc")
        .execute();
}

export async function takeDown(
    services: Services,
    name: string,
): Promise<Charter> {
    const charter = await findPublic(services, name);
    const visit = { conversationId: charter.id, userId: OPERATOR };
    await editConversation(services, visit, (edit) =>
        endConversation(edit, "taken_down"),
    );
    await purge(services, charter.id);
    return charter;
}

/** By handle, or by the id in its link. */
async function findPublic(
    { database }: Services,
    name: string,
): Promise<Charter> {
    const handle = handleSchema.safeParse(name).data;
    const id = handle ? await findHandleOwner(database.read, handle) : name;
    const conversationId = digestSchema.safeParse(id).data;
    const access =
        conversationId &&
        (await approach(database.read, { conversationId, userId: OPERATOR }));
    if (!access || access.charter.visibility !== "public")
        throw new Error(`There is no public channel ${name}.`);
    return access.charter;
}
