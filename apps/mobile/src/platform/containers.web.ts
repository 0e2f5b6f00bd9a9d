// A browser looks after gestures and the keyboard. The phones' libraries would do nothing here,
// and with Reanimated, which they bring, they would be a quarter of the page's code.
export { Fragment as KeyboardProvider } from "react";
export {
    View as GestureHandlerRootView,
    View as KeyboardAvoidingView,
    ScrollView as KeyboardAwareScrollView,
} from "react-native";
