import type { ComponentProps, ReactElement } from "react";

import {
    createStaticNavigation,
    DarkTheme,
    type Theme,
} from "@react-navigation/native";

import { OverlayHost } from "../components";
import { palette } from "../theme";
import { stack } from "./stack";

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
export function MainNavigator(
    props: ComponentProps<typeof Navigation>,
): ReactElement {
    return (
        <OverlayHost>
            {/* A title for each screen would leave a trail in the browser's history. */}
            <Navigation
                documentTitle={{ enabled: false }}
                theme={THEME}
                {...props}
            />
        </OverlayHost>
    );
}
