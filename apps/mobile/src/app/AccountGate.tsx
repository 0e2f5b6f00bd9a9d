import type { ReactElement } from "react";

import { useStore } from "zustand";

import { OverlayHost } from "../components";
import { MainNavigator } from "../navigation/MainNavigator";
import { CallLayer } from "../screens/calls/CallLayer";
import { Onboarding } from "../screens/onboarding/Onboarding";
import { useMessenger } from "./hooks";

export function AccountGate(): ReactElement {
    const state = useStore(useMessenger().account.state);
    if (state.stage === "ready")
        return (
            <CallLayer>
                <MainNavigator />
            </CallLayer>
        );
    return (
        <OverlayHost>
            <Onboarding state={state} />
        </OverlayHost>
    );
}
