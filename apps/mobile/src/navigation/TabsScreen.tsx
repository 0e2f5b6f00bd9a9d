import type {
    NavigatorScreenParams,
    StaticScreenProps,
} from "@react-navigation/native";
import type { FunctionComponent, ReactElement } from "react";

import {
    type BottomTabBarProps,
    createBottomTabNavigator,
} from "@react-navigation/bottom-tabs";
import { sumBy } from "es-toolkit";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { useMessenger } from "../app/hooks";
import { Badge, Column, Icon, Text, Touchable } from "../components";
import { useFormat, useT } from "../i18n";
import { isMuted } from "../screens/chats/Mute";
import { palette, size } from "../theme";
import { type TabRoutes, TABS } from "./tabs";

const Tabs = createBottomTabNavigator<TabRoutes>();

export const TabsScreen: FunctionComponent<
    StaticScreenProps<NavigatorScreenParams<TabRoutes> | undefined>
> = () => (
    <Tabs.Navigator
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <TabBar {...props} />}
    >
        {TABS.map(({ name, screen }) => (
            <Tabs.Screen component={screen} key={name} name={name} />
        ))}
    </Tabs.Navigator>
);

function TabBar({
    insets,
    navigation,
    state,
}: BottomTabBarProps): ReactElement {
    const t = useT();
    const format = useFormat();
    const unread = useStore(useMessenger().timeline.list, ({ chats }) =>
        sumBy(chats, (chat) => (isMuted(chat) ? 0 : chat.unreadCount)),
    );
    return (
        <Column
            role="navigation"
            style={[styles.bar, { paddingBottom: insets.bottom }]}
        >
            <View role="tablist" style={styles.tabs}>
                {TABS.map(({ activeIcon, icon, label, name }, index) => {
                    const active = index === state.index;
                    const count = name === "Chats" ? unread : 0;
                    const tone = active ? "accent" : "secondary";
                    return (
                        <Touchable
                            aria-label={
                                count > 0
                                    ? `${t(label)}, ${t("chats.unread", { count, total: format.count(count) })}`
                                    : t(label)
                            }
                            aria-selected={active}
                            key={name}
                            onPress={() => {
                                navigation.navigate(name);
                            }}
                            role="tab"
                            style={styles.tab}
                        >
                            <Icon
                                name={active ? activeIcon : icon}
                                size={22}
                                tone={tone}
                            />
                            <Text
                                maxFontSizeMultiplier={1.2}
                                numberOfLines={1}
                                style={styles.label}
                                tone={tone}
                                variant="detail"
                            >
                                {t(label)}
                            </Text>
                            <View style={styles.badge}>
                                <Badge count={count} />
                            </View>
                        </Touchable>
                    );
                })}
            </View>
        </Column>
    );
}

const styles = StyleSheet.create({
    badge: { left: "50%", marginLeft: 5, position: "absolute", top: 3 },
    bar: {
        backgroundColor: palette.panel,
        borderTopColor: palette.hairline,
        borderTopWidth: 1,
    },
    label: { fontSize: 11 },
    tab: {
        alignItems: "center",
        flex: 1,
        gap: 2,
        justifyContent: "center",
        minHeight: size.header,
    },
    tabs: { flexDirection: "row" },
});
