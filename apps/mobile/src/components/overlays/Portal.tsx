import {
    NavigationContext,
    NavigationRouteContext,
} from "@react-navigation/native";
import { type ReactNode, use, useId, useLayoutEffect } from "react";

import { useOverlays } from "./context";

/** Draws its children in the `OverlayHost`. They keep their screen's navigation, but no other context from below the host. */
export function Portal({ children }: { children: ReactNode }): null {
    const id = useId();
    const { removeLayer, setLayer } = useOverlays();
    const navigation = use(NavigationContext);
    const route = use(NavigationRouteContext);

    useLayoutEffect(() => {
        setLayer(
            id,
            <NavigationContext value={navigation}>
                <NavigationRouteContext value={route}>
                    {children}
                </NavigationRouteContext>
            </NavigationContext>,
        );
    }, [children, id, navigation, route, setLayer]);
    useLayoutEffect(
        () => () => {
            removeLayer(id);
        },
        [id, removeLayer],
    );
    return null;
}
