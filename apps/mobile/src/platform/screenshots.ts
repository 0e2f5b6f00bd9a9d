import { addScreenshotListener } from "expo-screen-capture";

/** iOS reports screenshots, and so does Android from 14. Returns how to stop listening. */
export function onScreenshot(listener: () => void): () => void {
    const subscription = addScreenshotListener(listener);
    return () => {
        subscription.remove();
    };
}
