import { BURN_CHOICES_SEC, type Conversation, SECOND_MS } from "@ems/client";
import { type ReactElement, useState } from "react";

import { useMessenger } from "../../app/hooks";
import {
    IconButton,
    type Option,
    OptionRow,
    OptionSheet,
} from "../../components";
import { useFormat, useT } from "../../i18n";
import { useAction } from "../../lib/useAction";
import { ComposerContext } from "../chats/timeline";

interface Props {
    onChange: (seconds: null | number) => void;
    seconds: null | number;
}

/** The flame in the composer, which sets the timer of what is sent next. */
export function BurnButton({ onChange, seconds }: Props): ReactElement {
    const t = useT();
    const options = useBurnOptions();
    const [choosing, setChoosing] = useState(false);
    return (
        <>
            <IconButton
                icon={seconds === null ? "flame-outline" : "flame"}
                label={t("chats.burn.timer")}
                onPress={() => {
                    setChoosing(true);
                }}
                tone={seconds === null ? "secondary" : "accent"}
            />
            {choosing && (
                <OptionSheet
                    label={t("chats.burn.afterReading")}
                    onChange={onChange}
                    onClose={() => {
                        setChoosing(false);
                    }}
                    options={options}
                    value={seconds}
                />
            )}
        </>
    );
}

export function BurnDefaultRow({
    chat,
    disabled,
}: {
    chat: Conversation;
    disabled?: boolean | undefined;
}): ReactElement {
    const t = useT();
    const { chats } = useMessenger();
    const choose = useAction((seconds: null | number) =>
        chats.setBurnDefault(chat.id, seconds),
    );
    return (
        <OptionRow
            disabled={disabled}
            help={t("chats.burn.default.help")}
            icon="flame-outline"
            label={t("chats.burn.default.label")}
            onChange={choose.run}
            options={useBurnOptions()}
            value={chat.burnDefault?.seconds ?? null}
        />
    );
}

/** Over the composer while a timer is set, so that nobody sends a burn message unawares. */
export function BurnStrip({ onChange, seconds }: Props): null | ReactElement {
    const t = useT();
    const format = useFormat();
    if (seconds === null) return null;
    return (
        <ComposerContext
            cancelLabel={t("chats.burn.turnOff")}
            onCancel={() => {
                onChange(null);
            }}
            text={t("chats.burn.waits", {
                duration: format.duration(seconds * SECOND_MS),
            })}
            title={t("chats.content.concealed")}
        />
    );
}

function useBurnOptions(): Option<null | number>[] {
    const t = useT();
    const format = useFormat();
    return [
        { label: t("common.off"), value: null },
        ...BURN_CHOICES_SEC.map((value) => ({
            label: format.duration(value * SECOND_MS),
            value,
        })),
    ];
}
