import { type ReactElement, type ReactNode, useMemo } from "react";
import { StyleSheet, View } from "react-native";

import { AccentContext, palette } from "../../theme";
import { accentOf } from "./themes";

/** Gives what is inside a theme's accent, and its ground a wash of it. */
export function ChatTheme({
    children,
    theme,
}: {
    children: ReactNode;
    theme: null | string | undefined;
}): ReactElement {
    const accent = useMemo(() => accentOf(theme), [theme]);
    const wash = accent !== palette && { backgroundColor: accent.accentWash };
    return (
        <AccentContext value={accent}>
            <View style={[styles.ground, wash]}>{children}</View>
        </AccentContext>
    );
}

const styles = StyleSheet.create({ ground: { flex: 1 } });
