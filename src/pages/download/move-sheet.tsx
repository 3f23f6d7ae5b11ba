import { useTranslation } from "react-i18next";
import { useDownloadChange } from "~/components/queue/change-sheets";
import type { Download } from "~/models/queue/download";
import type { QueueMove } from "~/models/queue/download-detail";
import type { IconGlyph } from "~/primitives/icon";
import { ArrowDownIcon, ArrowUpIcon, ChevronDownIcon, ChevronUpIcon } from "~/primitives/icons";
import { type MenuAction, MenuSheet } from "~/primitives/sheet/menu-sheet";

export function MoveSheet({
	download,
	lastPosition,
}: {
	download: Download;
	lastPosition: number;
}) {
	const { t } = useTranslation();
	const { subtitle, sendChange } = useDownloadChange({ downloads: [download] });
	const { queuePosition } = download;
	const upDisabledReason = queuePosition === 1 ? t("clients.detail.move.isFirst") : null;
	const downDisabledReason =
		queuePosition === lastPosition ? t("clients.detail.move.isLast") : null;

	function createAction(
		move: QueueMove,
		icon: IconGlyph,
		disabledReason: string | null,
	): MenuAction {
		return {
			label: t(`clients.detail.move.${move}`),
			icon,
			disabledReason,
			onPress: () => sendChange({ type: "position", move }),
		};
	}

	return (
		<MenuSheet
			title={t("clients.detail.queuePosition")}
			subtitle={subtitle}
			actions={[
				createAction("top", ArrowUpIcon, upDisabledReason),
				createAction("up", ChevronUpIcon, upDisabledReason),
				createAction("down", ChevronDownIcon, downDisabledReason),
				createAction("bottom", ArrowDownIcon, downDisabledReason),
			]}
		/>
	);
}
