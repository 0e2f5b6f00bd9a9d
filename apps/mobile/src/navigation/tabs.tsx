import type { ComponentType } from "react";

import type { IconName } from "../components";
import type { StringKey } from "../i18n";

import { ChatsScreen } from "../screens/chats/ChatsScreen";
import { ContactsScreen } from "../screens/contacts/ContactsScreen";
import { DiscoverScreen } from "../screens/discover/DiscoverScreen";
import { unlessHeld } from "../screens/holds/unlessHeld";
import { MeScreen } from "../screens/me/MeScreen";
import { WalletScreen } from "../screens/wallet/WalletScreen";

interface Tab {
    activeIcon: IconName;
    icon: IconName;
    label: StringKey;
    name: keyof TabRoutes;
    screen: ComponentType;
}

export const TABS: Tab[] = [
    {
        activeIcon: "chatbubbles",
        icon: "chatbubbles-outline",
        label: "tabs.chats",
        name: "Chats",
        screen: ChatsScreen,
    },
    {
        activeIcon: "people",
        icon: "people-outline",
        label: "tabs.contacts",
        name: "Contacts",
        screen: ContactsScreen,
    },
    {
        activeIcon: "compass",
        icon: "compass-outline",
        label: "tabs.discover",
        name: "Discover",
        screen: DiscoverScreen,
    },
    {
        activeIcon: "wallet",
        icon: "wallet-outline",
        label: "tabs.wallet",
        name: "Wallet",
        screen: unlessHeld(WalletScreen),
    },
    {
        activeIcon: "person-circle",
        icon: "person-circle-outline",
        label: "tabs.me",
        name: "Me",
        screen: MeScreen,
    },
];

export type TabRoutes = Record<
    "Chats" | "Contacts" | "Discover" | "Me" | "Wallet",
    undefined
>;
