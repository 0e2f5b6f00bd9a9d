import { blobSize } from "@ems/crypto";
import { BLOB_MIME, blobIdSchema, DAY_MS, MEDIA_LIMITS } from "@ems/protocol";
import { z } from "zod";

/** The only types that are ever shown or played, with their extensions. None of them can run. */
const INERT_TYPES = new Map([
    ["audio/mp4", "m4a"],
    ["audio/ogg", "ogg"],
    ["audio/webm", "webm"],
    ["image/gif", "gif"],
    ["image/jpeg", "jpg"],
    ["image/png", "png"],
    ["image/webp", "webp"],
    ["video/3gpp", "3gp"],
    ["video/mp4", "mp4"],
    ["video/quicktime", "mov"],
    ["video/webm", "webm"],
]);

/** Separators, what Windows forbids, control codes, and marks that reverse or hide text. */
const UNSAFE_IN_NAMES =
    /[/\\:*?"<>|\p{Cc}\p{Cs}\u061c\u200e\u200f\u2028-\u202e\u2066-\u2069]/gu;

/** At four bytes each, with the extension, a name still fits every file system's 255. */
const LONGEST_STEM = 58;

export const mimeSchema = z.string().regex(/^[\w.+-]{1,127}\/[\w.+-]{1,127}$/);

const side = z.int().min(1).max(65_535);

export const attachmentSchema = z.object({
    blobId: blobIdSchema,
    durationMs: z.int().min(0).max(DAY_MS).optional(),
    height: side.optional(),
    key: z.string().regex(/^[\w-]{42}[AEIMQUYcgkosw048]$/),
    mime: mimeSchema,
    /** Its sender's word. Show and save it as `fileNameOf` gives it. */
    name: z.string().max(MEDIA_LIMITS.nameLength),
    size: z.int().min(0).max(MEDIA_LIMITS.fileBytes),
    /** A tiny JPEG, to show until the file is here. */
    thumbnail: z.base64().max(MEDIA_LIMITS.thumbnailLength).optional(),
    type: z.enum(["file", "gif", "photo", "video", "voice"]),
    width: side.optional(),
});

export type Attachment = z.infer<typeof attachmentSchema>;

/** What the device files a blob under. With the size in it, a message that lies about one spoils only itself. */
export function blobNameOf({ blobId, size }: Attachment): string {
    return `${blobId}-${blobSize(size)}`;
}

/** A name that stays in its folder, and reads as what it is. */
export function fileNameOf({ mime, name, type }: Attachment): string {
    const safe = name
        .replace(UNSAFE_IN_NAMES, "_")
        .replace(/^[\s.]+|[\s.]+$/g, "");
    const [, stem = safe, given] = /^(.+)\.(\w{1,16})$/.exec(safe) ?? [];
    // Phones choose a player by the extension.
    const extension =
        type === "file" ? given : (INERT_TYPES.get(mime) ?? "bin");
    const short = Array.from(stem).slice(0, LONGEST_STEM).join("") || type;
    return extension ? `${short}.${extension}` : short;
}

/** The type that a file is opened under. A page or an SVG must never get the app's origin. */
export function inertMimeOf({ mime }: Pick<Attachment, "mime">): string {
    return INERT_TYPES.has(mime) ? mime : BLOB_MIME;
}

export function parseBlobName(name: string): { id: string; sizeBytes: number } {
    const [id = "", size] = name.split("-");
    return { id, sizeBytes: Number(size) };
}
