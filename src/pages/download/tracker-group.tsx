import { useTranslation } from "react-i18next";
import { EmptyState } from "~/components/empty-state";
import { joinLabels } from "~/i18n/format";
import type { Tracker } from "~/models/queue/download-detail";
import { Icon } from "~/primitives/icon";
import { ClockIcon, ErrorIcon, PeersIcon, SuccessIcon } from "~/primitives/icons";
import { Row } from "~/primitives/row";
import { RowGroup } from "~/primitives/row-group";
import type { InstanceLoadState } from "~/queries/use-instance-queries";

const STATUS_ICONS = {
	working: { glyph: SuccessIcon, color: "success" },
	failing: { glyph: ErrorIcon, color: "error" },
	unregistered: { glyph: ErrorIcon, color: "error" },
	waiting: { glyph: ClockIcon, color: "secondary" },
} as const;

export function TrackerGroup({
	trackers,
	states,
}: {
	trackers: Tracker[];
	states: InstanceLoadState[];
}) {
	const { t } = useTranslation();
	if (trackers.length === 0) {
		return (
			<EmptyState
				states={states}
				icon={PeersIcon}
				title={t("clients.detail.noTrackers.title")}
				message={t("clients.detail.noTrackers.message")}
			/>
		);
	}
	return (
		<RowGroup footnote={t("clients.detail.trackerFootnote")}>
			{trackers.map(({ host, status, message, seederCount }, index) => (
				<Row
					// biome-ignore lint/suspicious/noArrayIndexKey: one host can have several announce URLs.
					key={index}
					leading={<Icon {...STATUS_ICONS[status]} size={22} isBold />}
					title={host}
					subtitle={joinLabels(
						t(`clients.detail.tracker.${status}`),
						seederCount !== null && t("clients.detail.seederCount", { count: seederCount }),
						message,
					)}
				/>
			))}
		</RowGroup>
	);
}
