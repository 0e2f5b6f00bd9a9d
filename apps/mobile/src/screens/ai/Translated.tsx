import type { ReactElement } from "react";

import { type Message, translatableText, translationKey } from "@ems/client";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { useMessenger } from "../../app/hooks";
import { Icon, Text } from "../../components";
import { codeText, useT } from "../../i18n";
import { palette, space } from "../../theme";
import { languageName } from "./languages";
import { RetryNotice } from "./RetryNotice";
import { useTranslate } from "./useTranslate";

/** Under a message: its translation, the wait for one, or why there is none. */
export function Translated({
    message,
}: {
    message: Message;
}): null | ReactElement {
    const t = useT();
    const attempt = useStore(
        useMessenger().translator.state,
        (attempts) => attempts[translationKey(message)],
    );
    const { translation } = message;
    if (attempt === "working") return <Aside label={t("ai.translating")} />;
    if (attempt && translatableText(message))
        return <Failure code={attempt} message={message} />;
    if (!translation) return null;
    return (
        <Aside
            label={
                translation.standIn
                    ? t("ai.standIn.translation")
                    : languageName(translation.lang)
            }
            text={translation.text}
        />
    );
}

function Aside({
    label,
    text,
}: {
    label: string;
    text?: string;
}): ReactElement {
    return (
        <View aria-live="polite" style={styles.aside}>
            <View style={styles.heading}>
                <Icon name="language" size={13} tone="secondary" />
                <Text style={styles.label} variant="detail">
                    {label}
                </Text>
            </View>
            {text !== undefined && <Text variant="message">{text}</Text>}
        </View>
    );
}

function Failure({
    code,
    message,
}: {
    code: string;
    message: Message;
}): ReactElement {
    const t = useT();
    return (
        <RetryNotice
            onRetry={useTranslate(message)}
            reason={codeText(t, code)}
        />
    );
}

const styles = StyleSheet.create({
    aside: {
        borderLeftColor: palette.outline,
        borderLeftWidth: 2,
        marginVertical: 2,
        paddingLeft: space.sm,
    },
    heading: { alignItems: "center", flexDirection: "row", gap: space.xs },
    label: { flexShrink: 1 },
});
