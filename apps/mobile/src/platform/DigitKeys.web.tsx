import { type ReactElement, useEffect, useEffectEvent, useRef } from "react";

import type { DigitKeysProps } from "./DigitKeys";

/** No field takes the keys, so no password manager offers to keep the PIN. */
export function DigitKeys({
    onChange,
    onEnter,
    typed,
}: DigitKeysProps): ReactElement {
    const anchor = useRef<HTMLSpanElement>(null);
    const onKeyDown = useEffectEvent((event: KeyboardEvent) => {
        const { altKey, ctrlKey, isComposing, key, metaKey, repeat, target } =
            event;
        // A held key must not spend tries.
        if (altKey || ctrlKey || isComposing || metaKey || repeat) return;
        // Nor must keys meant for a screen or a dialog above this one.
        if (
            !anchor.current ||
            anchor.current.closest("[inert]") ||
            getComputedStyle(anchor.current).visibility === "hidden"
        )
            return;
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
    return <span hidden ref={anchor} />;
}
