import { CHANNEL_LIMITS, requirePermission } from "@ems/protocol";

import type { Acting, CharterHost } from "../charters/host.ts";
import type { Core } from "../core.ts";
import type { Courier, Delivery } from "../outbox/courier.ts";
import type { Publish } from "./publishing.ts";

import { isConflict } from "../charters/host.ts";
import { isTransient } from "../errors.ts";
import { findMessages } from "../timeline/messages.ts";
import { isPost } from "./publishing.ts";

/** A job is only the post's id: it is sealed when it goes, for whichever epoch is current then. */
export function createPostCourier(
    { storage }: Core,
    host: CharterHost,
    publish: Publish,
): Courier<null> {
    async function send(acting: Acting, ids: string[]): Promise<Delivery> {
        const { charter, me } = acting;
        const found = await storage.read((reader) =>
            findMessages(reader, charter.id, ids),
        );
        // After a lost reply, catching up has already brought some of them back.
        const waiting = found
            .filter(isPost)
            .filter(({ post }) => post.chainLength === undefined)
            .sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id));
        const [first] = waiting;
        if (!first) return { count: ids.length };
        if (first.id !== ids[0]) return { count: ids.indexOf(first.id) };
        requirePermission(charter, me.memberKey, { type: "post" });
        if (charter.keyring?.reseeding) return "held";
        try {
            await publish(acting, "post", waiting);
            return { count: ids.length };
        } catch (error) {
            if (ids.length === 1 || isTransient(error) || isConflict(error))
                throw error;
            // A refusal fails the first post, which may not be the one at fault.
            return send(acting, [first.id]);
        }
    }

    return {
        deliver(jobs) {
            const ids = jobs
                .slice(0, CHANNEL_LIMITS.recordsPerPublish)
                .map(({ messageId = "" }) => messageId);
            return host.act(jobs[0].conversationId, undefined, (acting) =>
                send(acting, ids),
            );
        },
        name: "channel-post",
    };
}
