import { renderHook } from "@testing-library/react-native";
import {
    requestRecordingPermissionsAsync,
    setAudioModeAsync,
    useAudioRecorder,
} from "expo-audio";
import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths, removeAll } from "expo-file-system";
import { ImageManipulator } from "expo-image-manipulator";
import {
    launchCameraAsync,
    launchImageLibraryAsync,
    requestCameraPermissionsAsync,
} from "expo-image-picker";
import { shareAsync } from "expo-sharing";
import { createVideoPlayer } from "expo-video";

import { files } from "../../src/platform/files";
import {
    captureWithCamera,
    pickFile,
    pickFromLibrary,
} from "../../src/platform/pick-media";
import { presence } from "../../src/platform/presence";
import { useRecorder } from "../../src/platform/recorder";
import { shareFile } from "../../src/platform/share-file";

jest.mock("expo-audio", () => ({
    RecordingPresets: {},
    requestRecordingPermissionsAsync: jest.fn(),
    setAudioModeAsync: jest.fn(),
    useAudioRecorder: jest.fn(),
}));
jest.mock("expo-crypto", () => require("node:crypto"));
jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-file-system", () => require("../support/native-files"));
jest.mock("expo-image-manipulator", () => ({
    ImageManipulator: { manipulate: jest.fn() },
    SaveFormat: { JPEG: "jpeg" },
}));
jest.mock("expo-image-picker", () => ({
    launchCameraAsync: jest.fn(),
    launchImageLibraryAsync: jest.fn(),
    requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-video", () => ({ createVideoPlayer: jest.fn() }));

let made = 0;

/** Leaves a file in the cache, as a native module does. */
async function cached(folder, text, extension = "") {
    new Directory(Paths.cache, folder).create({
        idempotent: true,
        intermediates: true,
    });
    const file = new File(Paths.cache, folder, `${(made += 1)}${extension}`);
    await file.write(Buffer.from(text));
    return file.uri;
}

/** An encoder of a 4000 by 3000 picture, whose files hold their own size. */
function encoder() {
    let shape = { height: 3000, width: 4000 };
    const context = {
        release: () => undefined,
        renderAsync: async () => ({
            ...shape,
            release: () => undefined,
            saveAsync: async () => ({
                ...shape,
                base64: "AAAA",
                uri: await cached(
                    "ImageManipulator",
                    `${shape.width}x${shape.height}`,
                ),
            }),
        }),
        resize(size) {
            shape = size;
            return context;
        },
    };
    return context;
}

const leftInCache = () =>
    Paths.cache.list().flatMap((folder) => new Directory(folder).list());

const textOf = async ({ source }) =>
    Buffer.from(await source.read(0, source.size)).toString();

async function picked(mimeType, more = {}) {
    const uri = await cached("ImagePicker", "original");
    launchImageLibraryAsync.mockResolvedValue({
        assets: [{ fileName: "IMG_1", mimeType, uri, ...more }],
    });
    const choice = await pickFromLibrary();
    const attachment = await choice.prepare();
    const text = await textOf(attachment);
    choice.discard();
    expect(leftInCache()).toEqual([]);
    return { ...attachment, text };
}

beforeEach(async () => {
    await files.clearPlaintext();
    ImageManipulator.manipulate.mockImplementation(encoder);
});
afterAll(removeAll);

test("sealed chunks are kept by folder, and what is missing is no error", async () => {
    expect(await files.listFolders()).toEqual([]);
    await files.writeChunk("a", 0, Uint8Array.of(9, 9));
    await files.writeChunk("a", 0, Uint8Array.of(1));
    await files.clearPlaintext();
    expect(await files.readChunk("a", 0)).toEqual(Uint8Array.of(1));
    expect(await files.readChunk("a", 1)).toBeUndefined();
    expect(await files.listFolders()).toEqual(["a"]);
    await files.removeFolder("a");
    await files.removeFolder("a");
    expect(await files.listFolders()).toEqual([]);
});

test("clearing takes opened files, and what the pickers and the recorder left", async () => {
    const file = await files.createPlaintext("plan.pdf", "");
    await file.append(Uint8Array.of(1));
    await file.append(Uint8Array.of(2));
    expect(await new File(await file.finish()).bytes()).toEqual(
        Uint8Array.of(1, 2),
    );
    for (const folder of [
        "Audio",
        "DocumentPicker",
        "ExpoAudio",
        "ImageManipulator",
        "ImagePicker",
    ])
        await cached(folder, "left");
    await files.clearPlaintext();
    await file.remove();
    expect(leftInCache()).toEqual([]);
});

test("a photo is drawn again as a smaller JPEG, and a GIF is left as it is", async () => {
    expect(await picked("image/heic")).toMatchObject({
        mime: "image/jpeg",
        text: "2560x1920",
        thumbnail: "AAAA",
        type: "photo",
    });
    expect(await picked("image/gif")).toMatchObject({
        mime: "image/gif",
        text: "original",
        type: "gif",
    });
});

test("a video gets a thumbnail, or goes as a file if the phone cannot read it", async () => {
    const player = {
        generateThumbnailsAsync: jest
            .fn()
            .mockResolvedValueOnce([{}])
            .mockRejectedValueOnce(new Error()),
        release: jest.fn(),
        replaceAsync: jest.fn(),
    };
    createVideoPlayer.mockReturnValue(player);
    expect(await picked("video/mp4", { duration: 14_000 })).toMatchObject({
        durationMs: 14_000,
        height: 3000,
        text: "original",
        thumbnail: "AAAA",
        type: "video",
    });
    expect(await picked("video/x-msvideo")).toMatchObject({
        name: "IMG_1",
        type: "file",
    });
    expect(player.release).toHaveBeenCalledTimes(2);
});

test("a refused camera is not opened, and backing out chooses nothing", async () => {
    requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
    getDocumentAsync.mockResolvedValue({ assets: null, canceled: true });
    expect(await captureWithCamera()).toBe("refused");
    expect(launchCameraAsync).not.toHaveBeenCalled();
    expect(await pickFile()).toBeUndefined();
});

test("every system screen holds the app lock off while it is up", async () => {
    const errands = [];
    const screen = async () => {
        errands.push(presence.getState().errands);
        return { assets: null, granted: true };
    };
    for (const opener of [
        getDocumentAsync,
        launchCameraAsync,
        launchImageLibraryAsync,
        requestCameraPermissionsAsync,
        shareAsync,
    ])
        opener.mockImplementation(screen);
    for (const open of [
        captureWithCamera,
        pickFile,
        pickFromLibrary,
        shareFile,
    ])
        await open();
    expect(errands).toEqual([1, 1, 1, 1, 1]);
});

describe("the recorder", () => {
    async function start(granted) {
        const native = {
            getStatus: () => ({ durationMillis: 14_000 }),
            async prepareToRecordAsync() {
                native.uri = await cached("Audio", "speech", ".m4a");
            },
            record: jest.fn(),
            stop: jest.fn(),
        };
        useAudioRecorder.mockReturnValue(native);
        requestRecordingPermissionsAsync.mockResolvedValue({ granted });
        const { result, unmount } = await renderHook(useRecorder);
        return {
            native,
            outcome: await result.current.start(),
            recorder: result.current,
            unmount,
        };
    }

    test("gives a voice note, and lets go of the microphone", async () => {
        const { recorder } = await start(true);
        const note = await (await recorder.stop()).prepare();
        expect(note).toMatchObject({
            durationMs: 14_000,
            mime: "audio/mp4",
            type: "voice",
        });
        expect(await textOf(note)).toBe("speech");
        expect(setAudioModeAsync.mock.lastCall[0].allowsRecording).toBe(false);
    });

    test("records nothing when it is refused", async () => {
        const { native, outcome } = await start(false);
        expect(outcome).toBe("refused");
        expect(native.record).not.toHaveBeenCalled();
    });

    test("deletes a recording whose screen has gone", async () => {
        const { native, unmount } = await start(true);
        native.stop.mockRejectedValue(new Error("Already released"));
        await unmount();
        await new Promise(setImmediate);
        expect(leftInCache()).toEqual([]);
    });
});
