import { plainTextOf } from "@ems/client";
import { FlashList } from "@shopify/flash-list";
import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";

import type { ChannelScreenProps } from "./useChannel";

import {
    EmptyState,
    ListControls,
    LoadingState,
    RowGap,
    Screen,
    SearchField,
} from "../../components";
import { useT } from "../../i18n";
import { useStack } from "../../navigation/useStack";
import { space } from "../../theme";
import { excerpt } from "../chats/preview";
import { useMessageSearch } from "../chats/useMessageSearch";
import { PostLine } from "./feed/PostLine";

export function ChannelSearchScreen({
    route,
}: ChannelScreenProps): ReactElement {
    const t = useT();
    const stack = useStack();
    const { channelId } = route.params;
    const [query, setQuery] = useState("");
    const { hits, running } = useMessageSearch(query, channelId);
    const hint =
        query.trim() === "" ? "channels.search.start" : "chats.search.none";

    return (
        <Screen scroll={false} title={t("channels.search.title")}>
            <ListControls>
                <SearchField autoFocus onChangeText={setQuery} value={query} />
            </ListControls>
            {hits.length === 0 && !running ? (
                <EmptyState
                    body={t(`${hint}.body`)}
                    icon="search"
                    title={t(`${hint}.title`)}
                />
            ) : (
                <FlashList
                    contentContainerStyle={styles.list}
                    data={hits}
                    ItemSeparatorComponent={RowGap}
                    keyboardShouldPersistTaps="handled"
                    keyExtractor={({ id }) => id}
                    ListFooterComponent={running ? <LoadingState /> : null}
                    renderItem={({ item }) => (
                        <PostLine
                            message={item}
                            onPress={() => {
                                stack.popTo("Channel", {
                                    channelId,
                                    postId: item.id,
                                });
                            }}
                            text={excerpt(plainTextOf(item), query)}
                        />
                    )}
                />
            )}
        </Screen>
    );
}

const styles = StyleSheet.create({ list: { padding: space.gutter } });
