import type { UseInfiniteQueryResult } from "@tanstack/react-query";
import type { ReactElement, ReactNode } from "react";

import { FlashList } from "@shopify/flash-list";
import { uniqBy } from "es-toolkit";
import { ScrollView, StyleSheet, View } from "react-native";

import { space } from "../theme";
import { RowGap } from "./ListRow";
import { SectionLabel } from "./Section";
import { ErrorState, Loaded, LoadingState } from "./States";

interface Props<Item> {
    empty: ReactElement;
    /** Stands over the rows, and scrolls away with them. */
    header?: ReactElement | undefined;
    idOf: (item: Item) => string;
    label?: string | undefined;
    /** Its `select` joins the pages into one list. */
    query: UseInfiniteQueryResult<Item[]>;
    renderItem: (item: Item) => ReactElement;
}

/** What stays put over a list, such as its search field. */
export function ListControls({
    children,
}: {
    children: ReactNode;
}): ReactElement {
    return <View style={styles.controls}>{children}</View>;
}

/** Rows from the server, which fetch their next page as the end comes near. */
export function PagedList<Item>({
    empty,
    header,
    idOf,
    label,
    query,
    renderItem,
}: Props<Item>): ReactElement {
    function loadMore(): void {
        if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
    }
    const footer = query.isFetchNextPageError ? (
        <ErrorState error={query.error} onRetry={loadMore} />
    ) : query.isFetchingNextPage ? (
        <LoadingState />
    ) : null;

    if (!query.data?.length)
        return (
            <ScrollView
                contentContainerStyle={styles.bare}
                keyboardShouldPersistTaps="handled"
            >
                {header && <View style={styles.list}>{header}</View>}
                <Loaded query={query}>{() => empty}</Loaded>
            </ScrollView>
        );
    return (
        <Loaded query={query}>
            {(items) => (
                <FlashList
                    contentContainerStyle={styles.list}
                    // A row can slip from one page to the next between two requests.
                    data={uniqBy(items, idOf)}
                    ItemSeparatorComponent={RowGap}
                    keyboardShouldPersistTaps="handled"
                    keyExtractor={idOf}
                    ListFooterComponent={footer}
                    ListHeaderComponent={
                        <>
                            {header && (
                                <View style={styles.header}>{header}</View>
                            )}
                            {label !== undefined && (
                                <View style={styles.label}>
                                    <SectionLabel label={label} />
                                </View>
                            )}
                        </>
                    }
                    maintainVisibleContentPosition={{ disabled: true }}
                    onEndReached={loadMore}
                    renderItem={({ item }) => renderItem(item)}
                />
            )}
        </Loaded>
    );
}

const styles = StyleSheet.create({
    bare: { flexGrow: 1 },
    controls: {
        gap: space.md,
        paddingHorizontal: space.gutter,
        paddingTop: space.md,
    },
    header: { paddingBottom: space.lg },
    label: { paddingBottom: space.sm },
    list: { padding: space.gutter },
});
