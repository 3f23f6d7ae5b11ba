import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { QueueView } from "~/models/queue/queue-view";
import { Button } from "~/primitives/button";
import { DownloadIcon, ExportIcon, FilterIcon, SuccessIcon } from "~/primitives/icons";
import type { InstanceLoadState } from "~/queries/use-instance-queries";
import { EmptyState } from "../empty-state";

type EmptyQueueProps = {
	states: InstanceLoadState[];
	cause: QueueView | "filtered";
	onClearFilter(): void;
	onShowActive(): void;
	/** Replaces the button of the view `active`. */
	idleAction?: ReactNode;
};

export function EmptyQueue({
	states,
	cause,
	onClearFilter,
	onShowActive,
	idleAction,
}: EmptyQueueProps) {
	const { t } = useTranslation();
	const { icon, onPress } = {
		filtered: { icon: FilterIcon, onPress: onClearFilter },
		active: { icon: DownloadIcon, onPress: () => router.push("/activity") },
		seeding: { icon: ExportIcon, onPress: onShowActive },
		problems: { icon: SuccessIcon, onPress: onShowActive },
		done: { icon: DownloadIcon, onPress: onShowActive },
	}[cause];
	return (
		<EmptyState
			states={states}
			isAtTop={cause === "filtered"}
			icon={icon}
			title={t(`queue.empty.${cause}.title`)}
			message={t(`queue.empty.${cause}.message`)}
		>
			{cause === "active" && idleAction ? (
				idleAction
			) : (
				<Button label={t(`queue.empty.${cause}.action`)} variant="secondary" onPress={onPress} />
			)}
		</EmptyState>
	);
}
