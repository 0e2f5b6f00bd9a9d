import type { Route } from "@ems/protocol";

import {
    ASSISTANT_PATH,
    assistantEventSchema,
    assistantRequestSchema,
    AVATAR_PATH,
    BLOB_MIME,
    blobIdSchema,
    CHUNK_PATH,
    EXTRACTION_PATH,
    extractionSchema,
    idSchema,
    MINI_APP_FRAME_PATH,
} from "@ems/protocol";
import { z } from "zod";

export interface DescribedRoute extends Route {
    /** The answer's media type, unless it is JSON. */
    gives?: string;
    /** The media type of a body that is bytes. `input` then holds only the path's parameters. */
    takes?: string;
}

const anything = z.unknown();
const nothing = z.object({});
const chunk = z.object({ id: blobIdSchema, index: z.int().min(0) });

/** The routes that are mounted by hand, and so have no endpoint to describe them. */
export const RAW_ROUTES: DescribedRoute[] = [
    {
        access: "login",
        gives: "application/x-ndjson",
        input: assistantRequestSchema,
        method: "POST",
        output: assistantEventSchema,
        path: ASSISTANT_PATH,
        summary:
            "Ask the assistant. Each line is an event: text, then one done or error",
    },
    {
        access: "device",
        input: nothing,
        method: "POST",
        output: extractionSchema,
        path: EXTRACTION_PATH,
        summary: "The text of a PDF, a DOCX or a UTF-8 file, which is not kept",
        takes: "application/octet-stream",
    },
    {
        access: "device",
        input: chunk,
        method: "PUT",
        output: nothing,
        path: CHUNK_PATH,
        summary: "Upload one sealed chunk of a file",
        takes: BLOB_MIME,
    },
    {
        access: "device",
        gives: BLOB_MIME,
        input: chunk,
        method: "GET",
        output: anything,
        path: CHUNK_PATH,
        summary: "One sealed chunk of a file",
    },
    {
        access: "anyone",
        gives: "image/*",
        input: z.object({ avatarId: idSchema }),
        method: "GET",
        output: anything,
        path: AVATAR_PATH,
        summary: "An avatar's picture",
    },
    {
        access: "anyone",
        gives: "text/html",
        input: z.object({ miniAppId: z.string() }),
        method: "GET",
        output: anything,
        path: MINI_APP_FRAME_PATH,
        summary: "The frame that holds a mini-app to its origin in a browser",
    },
    {
        access: "anyone",
        gives: "text/javascript",
        input: nothing,
        method: "GET",
        output: anything,
        path: "/mini-app-bridge.js",
        summary: "The script through which a mini-app calls the messenger",
    },
    {
        access: "anyone",
        input: nothing,
        method: "GET",
        output: z.object({ status: z.string() }),
        path: "/ready",
        summary: "Whether to send requests here. If not, the status is 503",
    },
    {
        access: "anyone",
        input: nothing,
        method: "GET",
        output: anything,
        path: "/openapi.json",
        summary: "This description",
    },
];
