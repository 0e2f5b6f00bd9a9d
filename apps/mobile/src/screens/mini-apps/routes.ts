import { unlessHeld } from "../holds/unlessHeld";
import { DeveloperScreen } from "./developer/DeveloperScreen";
import { RegistrationScreen } from "./developer/RegistrationScreen";
import { GalleryScreen } from "./Gallery";
import { MiniAppScreen } from "./MiniAppScreen";
import { NearbyOffersScreen } from "./NearbyOffersScreen";

export const miniAppRoutes = {
    Developer: unlessHeld(DeveloperScreen),
    MiniApp: MiniAppScreen,
    MiniApps: GalleryScreen,
    NearbyOffers: NearbyOffersScreen,
    Registration: RegistrationScreen,
};
