import { useWindowDimensions } from "react-native";

const TALL_ENOUGH = 700;

/** Whether the window is as low as a small phone's, where a keypad or a form needs all the room. */
export function useIsShort(): boolean {
    return useWindowDimensions().height < TALL_ENOUGH;
}
