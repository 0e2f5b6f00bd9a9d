import type { StaticParamList } from "@react-navigation/native";

import { createNativeStackNavigator } from "@react-navigation/native-stack";

import { assistantRoutes } from "../screens/assistant/routes";
import { businessRoutes } from "../screens/business/routes";
import { channelRoutes } from "../screens/channels/routes";
import { charterRoutes } from "../screens/charters/routes";
import { chatRoutes } from "../screens/chats/routes";
import { contactRoutes } from "../screens/contacts/routes";
import { discoverRoutes } from "../screens/discover/routes";
import { groupRoutes } from "../screens/groups/routes";
import { lockRoutes } from "../screens/lock/routes";
import { meRoutes } from "../screens/me/routes";
import { miniAppRoutes } from "../screens/mini-apps/routes";
import { notificationRoutes } from "../screens/notifications/routes";
import { premiumRoutes } from "../screens/premium/routes";
import { walletRoutes } from "../screens/wallet/routes";
import { LAYER_OPTIONS, layerScreen } from "./ScreenLayer";
import { TabsScreen } from "./TabsScreen";

/**
 * Each feature lists its screens in its own `routes.ts` and adds one line here. A route's params
 * are those in its screen's `StaticScreenProps`.
 */
export const stack = createNativeStackNavigator({
    initialRouteName: "Tabs",
    screenLayout: layerScreen,
    screenOptions: { ...LAYER_OPTIONS, headerShown: false },
    screens: {
        ...assistantRoutes,
        ...businessRoutes,
        ...channelRoutes,
        ...charterRoutes,
        ...chatRoutes,
        ...contactRoutes,
        ...discoverRoutes,
        ...groupRoutes,
        Tabs: TabsScreen,
        ...lockRoutes,
        ...meRoutes,
        ...miniAppRoutes,
        ...notificationRoutes,
        ...premiumRoutes,
        ...walletRoutes,
    },
});

export type StackRoutes = StaticParamList<typeof stack>;
