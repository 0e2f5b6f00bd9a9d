import type { ReactElement, ReactNode } from "react";

import { StyleSheet, View } from "react-native";

import { space } from "../theme";
import { Text } from "./Text";

interface Props {
    children: ReactNode;
    label?: string | undefined;
    /** Small print under the rows. */
    note?: string | undefined;
}

export function Section({ children, label, note }: Props): ReactElement {
    return (
        <View style={styles.section}>
            {label !== undefined && <SectionLabel label={label} />}
            {children}
            {note !== undefined && <Text variant="detail">{note}</Text>}
        </View>
    );
}

export function SectionLabel({ label }: { label: string }): ReactElement {
    return (
        <Text aria-level={2} role="heading" variant="section">
            {label}
        </Text>
    );
}

const styles = StyleSheet.create({ section: { gap: space.sm } });
