import { FlashList } from "@shopify/flash-list";
import { type ReactElement, useCallback, useState } from "react";
import { Platform, StyleSheet, useWindowDimensions, View } from "react-native";

import { Loaded, SearchField, Sheet, Text } from "../../../components";
import { useLanguage, useT } from "../../../i18n";
import { useLoad } from "../../../lib/useLoad";
import { space } from "../../../theme";
import { loadCatalog, searchEmoji } from "./catalog";
import { EmojiButton } from "./EmojiButton";

interface Props {
    onClose: () => void;
    onPick: (emoji: string) => void;
}

const CELL = 48;
const MOST_COLUMNS = 9;

export function EmojiSheet({ onClose, onPick }: Props): ReactElement {
    const t = useT();
    return (
        <Sheet
            onClose={onClose}
            scroll={false}
            title={t("timeline.emoji.title")}
        >
            <EmojiGrid onPick={onPick} />
        </Sheet>
    );
}

function EmojiGrid({ onPick }: Pick<Props, "onPick">): ReactElement {
    const t = useT();
    const [query, setQuery] = useState("");
    const language = useLanguage();
    const catalog = useLoad(
        useCallback(() => loadCatalog(language), [language]),
    );
    const columns = Math.min(
        MOST_COLUMNS,
        Math.floor((useWindowDimensions().width - space.xxl) / CELL),
    );

    return (
        <View style={styles.picker}>
            <View style={styles.search}>
                <SearchField
                    autoFocus={Platform.OS === "web"}
                    label={t("timeline.emoji.search")}
                    onChangeText={setQuery}
                    value={query}
                />
            </View>
            <Loaded query={catalog}>
                {(all) => (
                    <FlashList
                        contentContainerStyle={styles.grid}
                        data={searchEmoji(all, query)}
                        key={query}
                        keyboardShouldPersistTaps="handled"
                        keyExtractor={({ emoji }) => emoji}
                        ListEmptyComponent={
                            <Text centered style={styles.none} tone="secondary">
                                {t("timeline.emoji.none")}
                            </Text>
                        }
                        numColumns={columns}
                        renderItem={({ item }) => (
                            <EmojiButton
                                emoji={item.emoji}
                                label={item.label}
                                onPick={onPick}
                            />
                        )}
                    />
                )}
            </Loaded>
        </View>
    );
}

const styles = StyleSheet.create({
    grid: { padding: space.sm },
    none: { padding: space.xl },
    picker: { flexShrink: 1, height: 380 },
    search: { paddingHorizontal: space.gutter },
});
