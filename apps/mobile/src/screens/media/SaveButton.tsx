import type { Attachment } from "@ems/client";
import type { ReactElement } from "react";

import { IconButton } from "../../components";
import { useT } from "../../i18n";
import { useSave } from "./useSave";

export function SaveButton({
    attachment,
}: {
    attachment: Attachment;
}): ReactElement {
    const t = useT();
    const save = useSave(attachment);
    return (
        <IconButton
            disabled={save.pending}
            icon="download-outline"
            label={t("media.save")}
            onPress={save.run}
        />
    );
}
