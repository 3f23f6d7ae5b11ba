import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { SERVICES } from "~/api/registry";
import { ServiceIcon } from "~/components/instances/service-icon";
import { openClientHistory } from "~/components/queue/row-links";
import { TrackerRulesSheet } from "~/components/queue/tracker-rule-sheets";
import { useWriteDisabledReason } from "~/hooks/use-write-disabled-reason";
import { formatDuration } from "~/i18n/format";
import type { Instance } from "~/models/instances/instance";
import type { QueueRow } from "~/models/queue/queue-row";
import {
	ActivityIcon,
	ClockIcon,
	InstancesIcon,
	PauseIcon,
	PrivacyIcon,
	SpeedIcon,
} from "~/primitives/icons";
import { type MenuAction, MenuSheet } from "~/primitives/sheet/menu-sheet";
import { useSheet } from "~/primitives/sheet/sheet-state";
import { useClientFeatures } from "~/queries/queue/client-features";
import { changeTransferWrite } from "~/queries/queue/client-writes";
import { useWrite } from "~/queries/use-write";
import { SpeedLimitSheet } from "./speed-limit-sheet";

const PAUSE_DURATIONS_MINUTES = [15, 30, 60, 180, 360];

function TimedPauseSheet({ instance: { id: instanceId, name } }: { instance: Instance }) {
	const { t } = useTranslation();
	const { send } = useWrite(changeTransferWrite);
	return (
		<MenuSheet
			title={t("clients.pause.timed")}
			subtitle={t("clients.pause.timedHint", { name })}
			actions={PAUSE_DURATIONS_MINUTES.map((durationMinutes) => ({
				label: formatDuration(durationMinutes * 60),
				icon: ClockIcon,
				onPress: () => send({ instanceId, change: { type: "timed_pause", durationMinutes } }),
			}))}
		/>
	);
}

type ClientMenuProps = {
	instance: Instance;
	rows: QueueRow[];
	/** A narrow header has no room for its button. */
	addAction: MenuAction;
};

export function ClientMenu({ instance, rows, addAction }: ClientMenuProps) {
	const { t } = useTranslation();
	const { openSheet } = useSheet();
	const { id: instanceId, name, type } = instance;
	const { canPauseForDuration } = useClientFeatures(instanceId);
	const disabledReason = useWriteDisabledReason(instanceId);
	const isTorrentClient = SERVICES[type].protocol === "torrent";
	return (
		<MenuSheet
			title={name}
			leading={<ServiceIcon type={type} size={44} />}
			actions={[
				{ ...addAction, disabledReason },
				{
					label: t("clients.limit.menu"),
					icon: SpeedIcon,
					onPress: () => openSheet(<SpeedLimitSheet instance={instance} />),
				},
				canPauseForDuration && {
					label: t("clients.pause.timed"),
					icon: PauseIcon,
					disabledReason,
					onPress: () => openSheet(<TimedPauseSheet instance={instance} />),
				},
				isTorrentClient
					? {
							label: t("seeding.rules.title"),
							icon: PrivacyIcon,
							onPress: () => openSheet(<TrackerRulesSheet rows={rows} />),
						}
					: {
							label: t("clients.history.button"),
							icon: ActivityIcon,
							onPress: () => openClientHistory(instanceId),
						},
				{
					label: t("clients.client.details", { name }),
					icon: InstancesIcon,
					onPress: () =>
						router.push({ pathname: "/instance/[instanceId]", params: { instanceId } }),
				},
			]}
		/>
	);
}
