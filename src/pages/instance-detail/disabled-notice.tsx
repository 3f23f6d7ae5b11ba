import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { Button } from "~/primitives/button";
import { Notice } from "~/primitives/notice";
import { setInstanceEnabled } from "~/queries/instances/instance-changes";
import { useRuntime } from "~/runtime/app-runtime";

/** A link or a cloud push can open the detail of a disabled instance. */
export function DisabledNotice({ instanceId }: { instanceId: string }) {
	const { t } = useTranslation();
	const runtime = useRuntime();
	const { mutate: enableInstance } = useMutation({
		mutationFn: async () => setInstanceEnabled(runtime, instanceId, true),
	});
	return (
		<Notice tone="neutral" message={t("instanceDetail.disabled.message")}>
			<Button
				label={t("instanceDetail.disabled.action")}
				isCompact
				onPress={() => enableInstance()}
			/>
		</Notice>
	);
}
