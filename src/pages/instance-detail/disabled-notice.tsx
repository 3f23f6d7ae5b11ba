import { useTranslation } from "react-i18next";
import { useWriteDisabledReason } from "~/hooks/use-write-disabled-reason";
import { Button } from "~/primitives/button";
import { Notice } from "~/primitives/notice";
import { setInstanceEnabledWrite } from "~/queries/instances/instance-writes";
import { useWrite } from "~/queries/use-write";

/** A link or a cloud push can open the detail of a disabled instance. */
export function DisabledNotice({ instanceId }: { instanceId: string }) {
	const { t } = useTranslation();
	const { send } = useWrite(setInstanceEnabledWrite);
	const disabledReason = useWriteDisabledReason();
	return (
		<Notice tone="neutral" message={disabledReason ?? t("instanceDetail.disabled.message")}>
			<Button
				label={t("instanceDetail.disabled.action")}
				isCompact
				disabled={disabledReason !== null}
				onPress={() => send({ id: instanceId, enabled: true })}
			/>
		</Notice>
	);
}
