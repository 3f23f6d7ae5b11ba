import { useTranslation } from "react-i18next";
import { useWriteDisabledReason } from "~/hooks/use-write-disabled-reason";
import type { Instance } from "~/models/instances/instance";
import { RefreshIcon, SearchIcon } from "~/primitives/icons";
import { Row } from "~/primitives/row";
import { RowGroup } from "~/primitives/row-group";
import { ConfirmSheet } from "~/primitives/sheet/confirm-sheet";
import { useSheet } from "~/primitives/sheet/sheet-state";
import { Spinner } from "~/primitives/spinner";
import {
	type ManagerCommand,
	startManagerCommandWrite,
} from "~/queries/instances/manager-command-writes";
import { useManagerCapabilities } from "~/queries/library/capabilities";
import { useWrite } from "~/queries/use-write";

const COMMAND_ICONS = { syncRss: RefreshIcon, searchAllMissing: SearchIcon };

export function CommandSection({ instance: { id, name } }: { instance: Instance }) {
	const { t } = useTranslation();
	const { openSheet } = useSheet();
	const disabledReason = useWriteDisabledReason(id);
	const capabilities = useManagerCapabilities(id);
	const commands: ManagerCommand[] = [];
	if (capabilities?.canSyncRss) commands.push("syncRss");
	if (capabilities?.canSearchAllMissing) commands.push("searchAllMissing");
	const execution = useWrite(startManagerCommandWrite);

	function startCommand(command: ManagerCommand): void {
		if (command === "syncRss") {
			execution.send({ instance: { id, name }, command });
			return;
		}
		openSheet(
			<ConfirmSheet
				title={t("instanceDetail.confirmSearch.title")}
				message={t("instanceDetail.confirmSearch.message", { name })}
				confirmLabel={t(`instanceDetail.command.${command}.title`)}
				isDestructive={false}
				onConfirm={() => execution.send({ instance: { id, name }, command })}
			/>,
		);
	}

	if (commands.length === 0) return null;
	return (
		<RowGroup title={t("instanceDetail.commands")} footnote={disabledReason}>
			{commands.map((command) => (
				<Row
					key={command}
					icon={COMMAND_ICONS[command]}
					title={t(`instanceDetail.command.${command}.title`)}
					subtitle={t(`instanceDetail.command.${command}.description`)}
					trailing={
						execution.isPending && execution.input?.command === command ? <Spinner /> : null
					}
					disabled={disabledReason !== null || execution.isPending}
					onPress={() => startCommand(command)}
				/>
			))}
		</RowGroup>
	);
}
