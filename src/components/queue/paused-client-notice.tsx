import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { useWriteDisabledReason } from "~/hooks/use-write-disabled-reason";
import { formatTime } from "~/i18n/format-date";
import type { ClientQueue } from "~/models/queue/pause-all";
import { Button } from "~/primitives/button";
import { PauseIcon } from "~/primitives/icons";
import { Notice } from "~/primitives/notice";
import { changeTransferWrite } from "~/queries/queue/client-writes";
import { setAllPausedWrite } from "~/queries/queue/pause-writes";
import type { Queue } from "~/queries/queue/use-queue";
import { usePendingInputs, useWrite } from "~/queries/use-write";
import { pauseAllRecordsAtom } from "~/state/pause-all";
import { useInstanceNameGetter } from "./use-row-names";

function PausedClientNotice({ client: { instanceId, transfer } }: { client: ClientQueue }) {
	const { t } = useTranslation();
	const { send } = useWrite(changeTransferWrite);
	const name = useInstanceNameGetter()(instanceId);
	const disabledReason = useWriteDisabledReason(instanceId);
	const { resumesAt, pauseScope } = transfer;
	return (
		<Notice
			tone="neutral"
			icon={PauseIcon}
			title={
				resumesAt
					? t("clients.pause.until", { name, time: formatTime(resumesAt) })
					: t("clients.pause.isPaused", { name })
			}
			message={pauseScope === "all_transfers" ? t("clients.pause.stopsSeeding") : undefined}
			trailing={
				<Button
					label={t("queue.action.resume")}
					aria-label={t("clients.pause.resume", { name })}
					variant="secondary"
					isCompact
					disabled={disabledReason !== null}
					onPress={() => send({ instanceId, change: { type: "paused", isPaused: false } })}
				/>
			}
		/>
	);
}

/** For the clients whose global pause Resume all leaves alone, because Pause all did not start it. */
export function PausedClientNotices({ queue }: { queue: Queue }) {
	const records = useAtomValue(pauseAllRecordsAtom);
	// Pause all shows its effect at once, but stores its record only after the client has answered.
	const pendingIds = usePendingInputs(setAllPausedWrite).flatMap(({ instanceIds }) => instanceIds);
	return queue.clients
		.filter(({ instanceId }) => !pendingIds.includes(instanceId))
		.filter(({ instanceId, transfer }) => transfer.isPaused && !records[instanceId]?.pausesClient)
		.map((client) => <PausedClientNotice key={client.instanceId} client={client} />);
}
