import { SEALED_CHUNK_BYTES, unlessRefused } from "@ems/crypto";
import { BLOB_MIME, MINUTE_MS } from "@ems/protocol";

import type { Http } from "../network/http.ts";

import { refusalOf, sendRequest } from "../network/request.ts";

/** Enough for a chunk at 35 kbit/s. */
const CHUNK_TIMEOUT_MS = 2 * MINUTE_MS;

/** Fetches one chunk or, given its bytes, uploads it. */
export function exchangeChunk(
    http: Http,
    blobId: string,
    index: number,
    signal: AbortSignal,
    chunk?: Uint8Array,
): Promise<Uint8Array> {
    return http.authorized(async ({ accessToken, serverUrl }) => {
        const { data, status } = await sendRequest({
            // axios sends a view's whole buffer, so it gets one that holds nothing else.
            data: chunk && new Uint8Array(chunk).buffer,
            headers: {
                authorization: `Bearer ${accessToken}`,
                ...(chunk && { "content-type": BLOB_MIME }),
            },
            maxContentLength: SEALED_CHUNK_BYTES,
            method: chunk ? "PUT" : "GET",
            responseType: "arraybuffer",
            signal,
            timeout: CHUNK_TIMEOUT_MS,
            url: `${serverUrl}/media/${blobId}/${index}`,
        });
        const body = new Uint8Array(data as ArrayBuffer);
        if (status < 300) return body;
        throw refusalOf(
            status,
            unlessRefused((): unknown =>
                JSON.parse(new TextDecoder().decode(body)),
            ),
        );
    });
}
