import { pull } from "es-toolkit";

/*
 * A browser saves its history unsealed, so it learns nothing of the screens: the app holds two
 * blank entries with one address. It stands on the second, and a step back to the first is a press.
 */

const BEHIND = "behind";
const AHEAD = "ahead";

const takers: (() => void)[] = [];
let isReturning = false;

addEventListener("popstate", ({ state }) => {
    isReturning = false;
    if (state !== BEHIND) return;
    const onPress = takers.at(-1);
    if (!onPress) {
        history.back();
        return;
    }
    // Not a new entry: browsers skip those that a page adds in answer to Back.
    isReturning = true;
    history.forward();
    onPress();
});

export function takeBackButton(onPress: () => void): () => void {
    takers.push(onPress);
    if (history.state !== AHEAD && !isReturning) {
        history.replaceState(BEHIND, "");
        history.pushState(AHEAD, "");
    }
    return () => {
        pull(takers, [onPress]);
    };
}
