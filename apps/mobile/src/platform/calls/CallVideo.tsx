import type { ReactElement } from "react";

import { StyleSheet } from "react-native";
import { type MediaStream, RTCView } from "react-native-webrtc";

import type { VideoProps } from "./system";

export function CallVideo({
    feed,
    isInset = false,
    mirrored = false,
}: VideoProps): ReactElement {
    return (
        <RTCView
            mirror={mirrored}
            objectFit="cover"
            streamURL={(feed as MediaStream).toURL()}
            style={StyleSheet.absoluteFill}
            zOrder={Number(isInset)}
        />
    );
}
