import { type ReactElement, useId } from "react";
import {
    type Control,
    type FieldValues,
    type Path,
    useController,
} from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { invalidText, useT } from "../i18n";
import { space } from "../theme";
import { Input, type InputProps } from "./Input";
import { Text } from "./Text";

interface FieldProps<
    Values extends FieldValues,
    Output,
> extends TextFieldProps {
    control: Control<Values, unknown, Output>;
    name: Path<Values>;
}

interface TextFieldProps extends InputProps {
    error?: string | undefined;
    /** Shown under the field while there is no error. */
    help?: string | undefined;
    label: string;
}

/** A text field bound to a form from `useSchemaForm`. */
export function Field<Values extends FieldValues, Output>({
    control,
    error,
    name,
    onChangeText,
    ...rest
}: FieldProps<Values, Output>): ReactElement {
    const t = useT();
    const {
        field: { onBlur, onChange, ref, value },
        fieldState,
    } = useController({ control, name });
    return (
        <TextField
            {...rest}
            error={
                fieldState.error
                    ? invalidText(t, fieldState.error.message)
                    : error
            }
            onBlur={onBlur}
            onChangeText={(text) => {
                onChange(text);
                onChangeText?.(text);
            }}
            ref={ref}
            value={value}
        />
    );
}

export function TextField({
    error,
    help,
    label,
    style,
    ...input
}: TextFieldProps): ReactElement {
    const noteId = useId();
    const note = error ?? help;
    return (
        <View style={styles.field}>
            <Text aria-hidden variant="section">
                {label}
            </Text>
            <Input
                accessibilityHint={note}
                aria-describedby={note && noteId}
                aria-label={label}
                invalid={error !== undefined}
                style={[input.multiline && styles.tall, style]}
                {...input}
            />
            {error === undefined ? (
                help !== undefined && (
                    <Text id={noteId} variant="detail">
                        {help}
                    </Text>
                )
            ) : (
                <Text
                    aria-live="polite"
                    id={noteId}
                    role="alert"
                    tone="danger"
                    variant="preview"
                >
                    {error}
                </Text>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    field: { gap: space.xs + 2 },
    tall: { minHeight: 104, textAlignVertical: "top" },
});
