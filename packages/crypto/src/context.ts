import { pack } from "./bytes.ts";

const FORMAT_VERSION = 1;

declare const labelled: unique symbol;

/** What a key, seal or signature is for. Nothing made in one context is valid in another. */
export type Context = Uint8Array & { readonly [labelled]: true };

/** Binds the format version, a label used for nothing else, and whatever ids apply. */
export function context(
    label: string,
    ...parts: (number | string | Uint8Array)[]
): Context {
    return pack([FORMAT_VERSION, `ems/${label}`, ...parts]) as Context;
}
