import type { Charter } from "@ems/protocol";

import { fromBase64 } from "@ems/crypto";
import {
    CHANNEL_LIMITS,
    channelResults,
    charterRoutes,
    currentEpoch,
    demand,
    documentHash,
    signVoucher,
    vetRecords,
} from "@ems/protocol";

import type { Entrance } from "../charters/entrance.ts";
import type { Core } from "../core.ts";
import type { Message } from "../timeline/messages.ts";
import type { ChannelPreview, Channels } from "./types.ts";
import type { Watching } from "./watching.ts";

import { ask } from "../charters/asking.ts";
import { findEntrance, linkTo } from "../charters/entrance.ts";
import { isConflict } from "../charters/host.ts";
import { newCard, ownMember } from "../charters/own-keys.ts";
import { foldEntries } from "../charters/reading.ts";
import { checkSignatures, openBodies } from "./opening.ts";
import { replayRecords } from "./replay.ts";
import { committedKey, openKey, sealGrant } from "./sealed-keys.ts";
import { withTally } from "./tallies.ts";

/** Two admins who each remove a manager write six entries between them. */
const JOIN_TRIES = 10;

export async function joinChannel(
    core: Core,
    idOrLink: string,
): ReturnType<Channels["join"]> {
    for (let tries = 1; ; tries += 1) {
        try {
            const entrance = await findChannel(core, idOrLink);
            return {
                id: entrance.charter.id,
                ...(await apply(core, entrance)),
            };
        } catch (error) {
            if (!isConflict(error) || tries === JOIN_TRIES) throw error;
        }
    }
}

export async function previewChannel(
    core: Core,
    watching: Watching,
    idOrLink: string,
): Promise<ChannelPreview> {
    const { charter, invite, memberCount } = await findEntrance(core, idOrLink);
    const { history, id, kind, profile, settings, visibility } = charter;
    return {
        history,
        id,
        kind,
        memberCount,
        needsApproval: visibility === "private" && !!invite?.link.approval,
        posts: await newestPosts(core, watching, charter),
        profile,
        settings,
        shareUrl: visibility === "public" ? linkTo(core, id) : undefined,
        visibility,
    };
}

function apply(
    core: Core,
    { charter, invite }: Entrance,
): Promise<{ standing: "member" | "requested" }> {
    const { crypto, http } = core;
    const conversationId = charter.id;
    const card = newCard(core, charter);
    const subject = documentHash(crypto, card);
    const admission =
        invite &&
        signVoucher(crypto, invite.keys.signing, {
            conversationId,
            subject,
            type: "admission",
        });
    let grant: Uint8Array | undefined;
    if (invite?.link.epochKey) {
        const epoch = currentEpoch(charter);
        const epochKey = committedKey(
            crypto,
            charter.keyring?.epochs[epoch]?.commitment,
            () =>
                openKey(
                    crypto,
                    "link-epoch-key",
                    charter,
                    invite.keys.sealing,
                    invite.link.epochKey,
                ),
        );
        const { publicKey } = ownMember(core, charter).sealing;
        grant = sealGrant(crypto, conversationId, publicKey, {
            epoch,
            epochKey,
        });
    }
    return http.call(charterRoutes.join, {
        admission,
        card,
        charterHead: charter.head,
        conversationId,
        grant,
    });
}

async function findChannel(core: Core, idOrLink: string): Promise<Entrance> {
    const entrance = await findEntrance(core, idOrLink);
    demand(
        entrance.charter.kind === "channel",
        "That is not a channel",
        "not_found",
    );
    return entrance;
}

async function newestPosts(
    core: Core,
    watching: Watching,
    known: Charter,
): Promise<Message[]> {
    const { crypto } = core;
    const { history, id: channelId, publishedKey, version } = known;
    if (!publishedKey || history === "new-posts") return [];
    const page = await ask(core, channelResults["channel.preview"], {
        channelId,
        type: "channel.preview",
        version,
    });
    const charter = await foldEntries(crypto, channelId, known, page.entries);
    const received = await checkSignatures(crypto, channelId, page.records);
    const { valid } = vetRecords(charter, received);
    const records = received.filter((record) => valid.has(record));
    const bodies = openBodies(
        crypto,
        charter,
        { key: fromBase64(publishedKey), number: 0 },
        records,
    );
    const viewer = {
        channelId,
        memberKey: undefined,
        now: core.clock.now(),
        readSeq: Infinity,
    };
    const posts = replayRecords(viewer, [], records, bodies).slice(
        -CHANNEL_LIMITS.talliesPerRequest,
    );
    const tallies = await watching.lookUp(
        channelId,
        posts.map(({ id }) => id),
    );
    return posts.map((post) => {
        const tally = tallies.find(({ postId }) => postId === post.id);
        return { ...post, ...(tally && withTally(post, tally)) };
    });
}
