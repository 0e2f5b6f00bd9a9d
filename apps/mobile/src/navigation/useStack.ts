import type { NativeStackNavigationProp } from "@react-navigation/native-stack";

import { useNavigation } from "@react-navigation/native";

import type { StackRoutes } from "./stack";

/** Typed navigation, for any screen or tab. */
export function useStack(): NativeStackNavigationProp<StackRoutes> {
    return useNavigation<NativeStackNavigationProp<StackRoutes>>();
}
