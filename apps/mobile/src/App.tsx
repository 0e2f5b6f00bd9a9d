import { StatusBar } from "expo-status-bar";
import { type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { createAppClient } from "./app/client";
import { ClientGate } from "./app/ClientGate";
import { ErrorBoundary } from "./app/ErrorBoundary";
import { ClientContext } from "./app/hooks";
import { StorageGate } from "./app/StorageGate";
import { useRestoredLanguage } from "./app/useRestoredLanguage";
import {
    GestureHandlerRootView,
    KeyboardProvider,
} from "./platform/containers";
import { palette, useAppFonts } from "./theme";

// Android can mount the app again in a runtime that is still alive, so the client lives outside it.
const client = createAppClient();

export function App(): ReactElement {
    const hasFonts = useAppFonts();
    const hasLanguage = useRestoredLanguage();
    return (
        <GestureHandlerRootView style={styles.root}>
            <SafeAreaProvider>
                <KeyboardProvider>
                    <StatusBar style="light" />
                    <ClientContext value={client}>
                        {hasFonts && hasLanguage && (
                            <StorageGate>
                                <ErrorBoundary>
                                    <ClientGate />
                                </ErrorBoundary>
                            </StorageGate>
                        )}
                    </ClientContext>
                </KeyboardProvider>
            </SafeAreaProvider>
        </GestureHandlerRootView>
    );
}

const styles = StyleSheet.create({
    root: { backgroundColor: palette.page, flex: 1 },
});
