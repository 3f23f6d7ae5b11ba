import { useTranslation } from "react-i18next";
import { openDownload } from "~/components/queue/row-links";
import { formatRatio, formatSeedTime } from "~/components/queue/seeding-text";
import { useInstanceNameGetter } from "~/components/queue/use-row-names";
import { UnconfirmedBadge } from "~/components/unconfirmed-badge";
import { formatReleaseName, joinLabels } from "~/i18n/format";
import type { QueueRow } from "~/models/queue/queue-row";
import { createQueryKey } from "~/queries/query-keys";
import { getRowItemKey } from "~/queries/queue/queue-steps";
import { type RowSelection, StorageRow } from "./storage-row";

export function TorrentRow({ row, ...selection }: RowSelection & { row: QueueRow }) {
	const { t } = useTranslation();
	const getName = useInstanceNameGetter();
	const { download, sourceId } = row;
	if (!download?.torrent) return null;
	const { trackerHost, ratio, seedTimeSeconds } = download.torrent;
	return (
		<StorageRow
			{...selection}
			leading={null}
			name={formatReleaseName(download.name)}
			lines={[
				joinLabels(
					trackerHost,
					t("storage.row.ratio", { ratio: formatRatio(ratio) }),
					formatSeedTime(seedTimeSeconds),
				),
			]}
			sizeBytes={row.sizeBytes}
			instanceName={getName(sourceId)}
			badge={
				<UnconfirmedBadge
					queryKey={createQueryKey(sourceId, "downloads")}
					itemKey={getRowItemKey(row.key)}
				/>
			}
			onOpen={() => openDownload(download)}
		/>
	);
}
