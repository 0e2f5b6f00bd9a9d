import type { ReactElement } from "react";

import { StyleSheet, View } from "react-native";
import Animated, { useReducedMotion } from "react-native-reanimated";
import { SvgXml } from "react-native-svg";

import { MOTIONS } from "./motions";
import { type Layer, PACK, type StickerName } from "./pack";

interface Props {
    name: StickerName;
    size: number;
}

/** Only a picture: whatever holds it gives it its name. It stands still under reduced motion. */
export function Sticker({ name, size }: Props): ReactElement {
    const still = useReducedMotion();
    const layers: Layer[] = PACK[name];
    return (
        <View aria-hidden style={{ height: size, width: size }}>
            {layers.map(([svg, motion, transformOrigin = "50% 80%"]) => (
                <Animated.View
                    key={svg}
                    style={[
                        StyleSheet.absoluteFill,
                        !still && {
                            animationDuration: MOTIONS[motion].ms,
                            animationIterationCount: "infinite",
                            animationName: MOTIONS[motion].frames,
                            animationTimingFunction: "ease-in-out",
                            transformOrigin,
                        },
                    ]}
                >
                    <SvgXml
                        height={size}
                        width={size}
                        xml={`<svg viewBox="0 0 100 100">${svg}</svg>`}
                    />
                </Animated.View>
            ))}
        </View>
    );
}
