import type { ReactElement } from "react";

import { Platform, Share, StyleSheet } from "react-native";

import { Button, QrCode, Text } from "../../components";
import { useT } from "../../i18n";
import { useAction } from "../../lib/useAction";
import { useCopy } from "../../lib/useCopy";
import { onErrand } from "../../platform/presence";
import { fonts } from "../../theme";

/** A link as a QR code, with the ways to pass it on. It goes inside a `Sheet`. */
export function ShareLink({
    note,
    url,
}: {
    note: string;
    url: string;
}): ReactElement {
    const t = useT();
    const copy = useCopy();
    const share = useAction(() =>
        onErrand(() => Share.share({ message: url })),
    );
    return (
        <>
            <QrCode label={t("charters.share.qr")} value={url} />
            <Text
                centered
                numberOfLines={1}
                selectable
                style={styles.url}
                variant="detail"
            >
                {url}
            </Text>
            <Text centered variant="preview">
                {note}
            </Text>
            <Button
                icon="copy-outline"
                label={t("charters.share.copy")}
                onPress={() => {
                    copy(url);
                }}
            />
            {Platform.OS !== "web" && (
                <Button
                    icon="share-outline"
                    label={t("common.share")}
                    onPress={share.run}
                    variant="outline"
                />
            )}
        </>
    );
}

const styles = StyleSheet.create({ url: { fontFamily: fonts.mono } });
