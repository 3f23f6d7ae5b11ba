import { useTranslation } from "react-i18next";
import type { Download } from "~/models/queue/download";
import type { QueueMove } from "~/models/queue/download-detail";
import type { IconGlyph } from "~/primitives/icon";
import { ArrowDownIcon, ArrowUpIcon, ChevronDownIcon, ChevronUpIcon } from "~/primitives/icons";
import { type MenuAction, MenuSheet } from "~/primitives/sheet/menu-sheet";
import { useClientCommand } from "~/queries/queue/client-commands";

type MoveSheetProps = { download: Download; position: number; lastPosition: number };

export function MoveSheet({ download, position, lastPosition }: MoveSheetProps) {
	const { t } = useTranslation();
	const runCommand = useClientCommand(download.instanceId);
	const upBlock = position === 1 ? t("clients.detail.move.isFirst") : null;
	const downBlock = position === lastPosition ? t("clients.detail.move.isLast") : null;

	function createAction(move: QueueMove, icon: IconGlyph, newPosition: number): MenuAction {
		return {
			label: t(`clients.detail.move.${move}`),
			icon,
			disabledReason: move === "top" || move === "up" ? upBlock : downBlock,
			onPress: () => runCommand((commands) => commands.moveInQueue(download.id, move, newPosition)),
		};
	}

	return (
		<MenuSheet
			title={t("clients.detail.queuePosition")}
			subtitle={download.name}
			actions={[
				createAction("top", ArrowUpIcon, 1),
				createAction("up", ChevronUpIcon, position - 1),
				createAction("down", ChevronDownIcon, position + 1),
				createAction("bottom", ArrowDownIcon, lastPosition),
			]}
		/>
	);
}
