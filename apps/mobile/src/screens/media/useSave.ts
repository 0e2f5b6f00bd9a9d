import { type Attachment, fileNameOf, MINUTE_MS } from "@ems/client";
import { useEffect, useRef } from "react";

import { useMessenger } from "../../app/hooks";
import { errorCode } from "../../i18n";
import { type Action, useAction } from "../../lib/useAction";
import { shareFile } from "../../platform/share-file";

/** The app that receives a file may read it after the share sheet has closed. */
const HANDOVER_MS = 2 * MINUTE_MS;

/** Fetches the file if need be, and hands it to the system. */
export function useSave(attachment: Attachment): Action<[]> {
    const { media } = useMessenger();
    const isShown = useRef(true);
    useEffect(() => {
        isShown.current = true;
        return () => {
            isShown.current = false;
        };
    }, []);

    return useAction(async () => {
        const viewing = media.open(attachment);
        try {
            const uri = await viewing.uri;
            // Someone who has moved on during a long download is not interrupted.
            if (isShown.current) await shareFile(uri, fileNameOf(attachment));
        } catch (error) {
            if (errorCode(error) !== "cancelled") throw error;
        } finally {
            setTimeout(viewing.close, HANDOVER_MS);
        }
    });
}
