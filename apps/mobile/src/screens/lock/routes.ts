import { AppLockScreen } from "./AppLockScreen";
import { ChoosePasscodeScreen } from "./ChoosePasscodeScreen";

export const lockRoutes = {
    AppLock: AppLockScreen,
    ChoosePasscode: ChoosePasscodeScreen,
};
