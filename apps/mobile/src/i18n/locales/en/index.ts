import common from "./common.json";
import errors from "./errors.json";
import invalid from "./invalid.json";
import units from "./units.json";

export const en = {
    common,
    errors,
    invalid,
    units,
};
