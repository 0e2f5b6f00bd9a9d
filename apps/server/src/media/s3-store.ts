import { SECOND_MS } from "@ems/protocol";
import { AwsClient } from "aws4fetch";
import { chunk } from "es-toolkit";

import type { BlobStore } from "./blob-store.ts";

const DELETES_AT_ONCE = 16;
const TIMEOUT_MS = 60 * SECOND_MS;

export interface Bucket {
    accessKeyId: string;
    region: string;
    secretAccessKey: string;
    /** The bucket's own address. No other is ever called. */
    url: string;
}

/** An object for each chunk, named `location/index`. */
export function createS3BlobStore({
    url,
    ...credentials
}: Bucket): BlobStore & { check: () => Promise<void> } {
    const client = new AwsClient({ ...credentials, retries: 2, service: "s3" });
    const bucket = url.replace(/\/+$/, "");

    /** Resolves to nothing for an object that is not there. */
    async function call(
        method: string,
        path: string,
        body?: Uint8Array,
    ): Promise<Buffer | undefined> {
        const response = await client.fetch(bucket + path, {
            body: body ? Buffer.from(body) : null,
            method,
            redirect: "error",
            signal: AbortSignal.timeout(TIMEOUT_MS),
        });
        const answer = Buffer.from(await response.arrayBuffer());
        if (response.ok) return answer;
        const code = /<Code>(\w+)</.exec(String(answer))?.[1] ?? "";
        if (code === "NoSuchKey" && method !== "PUT") return undefined;
        throw new Error(`The S3 store answered ${response.status} ${code}`);
    }

    /** Up to a page of them. */
    async function indexesAt(location: string): Promise<string[]> {
        const prefix = encodeURIComponent(`${location}/`);
        const page = await call("GET", `?list-type=2&prefix=${prefix}`);
        return String(page).match(/(?<=\/)\d+(?=<\/Key>)/g) ?? [];
    }

    return {
        async check() {
            await indexesAt("none").catch((cause: unknown) => {
                throw new Error(`EMS_S3_URL: ${(cause as Error).message}`, {
                    cause,
                });
            });
        },
        get: (location, index) => call("GET", `/${location}/${index}`),
        async put(location, index, bytes) {
            await call("PUT", `/${location}/${index}`, bytes);
        },
        async remove(location) {
            let indexes;
            do {
                indexes = await indexesAt(location);
                for (const some of chunk(indexes, DELETES_AT_ONCE)) {
                    await Promise.all(
                        some.map((index) =>
                            call("DELETE", `/${location}/${index}`),
                        ),
                    );
                }
            } while (indexes.length > 0);
        },
    };
}
