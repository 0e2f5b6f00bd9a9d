import { type ReactElement, useEffect, useRef } from "react";

import type { MiniAppFrameProps } from "./MiniAppFrame";

/**
 * Shows our server's frame page, which has no script and holds the mini-app in a frame of its own.
 * `allow-same-origin` leaves the mini-app its own origin, which is never the app's.
 */
export function MiniAppFrame({
    app,
    bridge,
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
