import { useTranslation } from "react-i18next";
import { TitleThumbnail } from "~/components/library/title-heading";
import { RowPoster } from "~/components/queue/row-poster";
import { useInstanceNameGetter } from "~/components/queue/use-row-names";
import { formatSelection } from "~/components/storage/entry-text";
import { t } from "~/i18n";
import { formatReleaseName, joinLabels } from "~/i18n/format";
import type { CleanupAction } from "~/models/storage/cleanup-plan";
import { getLibraryKey } from "~/models/storage/storage-lists";
import { Badge } from "~/primitives/badge";
import { Row } from "~/primitives/row";
import { RowGroup } from "~/primitives/row-group";
import type {
	CleanupOutcomes,
	OutcomeStatus,
	TitleOutcome,
} from "~/queries/storage/cleanup-outcomes";

const STATUS_TONES = {
	done: "success",
	failed: "error",
	unconfirmed: "warning",
	not_started: "neutral",
	unchanged: "neutral",
} as const;

/** A removal can have thousands of torrents, and this group is not virtualized. */
const MAX_TORRENT_ROW_COUNT = 200;

function StatusBadge({ status }: { status: OutcomeStatus }) {
	const { t } = useTranslation();
	return <Badge label={t(`storage.result.status.${status}`)} tone={STATUS_TONES[status]} />;
}

function describeTitleOutcome(
	outcome: TitleOutcome,
	action: CleanupAction | null,
	name: string,
): string {
	const { status, target, isUnmonitored, deletedFileCount, warnings } = outcome;
	if (action === "delete_titles" && status === "done")
		return warnings.length > 0 ? warnings.join("\n") : t("storage.result.titleDeleted", { name });
	if (!isUnmonitored) return name;
	const files =
		status === "done"
			? t("storage.result.filesDeleted", { count: deletedFileCount })
			: t("storage.result.filesPartial", { deletedFileCount, count: target.files.length });
	return joinLabels(name, files, t("storage.result.unmonitored"));
}

type OutcomeGroupProps = { action: CleanupAction | null; outcomes: CleanupOutcomes };

export function OutcomeGroup({
	action,
	outcomes: { titles, absentTitles, torrents },
}: OutcomeGroupProps) {
	const { t } = useTranslation();
	const getName = useInstanceNameGetter();
	const shownTorrents = [
		...torrents.filter(({ status }) => status !== "done"),
		...torrents.filter(({ status }) => status === "done"),
	].slice(0, MAX_TORRENT_ROW_COUNT);
	const hiddenCount = torrents.length - shownTorrents.length;
	return (
		<RowGroup
			title={t("storage.result.items")}
			footnote={hiddenCount > 0 ? t("queue.remove.more", { count: hiddenCount }) : null}
		>
			{titles.map((outcome) => {
				const { title, seasonNumbers } = outcome.target;
				return (
					<Row
						key={getLibraryKey(title)}
						leading={<TitleThumbnail title={title} />}
						title={formatSelection(title, seasonNumbers)}
						subtitle={describeTitleOutcome(outcome, action, getName(title.instanceId))}
						action={<StatusBadge status={outcome.status} />}
					/>
				);
			})}
			{absentTitles.map((title) => (
				<Row
					key={getLibraryKey(title)}
					leading={<TitleThumbnail title={title} />}
					title={title.title}
					subtitle={getName(title.instanceId)}
					action={<Badge label={t("storage.result.absent")} />}
				/>
			))}
			{shownTorrents.map(({ row, status }) => {
				const name = getName(row.sourceId);
				return (
					<Row
						key={row.key}
						leading={<RowPoster title={null} />}
						title={formatReleaseName(row.name)}
						subtitle={status === "done" ? t("storage.result.torrentRemoved", { name }) : name}
						action={<StatusBadge status={status} />}
					/>
				);
			})}
		</RowGroup>
	);
}
