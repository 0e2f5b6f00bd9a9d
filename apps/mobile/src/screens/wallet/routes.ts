import { WalletPinScreen } from "./WalletPinScreen";

export const walletRoutes = { WalletPin: WalletPinScreen };
