import { useEffect, useEffectEvent, useState } from "react";
import { Platform } from "react-native";

import { useBackButton } from "../../lib/useBackButton";

/** For each dialog, what had the focus before it, and before any dialog that led to it. */
const openersOf = new WeakMap<Element, HTMLElement[]>();

/** Moves focus into the dialog with this id and back afterwards, and closes it on Escape or the back button. */
export function useModalFocus(id: string, onClose: () => void): void {
    const close = useEffectEvent(onClose);
    const [openers] = useState(() =>
        Platform.OS === "web" ? findOpeners() : [],
    );

    useBackButton(onClose);
    useEffect(() => {
        if (Platform.OS !== "web") return undefined;
        return holdFocus(id, openers, () => {
            close();
        });
    }, [id, openers]);
}

function findOpeners(): HTMLElement[] {
    const focused = document.activeElement;
    if (!(focused instanceof HTMLElement)) return [];
    const dialog = focused.closest("[aria-modal]");
    return [focused, ...((dialog && openersOf.get(dialog)) ?? [])];
}

function holdFocus(
    id: string,
    openers: HTMLElement[],
    close: () => void,
): (() => void) | undefined {
    const dialog = document.getElementById(id);
    if (!dialog) return undefined;
    openersOf.set(dialog, openers);
    if (!dialog.contains(document.activeElement))
        dialog.focus({ preventScroll: true });

    const onKeyDown = ({ isComposing, key }: KeyboardEvent) => {
        const isOnTop = !dialog.closest("[inert]");
        if (key === "Escape" && !isComposing && isOnTop) close();
    };
    // While capturing, since text fields stop their keys from bubbling.
    document.addEventListener("keydown", onKeyDown, true);
    return () => {
        document.removeEventListener("keydown", onKeyDown, true);
        if (document.activeElement !== document.body) return;
        openers
            .find(({ isConnected }) => isConnected)
            ?.focus({ preventScroll: true });
    };
}
