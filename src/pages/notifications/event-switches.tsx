import { useMutation, useMutationState } from "@tanstack/react-query";
import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { useWriteDisabledReason } from "~/hooks/use-write-disabled-reason";
import { NOTIFICATION_EVENTS, type NotificationEvent } from "~/models/account/notification";
import { setEventEnabled } from "~/notifications/settings";
import { DownloadIcon, HealthIcon, ReleasesIcon } from "~/primitives/icons";
import { RowGroup } from "~/primitives/row-group";
import { SwitchRow } from "~/primitives/switch";
import { useRuntime } from "~/runtime/app-runtime";
import { activeModeAtom, enabledEventsAtom } from "~/state/notifications";

type EventChange = { event: NotificationEvent; isOn: boolean };

const EVENT_ICONS = { grab: ReleasesIcon, download: DownloadIcon, health: HealthIcon };

const MUTATION_KEY = "notificationEvents";

export function EventSwitches({ isBlocked }: { isBlocked: boolean }) {
	const { t } = useTranslation();
	const runtime = useRuntime();
	const enabledEvents = useAtomValue(enabledEventsAtom);
	const isCloud = useAtomValue(activeModeAtom) === "cloud";
	const offlineReason = useWriteDisabledReason();
	const change = useMutation({
		mutationKey: [MUTATION_KEY],
		mutationFn: ({ event, isOn }: EventChange) => setEventEnabled(runtime, event, isOn),
		// Each change sends all three values, so changes run in order.
		scope: { id: MUTATION_KEY },
	});
	const pendingChanges = useMutationState({
		filters: { mutationKey: [MUTATION_KEY], status: "pending" },
		select: ({ state }) => state.variables as EventChange,
	});
	const shownEvents = { ...enabledEvents };
	for (const { event, isOn } of pendingChanges) shownEvents[event] = isOn;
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
					isOn={!isBlocked && shownEvents[event]}
					disabled={isBlocked || (isCloud && offlineReason !== null)}
					onChange={(isOn) => change.mutate({ event, isOn })}
				/>
			))}
		</RowGroup>
	);
}
