import type { ReactElement } from "react";

import { type Attachment, fileNameOf } from "@ems/client";
import { StyleSheet, View } from "react-native";

import { Icon, Text, Touchable, WordGap } from "../../components";
import { useFormat, useT } from "../../i18n";
import { palette, space } from "../../theme";
import { MEDIA_WIDTH } from "./Tile";
import { useSave } from "./useSave";

interface Props {
    attachment: Attachment;
    onMenu: (() => void) | undefined;
}

/** A file is never shown by the app: a tap hands it to the system. */
export function FileCard({ attachment, onMenu }: Props): ReactElement {
    const t = useT();
    const format = useFormat();
    const save = useSave(attachment);
    const name = fileNameOf(attachment);
    const size = format.size(attachment.size);
    return (
        <Touchable
            aria-busy={save.pending}
            aria-label={t("media.saveFile", { name: `${name}, ${size}` })}
            onMenu={onMenu}
            onPress={save.pending ? undefined : save.run}
            style={styles.card}
        >
            <Icon name="document-outline" size={26} tone="accent" />
            <View style={styles.text}>
                {/* Never cut short, so that the extension always shows. */}
                <Text variant="label">{name}</Text>
                <WordGap />
                <Text variant="detail">{size}</Text>
            </View>
            <Icon
                name={save.pending ? "hourglass-outline" : "download-outline"}
                size={22}
                tone="secondary"
            />
        </Touchable>
    );
}

const styles = StyleSheet.create({
    card: {
        alignItems: "center",
        backgroundColor: palette.card,
        borderColor: palette.hairline,
        borderWidth: 1,
        flexDirection: "row",
        gap: space.md,
        maxWidth: MEDIA_WIDTH,
        paddingHorizontal: space.gutter,
        paddingVertical: 10,
    },
    text: { flex: 1 },
});
