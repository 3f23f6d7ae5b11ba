import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { useWriteDisabledReasonGetter } from "~/hooks/use-write-disabled-reason";
import { hasChange, NO_CHANGE, planPauseAll, selectResumable } from "~/models/queue/pause-all";
import type { PauseAction } from "~/models/queue/queue-row";
import { playConfirmHaptic } from "~/primitives/haptics";
import { IconButton } from "~/primitives/icon-button";
import { PauseIcon, ResumeIcon } from "~/primitives/icons";
import { setAllPausedWrite } from "~/queries/queue/pause-writes";
import type { Queue } from "~/queries/queue/use-queue";
import { useWrite } from "~/queries/use-write";
import { pauseAllRecordsAtom } from "~/state/pause-all";

export const PAUSE_ICONS = { pause: PauseIcon, resume: ResumeIcon };

/** The clients to which Pause all and Resume all are sent. An empty list means that nothing would change. */
export function usePauseAllTargets({ clients, states }: Queue): Record<PauseAction, string[]> {
	const records = useAtomValue(pauseAllRecordsAtom);
	const getRecord = (instanceId: string) => records[instanceId] ?? NO_CHANGE;
	const canResume = clients.some((client) =>
		hasChange(selectResumable(getRecord(client.instanceId), client)),
	);
	// A shown list can be absent or predate the pause, so every client with a record is resumed.
	const recordedIds = states
		.map(({ instance }) => instance.id)
		.filter((id) => hasChange(getRecord(id)));
	return {
		pause: clients
			.filter((client) => hasChange(planPauseAll(client)))
			.map(({ instanceId }) => instanceId),
		resume: canResume ? recordedIds : [],
	};
}

type ButtonShape = "circle" | "none";

type PauseAllButtonProps = { action: PauseAction; instanceIds: string[]; shape: ButtonShape };

function PauseAllButton({ action, instanceIds, shape }: PauseAllButtonProps) {
	const { t } = useTranslation();
	const getDisabledReason = useWriteDisabledReasonGetter();
	const { send } = useWrite(setAllPausedWrite);
	return (
		<IconButton
			icon={PAUSE_ICONS[action]}
			label={t(`queue.speed.${action}All`)}
			shape={shape}
			isBold={action === "pause" && shape === "circle"}
			disabled={instanceIds.every((instanceId) => getDisabledReason(instanceId))}
			onPress={() => {
				playConfirmHaptic();
				send({ instanceIds, action });
			}}
		/>
	);
}

type PauseAllButtonsProps = { targets: Record<PauseAction, string[]>; shape?: ButtonShape };

/** Both buttons show when a download has started since Pause all. */
export function PauseAllButtons({ targets, shape = "circle" }: PauseAllButtonsProps) {
	const canResume = targets.resume.length > 0;
	return (
		<>
			{(targets.pause.length > 0 || !canResume) && (
				<PauseAllButton action="pause" instanceIds={targets.pause} shape={shape} />
			)}
			{canResume && <PauseAllButton action="resume" instanceIds={targets.resume} shape={shape} />}
		</>
	);
}
