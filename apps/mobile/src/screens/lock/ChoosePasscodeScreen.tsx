import {
    checkedPasscode,
    isGuessable,
    type LockMethod,
    normalizeTyped,
} from "@ems/client";
import { type ReactElement, useState } from "react";

import { Button, Hero, Screen, useConfirm, useToast } from "../../components";
import { errorText, useT } from "../../i18n";
import { feel } from "../../lib/haptics";
import { useStack } from "../../navigation/useStack";
import { OwnerOnly, useAsOwner } from "./owner";
import { PasscodeEntry } from "./PasscodeEntry";
import { PinEntry } from "./PinEntry";
import { useLock } from "./useLock";

export function ChoosePasscodeScreen(): ReactElement {
    return (
        <OwnerOnly>
            <ChoosePasscode />
        </OwnerOnly>
    );
}

function ChoosePasscode(): ReactElement {
    const t = useT();
    const toast = useToast();
    const stack = useStack();
    const confirm = useConfirm();
    const asOwner = useAsOwner();
    const { lock, method: current, phase } = useLock();
    const [method, setMethod] = useState<LockMethod>(
        phase === "off" ? "pin" : current,
    );
    const [first, setFirst] = useState<string>();
    const [problem, setProblem] = useState<string>();
    const other = method === "pin" ? "passcode" : "pin";

    function startAgain(reason?: string): void {
        if (reason) feel("error");
        setFirst(undefined);
        setProblem(reason);
    }

    async function choose(typed: string): Promise<void> {
        const passcode = checkedPasscode(method, typed);
        const isKept =
            !isGuessable(passcode) ||
            (await confirm({
                action: t("lock.guessable.action"),
                body: t("lock.guessable.body"),
                danger: true,
                title: t("lock.guessable.title"),
            }));
        if (isKept) setFirst(passcode);
    }

    async function repeat(typed: string): Promise<void> {
        if (normalizeTyped(typed) !== first) {
            startAgain(t("lock.mismatch"));
            return;
        }
        await asOwner(async () => {
            await lock.setPasscode(method, typed);
            feel("success");
            toast(t(`lock.${method}.saved`));
            stack.goBack();
        });
    }

    const onSubmit = (typed: string): Promise<void> =>
        (first === undefined ? choose(typed) : repeat(typed)).catch(
            (error: unknown) => {
                startAgain(errorText(t, error));
            },
        );

    return (
        <Screen backdrop>
            <Hero
                body={
                    first === undefined
                        ? (problem ?? t(`lock.${method}.rule`))
                        : t("lock.repeat")
                }
                icon={method === "pin" ? "keypad-outline" : "key-outline"}
                title={t(
                    `lock.${method}.${first === undefined ? "choose" : "again"}`,
                )}
            />
            {method === "pin" ? (
                <PinEntry digits={first?.length} onSubmit={onSubmit} />
            ) : (
                <PasscodeEntry
                    action={t("common.continue")}
                    onSubmit={onSubmit}
                />
            )}
            <Button
                label={t(`lock.${other}.instead`)}
                onPress={() => {
                    setMethod(other);
                    startAgain();
                }}
                variant="quiet"
            />
        </Screen>
    );
}
