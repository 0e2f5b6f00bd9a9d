import type { ReactNode } from "react";

import { StatusBar } from "expo-status-bar";
import { StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";

export function App(): ReactNode {
    return (
        <GestureHandlerRootView style={styles.root}>
            <SafeAreaProvider>
                <KeyboardProvider>
                    <StatusBar style="light" />
                </KeyboardProvider>
            </SafeAreaProvider>
        </GestureHandlerRootView>
    );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
