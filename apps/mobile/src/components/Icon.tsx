import type { ReactElement } from "react";

import Ionicons from "@expo/vector-icons/Ionicons";
import { View } from "react-native";

import { type Tone, useTone } from "../theme";

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
    /** Only for an icon that says something that no text beside it does. */
    label?: string | undefined;
    name: IconName;
    size?: number | undefined;
    tone?: Tone | undefined;
}

export function Icon({
    label,
    name,
    size = 20,
    tone = "body",
}: Props): ReactElement {
    const glyph = (
        <Ionicons aria-hidden color={useTone(tone)} name={name} size={size} />
    );
    if (label === undefined) return glyph;
    return (
        <View accessible aria-label={label} role="img">
            {glyph}
        </View>
    );
}
