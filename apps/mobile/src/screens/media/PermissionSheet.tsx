import type { ReactElement } from "react";

import { Linking, Platform } from "react-native";

import { Button, Sheet, Text } from "../../components";
import { useT } from "../../i18n";
import { useAction } from "../../lib/useAction";

export type Permission = "camera" | "microphone";

interface Props {
    onClose: () => void;
    refused: Permission;
}

export function PermissionSheet({ onClose, refused }: Props): ReactElement {
    const t = useT();
    const openSettings = useAction(async () => {
        await Linking.openSettings();
        onClose();
    });
    const isBrowser = Platform.OS === "web";
    return (
        <Sheet onClose={onClose} title={t(`media.permission.${refused}`)}>
            <Text>
                {t(`media.permission.${isBrowser ? "browser" : "phone"}`)}
            </Text>
            {!isBrowser && (
                <Button
                    label={t("media.permission.settings")}
                    onPress={openSettings.run}
                />
            )}
        </Sheet>
    );
}
