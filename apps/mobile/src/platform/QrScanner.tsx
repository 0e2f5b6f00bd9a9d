import type { ComponentType, ReactElement } from "react";

import { CameraView, useCameraPermissions } from "expo-camera";
import { openSettings } from "expo-linking";
import { useEffect } from "react";
import { StyleSheet, View } from "react-native";

import { CornerMarks, EmptyState, LoadingState } from "../components";
import { useT } from "../i18n";
import { useAction } from "../lib/useAction";
import { useIsWatched } from "../lib/useIsWatched";
import { onErrand } from "./presence";

interface Props {
    /** Called for every frame that shows a code. */
    onRead: (text: string) => void;
}

/** The camera's picture, which reads QR codes. A browser has none. */
export const QrScanner = Viewfinder as ComponentType<Props> | undefined;

function Viewfinder({ onRead }: Props): ReactElement {
    const t = useT();
    const [permission, request, check] = useCameraPermissions();
    const allow = useAction(() =>
        onErrand<unknown>(permission?.canAskAgain ? request : openSettings),
    );
    const isWatched = useIsWatched();

    // It may have been allowed in the phone's settings meanwhile.
    useEffect(() => {
        if (isWatched) void check();
    }, [check, isWatched]);

    if (!permission) return <LoadingState />;
    if (!permission.granted) {
        return (
            <EmptyState
                action={{
                    label: t(
                        permission.canAskAgain
                            ? "discover.scan.allow"
                            : "discover.scan.settings",
                    ),
                    onPress: allow.run,
                }}
                body={t("discover.scan.denied.body")}
                icon="camera-outline"
                title={t("discover.scan.denied.title")}
            />
        );
    }
    return (
        <View style={styles.finder}>
            <CameraView
                barcodeScannerSettings={{ barcodeTypes: ["qr"] }}
                onBarcodeScanned={({ data }) => {
                    onRead(data);
                }}
                style={StyleSheet.absoluteFill}
            />
            <View style={styles.target}>
                <CornerMarks />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    finder: { alignItems: "center", flex: 1, justifyContent: "center" },
    target: { height: 240, width: 240 },
});
