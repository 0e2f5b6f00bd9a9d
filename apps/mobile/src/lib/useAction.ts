import { useState } from "react";

import { useToast } from "../components/overlays/context";
import { errorText, useT } from "../i18n";
import { feel } from "./haptics";

export interface Action<Args extends unknown[]> {
    pending: boolean;
    run: (...args: Args) => void;
}

/** Async work for a press handler. If it throws, a toast says why. */
export function useAction<Args extends unknown[]>(
    work: (...args: Args) => Promise<unknown>,
): Action<Args> {
    const t = useT();
    const toast = useToast();
    const [running, setRunning] = useState(0);

    async function attempt(args: Args): Promise<void> {
        setRunning((count) => count + 1);
        try {
            await work(...args);
        } catch (error) {
            feel("error");
            toast(errorText(t, error), "danger");
        }
        setRunning((count) => count - 1);
    }

    return { pending: running > 0, run: (...args) => void attempt(args) };
}
