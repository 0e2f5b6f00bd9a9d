import { type ReactElement, useState } from "react";

import type { Charter } from "./useCharter";

import {
    IconButton,
    Section,
    SettingsRow,
    useConfirm,
    useToast,
} from "../../components";
import { useT } from "../../i18n";
import { useAction } from "../../lib/useAction";
import { useStack } from "../../navigation/useStack";
import { ReportRow } from "./ReportRow";
import { ShareSheet } from "./ShareLink";
import { useLeave } from "./useLeave";

interface Props {
    charter: Charter;
}

export function AdminLogRow({
    charter: { can, id },
}: {
    charter: Pick<Charter, "can" | "id">;
}): null | ReactElement {
    const t = useT();
    const stack = useStack();
    if (!can({ type: "readLog" })) return null;
    return (
        <SettingsRow
            icon="list-outline"
            label={t("charters.log.title")}
            onPress={() => {
                stack.navigate("AdminLog", { conversationId: id });
            }}
        />
    );
}

export function EditButton({
    charter: { can, id, kind },
}: Props): null | ReactElement {
    const t = useT();
    const stack = useStack();
    if (!can({ type: "changeSettings" })) return null;
    return (
        <IconButton
            icon="create-outline"
            label={t(`${kind}s.edit`)}
            onPress={() => {
                stack.navigate("EditConversation", { conversationId: id });
            }}
        />
    );
}

export function Exits({ charter }: Props): ReactElement {
    const t = useT();
    const stack = useStack();
    const toast = useToast();
    const confirm = useConfirm();
    const {
        actions,
        can,
        id,
        kind,
        profile: { name },
        shareUrl,
        standing,
    } = charter;
    const leave = useLeave(charter);
    const canLeave = can({ type: "leave" });
    const erase = useAction(async () => {
        const sure = await confirm({
            action: t("common.delete"),
            body: t(`${kind}s.delete.body`),
            danger: true,
            title: t("channels.delete.title", { name }),
        });
        if (!sure) return;
        await actions.delete(id);
        toast(t("channels.delete.done", { name }));
        stack.popToTop();
    });
    return (
        <Section note={canLeave ? undefined : t("channels.leave.owner")}>
            {shareUrl !== undefined && standing === "member" && canLeave && (
                <ReportRow conversationId={id} kind={kind} />
            )}
            {canLeave && (
                <SettingsRow
                    danger
                    disabled={leave.pending}
                    icon="exit-outline"
                    label={leave.label}
                    onPress={leave.run}
                />
            )}
            {can({ type: "deleteConversation" }) && (
                <SettingsRow
                    danger
                    disabled={erase.pending}
                    icon="trash-outline"
                    label={t(`${kind}s.delete.label`)}
                    onPress={erase.run}
                />
            )}
        </Section>
    );
}

export function ShareRow({
    charter: { kind, shareUrl },
}: Props): null | ReactElement {
    const t = useT();
    const [sharing, setSharing] = useState(false);
    if (shareUrl === undefined) return null;
    return (
        <>
            <SettingsRow
                help={t("channels.share.help")}
                icon="qr-code-outline"
                label={t(`${kind}s.share.label`)}
                onPress={() => {
                    setSharing(true);
                }}
            />
            {sharing && (
                <ShareSheet
                    kind={kind}
                    onClose={() => {
                        setSharing(false);
                    }}
                    url={shareUrl}
                />
            )}
        </>
    );
}
