export {
    getT,
    restoreLanguage,
    setLanguage,
    useFormat,
    useLanguage,
    useT,
} from "./current";
export { type Format, startOfDay } from "./format";
export { type Language, LANGUAGES } from "./languages";
export {
    codeText,
    errorCode,
    errorText,
    invalidText,
    type StringKey,
    type Translate,
} from "./translate";
