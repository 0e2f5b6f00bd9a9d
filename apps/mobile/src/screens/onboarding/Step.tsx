import {
    type ComponentProps,
    type ReactElement,
    type ReactNode,
    useEffect,
} from "react";
import { BackHandler, Platform } from "react-native";

import { Hero, Screen } from "../../components";

interface Props extends ComponentProps<typeof Hero> {
    children?: ReactNode;
    footer?: ReactNode;
    onBack?: (() => void) | undefined;
}

/** One page of onboarding. Android's back button does what the one in the header does. */
export function Step({
    children,
    footer,
    onBack,
    ...hero
}: Props): ReactElement {
    useEffect(() => {
        if (Platform.OS !== "android" || !onBack) return undefined;
        const listener = BackHandler.addEventListener(
            "hardwareBackPress",
            () => {
                onBack();
                return true;
            },
        );
        return () => {
            listener.remove();
        };
    }, [onBack]);

    return (
        <Screen backdrop footer={footer} onBack={onBack}>
            <Hero {...hero} />
            {children}
        </Screen>
    );
}
