const NODE_BUILT_INS = {
    group: ["node:*"],
    message: "This code also runs on phones and in browsers.",
};

const OWN_TRANSPORT_OR_CRYPTO = {
    group: ["axios", "ws", "@noble/*", "@ems/client/node"],
    message: "Networking and cryptography belong to @ems/client.",
};

const INTO_ANOTHER_PACKAGE = {
    message: "Import another package by its name.",
    regex: String.raw`^\.\./(.*/)?(apps|packages|src)/`,
};

function mayImport(files, allowed, ...alsoBanned) {
    const otherPackages = {
        group: ["@ems/*", ...allowed.map((name) => `!@ems/${name}`)],
        message: `Imports run one way. Allowed here: ${allowed.join(", ") || "none"}.`,
    };
    const patterns = [otherPackages, INTO_ANOTHER_PACKAGE, ...alsoBanned];
    return {
        files: [files],
        rules: { "no-restricted-imports": ["error", { patterns }] },
    };
}

/** mobile and bot → client → protocol → crypto, and server → protocol. */
export const boundaries = [
    mayImport("packages/crypto/src/**", [], NODE_BUILT_INS),
    mayImport("packages/protocol/src/**", ["crypto"], NODE_BUILT_INS),
    mayImport("packages/client/src/**", ["protocol", "crypto"], NODE_BUILT_INS),
    mayImport("packages/client/src/node/**", ["protocol", "crypto"]),
    mayImport("apps/bot/src/**", ["client"]),
    mayImport("apps/server/src/**", ["protocol"]),
    mayImport(
        "apps/mobile/src/**",
        ["client"],
        NODE_BUILT_INS,
        OWN_TRANSPORT_OR_CRYPTO,
    ),
    {
        files: ["apps/mobile/src/**"],
        // The adapters there are what hands these to the client.
        ignores: ["apps/mobile/src/platform/**"],
        rules: {
            "no-restricted-globals": [
                "error",
                ...["crypto", "fetch", "WebSocket", "XMLHttpRequest"].map(
                    (name) => ({
                        message: OWN_TRANSPORT_OR_CRYPTO.message,
                        name,
                    }),
                ),
            ],
        },
    },
];
