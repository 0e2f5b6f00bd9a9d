import { NavigationContext } from "@react-navigation/native";
import { type ReactElement, type ReactNode, use } from "react";
import { StyleSheet, View } from "react-native";

import { useT } from "../i18n";
import { palette, size, space } from "../theme";
import { IconButton } from "./IconButton";
import { Text } from "./Text";

export interface HeaderProps {
    /** Icon buttons at the end of the header. */
    actions?: ReactNode;
    /** By default there is a back button whenever the stack can go back. */
    onBack?: (() => void) | undefined;
    /** Text, or an element to put in its place. */
    title?: ReactElement | string | undefined;
}

export function Header({
    actions,
    onBack,
    ruled,
    title,
}: HeaderProps & { ruled: boolean }): null | ReactElement {
    const t = useT();
    const navigation = use(NavigationContext);
    const isTab = useIsTab();
    const popStack =
        !isTab && navigation?.canGoBack()
            ? () => {
                  navigation.goBack();
              }
            : undefined;
    const goBack = onBack ?? popStack;
    if (!goBack && !title && !actions) return null;

    return (
        <View style={[styles.header, ruled && styles.ruled]}>
            {goBack && (
                <IconButton
                    icon="chevron-back"
                    label={t("common.back")}
                    onPress={goBack}
                />
            )}
            <View style={[styles.title, !goBack && styles.inset]}>
                {typeof title === "string" ? (
                    <Text
                        numberOfLines={1}
                        role="heading"
                        variant={isTab ? "title" : "heading"}
                    >
                        {title}
                    </Text>
                ) : (
                    title
                )}
            </View>
            {actions}
        </View>
    );
}

export function useIsTab(): boolean {
    return use(NavigationContext)?.getState().type === "tab";
}

const styles = StyleSheet.create({
    header: {
        alignItems: "center",
        flexDirection: "row",
        minHeight: size.header,
        paddingHorizontal: space.xs,
    },
    inset: { paddingLeft: space.gutter - space.xs },
    ruled: { borderBottomColor: palette.hairline, borderBottomWidth: 1 },
    title: { flex: 1 },
});
