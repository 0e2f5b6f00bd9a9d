import type { Departure } from "../feature.ts";
import type { Services } from "../services.ts";

import { isInside } from "./access.ts";
import { editConversation } from "./editing.ts";
import { findMember, setStanding } from "./roster.ts";

const NOTHING = new Uint8Array();

/** An owner must hand over first. Anyone else leaves every channel and group. */
export function charterDeparture(services: Services): Departure {
    const { database, now } = services;
    return {
        holdings: (sql, userId) =>
            sql
                .selectFrom("conversations")
                .select(["id", "kind"])
                .where("ownerId", "=", userId)
                .execute(),
        async settle(userId) {
            const visits = await database.read
                .selectFrom("members")
                .innerJoin("conversations", "id", "conversationId")
                .select(["conversationId", "userId"])
                .where("userId", "=", userId)
                .where("ending", "is", null)
                .execute();
            for (const visit of visits) {
                await editConversation(services, visit, async (edit) => {
                    const member = await findMember(edit, userId);
                    if (member && isInside(member.standing))
                        await setStanding(edit, member, "left");
                });
            }
            // A seat stays, blank, until a manager has vacated it and so changed the key.
            await database.write(async (sql) => {
                await sql
                    .deleteFrom("members")
                    .where("userId", "=", userId)
                    .where("leaf", "is", null)
                    .execute();
                await sql
                    .updateTable("members")
                    .set({
                        accountKey: NOTHING,
                        admission: null,
                        card: NOTHING,
                        forgetAt: now(),
                        searchText: null,
                    })
                    .where("userId", "=", userId)
                    .execute();
            });
        },
    };
}
