import type { NativeStackNavigationOptions } from "@react-navigation/native-stack";
import type { ReactElement, ReactNode } from "react";

import { useIsFocused } from "@react-navigation/native";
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

function ScreenLayer({ children }: { children: ReactNode }): ReactElement {
    const isCovered = !useIsFocused();
    return (
        <View style={[styles.layer, isCovered && styles.covered]}>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    covered: { opacity: 0, visibility: "hidden" },
    layer: { flex: 1 },
});
