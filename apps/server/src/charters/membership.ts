import { charterRoutes, demand } from "@ems/protocol";

import type { Endpoint } from "../http/endpoint.ts";
import type { Services } from "../services.ts";
import type { Access } from "./access.ts";

import { holdOver, onHold } from "../holds/holds.ts";
import { endpoint } from "../http/endpoint.ts";
import { approach, isInside, requireMember, requireVisible } from "./access.ts";
import { announceMembership, editConversation, recordDeed } from "./editing.ts";
import {
    dismiss,
    findMember,
    memberOrThrow,
    setStanding,
    updateMember,
} from "./roster.ts";

/** What happens to a membership after the join. */
export function membershipEndpoints(services: Services): Endpoint[] {
    const { bus, database } = services;
    return [
        endpoint(charterRoutes.leave, ({ conversationId, proof }, login) =>
            editConversation(
                services,
                { conversationId, userId: login.userId },
                async (edit) => {
                    const { actor, charter, conversation, userId } = edit;
                    const member = await findMember(edit, userId);
                    if (!member) requireVisible(edit);
                    if (!isInside(member?.standing)) return;
                    demand(
                        conversation.ownerId !== userId,
                        "Hand it over or delete it first",
                        "owner_cannot_leave",
                    );
                    demand(
                        !(actor in charter.admins),
                        "Resign as an admin first",
                        "forbidden",
                    );
                    // The former key's role needs this place, if it takes the account back.
                    if (
                        (await hasAdminKey(edit)) &&
                        (await holdOver(edit.sql, login))
                    )
                        throw onHold();
                    await setStanding(edit, member, "left");
                    await updateMember(edit, userId, {
                        endProof: proof ?? null,
                    });
                },
            ),
        ),

        endpoint(
            charterRoutes.dismiss,
            ({ ban, conversationId, userId: subjectId }, { userId }) =>
                editConversation(
                    services,
                    { conversationId, userId },
                    async (edit) => {
                        requireMember(edit, { type: "manage" });
                        const member = await memberOrThrow(edit, subjectId);
                        await dismiss(edit, member, ban);
                        demand(
                            member.standing !== "member" || !edit.charter.door,
                            "Removing a group's member takes a charter entry",
                        );
                        demand(
                            member.standing !== "member" ||
                                !edit.charter.keyring,
                            "Removing a private channel's member takes a re-key",
                            "seats_changed",
                        );
                    },
                ),
        ),

        endpoint(
            charterRoutes.unban,
            ({ conversationId, userId: subjectId }, { userId }) =>
                editConversation(
                    services,
                    { conversationId, userId },
                    async (edit) => {
                        requireMember(edit, { type: "manage" });
                        const member = await findMember(edit, subjectId);
                        if (member?.standing !== "banned") return;
                        await setStanding(edit, member, "removed");
                        await recordDeed(edit, "unban", { subjectId });
                    },
                ),
        ),

        endpoint(
            charterRoutes.setPreferences,
            async (
                { conversationId, mutedUntil, readSeq = 0 },
                { deviceId, userId },
            ) => {
                const visit = { conversationId, userId };
                await database.write(async (sql) => {
                    const access = await approach(sql, visit);
                    if (!isInside(access.standing)) requireMember(access);
                    const own = sql
                        .updateTable("members")
                        .where("conversationId", "=", conversationId)
                        .where("userId", "=", userId);
                    const seq = Math.min(readSeq, access.conversation.lastSeq);
                    await own
                        .set({ readSeq: seq })
                        .where("readSeq", "<", seq)
                        .execute();
                    if (mutedUntil !== undefined)
                        await own.set({ mutedUntil }).execute();
                });
                announceMembership(bus, visit, deviceId);
            },
        ),
    ];
}

/** Whether the charter gives a role to any key that the account has had. */
async function hasAdminKey({ charter, sql, userId }: Access): Promise<boolean> {
    const keys = await sql
        .selectFrom("admins")
        .select("memberKey")
        .where("conversationId", "=", charter.id)
        .where("userId", "=", userId)
        .execute();
    return keys.some(({ memberKey }) =>
        Object.hasOwn(charter.admins, memberKey),
    );
}
