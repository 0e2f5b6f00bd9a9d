import { useEffect, useState } from "react";
import { Animated, Platform } from "react-native";

import { useReducedMotion } from "../../platform/motion";
import { MOTION_MS } from "../../theme";

/** A style that slides a view in from this far below, unless the user has asked for less motion. */
export function useEntrance(distance: number): {
    transform: { translateY: Animated.Value }[];
} {
    const still = useReducedMotion();
    const [translateY] = useState(
        () => new Animated.Value(still ? 0 : distance),
    );
    useEffect(() => {
        const slide = Animated.timing(translateY, {
            duration: MOTION_MS,
            toValue: 0,
            useNativeDriver: Platform.OS !== "web",
        });
        slide.start();
        return () => {
            slide.stop();
        };
    }, [translateY]);
    return { transform: [{ translateY }] };
}
