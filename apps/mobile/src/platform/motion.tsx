import type { ReactElement } from "react";

import { StyleSheet } from "react-native";
import Animated from "react-native-reanimated";

import type { LoopProps } from "./motion-types";

export { useReducedMotion } from "react-native-reanimated";

/** Fills its parent, and repeats a motion for good. */
export function Loop({ children, motion, origin }: LoopProps): ReactElement {
    return (
        <Animated.View
            style={[
                StyleSheet.absoluteFill,
                motion && {
                    animationDuration: motion.ms,
                    animationIterationCount: "infinite",
                    animationName: motion.frames,
                    animationTimingFunction: "ease-in-out",
                    transformOrigin: origin,
                },
            ]}
        >
            {children}
        </Animated.View>
    );
}
