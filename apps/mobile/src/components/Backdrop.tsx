import { type ReactElement, useId } from "react";
import { StyleSheet, View } from "react-native";
import Svg, {
    Defs,
    Ellipse,
    Path,
    Pattern,
    RadialGradient,
    Rect,
    Stop,
} from "react-native-svg";

import { palette } from "../theme";

const CELL = 20;

/** The faint grid and crimson glow behind onboarding and the lock. It fills its parent. */
export function Backdrop(): ReactElement {
    const id = useId();
    return (
        <View aria-hidden style={styles.fill}>
            <Svg height="100%" width="100%">
                <Defs>
                    <Pattern
                        height={CELL}
                        id={`${id}grid`}
                        patternUnits="userSpaceOnUse"
                        width={CELL}
                    >
                        <Path
                            d={`M0.5 ${CELL}V0.5H${CELL}`}
                            fill="none"
                            stroke={palette.title}
                            strokeOpacity={0.035}
                        />
                    </Pattern>
                    <RadialGradient id={`${id}glow`}>
                        <Stop
                            offset={0}
                            stopColor={palette.accent}
                            stopOpacity={0.22}
                        />
                        <Stop
                            offset={1}
                            stopColor={palette.accent}
                            stopOpacity={0}
                        />
                    </RadialGradient>
                </Defs>
                <Ellipse
                    cx="100%"
                    cy="2%"
                    fill={`url(#${id}glow)`}
                    rx="62%"
                    ry="32%"
                />
                <Ellipse
                    cx="38%"
                    cy="102%"
                    fill={`url(#${id}glow)`}
                    opacity={0.6}
                    rx="72%"
                    ry="26%"
                />
                <Rect fill={`url(#${id}grid)`} height="100%" width="100%" />
            </Svg>
        </View>
    );
}

const styles = StyleSheet.create({
    fill: { inset: 0, pointerEvents: "none", position: "absolute" },
});
