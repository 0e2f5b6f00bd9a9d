import { type ReactElement, type ReactNode, useState } from "react";
import {
    Platform,
    Pressable,
    type PressableProps,
    StyleSheet,
    View,
    type ViewProps,
} from "react-native";

import { feel } from "../lib/haptics";
import { palette } from "../theme";

interface Props extends Omit<
    PressableProps,
    "children" | "onLongPress" | "onPress" | "style"
> {
    children?: ReactNode;
    /** A long press, a right click or the keyboard's menu key. */
    onMenu?: (() => void) | undefined;
    onPress?: (() => void) | undefined;
    /** How far above and below itself it can be pressed, for a control drawn smaller than a thumb. */
    reach?: number | undefined;
    style?: ViewProps["style"];
}

/** The base of every control: a button unless `role` says otherwise, which shows hover and press. */
export function Touchable({
    children,
    disabled,
    onMenu,
    onPress,
    reach = 0,
    role = "button",
    style,
    ...rest
}: Props): ReactElement {
    const [hovered, setHovered] = useState(false);
    const { borderRadius } = StyleSheet.flatten([style]) ?? {};

    const browserHandlers = Platform.OS === "web" && {
        onContextMenu(event: { preventDefault(): void }) {
            if (!onMenu) return;
            event.preventDefault();
            onMenu();
        },
        // A browser presses only buttons with the space bar, not switches, radios or tabs.
        onKeyDown(event: {
            nativeEvent: { key: string };
            preventDefault(): void;
        }) {
            if (event.nativeEvent.key !== " " || role === "button" || disabled)
                return;
            event.preventDefault();
            onPress?.();
        },
    };

    return (
        <Pressable
            {...rest}
            {...browserHandlers}
            {...(onMenu && {
                accessibilityActions: [{ name: "longpress" }],
                onAccessibilityAction: onMenu,
            })}
            disabled={disabled}
            hitSlop={{ bottom: reach, top: reach }}
            onHoverIn={() => {
                setHovered(true);
            }}
            onHoverOut={() => {
                setHovered(false);
            }}
            onLongPress={
                onMenu &&
                (() => {
                    feel("hold");
                    onMenu();
                })
            }
            onPress={() => onPress?.()}
            role={role}
            style={({ pressed }) => [
                style,
                pressed && styles.pressed,
                disabled && styles.disabled,
            ]}
        >
            {Platform.OS === "web" && reach > 0 && (
                <View
                    style={[
                        StyleSheet.absoluteFill,
                        { bottom: -reach, top: -reach },
                    ]}
                />
            )}
            {children}
            {hovered && !disabled && (
                <View style={[styles.hover, { borderRadius }]} />
            )}
        </Pressable>
    );
}

const styles = StyleSheet.create({
    disabled: { opacity: 0.4 },
    hover: {
        backgroundColor: palette.hover,
        inset: 0,
        pointerEvents: "none",
        position: "absolute",
    },
    pressed: { opacity: 0.65 },
});
