import { type ReactElement, useEffect, useEffectEvent, useRef } from "react";

import type { MiniAppFrameProps } from "./MiniAppFrame";

const FOCUS_CHECK_MS = 50;

/**
 * Shows our server's frame page, which has no script and holds the mini-app in a frame of its own.
 * `allow-same-origin` leaves the mini-app its own origin, which is never the app's.
 */
export function MiniAppFrame({
    app,
    bridge,
    isCovered,
    onFailure,
    onLoad,
}: MiniAppFrameProps): ReactElement {
    const frame = useRef<HTMLIFrameElement>(null);

    useEffect(() => {
        async function answer(event: MessageEvent<unknown>): Promise<void> {
            const page = frame.current?.contentWindow?.[0];
            if (!page || event.source !== page) return;
            const reply = await bridge(event.origin, event.data);
            // A sample's origin has no name to send to.
            if (reply) page.postMessage(reply, app.isSample ? "*" : app.origin);
        }
        const listener = (event: MessageEvent): void => void answer(event);
        window.addEventListener("message", listener);
        return () => {
            window.removeEventListener("message", listener);
        };
    }, [app, bridge]);

    // Even hidden and inert, a frame can take the focus, and with it the keys of a PIN. One that does is ended.
    const fail = useEffectEvent(onFailure);
    useEffect(() => {
        if (!isCovered) return undefined;
        const check = (): void => {
            if (document.activeElement === frame.current) fail();
        };
        frame.current?.blur();
        window.focus();
        window.addEventListener("blur", check);
        // No event tells of it while the user is in another window.
        const timer = setInterval(check, FOCUS_CHECK_MS);
        return () => {
            window.removeEventListener("blur", check);
            clearInterval(timer);
        };
    }, [isCovered]);

    return (
        <iframe
            onLoad={onLoad}
            ref={frame}
            sandbox="allow-scripts allow-forms allow-same-origin"
            src={app.frameUrl}
            style={{ border: 0, flex: 1, width: "100%" }}
            title={app.name}
        />
    );
}
