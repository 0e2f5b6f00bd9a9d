import type { Services } from "../services.ts";
import type { Connection } from "../socket/connection.ts";

import { prepared } from "../database/prepared.ts";
import { isLive, placesOf } from "./places.ts";

const selectNewestAnnounced = prepared(
    (
        sql,
        { after, id, userId }: { after: number; id: string; userId: string },
    ) =>
        sql
            .selectFrom("records")
            .select("seq")
            .where("conversationId", "=", id)
            .where("seq", ">", after)
            .where("announcerId", "!=", userId)
            .where("body", "is not", null)
            .orderBy("seq", "desc")
            .limit(1),
);

/** Names each channel's newest unread post. Only the device knows whether it has that one already. */
export async function alertOfWaitingPosts(
    { database, now }: Services,
    { send, userId }: Connection,
): Promise<void> {
    for (const place of await placesOf(database.read, userId)) {
        const { id, joinedSeq, lastSeq, mutedUntil, readSeq, standing } = place;
        const after = Math.max(joinedSeq, readSeq);
        const listens =
            isLive(place) &&
            standing === "member" &&
            (mutedUntil ?? 0) <= now();
        if (!listens || after >= lastSeq) continue;
        const [post] = await selectNewestAnnounced(database.read, {
            after,
            id,
            userId,
        });
        if (post)
            send({
                conversationId: id,
                hint: "notify",
                seq: post.seq,
                type: "alert",
                waiting: true,
            });
    }
}
