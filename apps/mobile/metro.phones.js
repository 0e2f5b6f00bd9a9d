const { createHash } = require("node:crypto");

const PHONES = ["android", "ios"];
/** All that Expo's Babel preset and Metro replace with the phone's name. */
const ASKS_WHICH_PHONE = /\bPlatform\b|EXPO_OS/;

/** Most files compile to the same code for iOS and Android, so an export of both compiles them once. */
exports.onceForBothPhones = function (transform) {
    const compiled = new Map();
    return async (config, projectRoot, filename, source, options) => {
        const { platform, ...alike } = options;
        const compile = () =>
            transform(config, projectRoot, filename, source, options);
        const isShared =
            PHONES.includes(platform) &&
            !options.dev &&
            options.type === "module" &&
            !ASKS_WHICH_PHONE.test(source);
        if (!isShared) return compile();

        const key = createHash("sha256")
            .update(JSON.stringify([filename, alike]))
            .update(source)
            .digest("hex");
        if (!compiled.has(key)) compiled.set(key, compile());
        return structuredClone(await compiled.get(key));
    };
};
