import type { ReactElement, ReactNode } from "react";

import { ActivityIndicator, StyleSheet, View } from "react-native";

import type { Loading } from "../lib/useLoad";
import type { IconName } from "./Icon";

import { errorText, useT } from "../i18n";
import { palette, space } from "../theme";
import { Button } from "./Button";
import { Hero } from "./Hero";
import { Text } from "./Text";

interface EmptyProps {
    action?: undefined | { label: string; onPress: () => void };
    body?: string | undefined;
    icon: IconName;
    title: string;
}

interface LoadedProps<Data> {
    children: (data: Data) => ReactNode;
    query: Loading<Data>;
}

export function EmptyState({ action, ...hero }: EmptyProps): ReactElement {
    return (
        <View style={styles.state}>
            <Hero {...hero} modest />
            {action && <Button {...action} />}
        </View>
    );
}

export function ErrorState({
    error,
    onRetry,
}: {
    error: unknown;
    onRetry: () => void;
}): ReactElement {
    const t = useT();
    return (
        <EmptyState
            action={{ label: t("common.retry"), onPress: onRetry }}
            body={errorText(t, error)}
            icon="alert-circle-outline"
            title={t("common.failed")}
        />
    );
}

/** A query's data if there is any, however stale. Otherwise why there is none yet. */
export function Loaded<Data>({
    children,
    query,
}: LoadedProps<Data>): ReactNode {
    const t = useT();
    // What an earlier search found may stand in for a moment, but not for as long as we are offline.
    const isStuck = query.isPlaceholderData && query.isPaused;
    if (query.data !== undefined && !isStuck) return children(query.data);
    if (query.isError)
        return (
            <ErrorState
                error={query.error}
                onRetry={() => void query.refetch()}
            />
        );
    if (query.isPaused)
        return (
            <EmptyState
                body={t("errors.offline")}
                icon="cloud-offline-outline"
                title={t("common.failed")}
            />
        );
    return <LoadingState />;
}

export function LoadingState({
    label,
}: {
    label?: string | undefined;
}): ReactElement {
    const t = useT();
    return (
        <View style={styles.state}>
            <ActivityIndicator
                aria-label={label ?? t("common.loading")}
                color={palette.accentText}
            />
            {label !== undefined && (
                <Text centered tone="secondary">
                    {label}
                </Text>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    state: {
        alignSelf: "center",
        flexGrow: 1,
        gap: space.xl,
        justifyContent: "center",
        maxWidth: 340,
        padding: space.xl,
        width: "100%",
    },
});
