import type { Channel, ChannelWatch, Message } from "@ems/client";

import { useEffect, useRef } from "react";

import { useMessenger } from "../../../app/hooks";
import { useIsWatched } from "../../../lib/useIsWatched";

/** Keeps totals live while the feed can be seen. Tell the function it returns which posts are on screen. */
export function useViews({
    id,
    standing,
}: Channel): (posts: Message[]) => void {
    const { channels } = useMessenger();
    const isLive = useIsWatched() && standing === "member";
    const watch = useRef<ChannelWatch>(undefined);
    const shownIds = useRef<string[]>([]);

    useEffect(() => {
        if (!isLive) return;
        const opened = channels.watch(id);
        opened.show(shownIds.current);
        watch.current = opened;
        return () => {
            watch.current = undefined;
            opened.close();
        };
    }, [channels, id, isLive]);

    return (posts) => {
        shownIds.current = posts.map((post) => post.id);
        watch.current?.show(shownIds.current);
    };
}
