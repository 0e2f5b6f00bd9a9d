import { ImageManipulator } from "expo-image-manipulator";
import { launchImageLibraryAsync } from "expo-image-picker";

import { pickAvatar } from "../../src/platform/pick-avatar";

const mockDeleted = [];

jest.mock("expo-file-system", () => ({
    File: function (uri) {
        return { delete: () => mockDeleted.push(uri), exists: true };
    },
}));
jest.mock("expo-image-picker", () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock("expo-image-manipulator", () => ({
    ImageManipulator: { manipulate: jest.fn() },
    SaveFormat: { JPEG: "jpeg" },
}));

function pick(renderAsync) {
    const context = {
        crop: jest.fn(() => context),
        release: jest.fn(),
        renderAsync,
        resize: () => context,
    };
    mockDeleted.length = 0;
    launchImageLibraryAsync.mockResolvedValue({
        assets: [{ uri: "file:///picked.heic" }],
    });
    ImageManipulator.manipulate.mockReturnValue(context);
    return { context, picked: pickAvatar() };
}

test("the middle square is kept, and no copy stays on the phone", async () => {
    const { context, picked } = pick(async () => ({
        height: 300,
        release: jest.fn(),
        saveAsync: async () => ({ base64: "/9j/", uri: "file:///square.jpg" }),
        width: 401,
    }));

    expect((await picked).bytes).toEqual(Uint8Array.of(0xff, 0xd8, 0xff));
    expect(context.crop).toHaveBeenCalledWith({
        height: 300,
        originX: 50,
        originY: 0,
        width: 300,
    });
    expect(mockDeleted).toEqual(["file:///square.jpg", "file:///picked.heic"]);
});

test("an unreadable picture is named as such, and its copy is deleted", async () => {
    const { picked } = pick(() => Promise.reject(new Error("Cannot decode")));

    await expect(picked).rejects.toMatchObject({ code: "unsupported_image" });
    expect(mockDeleted).toEqual(["file:///picked.heic"]);
});

test("backing out picks nothing", async () => {
    launchImageLibraryAsync.mockResolvedValue({ assets: null, canceled: true });

    expect(await pickAvatar()).toBeUndefined();
});
