import { I18n } from "i18n-js";

import { type Language, LANGUAGES } from "./languages";
import en from "./locales/en.json";

/** The dotted path of a string, such as `common.save`. A set of plural forms is one string. */
export type StringKey = PathsIn<typeof en>;

/** `count` picks the plural form. Numbers are written as the locale writes them. */
export type Translate = (
    key: StringKey,
    values?: Record<string, number | string>,
) => string;

type PathsIn<Group> = {
    [Key in keyof Group & string]: Group[Key] extends
        string | { one: string; other: string }
        ? Key
        : `${Key}.${PathsIn<Group[Key]>}`;
}[keyof Group & string];

/** The string under `errors` for a failure's code. */
export function codeText(t: Translate, code: string | undefined): string {
    return t(`errors.${isKeyOf(en.errors, code) ? code : "unknown"}`);
}

export function createTranslate(
    language: Language,
    locale: string,
    strings: object,
): Translate {
    const { plural } = LANGUAGES[language];
    const i18n = new I18n({ [language]: strings }, { locale: language });
    const numbers = new Intl.NumberFormat(locale);
    i18n.pluralization.register(language, (_, count) => [
        plural(count),
        "other",
    ]);
    // In one pass, so that a name that looks like a placeholder stays as it was written.
    i18n.interpolate = (_, message, values) =>
        message.replace(i18n.placeholder, (_match, name: string) => {
            const value: unknown = values[name];
            return typeof value === "number"
                ? numbers.format(value)
                : String(value);
        });
    return (key, values) => i18n.t(key, values);
}

export function errorCode(error: unknown): string | undefined {
    return error instanceof Error &&
        "code" in error &&
        typeof error.code === "string"
        ? error.code
        : undefined;
}

/** What to tell the user about something thrown. */
export function errorText(t: Translate, error: unknown): string {
    return codeText(t, errorCode(error));
}

/** A field's error: a key under `invalid` from its schema, or an error code from the server. */
export function invalidText(t: Translate, message: string | undefined): string {
    if (isKeyOf(en.invalid, message)) return t(`invalid.${message}`);
    if (isKeyOf(en.errors, message)) return t(`errors.${message}`);
    return t("invalid.unknown");
}

function isKeyOf<Group extends object>(
    group: Group,
    key: string | undefined,
): key is keyof Group & string {
    return key !== undefined && Object.hasOwn(group, key);
}
