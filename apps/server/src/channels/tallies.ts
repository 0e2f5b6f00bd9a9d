import type { OwnTally, Tally } from "@ems/protocol";

import { CHANNEL_LIMITS, demand, may } from "@ems/protocol";

import type { DeviceLogin } from "../auth/logins.ts";
import type { Sql } from "../database/database.ts";
import type { Services } from "../services.ts";
import type { ChannelTables } from "./tables.ts";

import { approach, requireMember, requireVisible } from "../charters/access.ts";
import { conversationTopic } from "../charters/editing.ts";
import { prepared } from "../database/prepared.ts";
import { accountTopic } from "../socket/signals.ts";
import { together } from "../together.ts";

type Post = ChannelTables["posts"];
type Reaction = ChannelTables["reactions"];
type View = ChannelTables["views"];

const selectPost = prepared(
    (sql, { conversationId, id }: Pick<Post, "conversationId" | "id">) =>
        sql
            .selectFrom("posts")
            .selectAll()
            .where("id", "=", id)
            .where("conversationId", "=", conversationId),
);

/** Also the post's lock, so that one account's reactions from two devices cannot cross. */
const addViews = prepared(
    (
        sql,
        {
            conversationId,
            count,
            id,
            talliedAt,
        }: Pick<Post, "conversationId" | "id" | "talliedAt"> & {
            count: number;
        },
    ) =>
        sql
            .updateTable("posts")
            .set((row) => ({ talliedAt, views: row("views", "+", count) }))
            .where("id", "=", id)
            .where("conversationId", "=", conversationId)
            .returningAll(),
);

export const postsTalliedSince = prepared(
    (
        sql,
        {
            conversationId,
            talliedAt,
        }: Pick<Post, "conversationId" | "talliedAt">,
    ) =>
        sql
            .selectFrom("posts")
            .select("id")
            .where("conversationId", "=", conversationId)
            .where("talliedAt", ">", talliedAt),
);

const insertView = prepared((sql, { postId, userId }: View) =>
    sql
        .insertInto("views")
        .values({ postId, userId })
        .onConflict((conflict) => conflict.doNothing())
        .returning("postId"),
);

const selectReaction = prepared((sql, { postId, userId }: View) =>
    sql
        .selectFrom("reactions")
        .select("token")
        .where("postId", "=", postId)
        .where("userId", "=", userId),
);

const deleteReaction = prepared((sql, { postId, userId }: View) =>
    sql
        .deleteFrom("reactions")
        .where("postId", "=", postId)
        .where("userId", "=", userId)
        .returning("token"),
);

const insertReaction = prepared((sql, { postId, token, userId }: Reaction) =>
    sql.insertInto("reactions").values({ postId, token, userId }),
);

const addToCount = prepared(
    (sql, { count, postId, token }: ChannelTables["reactionCounts"]) =>
        sql
            .insertInto("reactionCounts")
            .values({ count, postId, token })
            .onConflict((conflict) =>
                conflict.columns(["postId", "token"]).doUpdateSet((row) => ({
                    count: row("reactionCounts.count", "+", count),
                })),
            ),
);

const deleteEmptyCounts = prepared((sql, { postId }: { postId: string }) =>
    sql
        .deleteFrom("reactionCounts")
        .where("postId", "=", postId)
        .where("count", "=", 0),
);

const selectCounts = prepared((sql, { postId }: { postId: string }) =>
    sql
        .selectFrom("reactionCounts")
        .select(["count", "token"])
        .where("postId", "=", postId)
        .orderBy("count", "desc")
        .orderBy("token", "desc")
        .limit(CHANNEL_LIMITS.reactionKinds),
);

/** Each member's account counts once. Someone who only previews is not counted. */
export async function countViews(
    { bus, database, now }: Services,
    userId: string,
    {
        channelId: conversationId,
        postIds,
    }: { channelId: string; postIds: string[] },
): Promise<void> {
    const counted: string[] = [];
    await database.write(async (sql) => {
        const access = await approach(sql, { conversationId, userId });
        requireVisible(access);
        if (access.standing !== "member") return;
        for (const id of postIds.toSorted()) {
            const post = await findPost(sql, conversationId, id);
            if (!post || post.openUntil <= now()) continue;
            const [isFirst] = await insertView(sql, { postId: id, userId });
            if (!isFirst) continue;
            await addViews(sql, {
                conversationId,
                count: 1,
                id,
                talliedAt: now(),
            });
            counted.push(id);
        }
    });
    if (counted.length > 0)
        bus.publish(conversationTopic(conversationId), { talliesOf: counted });
}

export async function findPost(
    sql: Sql,
    conversationId: string,
    id: string,
): Promise<Post | undefined> {
    const [post] = await selectPost(sql, { conversationId, id });
    return post;
}

/** Sets, changes or takes back the account's one reaction to a post. */
export async function react(
    { bus, database, now }: Services,
    { deviceId, userId }: DeviceLogin,
    {
        channelId,
        postId,
        token,
    }: { channelId: string; postId: string; token: null | Uint8Array },
): Promise<OwnTally> {
    const tally = await database.write(async (sql) => {
        const access = await approach(sql, {
            conversationId: channelId,
            userId,
        });
        requireMember(access);
        demand(
            !token || may(access.charter, access.actor, { type: "react" }),
            "Reactions are off",
            "reactions_closed",
        );
        const [post] = await addViews(sql, {
            conversationId: channelId,
            count: 0,
            id: postId,
            talliedAt: now(),
        });
        demand(!post?.deleted, "The post is deleted", "post_deleted");
        demand(
            post && post.openUntil > now(),
            "Reactions close 30 days after a post",
            "reactions_closed",
        );

        const [earlier] = await deleteReaction(sql, { postId, userId });
        if (earlier) {
            await addToCount(sql, { count: -1, postId, token: earlier.token });
            await deleteEmptyCounts(sql, { postId });
        }
        if (token) {
            await together([
                insertReaction(sql, { postId, token, userId }),
                addToCount(sql, { count: 1, postId, token }),
            ]);
        }
        return { ...(await tallyOf(sql, post)), mine: token };
    });
    bus.publish(conversationTopic(channelId), { talliesOf: [postId] });
    bus.publish(accountTopic(userId), {
        event: { channelId, tally, type: "channel.reacted" },
        exceptDevice: deviceId,
        kind: "event",
    });
    return tally;
}

/** Leaves out posts that are unknown, deleted or closed. */
export async function readTallies(
    sql: Sql,
    conversationId: string,
    postIds: Iterable<string>,
    now: number,
): Promise<Tally[]> {
    const tallies = [];
    for (const id of postIds) {
        const post = await findPost(sql, conversationId, id);
        if (post && post.openUntil > now)
            tallies.push(await tallyOf(sql, post));
    }
    return tallies;
}

export async function withOwnReaction(
    sql: Sql,
    tally: Tally,
    userId: string,
): Promise<OwnTally> {
    const [own] = await selectReaction(sql, { postId: tally.postId, userId });
    return { ...tally, mine: own?.token ?? null };
}

async function tallyOf(sql: Sql, { id: postId, views }: Post): Promise<Tally> {
    return { postId, reactions: await selectCounts(sql, { postId }), views };
}
