import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { useWriteDisabledReason } from "~/hooks/use-write-disabled-reason";
import { NOTIFICATION_EVENTS } from "~/models/account/notification";
import { setEventEnabledWrite } from "~/notifications/notification-writes";
import {
	DownloadIcon,
	HealthIcon,
	ReleasesIcon,
	RequestIcon,
	WarningIcon,
} from "~/primitives/icons";
import { RowGroup } from "~/primitives/row-group";
import { SwitchRow } from "~/primitives/switch";
import { usePendingInputs, useWrite } from "~/queries/use-write";
import { activeModeAtom, enabledEventsAtom } from "~/state/notifications";

const EVENT_ICONS = {
	grab: ReleasesIcon,
	download: DownloadIcon,
	attention: WarningIcon,
	health: HealthIcon,
	requests: RequestIcon,
};

export function EventSwitches({ isPermissionDenied }: { isPermissionDenied: boolean }) {
	const { t } = useTranslation();
	const enabledEvents = useAtomValue(enabledEventsAtom);
	const isCloud = useAtomValue(activeModeAtom) === "cloud";
	const offlineReason = useWriteDisabledReason();
	const { send } = useWrite(setEventEnabledWrite);
	const pendingChanges = usePendingInputs(setEventEnabledWrite);
	const shownEvents = { ...enabledEvents };
	for (const { event, isEnabled } of pendingChanges) shownEvents[event] = isEnabled;
	return (
		<RowGroup
			title={t("notifications.events")}
			footnote={isCloud ? (offlineReason ?? t("notifications.sharedEvents")) : null}
		>
			{NOTIFICATION_EVENTS.map((event) => (
				<SwitchRow
					key={event}
					icon={EVENT_ICONS[event]}
					title={t(`notifications.event.${event}.title`)}
					subtitle={t(`notifications.event.${event}.description`)}
					isOn={!isPermissionDenied && shownEvents[event]}
					disabled={isPermissionDenied || (isCloud && offlineReason !== null)}
					onChange={(isEnabled) => send({ event, isEnabled })}
				/>
			))}
		</RowGroup>
	);
}
