import {
    AVATAR_PATH,
    DAY_MS,
    idSchema,
    parseInput,
    profileRoutes,
    ProtocolError,
    randomId,
} from "@ems/protocol";
import { z } from "zod";

import type { Sql } from "../database/database.ts";
import type { Feature } from "../feature.ts";
import type { Services } from "../services.ts";

import { endpoint } from "../http/endpoint.ts";
import { CACHE_FOR_GOOD } from "../http/web.ts";
import { RATES } from "../limits/rates.ts";

/** How long an upload waits to be used. */
const UNUSED_LIFETIME_MS = DAY_MS;

/** Each format's first bytes, in hex. */
const SIGNATURES = {
    "image/jpeg": /^ffd8ff/,
    "image/png": /^89504e470d0a1a0a/,
    "image/webp": /^52494646.{8}57454250/,
};

const paramsSchema = z.object({ avatarId: idSchema });

export function createAvatars({
    crypto,
    database,
    limiter,
    now,
}: Services): Required<Pick<Feature, "endpoints" | "mount" | "sweep">> {
    return {
        endpoints: [
            endpoint(
                profileRoutes.uploadAvatar,
                async ({ image }, { userId }) => {
                    const avatar = {
                        createdAt: now(),
                        id: randomId(crypto),
                        image,
                        mediaType: mediaTypeOf(image),
                    };
                    await limiter.take(RATES.avatars, userId);
                    await database.write((sql) =>
                        sql.insertInto("avatars").values(avatar).execute(),
                    );
                    return { avatarId: avatar.id };
                },
            ),
        ],
        mount(app) {
            app.get(AVATAR_PATH, async ({ params }, reply) => {
                const { image, mediaType } = await database.read
                    .selectFrom("avatars")
                    .select(["image", "mediaType"])
                    .where("id", "=", parseInput(paramsSchema, params).avatarId)
                    .executeTakeFirstOrThrow(noSuchAvatar);
                return reply
                    .type(mediaType)
                    .header("cache-control", CACHE_FOR_GOOD)
                    .send(image);
            });
        },
        async sweep() {
            await database.write((sql) =>
                sql
                    .deleteFrom("avatars")
                    .where("createdAt", "<=", now() - UNUSED_LIFETIME_MS)
                    .where((row) =>
                        row.not(
                            row.exists(
                                row
                                    .selectFrom("avatarUses")
                                    .select("ownerId")
                                    .whereRef("avatarId", "=", "avatars.id"),
                            ),
                        ),
                    )
                    .execute(),
            );
        },
    };
}

/** Deletes the picture at once, unless something else shows it too. */
export async function eraseAvatar(sql: Sql, ownerId: string): Promise<void> {
    const use = await sql
        .deleteFrom("avatarUses")
        .where("ownerId", "=", ownerId)
        .returning("avatarId")
        .executeTakeFirst();
    if (!use) return;
    const uses = sql
        .selectFrom("avatarUses")
        .select("avatarId")
        .where("avatarId", "=", use.avatarId);
    await sql
        .deleteFrom("avatars")
        .where("id", "=", use.avatarId)
        .where("id", "not in", uses)
        .execute();
}

/** An avatar is kept for as long as a person, channel or group shows it. */
export async function setAvatar(
    sql: Sql,
    ownerId: string,
    avatarId: null | string,
): Promise<void> {
    await sql.deleteFrom("avatarUses").where("ownerId", "=", ownerId).execute();
    if (avatarId === null) return;
    await sql
        .selectFrom("avatars")
        .select("id")
        .where("id", "=", avatarId)
        .executeTakeFirstOrThrow(noSuchAvatar);
    await sql.insertInto("avatarUses").values({ avatarId, ownerId }).execute();
}

function mediaTypeOf(image: Uint8Array): string {
    const start = Buffer.from(image.subarray(0, 12)).toString("hex");
    const format = Object.entries(SIGNATURES).find(([, signature]) =>
        signature.test(start),
    );
    if (!format)
        throw new ProtocolError(
            "unsupported_image",
            "The picture is not a JPEG, PNG or WebP",
        );
    return format[0];
}

function noSuchAvatar(): ProtocolError {
    return new ProtocolError("not_found", "There is no such picture");
}
