import type { ReactElement } from "react";

import { StyleSheet, View } from "react-native";
import QRCode from "react-native-qrcode-svg";

import { palette, space } from "../theme";
import { CornerMarks } from "./CornerMarks";

/** Dark on white with a quiet zone, which every scanner reads. */
export function QrCode({
    label,
    value,
}: {
    label: string;
    value: string;
}): ReactElement {
    return (
        <View accessible aria-label={label} role="img" style={styles.frame}>
            <QRCode
                backgroundColor={palette.onAccent}
                color={palette.page}
                quietZone={20}
                size={216}
                value={value}
            />
            <CornerMarks />
        </View>
    );
}

const styles = StyleSheet.create({
    frame: { alignSelf: "center", padding: space.sm },
});
