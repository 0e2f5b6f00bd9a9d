import type { ReactElement } from "react";

import { Platform, Share, StyleSheet } from "react-native";

import type { Charter } from "./useCharter";

import { Button, QrCode, Sheet, Text } from "../../components";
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

/** The link of a public channel or group. */
export function ShareSheet({
    kind,
    onClose,
    url,
}: {
    kind: Charter["kind"];
    onClose: () => void;
    url: string;
}): ReactElement {
    const t = useT();
    return (
        <Sheet onClose={onClose} title={t(`${kind}s.share.label`)}>
            <ShareLink note={t(`${kind}s.share.note`)} url={url} />
        </Sheet>
    );
}

const styles = StyleSheet.create({ url: { fontFamily: fonts.mono } });
