const MISSING = [
    { property: "toSorted" },
    { object: "Map", property: "groupBy" },
    { object: "Object", property: "groupBy" },
    { object: "WebAssembly" },
    ...[
        "DisplayNames",
        "ListFormat",
        "PluralRules",
        "RelativeTimeFormat",
        "Segmenter",
    ].map((property) => ({ object: "Intl", property })),
];

/** Node and browsers have these, so no test would notice that a phone may not. */
export const hermes = {
    files: ["apps/mobile/src/**", "packages/{client,crypto,protocol}/src/**"],
    ignores: ["**/*.web.{ts,tsx}", "packages/client/src/node/**"],
    rules: {
        "no-restricted-properties": [
            "error",
            ...MISSING.map((name) => ({
                ...name,
                message: "Do not count on it in Hermes, the phones' engine.",
            })),
        ],
    },
};
