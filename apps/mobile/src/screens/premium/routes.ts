import { PremiumScreen } from "./PremiumScreen";

export const premiumRoutes = { Premium: PremiumScreen };
