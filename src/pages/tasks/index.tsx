import { useTranslation } from "react-i18next";
import { EmptyState } from "~/components/empty-state";
import { SERVICE_STYLES } from "~/components/instances/service-icon";
import { hasLoadFailed, LoadFailure } from "~/components/load-failure";
import { LoadNotices } from "~/components/load-notices";
import { NotFoundScreen } from "~/components/not-found-screen";
import { Screen } from "~/components/screen/screen";
import { ScreenScroll } from "~/components/screen/screen-scroll";
import { UnconfirmedBadge } from "~/components/unconfirmed-badge";
import { useNow } from "~/hooks/use-now";
import { useUpkeepInstance } from "~/hooks/use-upkeep-instance";
import { useWriteDisabledReason } from "~/hooks/use-write-disabled-reason";
import { t as translate } from "~/i18n";
import { formatAge, formatDuration, joinLabels } from "~/i18n/format";
import { MINUTE_MS } from "~/models/duration";
import type { Instance } from "~/models/instances/instance";
import type { ScheduledTask } from "~/models/instances/upkeep";
import { Button } from "~/primitives/button";
import { ClockIcon } from "~/primitives/icons";
import { Row } from "~/primitives/row";
import { RowGroup } from "~/primitives/row-group";
import { RowSkeleton } from "~/primitives/row-skeleton";
import { ConfirmSheet } from "~/primitives/sheet/confirm-sheet";
import { useSheet } from "~/primitives/sheet/sheet-state";
import { repeatSkeleton } from "~/primitives/skeleton";
import { getTasksQuery } from "~/queries/instances/upkeep";
import { getTaskItemKey, runTaskWrite } from "~/queries/instances/upkeep-writes";
import { createQueryKey } from "~/queries/query-keys";
import { useInstanceQueries } from "~/queries/use-instance-queries";
import { usePendingInputs, useWrite } from "~/queries/use-write";

const TASK_POLL_INTERVAL_MS = 30_000;
const SKELETON_ROW_COUNT = 8;

function describeNextRun({ intervalMinutes, nextRunAt }: ScheduledTask, now: number): string {
	if (intervalMinutes === 0 || nextRunAt === null) return translate("upkeep.tasks.off");
	const remainingMs = Date.parse(nextRunAt) - now;
	if (remainingMs < MINUTE_MS) return translate("upkeep.tasks.due");
	return translate("upkeep.tasks.next", { duration: formatDuration(remainingMs / 1000) });
}

function TaskRow({ instance, task }: { instance: Instance; task: ScheduledTask }) {
	const { t } = useTranslation();
	const now = useNow();
	const { openSheet } = useSheet();
	const { id: instanceId } = instance;
	const { name, commandName, lastRunAt, sideEffect } = task;
	const disabledReason = useWriteDisabledReason(instanceId);
	const { send } = useWrite(runTaskWrite);
	const isRunning = usePendingInputs(runTaskWrite).some(
		(input) => input.instanceId === instanceId && input.task.commandName === commandName,
	);

	function startTask(): void {
		const runTask = () => void send({ instanceId, task });
		if (sideEffect === null) {
			runTask();
			return;
		}
		openSheet(
			<ConfirmSheet
				title={t("upkeep.tasks.confirm", { name })}
				message={t(`upkeep.tasks.sideEffect.${sideEffect}`, { name: instance.name })}
				confirmLabel={t("upkeep.tasks.run")}
				isDestructive={sideEffect !== "installs_update"}
				onConfirm={runTask}
			/>,
		);
	}

	return (
		<Row
			title={name}
			subtitle={joinLabels(
				lastRunAt && t("upkeep.tasks.last", { age: formatAge(Date.parse(lastRunAt), now) }),
				describeNextRun(task, now),
			)}
			action={
				<>
					<UnconfirmedBadge
						queryKey={createQueryKey(instanceId, "tasks")}
						itemKey={getTaskItemKey(instanceId, commandName)}
					/>
					<Button
						label={t("upkeep.tasks.run")}
						aria-label={t("upkeep.tasks.runLabel", { name })}
						variant="secondary"
						isCompact
						isBusy={isRunning}
						disabled={disabledReason !== null}
						onPress={startTask}
					/>
				</>
			}
		/>
	);
}

function TasksScreen({ instance }: { instance: Instance }) {
	const { t } = useTranslation();
	const {
		data: [tasks],
		states,
		refetch,
	} = useInstanceQueries([instance], getTasksQuery, { refetchInterval: TASK_POLL_INTERVAL_MS });
	return (
		<Screen
			title={t("upkeep.tasks.title")}
			tint={SERVICE_STYLES[instance.type].color}
			onRefresh={refetch}
		>
			{hasLoadFailed(states) ? (
				<LoadFailure states={states} />
			) : (
				<ScreenScroll isNarrow>
					<LoadNotices states={states} />
					{!tasks && (
						<RowGroup title={instance.name}>
							{repeatSkeleton(SKELETON_ROW_COUNT, <RowSkeleton iconSize={null} />)}
						</RowGroup>
					)}
					{tasks?.length === 0 && (
						<EmptyState states={states} icon={ClockIcon} title={t("upkeep.tasks.empty")} />
					)}
					{tasks && tasks.length > 0 && (
						<RowGroup title={instance.name}>
							{tasks.map((task) => (
								<TaskRow key={task.commandName} instance={instance} task={task} />
							))}
						</RowGroup>
					)}
				</ScreenScroll>
			)}
		</Screen>
	);
}

export function TasksPage() {
	const instance = useUpkeepInstance();
	return instance ? <TasksScreen instance={instance} /> : <NotFoundScreen />;
}
