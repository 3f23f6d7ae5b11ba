import { useMutation, useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { useWriteDisabledReason } from "~/hooks/use-write-disabled-reason";
import type { Instance } from "~/models/instances/instance";
import { RefreshIcon, SearchIcon } from "~/primitives/icons";
import { Row } from "~/primitives/row";
import { RowGroup } from "~/primitives/row-group";
import { ConfirmSheet } from "~/primitives/sheet/confirm-sheet";
import { useSheet } from "~/primitives/sheet/sheet-state";
import { Spinner } from "~/primitives/spinner";
import { showToast } from "~/primitives/toast";
import {
	getManagerCommandsQuery,
	type ManagerCommand,
	runManagerCommand,
} from "~/queries/instances/manager-commands";
import { useRuntime } from "~/runtime/app-runtime";

const COMMAND_ICONS = { syncRss: RefreshIcon, searchAllMissing: SearchIcon };

export function CommandSection({ instance: { id, name } }: { instance: Instance }) {
	const { t } = useTranslation();
	const runtime = useRuntime();
	const { openSheet } = useSheet();
	const disabledReason = useWriteDisabledReason(id);
	const commands = useQuery(getManagerCommandsQuery(runtime, id)).data ?? [];
	const execution = useMutation({
		mutationFn: (command: ManagerCommand) => runManagerCommand(runtime, id, command),
		onSuccess: (_result, command) =>
			showToast({ title: t(`instanceDetail.command.${command}.started`, { name }) }),
	});

	function startCommand(command: ManagerCommand): void {
		if (command === "syncRss") {
			execution.mutate(command);
			return;
		}
		openSheet(
			<ConfirmSheet
				title={t("instanceDetail.confirmSearch.title")}
				message={t("instanceDetail.confirmSearch.message", { name })}
				confirmLabel={t(`instanceDetail.command.${command}.title`)}
				isDestructive={false}
				onConfirm={() => execution.mutate(command)}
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
					trailing={execution.isPending && execution.variables === command ? <Spinner /> : null}
					disabled={disabledReason !== null || execution.isPending}
					onPress={() => startCommand(command)}
				/>
			))}
		</RowGroup>
	);
}
