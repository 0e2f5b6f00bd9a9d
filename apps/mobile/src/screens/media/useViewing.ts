import { type Attachment, blobNameOf, isTransient } from "@ems/client";
import { onlineManager } from "@tanstack/react-query";
import { noop } from "es-toolkit";
import { useEffect, useState } from "react";
import { useStore } from "zustand";

import { useMessenger } from "../../app/hooks";
import { errorCode } from "../../i18n";

export interface Viewing {
    error?: unknown;
    isOpening: boolean;
    open: () => void;
    uri?: string;
}

/** How far its upload or download has come, while it is moving. */
export function useProgress(attachment: Attachment): number | undefined {
    const name = blobNameOf(attachment);
    return useStore(useMessenger().media.progress, (moving) => moving[name]);
}

/** An attachment's plaintext, from `open` until the component unmounts. `attachment` must keep its identity. */
export function useViewing(attachment: Attachment, atOnce = false): Viewing {
    const { media } = useMessenger();
    const [attempt, setAttempt] = useState(Number(atOnce));
    const [result, setResult] = useState<{
        attempt: number;
        error?: unknown;
        uri?: string;
    }>({ attempt: 0 });

    useEffect(() => {
        if (attempt === 0) return;
        const viewing = media.open(attachment);
        let isCurrent = true;
        let stopWaiting = noop;
        viewing.uri.then(
            (uri) => {
                if (isCurrent) setResult({ attempt, uri });
            },
            (error: unknown) => {
                if (!isCurrent) return;
                setResult(
                    errorCode(error) === "cancelled"
                        ? { attempt }
                        : { attempt, error },
                );
                if (!isTransient(error)) return;
                stopWaiting = onlineManager.subscribe((isOnline) => {
                    if (isOnline) setAttempt(attempt + 1);
                });
            },
        );
        return () => {
            isCurrent = false;
            stopWaiting();
            viewing.close();
        };
    }, [attachment, attempt, media]);

    const isOpening = result.attempt !== attempt;
    return {
        ...(!isOpening && result),
        isOpening,
        open() {
            if (!isOpening && !result.uri) setAttempt(attempt + 1);
        },
    };
}
