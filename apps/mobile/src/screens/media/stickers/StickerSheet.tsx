import type { ReactElement } from "react";

import { StyleSheet, View } from "react-native";

import type { StickerName } from "./pack";

import { Sheet, Touchable } from "../../../components";
import { useT } from "../../../i18n";
import { radius, space } from "../../../theme";
import { Sticker } from "./Sticker";

const ON_OFFER: StickerName[] = [
    "hello",
    "love",
    "laugh",
    "yes",
    "party",
    "wow",
    "cool",
    "think",
    "coffee",
    "sleep",
    "secret",
    "no",
    "cry",
    "angry",
];

interface Props {
    onClose: () => void;
    onPick: (sticker: StickerName) => void;
}

export function StickerSheet({ onClose, onPick }: Props): ReactElement {
    const t = useT();
    return (
        <Sheet onClose={onClose} title={t("media.sticker.title")}>
            <View style={styles.grid}>
                {ON_OFFER.map((name) => (
                    <Touchable
                        aria-label={t(`media.sticker.names.${name}`)}
                        key={name}
                        onPress={() => {
                            onClose();
                            onPick(name);
                        }}
                        style={styles.cell}
                    >
                        <Sticker name={name} size={66} />
                    </Touchable>
                ))}
            </View>
        </Sheet>
    );
}

const styles = StyleSheet.create({
    cell: {
        alignItems: "center",
        borderRadius: radius.tile,
        paddingVertical: space.sm,
        width: "25%",
    },
    grid: { flexDirection: "row", flexWrap: "wrap" },
});
