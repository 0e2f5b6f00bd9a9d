import { BackHandler } from "react-native";

/** Takes the system's back button until the returned function is called. The latest taker gets each press. */
export function takeBackButton(onPress: () => void): () => void {
    const listener = BackHandler.addEventListener("hardwareBackPress", () => {
        onPress();
        return true;
    });
    return () => {
        listener.remove();
    };
}
