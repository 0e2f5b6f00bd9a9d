import type { Bridge, HostedApp } from "@ems/client";

import { attempt, noop } from "es-toolkit";
import { type ReactElement, useRef } from "react";
import { StyleSheet } from "react-native";
import { WebView } from "react-native-webview";

import { palette } from "../theme";

export interface MiniAppFrameProps {
    app: HostedApp;
    bridge: Bridge;
    /** The app is asking for a PIN over it. */
    isCovered: boolean;
    onFailure: () => void;
    onLoad: () => void;
}

/** Whatever is not listed, the web view hands to the system's browser. We refuse it instead. */
const EVERY_ORIGIN = ["*"];

/** A web view that keeps nothing, and stays at the mini-app's origin. */
export function MiniAppFrame({
    app,
    bridge,
    onFailure,
    onLoad,
}: MiniAppFrameProps): ReactElement {
    const view = useRef<WebView<object>>(null);
    const isOwn = (url: string): boolean => originOf(url) === app.origin;

    async function answer(url: string, message: string): Promise<void> {
        const reply = await bridge(originOf(url), message);
        if (reply === undefined) return;
        // The page may have changed while the user was deciding.
        view.current?.injectJavaScript(
            `if (location.origin === ${JSON.stringify(app.origin)}) postMessage(${JSON.stringify(reply)}, "*"); true;`,
        );
    }

    return (
        <WebView<object>
            incognito
            mediaCapturePermissionGrantType="deny"
            onContentProcessDidTerminate={onFailure}
            onError={onFailure}
            onLoad={onLoad}
            // Android does not ask before a form is posted elsewhere.
            onLoadStart={({ nativeEvent }) => {
                if (!isOwn(nativeEvent.url)) onFailure();
            }}
            onMessage={({ nativeEvent }) =>
                void answer(nativeEvent.url, nativeEvent.data)
            }
            onOpenWindow={noop}
            onRenderProcessGone={onFailure}
            onShouldStartLoadWithRequest={({ url }) => isOwn(url)}
            originWhitelist={EVERY_ORIGIN}
            ref={view}
            source={{ uri: app.url }}
            style={styles.view}
        />
    );
}

/** Android names a message's origin, or "null". iOS gives its frame's whole address. */
function originOf(url: string): string {
    if (url === "null") return url;
    const [, origin] = attempt(() => new URL(url).origin);
    return origin === "null" ? "" : (origin ?? "");
}

const styles = StyleSheet.create({ view: { backgroundColor: palette.page } });
