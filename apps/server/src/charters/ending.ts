import type { End } from "@ems/protocol";

import type { Sql } from "../database/database.ts";
import type { Visit } from "./access.ts";
import type { Edit } from "./editing.ts";
import type { Conversation } from "./tables.ts";

import { expireBlobs } from "../media/purging.ts";
import { setAvatar } from "../profiles/avatars.ts";
import { setHandle } from "../profiles/handles.ts";
import { isInside } from "./access.ts";

/** From here on every request is refused. `purge` then deletes what it held, however much that is. */
export async function endConversation(
    { conversation, sql }: Edit,
    ending: NonNullable<Conversation["ending"]>,
    endProof: null | Uint8Array = null,
): Promise<void> {
    const { id } = conversation;
    Object.assign(conversation, {
        ending,
        memberCount: 0,
        ownerId: null,
        requestCount: 0,
    });
    await sql
        .updateTable("conversations")
        .set({ endProof, listing: null, searchText: null })
        .where("id", "=", id)
        .execute();
    await setAvatar(sql, id, null);
    await expireBlobs(sql, { conversationId: id });
    // The handle of one that was taken down stays taken, or it would be back in a minute.
    if (ending === "deleted") await setHandle(sql, id, null);
}

/** Why an account is not in a conversation. */
export async function endOf(
    sql: Sql,
    { conversationId, userId }: Visit,
): Promise<End> {
    const conversation = await sql
        .selectFrom("conversations")
        .select(["ending", "endProof"])
        .where("id", "=", conversationId)
        .executeTakeFirst();
    const member = await sql
        .selectFrom("members")
        .select(["standing", "endProof"])
        .where("conversationId", "=", conversationId)
        .where("userId", "=", userId)
        .executeTakeFirst();
    const { standing = "left" } = member ?? {};
    const { endProof } = (conversation?.ending ? conversation : member) ?? {};
    return {
        ending:
            conversation?.ending ?? (isInside(standing) ? "left" : standing),
        ...(endProof && { proof: endProof }),
    };
}
