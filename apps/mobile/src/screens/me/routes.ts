import { DeleteAccountScreen } from "../deletion/DeleteAccountScreen";
import { unlessHeld } from "../holds/unlessHeld";
import { ApproveDeviceScreen } from "./devices/ApproveDeviceScreen";
import { DevicesScreen } from "./devices/DevicesScreen";
import { RecoveryCodeScreen } from "./devices/RecoveryCodeScreen";
import { LanguageScreen } from "./LanguageScreen";
import { PrivacyScreen } from "./PrivacyScreen";
import { ProfileScreen } from "./ProfileScreen";

export const meRoutes = {
    ApproveDevice: ApproveDeviceScreen,
    DeleteAccount: unlessHeld(DeleteAccountScreen),
    Devices: DevicesScreen,
    Language: LanguageScreen,
    Privacy: PrivacyScreen,
    Profile: ProfileScreen,
    RecoveryCode: RecoveryCodeScreen,
};
