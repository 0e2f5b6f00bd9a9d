import type { ReactElement } from "react";

import { MINI_APP_CATEGORIES, type MiniApp } from "@ems/client";
import { useIsFocused } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import { ScrollView, StyleSheet } from "react-native";

import { useMessenger } from "../../app/hooks";
import { PERSISTED } from "../../app/persisted";
import {
    Avatar,
    EmptyState,
    ListRow,
    Loaded,
    OfflineBanner,
    Screen,
    Section,
    SettingsRow,
} from "../../components";
import { useT } from "../../i18n";
import { useStack } from "../../navigation/useStack";
import { space } from "../../theme";
import { iconOf, makerOf, nameOf } from "./names";

/** The live mini-apps, by category. */
export function Gallery(): ReactElement {
    const t = useT();
    const stack = useStack();
    const { miniApps } = useMessenger();
    const query = useQuery({
        ...PERSISTED,
        enabled: useIsFocused(),
        queryFn: () => miniApps.gallery(),
        queryKey: ["mini-apps"],
    });

    return (
        <Loaded query={query}>
            {(all) =>
                all.length === 0 ? (
                    <EmptyState
                        body={t("miniApps.empty.body")}
                        icon="apps-outline"
                        title={t("miniApps.empty.title")}
                    />
                ) : (
                    <ScrollView contentContainerStyle={styles.list}>
                        <SettingsRow
                            help={t("miniApps.nearby.help")}
                            icon="location-outline"
                            label={t("miniApps.nearby.title")}
                            onPress={() => {
                                stack.navigate("NearbyOffers");
                            }}
                        />
                        {MINI_APP_CATEGORIES.map((category) => (
                            <Category
                                apps={all.filter(
                                    (app) => app.category === category,
                                )}
                                key={category}
                                label={t(`miniApps.categories.${category}`)}
                            />
                        ))}
                    </ScrollView>
                )
            }
        </Loaded>
    );
}

/** The gallery as a chat opens it. */
export function GalleryScreen(): ReactElement {
    const t = useT();
    return (
        <Screen
            banner={<OfflineBanner text={t("errors.offline")} />}
            scroll={false}
            title={t("miniApps.title")}
        >
            <Gallery />
        </Screen>
    );
}

function Category({
    apps,
    label,
}: {
    apps: MiniApp[];
    label: string;
}): null | ReactElement {
    const t = useT();
    const stack = useStack();
    if (apps.length === 0) return null;
    return (
        <Section label={label}>
            {apps.map((app) => (
                <ListRow
                    key={app.id}
                    leading={
                        <Avatar
                            icon={iconOf(app.id)}
                            id={app.id}
                            name={app.name}
                        />
                    }
                    onPress={() => {
                        stack.navigate("MiniApp", { miniAppId: app.id });
                    }}
                    subtitle={makerOf(t, app)}
                    title={nameOf(t, app.id, app.name)}
                />
            ))}
        </Section>
    );
}

const styles = StyleSheet.create({
    list: { gap: space.lg, padding: space.gutter },
});
