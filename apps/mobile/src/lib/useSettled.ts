import { useEffect, useState } from "react";

const PAUSE_MS = 300;

/** What was typed, as of the last pause in the typing. */
export function useSettled(typed: string): string {
    const [settled, setSettled] = useState(typed);
    useEffect(() => {
        const timer = setTimeout(setSettled, PAUSE_MS, typed);
        return () => {
            clearTimeout(timer);
        };
    }, [typed]);
    return settled;
}
