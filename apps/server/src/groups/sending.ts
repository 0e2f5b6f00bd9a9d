import type { ClientEvent } from "@ems/protocol";

import { demand, KIB } from "@ems/protocol";
import { sumBy, uniq } from "es-toolkit";

import type { DeviceLogin } from "../auth/logins.ts";
import type { Services } from "../services.ts";

import { editConversation } from "../charters/editing.ts";
import { memberOrThrow } from "../charters/roster.ts";
import { append, mailboxTopic } from "../chats/mailbox.ts";
import { RATES } from "../limits/rates.ts";
import { together } from "../together.ts";
import { asGroupMember, requireGroupMember } from "./access.ts";
import { tellOtherMembers } from "./announcing.ts";

type Sent<Type> = Extract<ClientEvent, { type: Type }>;

/** A copy for a device that has gone is dropped: the sender hears of that before their message. */
export async function sendKeys(
    { bus, database, limiter, now }: Services,
    { deviceId: fromDevice, userId: from }: DeviceLogin,
    { copies, groupId, id }: Sent<"group.keys">,
): Promise<void> {
    await limiter.take(RATES.mailKiB, from, copies.length);
    const byDevice = new Map(
        copies.map(({ ciphertext, deviceId }) => [deviceId, ciphertext]),
    );
    await database.write(async (sql) => {
        await asGroupMember(sql, groupId, from);
        const sentAt = now();
        const envelope = {
            from,
            fromDevice,
            hint: "silent",
            id,
            sentAt,
            type: "message.send",
        } as const;
        const devices = await sql
            .selectFrom("devices")
            .select(["id", "userId"])
            .where("id", "in", [...byDevice.keys()])
            .where((device) =>
                device.exists(
                    device
                        .selectFrom("members")
                        .select("standing")
                        .where("conversationId", "=", groupId)
                        .whereRef("members.userId", "=", "devices.userId")
                        .where("standing", "=", "member"),
                ),
            )
            .orderBy("id")
            .execute();
        await together(
            devices.map(async ({ id, userId: to }) => {
                const ciphertext = byDevice.get(id);
                if (ciphertext)
                    await append(
                        sql,
                        id,
                        [{ ...envelope, ciphertext, to }],
                        sentAt,
                    );
            }),
        );
    });
    for (const deviceId of byDevice.keys())
        bus.publish(mailboxTopic(deviceId), null);
}

/** Stores each message once, however many will read it. */
export async function sendMessages(
    services: Services,
    { deviceId: fromDevice, userId: from }: DeviceLogin,
    { groupId, messages, revision, version }: Sent<"group.send">,
): Promise<void> {
    const sizeKiB = sumBy(messages, ({ ciphertext }) =>
        Math.ceil(ciphertext.length / KIB),
    );
    await services.limiter.take(RATES.recordKiB, from, sizeKiB);
    await editConversation(
        services,
        { conversationId: groupId, userId: from },
        async (edit) => {
            const { actor, conversation, now: sentAt, sql } = edit;
            requireGroupMember(edit);
            const { admission } = await memberOrThrow(edit, from);
            demand(
                actor && admission,
                "Your new key has not been admitted",
                "forbidden",
            );
            demand(
                revision === conversation.revision &&
                    version === conversation.version,
                "The members have changed since this was encrypted",
                "members_changed",
            );
            const common = {
                admission,
                from,
                fromDevice,
                groupId,
                sentAt,
                version,
            };
            await sql
                .insertInto("groupMessages")
                .values(
                    messages.map((message) => ({
                        ...message,
                        ...common,
                        seq: (conversation.lastSeq += 1),
                    })),
                )
                .execute();
        },
    );
    const hints = uniq(messages.map(({ hint }) => hint)).filter(
        (hint) => hint !== "silent",
    );
    await tellOtherMembers(
        services,
        groupId,
        from,
        hints.map((hint) => ({ conversationId: groupId, hint, type: "alert" })),
    );
}
