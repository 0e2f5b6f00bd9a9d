import type { ReactElement } from "react";

import {
    StyleSheet,
    useWindowDimensions,
    View,
    type ViewProps,
} from "react-native";

import { palette, size } from "../theme";

/** The full width of a phone, and a centred column between hairlines on anything wider. */
export function Column({ style, ...rest }: ViewProps): ReactElement {
    const isWide = useWindowDimensions().width > size.column;
    return (
        <View
            {...rest}
            style={[styles.column, isWide && styles.edges, style]}
        />
    );
}

const styles = StyleSheet.create({
    column: { alignSelf: "center", maxWidth: size.column, width: "100%" },
    edges: {
        borderColor: palette.hairline,
        borderLeftWidth: 1,
        borderRightWidth: 1,
    },
});
