import type { ReactElement } from "react";

import { StyleSheet, View } from "react-native";

import { palette, size, space } from "../theme";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface Props<Value> {
    /** Names the choice for screen readers. */
    label: string;
    onChange: (value: Value) => void;
    options: readonly { label: string; value: Value }[];
    value: undefined | Value;
}

export function Segmented<Value>({
    label,
    onChange,
    options,
    value,
}: Props<Value>): ReactElement {
    return (
        <View aria-label={label} role="radiogroup" style={styles.group}>
            {options.map((option) => {
                const chosen = option.value === value;
                return (
                    <Touchable
                        aria-checked={chosen}
                        key={option.label}
                        onPress={() => {
                            onChange(option.value);
                        }}
                        role="radio"
                        style={[styles.segment, chosen && styles.chosen]}
                    >
                        <Text
                            centered
                            tone={chosen ? "title" : "secondary"}
                            variant="small"
                        >
                            {option.label}
                        </Text>
                    </Touchable>
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    chosen: {
        backgroundColor: palette.accentTint,
        borderBottomColor: palette.accent,
    },
    group: {
        borderColor: palette.hairline,
        borderWidth: 1,
        flexDirection: "row",
    },
    segment: {
        borderBottomColor: "transparent",
        borderBottomWidth: 2,
        flex: 1,
        justifyContent: "center",
        minHeight: size.target,
        paddingHorizontal: space.xs,
        paddingTop: 2,
    },
});
