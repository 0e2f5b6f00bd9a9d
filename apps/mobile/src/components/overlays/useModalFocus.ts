import { useEffect, useEffectEvent, useState } from "react";
import { BackHandler, Platform } from "react-native";

/** Moves focus into the dialog with this id and back afterwards, and closes it on Escape or Android's back button. */
export function useModalFocus(id: string, onClose: () => void): void {
    const close = useEffectEvent(onClose);
    const [opener] = useState(() =>
        Platform.OS === "web" ? document.activeElement : null,
    );

    useEffect(() => {
        if (Platform.OS !== "web") {
            const back = BackHandler.addEventListener(
                "hardwareBackPress",
                () => {
                    close();
                    return true;
                },
            );
            return () => {
                back.remove();
            };
        }

        const dialog = document.getElementById(id);
        if (!dialog?.contains(document.activeElement))
            dialog?.focus({ preventScroll: true });
        const onKeyDown = (event: KeyboardEvent) => {
            if (
                event.key === "Escape" &&
                !event.isComposing &&
                !dialog?.closest("[inert]")
            )
                close();
        };
        document.addEventListener("keydown", onKeyDown, true);
        return () => {
            document.removeEventListener("keydown", onKeyDown, true);
            if (
                opener instanceof HTMLElement &&
                document.activeElement === document.body
            )
                opener.focus({ preventScroll: true });
        };
    }, [id, opener]);
}
