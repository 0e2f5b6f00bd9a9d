import { cleanText, type SentContent } from "@ems/client";
import { type ComponentProps, type ReactElement, useState } from "react";
import { Platform, StyleSheet, View } from "react-native";

import { ActionSheet, IconButton } from "../../components";
import { useT } from "../../i18n";
import { useAction } from "../../lib/useAction";
import { useStack } from "../../navigation/useStack";
import {
    captureWithCamera,
    pickFile,
    pickFromLibrary,
    pickGif,
} from "../../platform/pick-media";
import { useRecorder } from "../../platform/recorder";
import { Composer } from "../chats/timeline";
import { DraftStrip, SealingStrip } from "./DraftStrip";
import { type Permission, PermissionSheet } from "./PermissionSheet";
import { RecordingBar } from "./RecordingBar";
import { StickerSheet } from "./stickers/StickerSheet";
import { useAttaching } from "./useAttaching";

interface Props extends Omit<
    ComponentProps<typeof Composer>,
    "hasAttachment" | "idleAction" | "leading" | "onSend"
> {
    conversationId: string;
    /** A sticker leaves the typed text where it is. Anything else takes it along. */
    onSend: (content: SentContent) => Promise<unknown>;
}

const SOURCES = [
    { icon: "images-outline", name: "library", pick: pickFromLibrary },
    { icon: "camera-outline", name: "camera", pick: captureWithCamera },
    { icon: "document-outline", name: "file", pick: pickFile },
    { icon: "film-outline", name: "gif", pick: pickGif },
] as const;

/** The whole composer: text, photos, videos, files, voice notes, stickers and GIFs. */
export function MediaComposer({
    above,
    conversationId,
    onSend,
    ...composer
}: Props): ReactElement {
    const t = useT();
    const stack = useStack();
    const recorder = useRecorder();
    const { attach, draft, fraction, remove, spend } =
        useAttaching(conversationId);
    const [sheet, setSheet] = useState<"attach" | "stickers" | Permission>();
    const [isRecording, setRecording] = useState(false);
    const hasAttachment = draft !== undefined || fraction !== undefined;
    const closeSheet = () => {
        setSheet(undefined);
    };

    function send(typed: string): Promise<unknown> {
        const text = cleanText(typed);
        return spend(async (attachment) => {
            if (attachment)
                await onSend({ attachment, kind: "attachment", text });
            else if (text) await onSend({ kind: "text", text });
        });
    }

    const choose = useAction(async (pick: (typeof SOURCES)[number]["pick"]) => {
        const choice = await pick();
        if (choice === "refused") setSheet("camera");
        else if (choice) await attach(choice);
    });
    const detach = useAction(remove);
    const sendSticker = useAction((sticker: string) =>
        onSend({ kind: "sticker", sticker }),
    );
    const record = useAction(async () => {
        if ((await recorder.start()) === "refused") setSheet("microphone");
        else setRecording(true);
    });
    const finish = useAction(async (then: "discard" | "keep" | "send") => {
        setRecording(false);
        const choice = await recorder.stop();
        if (then === "discard") choice.discard();
        else if ((await attach(choice)) && then === "send") await send("");
    });

    return (
        <>
            {isRecording && (
                <RecordingBar
                    elapsedMs={recorder.elapsedMs}
                    onDiscard={() => {
                        finish.run("discard");
                    }}
                    onSend={() => {
                        finish.run("send");
                    }}
                    onStop={() => {
                        finish.run("keep");
                    }}
                />
            )}
            <View style={isRecording && styles.hidden}>
                <Composer
                    {...composer}
                    above={
                        <>
                            {above}
                            {fraction === undefined ? (
                                draft && (
                                    <DraftStrip
                                        draft={draft}
                                        key={draft.blobId}
                                        onRemove={detach.run}
                                    />
                                )
                            ) : (
                                <SealingStrip
                                    fraction={fraction}
                                    onRemove={detach.run}
                                />
                            )}
                        </>
                    }
                    hasAttachment={hasAttachment}
                    idleAction={
                        <IconButton
                            disabled={record.pending || finish.pending}
                            icon="mic-outline"
                            label={t("media.record.start")}
                            onPress={record.run}
                            variant="outline"
                        />
                    }
                    label={hasAttachment ? t("media.caption") : composer.label}
                    leading={
                        <IconButton
                            icon="add"
                            label={t("media.attach")}
                            onPress={() => {
                                setSheet("attach");
                            }}
                            variant="outline"
                        />
                    }
                    onSend={send}
                />
            </View>
            {sheet === "attach" && (
                <ActionSheet
                    actions={[
                        ...SOURCES.map(
                            ({ icon, name, pick }) =>
                                // A phone's browser offers its camera with the library.
                                (name !== "camera" ||
                                    Platform.OS !== "web") && {
                                    icon,
                                    label: t(`media.choose.${name}`),
                                    onPress() {
                                        choose.run(pick);
                                    },
                                },
                        ),
                        {
                            icon: "paw-outline",
                            label: t("media.sticker.one"),
                            onPress() {
                                setSheet("stickers");
                            },
                        },
                        {
                            icon: "apps-outline",
                            label: t("miniApps.title"),
                            onPress() {
                                stack.navigate("MiniApps");
                            },
                        },
                    ]}
                    onClose={closeSheet}
                    title={t("media.attach")}
                />
            )}
            {sheet === "stickers" && (
                <StickerSheet onClose={closeSheet} onPick={sendSticker.run} />
            )}
            {(sheet === "camera" || sheet === "microphone") && (
                <PermissionSheet onClose={closeSheet} refused={sheet} />
            )}
        </>
    );
}

const styles = StyleSheet.create({ hidden: { display: "none" } });
