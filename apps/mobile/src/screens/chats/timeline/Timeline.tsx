import { FlashList, type FlashListRef } from "@shopify/flash-list";
import {
    type ReactElement,
    type ReactNode,
    type Ref,
    useEffect,
    useEffectEvent,
    useImperativeHandle,
    useMemo,
    useRef,
    useState,
} from "react";
import { Platform, StyleSheet, View } from "react-native";

import { Divider, IconButton } from "../../../components";
import { useFormat, useT } from "../../../i18n";
import { useIsWatched } from "../../../lib/useIsWatched";
import { palette, space } from "../../../theme";
import { type Entry, type Row, toRows } from "./rows";

export interface TimelineHandle {
    /** Scrolls to an item and lights it up. False if it is not among those loaded. */
    reveal: (id: string) => boolean;
    showLatest: () => void;
}

interface Props<Item> {
    /** Must keep its identity between renders. */
    describe: (item: Item) => Entry;
    /** The item to open at and light up. Otherwise it opens at the first unread, or at the end. */
    focusId?: string | undefined;
    /** Oldest first. To replace them with a distant stretch, change the timeline's `key`. */
    items: readonly Item[];
    /** Given while newer items exist than those loaded. */
    newer?: undefined | { load: () => void; skipToLatest: () => void };
    /** Given while older items exist than those loaded. */
    onLoadOlder?: (() => void) | undefined;
    /** The items on screen, told only while the app is in front and this screen is on top. */
    onSeen: (items: Item[]) => void;
    ref?: Ref<TimelineHandle> | undefined;
    renderItem: (item: Item, startsRun: boolean) => ReactNode;
    unread?: undefined | { firstId: string; label: string };
}

const HIGHLIGHT_MS = 2000;
const AWAY_FROM_END = 240;
const VIEWABILITY = { itemVisiblePercentThreshold: 1, minimumViewTime: 100 };

/** The scrolling history of a chat, a group or a channel. */
export function Timeline<Item>({
    describe,
    focusId,
    items,
    newer,
    onLoadOlder,
    onSeen,
    ref,
    renderItem,
    unread,
}: Props<Item>): ReactElement {
    const t = useT();
    const format = useFormat();
    const list = useRef<FlashListRef<Row<Item>>>(null);
    const firstUnreadId = unread?.firstId;
    const rows = useMemo(
        () => toRows(items, describe, firstUnreadId),
        [describe, firstUnreadId, items],
    );
    const [openAt] = useState(() =>
        rows.findIndex(({ id }) => id === (focusId ?? firstUnreadId)),
    );
    const [isAway, setIsAway] = useState(false);
    const [litId, setLitId] = useState(focusId);
    const [visibleIds, setVisibleIds] = useState<ReadonlySet<string>>(
        new Set(),
    );

    const isWatched = useIsWatched();
    const reportSeen = useEffectEvent(() => {
        const seen = rows.filter(({ id }) => visibleIds.has(id));
        if (seen.length > 0) onSeen(seen.map(({ item }) => item));
    });
    useEffect(() => {
        if (isWatched) reportSeen();
    }, [isWatched, rows, visibleIds]);

    useEffect(() => {
        const timer = setTimeout(setLitId, HIGHLIGHT_MS, undefined);
        return () => {
            clearTimeout(timer);
        };
    }, [litId]);

    function showLatest(): void {
        if (newer) newer.skipToLatest();
        else list.current?.scrollToEnd({ animated: false });
    }

    useImperativeHandle(ref, () => ({
        reveal(id) {
            const index = rows.findIndex((row) => row.id === id);
            if (index === -1) return false;
            setLitId(id);
            void list.current?.scrollToIndex({
                animated: false,
                index,
                viewPosition: 0.4,
            });
            return true;
        },
        showLatest,
    }));

    return (
        <View
            aria-label={t("timeline.label")}
            role="region"
            style={styles.timeline}
        >
            <FlashList
                contentContainerStyle={styles.content}
                data={rows}
                initialScrollIndex={openAt === -1 ? undefined : openAt}
                // On the web any scroll would count as a drag, and take the focus from the composer.
                keyboardDismissMode={Platform.OS === "web" ? "none" : "on-drag"}
                keyboardShouldPersistTaps="handled"
                keyExtractor={({ id }) => id}
                maintainVisibleContentPosition={{
                    animateAutoScrollToBottom: false,
                    // The end of a stretch from the past is not the end to stick to.
                    ...(!newer && { autoscrollToBottomThreshold: 0.15 }),
                    startRenderingFromBottom: true,
                }}
                onEndReached={newer?.load}
                onEndReachedThreshold={1}
                onScroll={({
                    nativeEvent: {
                        contentOffset,
                        contentSize,
                        layoutMeasurement,
                    },
                }) => {
                    setIsAway(
                        contentSize.height -
                            contentOffset.y -
                            layoutMeasurement.height >
                            AWAY_FROM_END,
                    );
                }}
                onStartReached={onLoadOlder}
                onStartReachedThreshold={1}
                onViewableItemsChanged={({ viewableItems }) => {
                    setVisibleIds(new Set(viewableItems.map(({ key }) => key)));
                }}
                ref={list}
                renderItem={({ item: row }) => (
                    <View>
                        {row.startsDay && (
                            <View style={styles.divider}>
                                <Divider label={format.day(row.at)} />
                            </View>
                        )}
                        {row.id === unread?.firstId && (
                            <View style={styles.divider}>
                                <Divider accent label={unread.label} />
                            </View>
                        )}
                        <View
                            key={row.id}
                            style={row.id === litId && styles.lit}
                        >
                            {renderItem(row.item, row.startsRun)}
                        </View>
                    </View>
                )}
                viewabilityConfig={VIEWABILITY}
            />
            {(isAway || newer) && (
                <View style={styles.jump}>
                    <IconButton
                        icon="chevron-down"
                        label={t("timeline.jumpToLatest")}
                        onPress={showLatest}
                        variant="outline"
                    />
                </View>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    content: { paddingBottom: space.md },
    divider: {
        paddingBottom: 2,
        paddingHorizontal: space.md,
        paddingTop: space.gutter,
    },
    jump: { bottom: space.sm, position: "absolute", right: 5 },
    lit: { backgroundColor: palette.accentTint },
    timeline: { flex: 1 },
});
