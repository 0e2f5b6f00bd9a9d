import type { ReactElement } from "react";

import { StyleSheet, View } from "react-native";

import { useT } from "../i18n";
import { useAction } from "../lib/useAction";
import { pickAvatar, type PickedAvatar } from "../platform/pick-avatar";
import { space } from "../theme";
import { Avatar, type AvatarProps } from "./Avatar";
import { Button } from "./Button";

interface Props extends Omit<AvatarProps, "size"> {
    /** Null when the picture is removed. Nothing has been uploaded yet. */
    onChange: (picked: null | PickedAvatar) => void;
}

export function AvatarPicker({ onChange, ...avatar }: Props): ReactElement {
    const t = useT();
    const choose = useAction(async () => {
        const picked = await pickAvatar();
        if (picked) onChange(picked);
    });
    return (
        <View style={styles.picker}>
            <Avatar {...avatar} size={72} />
            <View style={styles.actions}>
                <Button
                    busy={choose.pending}
                    compact
                    icon="image-outline"
                    label={t(avatar.uri ? "avatar.change" : "avatar.add")}
                    onPress={choose.run}
                    variant="outline"
                />
                {avatar.uri ? (
                    <Button
                        accessibleName={t("avatar.remove")}
                        compact
                        label={t("common.remove")}
                        onPress={() => {
                            onChange(null);
                        }}
                        variant="quiet"
                    />
                ) : null}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    actions: {
        columnGap: space.xs,
        flex: 1,
        flexDirection: "row",
        flexWrap: "wrap",
    },
    picker: { alignItems: "center", flexDirection: "row", gap: space.gutter },
});
