import type { ReactElement } from "react";

import { useT } from "../i18n";
import { Icon } from "./Icon";
import { IconButton } from "./IconButton";
import { Input } from "./Input";

interface Props {
    autoFocus?: boolean | undefined;
    /** The placeholder and the accessible name. */
    label?: string | undefined;
    onChangeText: (text: string) => void;
    value: string;
}

const MAX_QUERY_LENGTH = 1000;

export function SearchField({
    autoFocus,
    label,
    onChangeText,
    value,
}: Props): ReactElement {
    const t = useT();
    const name = label ?? t("common.search");
    return (
        <Input
            aria-label={name}
            autoCapitalize="none"
            autoComplete="off"
            autoCorrect={false}
            autoFocus={autoFocus}
            enterKeyHint="search"
            leading={<Icon name="search" size={17} tone="secondary" />}
            maxLength={MAX_QUERY_LENGTH}
            onChangeText={onChangeText}
            placeholder={name}
            role="searchbox"
            trailing={
                value !== "" && (
                    <IconButton
                        icon="close"
                        label={t("common.clearSearch")}
                        onPress={() => {
                            onChangeText("");
                        }}
                        tone="secondary"
                    />
                )
            }
            value={value}
        />
    );
}
