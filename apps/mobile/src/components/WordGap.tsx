import type { ReactElement } from "react";

import { Platform, StyleSheet, Text } from "react-native";

/** Takes no room, but keeps two pieces of a control's text from reading as one word in the DOM. */
export function WordGap(): null | ReactElement {
    return Platform.OS === "web" ? <Text style={styles.gap}> </Text> : null;
}

const styles = StyleSheet.create({ gap: { position: "absolute" } });
