import { SECOND_MS } from "@ems/client";
import { withTimeout } from "es-toolkit";

import type { readVideoFrame as onPhones } from "./video-frame";

/** Some browsers load nothing until a video is played. */
const PATIENCE_MS = 10 * SECOND_MS;

export const readVideoFrame: typeof onPhones = async (uri) => {
    const video = document.createElement("video");
    try {
        await withTimeout(
            () =>
                new Promise((resolve, reject) => {
                    // A frame can be drawn only once a seek has ended.
                    video.onloadedmetadata = () => (video.currentTime = 0.001);
                    video.onseeked = resolve;
                    video.onerror = reject;
                    video.src = uri;
                }),
            PATIENCE_MS,
        );
        const canvas = document.createElement("canvas");
        canvas.width = video.videoWidth;
        canvas.height = video.videoHeight;
        canvas.getContext("2d")?.drawImage(video, 0, 0);
        return {
            durationMs: video.duration * SECOND_MS,
            picture: canvas.toDataURL("image/jpeg"),
        };
    } finally {
        video.removeAttribute("src");
        video.load();
    }
};
