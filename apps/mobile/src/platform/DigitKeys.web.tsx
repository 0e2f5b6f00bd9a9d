import { useEffect, useEffectEvent } from "react";

import type { DigitKeysProps } from "./DigitKeys";

/** No field takes the keys, so no password manager offers to keep the PIN. */
export function DigitKeys({ onChange, onEnter, typed }: DigitKeysProps): null {
    const onKeyDown = useEffectEvent((event: KeyboardEvent) => {
        const { altKey, ctrlKey, isComposing, key, metaKey, repeat, target } =
            event;
        // A held key must not spend tries.
        if (altKey || ctrlKey || isComposing || metaKey || repeat) return;
        const isOnButton = target instanceof HTMLButtonElement;
        if (key === "Backspace") onChange(typed.slice(0, -1));
        else if (key === "Enter" && !isOnButton) onEnter();
        else if (/^\p{Nd}$/u.test(key)) onChange(typed + key);
    });

    useEffect(() => {
        document.addEventListener("keydown", onKeyDown);
        return () => {
            document.removeEventListener("keydown", onKeyDown);
        };
    }, []);
    return null;
}
