import type { ReactElement } from "react";

import {
    LOCK_TIMEOUTS_MS,
    type LockSettings,
    TRIES_BEFORE_ERASE,
} from "@ems/client";

import {
    Button,
    OptionRow,
    Screen,
    Section,
    SettingsRow,
    SwitchRow,
    useConfirm,
} from "../../components";
import { useFormat, useT } from "../../i18n";
import { useAction } from "../../lib/useAction";
import { useStack } from "../../navigation/useStack";
import { useAsOwner } from "./owner";
import { useSetBiometrics } from "./useBiometrics";
import { useLock, useSensor } from "./useLock";

export function AppLockScreen(): ReactElement {
    const t = useT();
    const stack = useStack();
    const confirm = useConfirm();
    const asOwner = useAsOwner();
    const sensor = useSensor();
    const { biometrics, lock, method, phase } = useLock();
    const setBiometrics = useAction(useSetBiometrics(sensor.name));
    const isSet = phase !== "off";

    const choose = (): void => {
        stack.navigate("ChoosePasscode");
    };
    const remove = useAction(async () => {
        const isSure = await confirm({
            action: t("lock.remove.action"),
            body: t("lock.remove.body"),
            danger: true,
            title: t("lock.remove.title"),
        });
        if (isSure) await asOwner(() => lock.remove());
    });

    return (
        <Screen
            footer={
                isSet && (
                    <Button
                        label={t("lock.lockNow")}
                        onPress={() => {
                            lock.lockNow();
                        }}
                        variant="outline"
                    />
                )
            }
            title={t("lock.title")}
        >
            <Section
                label={t("lock.unlockWith")}
                note={isSet ? undefined : t("lock.note")}
            >
                <SwitchRow
                    help={t("lock.purpose")}
                    icon="keypad-outline"
                    label={t(`lock.${isSet ? method : "pin"}.name`)}
                    onChange={() => {
                        (isSet ? remove.run : choose)();
                    }}
                    value={isSet}
                />
                <SwitchRow
                    disabled={
                        !isSet ||
                        setBiometrics.pending ||
                        (!sensor.isThere && biometrics !== "on")
                    }
                    help={t(
                        sensor.isThere === false
                            ? "lock.biometrics.none"
                            : `lock.biometrics.help.${isSet ? method : "pin"}`,
                    )}
                    icon={sensor.icon}
                    label={sensor.name}
                    onChange={setBiometrics.run}
                    value={biometrics === "on"}
                />
                {isSet && (
                    <SettingsRow
                        icon="key-outline"
                        label={t(`lock.${method}.change`)}
                        onPress={choose}
                    />
                )}
            </Section>
            {isSet && <Behaviour />}
        </Screen>
    );
}

function Behaviour(): ReactElement {
    const t = useT();
    const format = useFormat();
    const confirm = useConfirm();
    const asOwner = useAsOwner();
    const { lock, method, settings } = useLock();
    const tries = { count: TRIES_BEFORE_ERASE };

    const change = useAction(async (fields: Partial<LockSettings>) => {
        const isSure =
            !fields.eraseAfterTries ||
            (await confirm({
                action: t("lock.eraseAfter.action"),
                body: t("lock.eraseAfter.body", tries),
                danger: true,
                title: t("lock.eraseAfter.title", tries),
            }));
        if (isSure) await asOwner(() => lock.changeSettings(fields));
    });

    return (
        <Section label={t("lock.behaviour")}>
            <OptionRow
                icon="time-outline"
                label={t("lock.timeout")}
                onChange={(timeoutMs) => {
                    change.run({ timeoutMs });
                }}
                options={LOCK_TIMEOUTS_MS.map((value) => ({
                    label:
                        value === 0
                            ? t("lock.immediately")
                            : format.duration(value),
                    value,
                }))}
                value={settings.timeoutMs}
            />
            {method === "pin" && (
                <SwitchRow
                    icon="shuffle"
                    label={t("lock.shuffle")}
                    onChange={(shuffleKeypad) => {
                        change.run({ shuffleKeypad });
                    }}
                    value={settings.shuffleKeypad}
                />
            )}
            <SwitchRow
                danger
                help={t("lock.eraseAfter.help")}
                icon="warning-outline"
                label={t("lock.eraseAfter.label", tries)}
                onChange={(eraseAfterTries) => {
                    change.run({ eraseAfterTries });
                }}
                value={settings.eraseAfterTries}
            />
        </Section>
    );
}
