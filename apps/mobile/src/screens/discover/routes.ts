import { ScanScreen } from "./ScanScreen";

export const discoverRoutes = { Scan: ScanScreen };
