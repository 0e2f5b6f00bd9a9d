import { noop } from "es-toolkit";

/** A browser tells a page nothing of screenshots. */
export const onScreenshot: (listener: () => void) => () => void = () => noop;
