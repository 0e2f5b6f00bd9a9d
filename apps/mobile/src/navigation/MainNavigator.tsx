import {
    createStaticNavigation,
    DarkTheme,
    type Theme,
    useNavigationContainerRef,
} from "@react-navigation/native";
import { type ReactElement, useState, useSyncExternalStore } from "react";

import { OverlayHost } from "../components";
import { useBackButton } from "../lib/useBackButton";
import { useBiometricsOffer } from "../screens/lock/useBiometrics";
import { usePlace } from "../screens/lock/usePlace";
import { palette } from "../theme";
import { useDestinations } from "./destinations";
import { stack, type StackRoutes } from "./stack";

const Navigation = createStaticNavigation(stack);

const THEME: Theme = {
    ...DarkTheme,
    colors: {
        ...DarkTheme.colors,
        background: palette.page,
        primary: palette.accent,
    },
};

/** Everything that a signed-in, unlocked user can reach. */
export function MainNavigator(): ReactElement {
    return (
        <OverlayHost>
            <Screens />
        </OverlayHost>
    );
}

function Screens(): null | ReactElement {
    const place = usePlace();
    const navigation = useNavigationContainerRef<StackRoutes>();
    const [isReady, setReady] = useState(false);
    useDestinations(isReady ? navigation : undefined);
    const canGoBack = useSyncExternalStore(
        (onChange) => navigation.addListener("state", onChange),
        () => isReady && navigation.isReady() && navigation.canGoBack(),
    );
    useBackButton(
        canGoBack
            ? () => {
                  navigation.goBack();
              }
            : undefined,
    );
    useBiometricsOffer();
    if (!place) return null;

    return (
        <Navigation
            {...place}
            // A title for each screen would leave a trail in the browser's history.
            documentTitle={{ enabled: false }}
            onReady={() => {
                setReady(true);
            }}
            ref={navigation}
            theme={THEME}
        />
    );
}
