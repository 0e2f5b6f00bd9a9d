import { type Channel, CHARTER_LIMITS } from "@ems/client";
import { isEqual, union, xor } from "es-toolkit";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import type { ChannelScreenProps } from "./useChannel";
import type { OpenChannel } from "./WithChannel";

import { useMessenger } from "../../app/hooks";
import {
    Button,
    OptionList,
    Screen,
    Section,
    useToast,
} from "../../components";
import { useT } from "../../i18n";
import { useAction } from "../../lib/useAction";
import { useDiscardGuard } from "../../lib/useDiscardGuard";
import { useExitAfterSave } from "../../lib/useExitAfterSave";
import { useStack } from "../../navigation/useStack";
import { space } from "../../theme";
import { Status } from "../charters/Status";
import { EmojiButton } from "../chats/emoji/EmojiButton";
import { EmojiSheet } from "../chats/emoji/EmojiSheet";
import { WithChannelSettings } from "./WithChannel";

const MODES = ["all", "some", "none"] as const;
const SUGGESTED = [
    "👍",
    "❤️",
    "🎉",
    "🙏",
    "🔥",
    "👏",
    "😂",
    "😮",
    "😢",
    "🤔",
    "👀",
    "💯",
    "✅",
    "👎",
];

export function ChannelReactionsScreen({
    route,
}: ChannelScreenProps): ReactElement {
    return (
        <WithChannelSettings {...route.params}>
            {(open) => <Reactions {...open} />}
        </WithChannelSettings>
    );
}

function modeOf(
    reactions: Channel["settings"]["reactions"],
): (typeof MODES)[number] {
    if (reactions === "all") return "all";
    return reactions.length > 0 ? "some" : "none";
}

function Reactions({ channel, charter }: OpenChannel): ReactElement {
    const t = useT();
    const stack = useStack();
    const { exit, isSaved } = useExitAfterSave();
    const toast = useToast();
    const { channels } = useMessenger();
    const saved = channel.settings.reactions;
    const [mode, setMode] = useState(modeOf(saved));
    const [chosen, setChosen] = useState(saved === "all" ? [] : saved);
    const [offered, setOffered] = useState(union(SUGGESTED, chosen));
    const [browsing, setBrowsing] = useState(false);
    const limit = CHARTER_LIMITS.allowedReactions;
    const reactions = { all: "all" as const, none: [], some: chosen }[mode];
    const changed = !isEqual(reactions, saved);
    const isComplete =
        mode !== "some" || (chosen.length > 0 && chosen.length <= limit);
    useDiscardGuard(changed && !isSaved);
    const save = useAction(async () => {
        await channels.setSettings(channel.id, { reactions });
        toast(t("common.saved"));
        exit(() => {
            stack.goBack();
        });
    });

    function add(emoji: string): void {
        setBrowsing(false);
        setOffered(union(offered, [emoji]));
        setChosen(union(chosen, [emoji]));
    }

    return (
        <Screen
            banner={<Status charter={charter} />}
            footer={
                <Button
                    busy={save.pending}
                    disabled={!changed || !isComplete}
                    label={t("common.save")}
                    onPress={save.run}
                />
            }
            title={t("channels.reactions.title")}
        >
            <OptionList
                label={t("channels.reactions.title")}
                onChange={setMode}
                options={MODES.map((value) => ({
                    help: t(`channels.reactions.${value}.help`),
                    label: t(`channels.reactions.${value}.label`),
                    value,
                }))}
                value={mode}
            />
            {mode === "some" && (
                <Section
                    label={t("channels.reactions.chosen", {
                        count: chosen.length,
                    })}
                    note={t("channels.reactions.limit", { limit })}
                >
                    <View style={styles.grid}>
                        {offered.map((emoji) => (
                            <EmojiButton
                                chosen={chosen.includes(emoji)}
                                emoji={emoji}
                                key={emoji}
                                label={emoji}
                                onPick={() => {
                                    setChosen(xor(chosen, [emoji]));
                                }}
                            />
                        ))}
                    </View>
                    <Button
                        compact
                        icon="add"
                        label={t("timeline.emoji.more")}
                        onPress={() => {
                            setBrowsing(true);
                        }}
                        variant="outline"
                    />
                </Section>
            )}
            {browsing && (
                <EmojiSheet
                    onClose={() => {
                        setBrowsing(false);
                    }}
                    onPick={add}
                />
            )}
        </Screen>
    );
}

const styles = StyleSheet.create({
    grid: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
});
