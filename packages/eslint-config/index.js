import prettier from "eslint-config-prettier/flat";
import perfectionist from "eslint-plugin-perfectionist";
import reactHooks from "eslint-plugin-react-hooks";
import tseslint from "typescript-eslint";

import { boundaries } from "./boundaries.js";
import { hermes } from "./hermes.js";

const UNTYPED_FILES = [
    "**/*.{js,mjs,cjs}",
    "**/test/**",
    "**/*.test.{ts,tsx}",
    "e2e/**",
];

export default tseslint.config(
    {
        ignores: [
            "**/dist/",
            "**/.expo/",
            "apps/mobile/{android,ios}/",
            "e2e/results/",
        ],
    },
    tseslint.configs.strictTypeChecked,
    perfectionist.configs["recommended-natural"],
    {
        languageOptions: { parserOptions: { projectService: true } },
        rules: {
            "@typescript-eslint/consistent-type-exports": "error",
            "@typescript-eslint/consistent-type-imports": "error",
            "@typescript-eslint/explicit-module-boundary-types": "error",
            "@typescript-eslint/no-unused-vars": [
                "error",
                { ignoreRestSiblings: true },
            ],
            "@typescript-eslint/restrict-template-expressions": [
                "error",
                { allowNumber: true },
            ],
            "@typescript-eslint/switch-exhaustiveness-check": [
                "error",
                { considerDefaultExhaustiveForUnions: true },
            ],
            eqeqeq: "error",
            "no-console": "error",
        },
    },
    {
        extends: [reactHooks.configs.flat.recommended],
        files: ["apps/mobile/**/*.{ts,tsx}"],
    },
    boundaries,
    hermes,
    {
        extends: [tseslint.configs.disableTypeChecked],
        files: UNTYPED_FILES,
        rules: { "@typescript-eslint/explicit-module-boundary-types": "off" },
    },
    {
        // Metro, Jest and Expo load these as CommonJS, and Jest's mock factories cannot import.
        files: ["apps/mobile/**/*.js", "apps/mobile/test/**"],
        rules: { "@typescript-eslint/no-require-imports": "off" },
    },
    prettier,
);
