import { fromBase64, toBase64, unlessRefused } from "@ems/crypto";
import { normalizeTyped } from "@ems/protocol";

const MAX_PASTED_LENGTH = 4000;
const APP_LINK = /ems:\/\/contact\/([\w-]{22})\/([\w-]{43})/i;

/** What a person's QR code holds. With the key in it, the relay cannot answer with another. */
export interface ContactCode {
    accountKey: Uint8Array;
    userId: string;
}

export function formatContactCode({ accountKey, userId }: ContactCode): string {
    return `ems://contact/${userId}/${toBase64(accountKey)}`;
}

/** Finds a code in pasted or scanned text. */
export function parseContactCode(text: string): ContactCode | undefined {
    const typed = normalizeTyped(text.slice(0, MAX_PASTED_LENGTH));
    const [, userId, key] = APP_LINK.exec(typed) ?? [];
    if (!userId || !key) return undefined;
    return unlessRefused(() => ({ accountKey: fromBase64(key), userId }));
}
