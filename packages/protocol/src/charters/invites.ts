import { fromBase64, toBase64, unlessRefused } from "@ems/crypto";

import type { LinkTerms } from "./entries.ts";

import { ProtocolError } from "../errors.ts";
import { normalizeTyped } from "../typed-input.ts";

const MAX_PASTED_LENGTH = 4000;
const APP_LINK =
    /ems:\/\/join\/([\w-]{43})(?:\/([\w-]{43}))?\?server=([\w%.~-]*[\w~-])/i;

/** A link to a public conversation has no secret. */
export interface Invite {
    conversationId: string;
    secret: Uint8Array | undefined;
    server: string;
}

export type InviteStatus = "active" | "expired" | "revoked" | "used_up";

/** What the relay keeps about a link, also after the charter has dropped it. */
export interface LinkUse extends Pick<LinkTerms, "expiresAt" | "maxUses"> {
    revokedAt: null | number;
    uses: number;
}

/** An app link, never a web address: a page that the relay served could read the secret. */
export function formatInvite({
    conversationId,
    secret,
    server,
}: Invite): string {
    const path = secret
        ? `${conversationId}/${toBase64(secret)}`
        : conversationId;
    return `ems://join/${path}?server=${encodeURIComponent(server)}`;
}

/** Whichever end came first, since ended links are revoked later to tidy the charter. */
export function inviteStatus(link: LinkUse, now: number): InviteStatus {
    if (link.uses >= (link.maxUses ?? Infinity)) return "used_up";
    if ((link.revokedAt ?? now) >= (link.expiresAt ?? Infinity))
        return "expired";
    return link.revokedAt === null ? "active" : "revoked";
}

/** Finds a link in pasted or scanned text. */
export function parseInvite(text: string): Invite | undefined {
    const typed = normalizeTyped(text.slice(0, MAX_PASTED_LENGTH));
    const [, conversationId, secret, server] = APP_LINK.exec(typed) ?? [];
    if (!conversationId || !server) return undefined;
    return unlessRefused(() => ({
        conversationId,
        secret: secret ? fromBase64(secret) : undefined,
        server: decodeURIComponent(server),
    }));
}

export function requireActiveInvite(link: LinkUse, now: number): void {
    const status = inviteStatus(link, now);
    if (status === "active") return;
    throw new ProtocolError(
        `invite_${status}`,
        `This invite is ${status.replace("_", " ")}`,
    );
}
