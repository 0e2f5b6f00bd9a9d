import type { NativeStackNavigationOptions } from "@react-navigation/native-stack";

import { useIsFocused } from "@react-navigation/native";
import {
    type ReactElement,
    type ReactNode,
    useEffect,
    useId,
    useRef,
} from "react";
import { Platform, StyleSheet, View } from "react-native";

/*
 * On the web the stack takes a covered screen out of the layout, and its lists then lose their
 * place. So there it is told to keep every screen, and each hides itself instead.
 */

const IS_WEB = Platform.OS === "web";

export const LAYER_OPTIONS: NativeStackNavigationOptions = IS_WEB
    ? { presentation: "transparentModal" }
    : {};

export function layerScreen({
    children,
}: {
    children: ReactElement;
}): ReactElement {
    return IS_WEB ? <ScreenLayer>{children}</ScreenLayer> : children;
}

/** Takes the keyboard's focus when it comes to the top, back at the control that had it last. */
function ScreenLayer({ children }: { children: ReactNode }): ReactElement {
    const id = useId();
    const isCovered = !useIsFocused();
    const lastFocused = useRef<Element>(null);

    useEffect(() => {
        if (isCovered) return undefined;
        // After a sheet that led here has closed and let go of the focus.
        const frame = requestAnimationFrame(() => {
            const layer = document.getElementById(id);
            for (const next of [lastFocused.current, layer]) {
                if (layer?.contains(document.activeElement)) return;
                if (next instanceof HTMLElement)
                    next.focus({ preventScroll: true });
            }
        });
        return () => {
            cancelAnimationFrame(frame);
        };
    }, [id, isCovered]);

    return (
        <View
            id={id}
            onFocus={() => {
                lastFocused.current = document.activeElement;
            }}
            style={[styles.layer, isCovered && styles.covered]}
            tabIndex={-1}
        >
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    covered: { opacity: 0, visibility: "hidden" },
    layer: { flex: 1, outlineStyle: "solid", outlineWidth: 0 },
});
