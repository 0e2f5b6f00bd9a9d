import type { ImageManipulator } from "expo-image-manipulator";

import { SECOND_MS } from "@ems/client";
import { createVideoPlayer } from "expo-video";

export interface VideoFrame {
    durationMs: number;
    picture: Parameters<typeof ImageManipulator.manipulate>[0];
}

/** The first frame, upright. It rejects if this device cannot play the video. */
export async function readVideoFrame(
    uri: string,
    statedMs?: null | number,
): Promise<VideoFrame> {
    const player = createVideoPlayer(null);
    try {
        await player.replaceAsync(uri);
        const [picture] = await player.generateThumbnailsAsync([0]);
        if (!picture) throw new Error("The video has no frame");
        return { durationMs: statedMs ?? player.duration * SECOND_MS, picture };
    } finally {
        player.release();
    }
}
