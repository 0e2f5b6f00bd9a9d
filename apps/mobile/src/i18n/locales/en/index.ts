import avatar from "./avatar.json";
import common from "./common.json";
import errors from "./errors.json";
import invalid from "./invalid.json";
import tabs from "./tabs.json";
import timeline from "./timeline.json";
import units from "./units.json";

export const en = {
    avatar,
    common,
    errors,
    invalid,
    tabs,
    timeline,
    units,
};
