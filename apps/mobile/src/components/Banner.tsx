import type { ReactElement, ReactNode } from "react";

import { StyleSheet, View } from "react-native";

import { useT } from "../i18n";
import { useOnline } from "../lib/useOnline";
import { palette, space } from "../theme";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

interface Props {
    /** A compact button or an icon button. */
    action?: ReactNode;
    /** Outlined, to stand among a screen's content and not across its top. */
    boxed?: boolean | undefined;
    danger?: boolean | undefined;
    icon: IconName;
    text: string;
}

export function Banner({
    action,
    boxed = false,
    danger = false,
    icon,
    text,
}: Props): ReactElement {
    return (
        <View
            style={[
                styles.banner,
                boxed && styles.boxed,
                danger && styles.danger,
            ]}
        >
            <Icon
                name={icon}
                size={16}
                tone={danger ? "danger" : "secondary"}
            />
            <Text
                aria-live="polite"
                role="status"
                style={styles.text}
                tone={danger ? "danger" : "body"}
                variant="preview"
            >
                {text}
            </Text>
            {action}
        </View>
    );
}

/** Shows itself while the server cannot be reached. */
export function OfflineBanner({
    text,
}: {
    text?: string | undefined;
}): null | ReactElement {
    const t = useT();
    if (useOnline()) return null;
    return (
        <Banner
            icon="cloud-offline-outline"
            text={text ?? t("common.offline")}
        />
    );
}

const styles = StyleSheet.create({
    banner: {
        alignItems: "center",
        backgroundColor: palette.panel,
        borderBottomWidth: 1,
        borderColor: palette.hairline,
        flexDirection: "row",
        gap: 10,
        paddingHorizontal: space.gutter,
    },
    boxed: { borderWidth: 1 },
    danger: {
        backgroundColor: palette.accentWash,
        borderColor: palette.accentEdge,
    },
    text: { flex: 1, paddingVertical: 10 },
});
