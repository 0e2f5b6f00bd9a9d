import { DeleteAccountScreen } from "../deletion/DeleteAccountScreen";
import { ApproveDeviceScreen } from "./devices/ApproveDeviceScreen";
import { DevicesScreen } from "./devices/DevicesScreen";
import { RecoveryCodeScreen } from "./devices/RecoveryCodeScreen";
import { LanguageScreen } from "./LanguageScreen";
import { PrivacyScreen } from "./PrivacyScreen";
import { ProfileScreen } from "./ProfileScreen";

export const meRoutes = {
    ApproveDevice: ApproveDeviceScreen,
    DeleteAccount: DeleteAccountScreen,
    Devices: DevicesScreen,
    Language: LanguageScreen,
    Privacy: PrivacyScreen,
    Profile: ProfileScreen,
    RecoveryCode: RecoveryCodeScreen,
};
