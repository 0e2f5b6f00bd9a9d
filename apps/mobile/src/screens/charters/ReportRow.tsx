import {
    CHARTER_LIMITS,
    type ReportReason,
    reportReasonSchema,
} from "@ems/client";
import { type ReactElement, useState } from "react";

import type { Charter } from "./useCharter";

import { useMessenger } from "../../app/hooks";
import {
    Button,
    OptionList,
    SettingsRow,
    Sheet,
    TextField,
    useToast,
} from "../../components";
import { useT } from "../../i18n";
import { useAction } from "../../lib/useAction";

export function ReportRow({
    conversationId,
    kind,
}: {
    conversationId: string;
    kind: Charter["kind"];
}): ReactElement {
    const t = useT();
    const toast = useToast();
    const { channels } = useMessenger();
    const [isOpen, setIsOpen] = useState(false);
    const [reason, setReason] = useState<ReportReason>();
    const [note, setNote] = useState("");
    const send = useAction(async () => {
        if (!reason) return;
        await channels.report(conversationId, reason, note);
        setIsOpen(false);
        toast(t("channels.report.done"));
    });

    return (
        <>
            <SettingsRow
                icon="flag-outline"
                label={t(`${kind}s.report.label`)}
                onPress={() => {
                    setIsOpen(true);
                }}
            />
            {isOpen && (
                <Sheet
                    onClose={() => {
                        setIsOpen(false);
                    }}
                    title={t(`${kind}s.report.label`)}
                >
                    <OptionList
                        label={t("channels.report.why")}
                        onChange={setReason}
                        options={reportReasonSchema.options.map((value) => ({
                            label: t(`channels.report.reasons.${value}`),
                            value,
                        }))}
                        value={reason}
                    />
                    <TextField
                        help={t(`${kind}s.report.noteHelp`)}
                        label={t("channels.report.note")}
                        maxLength={CHARTER_LIMITS.reportLength}
                        onChangeText={setNote}
                        value={note}
                    />
                    <Button
                        busy={send.pending}
                        disabled={!reason}
                        label={t("channels.report.send")}
                        onPress={send.run}
                    />
                </Sheet>
            )}
        </>
    );
}
