import type { ConversationKeys } from "@ems/crypto";
import type { Charter, Invite, Link } from "@ems/protocol";

import { linkKeys, toBase64 } from "@ems/crypto";
import {
    digestSchema,
    formatInvite,
    parseInvite,
    signVoucher,
} from "@ems/protocol";

import type { Core } from "../core.ts";

import { ClientError, failureCode } from "../errors.ts";
import { fetchEntries, foldEntries } from "./reading.ts";

/** A conversation as someone at its door sees it. */
export interface Entrance {
    charter: Charter;
    /** If they came with a link that the charter has. */
    invite: undefined | { keys: ConversationKeys; link: Link };
    memberCount: number;
}

export async function findEntrance(
    core: Core,
    idOrLink: string,
): Promise<Entrance> {
    const { crypto, identity } = core;
    const { conversationId, secret, server } = readInvite(core, idOrLink);
    const keys = secret && linkKeys(crypto, secret, conversationId);
    const pass =
        keys &&
        signVoucher(crypto, keys.signing, {
            conversationId,
            subject: identity.get().userId,
            type: "pass",
        });
    try {
        const { entries, memberCount } = await fetchEntries(
            core,
            conversationId,
            pass,
        );
        const charter = await foldEntries(
            crypto,
            conversationId,
            undefined,
            entries,
        );
        const link = keys && charter.links[toBase64(keys.signing.publicKey)];
        return { charter, invite: link && { keys, link }, memberCount };
    } catch (error) {
        // One server can have several addresses, so ours is asked whichever the link names.
        const isElsewhere =
            failureCode(error) === "not_found" && server !== serverOf(core);
        throw isElsewhere ? new ClientError("other_server") : error;
    }
}

/** With no secret, a link to a public conversation. */
export function linkTo(
    core: Core,
    conversationId: string,
    secret?: Uint8Array,
): string {
    return formatInvite({ conversationId, secret, server: serverOf(core) });
}

function readInvite(core: Core, idOrLink: string): Invite {
    if (digestSchema.safeParse(idOrLink).success) {
        const server = serverOf(core);
        return { conversationId: idOrLink, secret: undefined, server };
    }
    const invite = parseInvite(idOrLink);
    if (invite && digestSchema.safeParse(invite.conversationId).success) {
        return invite;
    }
    throw new ClientError("link_invalid");
}

function serverOf({ logins }: Core): string {
    return logins.state.getState().serverUrl;
}
