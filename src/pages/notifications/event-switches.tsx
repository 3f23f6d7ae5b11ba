import { useMutation } from "@tanstack/react-query";
import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { NOTIFICATION_EVENTS, type NotificationEvent } from "~/models/notification";
import { setEventEnabled } from "~/notifications/settings";
import { DownloadIcon, HealthIcon, ReleasesIcon } from "~/primitives/icons";
import { RowGroup } from "~/primitives/row-group";
import { SwitchRow } from "~/primitives/switch";
import { useRuntime } from "~/queries/runtime";
import { activeModeAtom, enabledEventsAtom } from "~/state/notifications";

const EVENT_ICONS = { grab: ReleasesIcon, download: DownloadIcon, health: HealthIcon };

export function EventSwitches({ isBlocked }: { isBlocked: boolean }) {
	const { t } = useTranslation();
	const runtime = useRuntime();
	const enabledEvents = useAtomValue(enabledEventsAtom);
	const isCloud = useAtomValue(activeModeAtom) === "cloud";
	const change = useMutation({
		mutationFn: ({ event, isOn }: { event: NotificationEvent; isOn: boolean }) =>
			setEventEnabled(runtime, event, isOn),
		// Each change sends all three values, so changes run in order.
		scope: { id: "notificationEvents" },
	});
	const shownEvents = change.isPending
		? { ...enabledEvents, [change.variables.event]: change.variables.isOn }
		: enabledEvents;
	return (
		<RowGroup
			title={t("notifications.events")}
			footnote={isCloud ? t("notifications.sharedEvents") : null}
		>
			{NOTIFICATION_EVENTS.map((event) => (
				<SwitchRow
					key={event}
					icon={EVENT_ICONS[event]}
					title={t(`notifications.event.${event}.title`)}
					subtitle={t(`notifications.event.${event}.description`)}
					isOn={!isBlocked && shownEvents[event]}
					disabled={isBlocked}
					onChange={(isOn) => change.mutate({ event, isOn })}
				/>
			))}
		</RowGroup>
	);
}
