import {
    type ReactElement,
    type ReactNode,
    useEffect,
    useId,
    useState,
} from "react";
import { StyleSheet, View } from "react-native";

import { useClient } from "../../app/hooks";
import { Screen } from "../../components";
import { useOverlays } from "../../components/overlays/context";
import { useModalFocus } from "../../components/overlays/useModalFocus";
import { errorCode, useT } from "../../i18n";
import { PasscodeCheck } from "./PasscodeCheck";

interface Props {
    onBack?: (() => void) | undefined;
    onConfirmed: () => void;
}

/** With a lock set, asks for the PIN before a screen that is there to do something guarded. */
export function OwnerOnly({ children }: { children: ReactNode }): ReactNode {
    const { lock } = useClient();
    const [isOwner, setOwner] = useState(
        () => lock.state.getState().phase === "off",
    );
    useEffect(
        () => () => {
            lock.cancelConfirmation();
        },
        [lock],
    );
    if (isOwner) return children;
    return (
        <ConfirmScreen
            onConfirmed={() => {
                setOwner(true);
            }}
        />
    );
}

/** Runs an action, asking for the PIN if the client wants it. Gives nothing if the user backs out. */
export function useAsOwner(): <T>(
    action: () => Promise<T> | T,
) => Promise<T | undefined> {
    const id = useId();
    const { removeLayer, setLayer } = useOverlays();

    const askForPin = (): Promise<boolean> =>
        new Promise((resolve) => {
            const answer = (yes: boolean) => () => {
                removeLayer(id);
                resolve(yes);
            };
            setLayer(
                id,
                <ConfirmLayer
                    onBack={answer(false)}
                    onConfirmed={answer(true)}
                />,
            );
        });

    return async (action) => {
        try {
            return await action();
        } catch (error) {
            if (errorCode(error) !== "pin_required") throw error;
        }
        return (await askForPin()) ? action() : undefined;
    };
}

function ConfirmLayer({
    onBack,
    onConfirmed,
}: Props & { onBack: () => void }): ReactElement {
    const t = useT();
    const id = useId();
    useModalFocus(id, onBack);
    return (
        <View
            aria-label={t("lock.confirm")}
            aria-modal
            id={id}
            role="dialog"
            style={styles.layer}
            tabIndex={-1}
        >
            <ConfirmScreen onBack={onBack} onConfirmed={onConfirmed} />
        </View>
    );
}

function ConfirmScreen({ onBack, onConfirmed }: Props): ReactElement {
    const t = useT();
    const { lock } = useClient();
    return (
        <Screen backdrop onBack={onBack}>
            <PasscodeCheck
                action={t("common.continue")}
                check={(typed) => lock.confirm(typed).then(onConfirmed)}
                hint={t("lock.confirm")}
            />
        </Screen>
    );
}

const styles = StyleSheet.create({
    layer: { flex: 1, outlineStyle: "solid", outlineWidth: 0 },
});
