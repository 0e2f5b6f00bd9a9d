import {
    SECOND_MS,
    TRIES_BEFORE_ERASE,
    TRIES_BEFORE_WAIT,
    waitAfter,
} from "@ems/client";
import { type ReactElement, useEffect, useState } from "react";
import { AccessibilityInfo, Platform } from "react-native";

import type { CornerKey } from "./Keypad";

import { Banner, Hero, Text } from "../../components";
import { errorCode, errorText, useFormat, useT } from "../../i18n";
import { feel } from "../../lib/haptics";
import { PasscodeEntry } from "./PasscodeEntry";
import { PinEntry } from "./PinEntry";
import { useLock } from "./useLock";

interface Props {
    /** The button under a passcode. */
    action: string;
    alternative?: CornerKey | undefined;
    check: (typed: string) => Promise<void>;
    /** Shown while there is nothing more pressing to say. */
    hint: string;
    /** Why the other way in has just failed. */
    trouble?: string | undefined;
}

/** Asks for the PIN or passcode, and shows the back-off that every such question shares. */
export function PasscodeCheck({
    action,
    alternative,
    check,
    hint,
    trouble,
}: Props): ReactElement {
    const t = useT();
    const format = useFormat();
    const { digits, method, settings, waitMs, wrongTries } = useLock();
    const [failure, setFailure] = useState<string>();
    const isWaiting = waitMs > 0;
    const triesBeforeErase = Math.max(1, TRIES_BEFORE_ERASE - wrongTries);

    function standing(): string {
        if (wrongTries === 0) return hint;
        return wrongTries < TRIES_BEFORE_WAIT
            ? t(`lock.${method}.wrong`, {
                  count: TRIES_BEFORE_WAIT - wrongTries,
              })
            : t(`lock.${method}.nextWait`, {
                  wait: format.duration(waitAfter(wrongTries + 1)),
              });
    }
    const line = isWaiting ? standing() : (failure ?? trouble ?? standing());

    useEffect(() => {
        // iOS has no live regions.
        if (Platform.OS === "ios")
            AccessibilityInfo.announceForAccessibility(line);
    }, [line]);

    async function onSubmit(typed: string): Promise<void> {
        setFailure(undefined);
        try {
            await check(typed);
        } catch (error) {
            feel("error");
            const isCounted = ["pin_wrong", "too_many_tries"].includes(
                errorCode(error) ?? "",
            );
            if (!isCounted) setFailure(errorText(t, error));
        }
    }

    const time = format.clock(Math.ceil(waitMs / SECOND_MS) * SECOND_MS);
    const countdown = isWaiting ? (
        <Text
            aria-label={t("lock.waitLeft", { time })}
            centered
            role="timer"
            tone="accent"
            variant="figure"
        >
            {time}
        </Text>
    ) : undefined;

    return (
        <>
            <Hero
                body={line}
                icon={isWaiting ? "time-outline" : "lock-closed"}
                title={t(isWaiting ? "lock.tooMany" : `lock.${method}.enter`)}
            />
            {settings.eraseAfterTries && wrongTries >= TRIES_BEFORE_WAIT && (
                <Banner
                    boxed
                    danger
                    icon="warning-outline"
                    text={t("lock.eraseAfter.warning", {
                        count: triesBeforeErase,
                    })}
                />
            )}
            {method === "pin" ? (
                <PinEntry
                    corner={alternative}
                    countdown={countdown}
                    digits={digits}
                    // A shuffled keypad is dealt again for each try.
                    key={settings.shuffleKeypad ? wrongTries : 0}
                    onSubmit={onSubmit}
                    shuffled={settings.shuffleKeypad}
                />
            ) : (
                <PasscodeEntry
                    action={action}
                    alternative={alternative}
                    countdown={countdown}
                    onSubmit={onSubmit}
                />
            )}
        </>
    );
}
