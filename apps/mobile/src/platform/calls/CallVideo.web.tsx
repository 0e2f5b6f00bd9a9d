import { type ReactElement, useEffect, useRef } from "react";

import type { VideoProps } from "./system";

export function CallVideo({
    feed,
    mirrored = false,
}: VideoProps): ReactElement {
    const player = useRef<HTMLVideoElement>(null);
    useEffect(() => {
        if (player.current) player.current.srcObject = feed as MediaStream;
    }, [feed]);

    return (
        <video
            aria-hidden
            autoPlay
            disablePictureInPicture
            muted
            playsInline
            ref={player}
            style={{
                height: "100%",
                objectFit: "cover",
                position: "absolute",
                transform: mirrored ? "scaleX(-1)" : "none",
                width: "100%",
            }}
        />
    );
}
