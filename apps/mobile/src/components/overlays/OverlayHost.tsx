import uniqueId from "es-toolkit/compat/uniqueId";
import { type ReactElement, type ReactNode, useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";

import { ConfirmDialog } from "./ConfirmDialog";
import { type Overlays, OverlaysContext, type ToastTone } from "./context";
import { Toast } from "./Toast";

interface ShownToast {
    id: string;
    text: string;
    tone: ToastTone;
}

/**
 * Draws sheets, dialogs and toasts over its children. They are ordinary views and not the system's
 * modals, so whatever covers or unmounts the host, as the lock does, takes them with it.
 */
export function OverlayHost({
    children,
}: {
    children: ReactNode;
}): ReactElement {
    const [layers, setLayers] = useState<ReadonlyMap<string, ReactNode>>(
        new Map(),
    );
    const [toast, setToast] = useState<ShownToast>();
    const [unanswered] = useState(() => new Set<(yes: boolean) => void>());

    const [overlays] = useState((): Overlays => {
        const setLayer = (id: string, content: ReactNode) => {
            setLayers((current) => new Map(current).set(id, content));
        };
        const removeLayer = (id: string) => {
            setLayers(
                (current) =>
                    new Map([...current].filter(([key]) => key !== id)),
            );
        };
        return {
            confirm: (question) =>
                new Promise((resolve) => {
                    const id = uniqueId();
                    const answer = (yes: boolean) => {
                        unanswered.delete(answer);
                        removeLayer(id);
                        resolve(yes);
                    };
                    unanswered.add(answer);
                    setLayer(
                        id,
                        <ConfirmDialog {...question} onAnswer={answer} />,
                    );
                }),
            removeLayer,
            setLayer,
            toast(text, tone = "success") {
                setToast({ id: uniqueId(), text, tone });
            },
        };
    });

    useEffect(
        () => () => {
            for (const answer of unanswered) answer(false);
        },
        [unanswered],
    );

    return (
        <OverlaysContext value={overlays}>
            <View style={styles.host}>
                <Plane covered={layers.size > 0}>{children}</Plane>
                {[...layers].map(([id, content], index) => (
                    <Plane covered={index < layers.size - 1} key={id}>
                        {content}
                    </Plane>
                ))}
                {toast && (
                    <Toast
                        key={toast.id}
                        onDone={() => {
                            setToast(undefined);
                        }}
                        text={toast.text}
                        tone={toast.tone}
                    />
                )}
            </View>
        </OverlaysContext>
    );
}

/** A covered plane is out of reach of the keyboard and of screen readers. */
function Plane({
    children,
    covered,
}: {
    children: ReactNode;
    covered: boolean;
}): ReactElement {
    return (
        <View
            aria-hidden={covered}
            collapsable={false}
            {...{ inert: covered }}
            style={StyleSheet.absoluteFill}
        >
            {children}
        </View>
    );
}

const styles = StyleSheet.create({ host: { flex: 1, overflow: "hidden" } });
