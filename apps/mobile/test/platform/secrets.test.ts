import keychain from "../../node_modules/expo-secure-store/build/ExpoSecureStore";
import { secrets } from "../../src/platform/secrets";

jest.mock("../../node_modules/expo-secure-store/build/ExpoSecureStore", () => ({
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: "this device only",
    deleteValueWithKeyAsync: jest.fn(),
    getValueWithKeyAsync: jest.fn(),
    setValueWithKeyAsync: jest.fn(),
}));

test("a secret is stored for this device only", async () => {
    await secrets.set("data-key", "value");

    expect(keychain.setValueWithKeyAsync).toHaveBeenCalledWith(
        "value",
        "data-key",
        {
            keychainAccessible: "this device only",
        },
    );
});

test("an absent secret is null, and a failed read is never taken for one", async () => {
    keychain.getValueWithKeyAsync
        .mockResolvedValueOnce(null)
        .mockRejectedValueOnce(new Error("Keychain busy"));

    expect(await secrets.get("data-key")).toBeNull();
    await expect(secrets.get("data-key")).rejects.toThrow("Keychain busy");
});

test("deleting reaches the keychain", async () => {
    await secrets.delete("data-key");

    expect(keychain.deleteValueWithKeyAsync).toHaveBeenCalledWith(
        "data-key",
        expect.anything(),
    );
});
