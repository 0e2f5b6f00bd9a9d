import {
    type ComponentProps,
    type ReactElement,
    type ReactNode,
    useState,
} from "react";
import { StyleSheet, TextInput, View } from "react-native";

import { fonts, palette, size, space } from "../theme";

export interface InputProps extends ComponentProps<typeof TextInput> {
    invalid?: boolean | undefined;
    leading?: ReactNode;
    /** For codes and keys. */
    mono?: boolean | undefined;
    trailing?: ReactNode;
}

/** The square box that every kind of field is made from. */
export function Input({
    invalid = false,
    leading,
    mono = false,
    onBlur,
    onFocus,
    style,
    trailing,
    ...rest
}: InputProps): ReactElement {
    const [focused, setFocused] = useState(false);
    return (
        <View
            style={[
                styles.box,
                focused && styles.focused,
                invalid && styles.invalid,
            ]}
        >
            {leading ? <View style={styles.leading}>{leading}</View> : null}
            <TextInput
                aria-invalid={invalid}
                keyboardAppearance="dark"
                maxFontSizeMultiplier={2}
                placeholderTextColor={palette.secondary}
                selectionColor={palette.accentText}
                {...rest}
                onBlur={(event) => {
                    setFocused(false);
                    onBlur?.(event);
                }}
                onFocus={(event) => {
                    setFocused(true);
                    onFocus?.(event);
                }}
                style={[
                    styles.input,
                    leading ? styles.afterLeading : null,
                    mono && styles.mono,
                    style,
                ]}
            />
            {trailing}
        </View>
    );
}

const styles = StyleSheet.create({
    afterLeading: { paddingLeft: space.sm },
    box: {
        alignItems: "center",
        backgroundColor: palette.field,
        borderColor: palette.hairline,
        borderWidth: 1,
        flexDirection: "row",
    },
    focused: { borderColor: palette.secondary },
    input: {
        color: palette.title,
        flex: 1,
        fontFamily: fonts.regular,
        // Safari zooms the page into a field with smaller text.
        fontSize: 16,
        minHeight: size.target,
        minWidth: 0,
        outlineStyle: "solid",
        outlineWidth: 0,
        paddingHorizontal: space.md,
        paddingVertical: 11,
    },
    invalid: { borderColor: palette.accentText },
    leading: { paddingLeft: space.md },
    mono: { fontFamily: fonts.mono, letterSpacing: 1 },
});
