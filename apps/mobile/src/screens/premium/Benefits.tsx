import type { ReactElement } from "react";

import { StyleSheet, View } from "react-native";

import { CornerMarks, Icon, Section, Text } from "../../components";
import { useT } from "../../i18n";
import { palette, space } from "../../theme";

const BENEFITS = [
    ["groups", "people-outline"],
    ["assistant", "sparkles-outline"],
    ["knowledge", "library-outline"],
    ["themes", "color-palette-outline"],
] as const;

export function Benefits(): ReactElement {
    const t = useT();
    return (
        <Section label={t("premium.includes")} note={t("premium.lapsing")}>
            <View style={styles.card}>
                <CornerMarks color={palette.accent} />
                {BENEFITS.map(([name, icon]) => (
                    <View key={name} style={styles.line}>
                        <Icon name={icon} size={18} tone="accent" />
                        <Text style={styles.text} variant="label">
                            {t(`premium.benefits.${name}`)}
                        </Text>
                    </View>
                ))}
            </View>
        </Section>
    );
}

const styles = StyleSheet.create({
    card: {
        backgroundColor: palette.accentWash,
        gap: space.md,
        padding: space.lg,
    },
    line: { alignItems: "center", flexDirection: "row", gap: space.md },
    text: { flex: 1 },
});
