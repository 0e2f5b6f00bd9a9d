import { MEDIA_LIMITS, type NewAttachment } from "@ems/client";
import { getDocumentAsync } from "expo-document-picker";
import {
    ImageManipulator,
    type ImageResult,
    SaveFormat,
    type SaveOptions,
} from "expo-image-manipulator";
import {
    type ImagePickerAsset,
    launchCameraAsync,
    launchImageLibraryAsync,
    requestCameraPermissionsAsync,
} from "expo-image-picker";

import { openLocalFile } from "./local-file";
import { onErrand } from "./presence";
import { discardTemporaryFile } from "./temporary-file";
import { readVideoFrame, type VideoFrame } from "./video-frame";

const PHOTO_SIDE = 2560;
const THUMBNAIL_SIDES = [112, 48];

/** Drawing these again would lose their motion or their transparency. */
const KEPT_AS_THEY_ARE = ["image/gif", "image/png", "image/webp"];

/** A file that the user has chosen or recorded. `discard` deletes the plaintext copies of it. */
export interface Choice {
    discard: () => void;
    prepare: () => Promise<NewAttachment>;
}

type Asset = Partial<ImagePickerAsset> & { uri: string };

export async function captureWithCamera(): Promise<
    "refused" | Choice | undefined
> {
    const { granted } = await onErrand(requestCameraPermissionsAsync);
    if (!granted) return "refused";
    const { assets } = await onErrand(() =>
        launchCameraAsync({ mediaTypes: ["images", "videos"] }),
    );
    return assets?.[0] && choiceOf(assets[0], asMedia);
}

/** Undefined if the user backs out. */
export async function pickFile(): Promise<Choice | undefined> {
    const asset = await pickDocument("*/*");
    return asset && choiceOf(asset, asFile);
}

export async function pickFromLibrary(): Promise<Choice | undefined> {
    const { assets } = await onErrand(() =>
        // Anything below full quality makes Android flatten a GIF.
        launchImageLibraryAsync({
            mediaTypes: ["images", "videos"],
            quality: 1,
        }),
    );
    return assets?.[0] && choiceOf(assets[0], asMedia);
}

export async function pickGif(): Promise<Choice | undefined> {
    const asset = await pickDocument("image/gif");
    return asset && choiceOf(asset, asMedia);
}

async function asFile(asset: Asset): Promise<NewAttachment> {
    const source = await openLocalFile(asset);
    return {
        mime: asset.mimeType ?? source.mime,
        name: asset.fileName ?? "",
        source,
        type: "file",
    };
}

/** What this device cannot draw goes as a file. */
async function asMedia(
    asset: Asset,
    temporary: string[],
): Promise<NewAttachment> {
    const file = await asFile(asset);
    try {
        if (file.mime.startsWith("video/")) {
            const { durationMs, picture } = await readVideoFrame(
                asset.uri,
                asset.duration,
            );
            return {
                ...file,
                ...(await outline(picture)),
                durationMs,
                type: "video",
            };
        }
        if (KEPT_AS_THEY_ARE.includes(file.mime)) {
            const type = file.mime === "image/gif" ? "gif" : "photo";
            return { ...file, ...(await outline(asset.uri)), type };
        }
        const photo = await redraw(asset.uri, PHOTO_SIDE, { compress: 0.85 });
        temporary.push(photo.uri);
        return {
            ...file,
            ...(await outline(photo.uri)),
            mime: "image/jpeg",
            source: await openLocalFile(photo),
            type: "photo",
        };
    } catch {
        return file;
    }
}

function choiceOf(asset: Asset, prepare: typeof asMedia): Choice {
    const temporary = [asset.uri];
    return {
        discard() {
            for (const uri of temporary) discardTemporaryFile(uri);
        },
        prepare: () => prepare(asset, temporary),
    };
}

/** A picture's shape, and the largest thumbnail of it that fits in a message. */
async function outline(
    picture: VideoFrame["picture"],
): Promise<Pick<NewAttachment, "height" | "thumbnail" | "width">> {
    let shape = {};
    for (const side of THUMBNAIL_SIDES) {
        const { base64, original, uri } = await redraw(picture, side, {
            base64: true,
            compress: 0.5,
        });
        discardTemporaryFile(uri);
        shape = original;
        if (base64 && base64.length <= MEDIA_LIMITS.thumbnailLength)
            return { ...original, thumbnail: base64 };
    }
    return shape;
}

async function pickDocument(type: string): Promise<Asset | undefined> {
    // Left to itself, the picker reads the whole file into a string in a browser.
    const { assets } = await onErrand(() =>
        getDocumentAsync({ base64: false, type }),
    );
    return assets?.[0] && { ...assets[0], fileName: assets[0].name };
}

/** An upright JPEG with no side longer than `side`, and none of the picture's metadata. */
async function redraw(
    picture: VideoFrame["picture"],
    side: number,
    options: SaveOptions,
): Promise<ImageResult & { original: { height: number; width: number } }> {
    const context = ImageManipulator.manipulate(picture, {
        maxHeight: 2 * PHOTO_SIDE,
        maxWidth: 2 * PHOTO_SIDE,
    });
    try {
        const whole = await context.renderAsync();
        const { height, width } = whole;
        const scale = Math.min(1, side / Math.max(height, width));
        const fitted = await context
            .resize({
                height: Math.ceil(height * scale),
                width: Math.ceil(width * scale),
            })
            .renderAsync();
        const saved = await fitted.saveAsync({
            ...options,
            format: SaveFormat.JPEG,
        });
        for (const image of [whole, fitted]) image.release();
        return { ...saved, original: { height, width } };
    } finally {
        context.release();
    }
}
