import { deviceName } from "../../src/platform/device-name";

jest.mock("expo-device", () => ({
    deviceName: "Ann's phone",
    modelName: "Pixel 9",
}));

test("the server is told the model, not the owner's name for it", () => {
    expect(deviceName).toBe("Pixel 9");
});
