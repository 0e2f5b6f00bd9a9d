import { join } from "node:path";

import type { Settings } from "../settings.ts";
import type { BlobStore } from "./blob-store.ts";

import { createFolderBlobStore } from "./blob-store.ts";
import { createS3BlobStore } from "./s3-store.ts";

export function blobStoreIn(dataFolder: string): BlobStore {
    return createFolderBlobStore(join(dataFolder, "media"));
}

/** A bucket is tried at once, so that a wrong key stops the server and not someone's upload. */
export async function openBlobStore(settings: Settings): Promise<BlobStore> {
    if (!settings.EMS_S3_URL) return blobStoreIn(settings.EMS_DATA_DIR);
    const store = createS3BlobStore({
        accessKeyId: settings.EMS_S3_ACCESS_KEY ?? "",
        region: settings.EMS_S3_REGION,
        secretAccessKey: settings.EMS_S3_SECRET_KEY ?? "",
        url: settings.EMS_S3_URL,
    });
    await store.check();
    return store;
}
