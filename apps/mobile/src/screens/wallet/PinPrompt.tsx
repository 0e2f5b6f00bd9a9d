import { retryAfterMs, SECOND_MS, WALLET_PIN_DIGITS } from "@ems/client";
import { type ReactElement, useState } from "react";

import { Text } from "../../components";
import { errorText, useFormat, useT } from "../../i18n";
import { feel } from "../../lib/haptics";
import { useSecondsLeft } from "../burn/useSecondsLeft";
import { PinEntry } from "../lock/PinEntry";

interface Props {
    hint: string;
    /** Resolves to a complaint, if it has one. That, or a failure, takes the hint's place. */
    onPin: (pin: string) => Promise<string | undefined>;
}

/** The keypad for the wallet PIN, with the wait that the server sets after wrong tries. */
export function PinPrompt({ hint, onPin }: Props): ReactElement {
    const t = useT();
    const format = useFormat();
    const [complaint, setComplaint] = useState<string>();
    const [wait, setWait] = useState<{ until: number; why: string }>();
    const secondsLeft = useSecondsLeft(wait?.until) ?? 0;
    const time = format.clock(secondsLeft * SECOND_MS);
    const trouble = secondsLeft > 0 ? wait?.why : complaint;

    async function submit(pin: string): Promise<void> {
        setComplaint(undefined);
        try {
            setComplaint(await onPin(pin));
        } catch (error) {
            feel("error");
            const waitMs = retryAfterMs(error);
            const why = errorText(t, error);
            if (waitMs) setWait({ until: Date.now() + waitMs, why });
            else setComplaint(why);
        }
    }

    return (
        <>
            <Text
                aria-live="polite"
                centered
                tone={trouble ? "danger" : "secondary"}
            >
                {trouble ?? hint}
            </Text>
            <PinEntry
                countdown={
                    secondsLeft > 0 ? (
                        <Text
                            aria-label={t("lock.waitLeft", { time })}
                            role="timer"
                            tone="accent"
                            variant="figure"
                        >
                            {time}
                        </Text>
                    ) : undefined
                }
                digits={WALLET_PIN_DIGITS}
                onSubmit={submit}
            />
        </>
    );
}
