// What expo-secure-store and expo-local-authentication call on a phone, for a test to script.
const items = new Map();
const nameOf = (key, options) => `${options?.keychainService}/${key}`;

const keychain = {
    deleteValueWithKeyAsync: jest.fn(async (key, options) =>
        items.delete(nameOf(key, options)),
    ),
    getValueWithKeyAsync: jest.fn(
        async (key, options) => items.get(nameOf(key, options)) ?? null,
    ),
    setValueWithKeyAsync: jest.fn(async (value, key, options) =>
        items.set(nameOf(key, options), value),
    ),
    WHEN_PASSCODE_SET_THIS_DEVICE_ONLY: "when passcode set",
};

const hardware = {
    authenticateAsync: jest.fn(),
    getEnrolledLevelAsync: jest.fn(async () => 3),
    supportedAuthenticationTypesAsync: jest.fn(async () => [2]),
};

module.exports = { hardware, keychain };
