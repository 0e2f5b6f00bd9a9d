import type { ReactElement } from "react";

import { View } from "react-native";
import { SvgXml } from "react-native-svg";

import { Loop, useReducedMotion } from "../../../platform/motion";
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
            {layers.map(([svg, motion, origin = "50% 80%"]) => (
                <Loop
                    key={svg}
                    motion={still ? undefined : MOTIONS[motion]}
                    origin={origin}
                >
                    <SvgXml
                        height={size}
                        width={size}
                        xml={`<svg viewBox="0 0 100 100">${svg}</svg>`}
                    />
                </Loop>
            ))}
        </View>
    );
}
