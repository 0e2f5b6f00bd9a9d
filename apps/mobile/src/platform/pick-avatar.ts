import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { launchImageLibraryAsync } from "expo-image-picker";

import { onErrand } from "./presence";
import { discardTemporaryFile } from "./temporary-file";

const SIDE = 512;

export interface PickedAvatar {
    /** A square JPEG. */
    bytes: Uint8Array;
    /** The same picture as a data URI, to show before it is uploaded. */
    uri: string;
}

/** Undefined if the user backs out. The picture is drawn afresh, so its place and time are gone. */
export async function pickAvatar(): Promise<PickedAvatar | undefined> {
    try {
        const { assets } = await onErrand(() =>
            launchImageLibraryAsync({
                allowsEditing: true,
                aspect: [1, 1],
                mediaTypes: "images",
            }),
        );
        const original = assets?.[0]?.uri;
        if (original === undefined) return undefined;
        const base64 = await redrawAsSquare(original).finally(() => {
            discardTemporaryFile(original);
        });
        return {
            bytes: Uint8Array.from(atob(base64), (byte) => byte.charCodeAt(0)),
            uri: `data:image/jpeg;base64,${base64}`,
        };
    } catch (cause) {
        throw Object.assign(
            new Error("The picture could not be read", { cause }),
            { code: "unsupported_image" },
        );
    }
}

async function redrawAsSquare(uri: string): Promise<string> {
    const context = ImageManipulator.manipulate(uri, {
        maxHeight: 4 * SIDE,
        maxWidth: 4 * SIDE,
    });
    const upright = await context.renderAsync();
    const { height, width } = upright;
    const side = Math.min(height, width);
    const square = await context
        .crop({
            height: side,
            originX: Math.floor((width - side) / 2),
            originY: Math.floor((height - side) / 2),
            width: side,
        })
        .resize({ height: SIDE, width: SIDE })
        .renderAsync();
    const saved = await square.saveAsync({
        base64: true,
        compress: 0.85,
        format: SaveFormat.JPEG,
    });
    for (const held of [square, upright, context]) held.release();
    discardTemporaryFile(saved.uri);
    return saved.base64 ?? "";
}
