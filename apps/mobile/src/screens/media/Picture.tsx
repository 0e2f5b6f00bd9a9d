import type { Attachment } from "@ems/client";
import type { ReactElement } from "react";

import { Image } from "expo-image";
import { StyleSheet } from "react-native";

interface Props {
    attachment: Attachment;
    fit?: "contain" | "cover";
    onError?: () => void;
    /** The thumbnail stands in until there is one. */
    uri?: string | undefined;
}

/** Fills its parent, which names it. Nothing is cached, since a cache would outlive the message and the lock. */
export function Picture({
    attachment: { thumbnail },
    fit = "cover",
    onError,
    uri,
}: Props): null | ReactElement {
    const source = uri ?? (thumbnail && `data:image/jpeg;base64,${thumbnail}`);
    if (!source) return null;
    return (
        <Image
            accessibilityLabel=""
            blurRadius={uri ? 0 : 1}
            cachePolicy="none"
            contentFit={fit}
            source={{ uri: source }}
            style={StyleSheet.absoluteFill}
            {...(uri && onError && { onError })}
        />
    );
}
