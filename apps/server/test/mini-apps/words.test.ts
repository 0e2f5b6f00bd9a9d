import { mapValues } from "es-toolkit";
import { readdirSync, readFileSync } from "node:fs";
import { expect, test } from "vitest";

const WORDS = new URL("../../mini-apps/samples/words/", import.meta.url);
const APP_LOCALES = new URL(
    "../../../mobile/src/i18n/locales/",
    import.meta.url,
);

const placeholdersIn = (file) =>
    mapValues(JSON.parse(readFileSync(new URL(file, WORDS), "utf8")), (text) =>
        text.match(/%\{\w+\}/g),
    );

test.each(readdirSync(APP_LOCALES))(
    "the samples have every word in %s",
    (file) => {
        expect(placeholdersIn(file)).toEqual(placeholdersIn("en.json"));
    },
);
