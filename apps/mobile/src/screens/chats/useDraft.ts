import type { Draft } from "@ems/client";

import { debounce, noop } from "es-toolkit";
import { useLayoutEffect, useMemo, useRef, useState } from "react";
import { AppState } from "react-native";

import { useMessenger } from "../../app/hooks";

export interface DraftKeeper {
    /** The draft as it was when the screen opened. */
    initial: Draft;
    update: (change: Partial<Draft>) => void;
}

const TYPING_PAUSE_MS = 300;

/** Saves what is being written at each pause, and at once when the screen or the app is left. */
export function useDraft(chatId: string): DraftKeeper {
    const { timeline } = useMessenger();
    const [initial] = useState(
        () => timeline.list.getState().byId.get(chatId)?.draft ?? { text: "" },
    );
    const current = useRef(initial);
    const save = useMemo(
        // The text is still in the field, and the next keystroke tries again.
        () =>
            debounce(
                (draft: Draft) =>
                    void timeline.saveDraft(chatId, draft).catch(noop),
                TYPING_PAUSE_MS,
            ),
        [chatId, timeline],
    );

    // A layout effect, since the lock closes the storage right after unmounting the screen.
    useLayoutEffect(() => {
        const leaving = AppState.addEventListener("change", save.flush);
        return () => {
            leaving.remove();
            save.flush();
        };
    }, [save]);

    return {
        initial,
        update(change) {
            current.current = { ...current.current, ...change };
            save(current.current);
        },
    };
}
