import { RemoveSheet } from "~/components/queue/remove-sheet";
import { TorrentRow } from "~/components/storage/torrent-row";
import type { QueueRow } from "~/models/queue/queue-row";
import { sumTorrentSizes } from "~/models/storage/storage-lists";
import { useSheet } from "~/primitives/sheet/sheet-state";
import { listRemovalOutcomes } from "~/queries/storage/cleanup-outcomes";
import { useSeededRows } from "~/queries/storage/use-storage-lists";
import type { CleanupStarter } from "./cleanup-result";
import { ListScreen } from "./list-screen";

export function SeededList({ onCleanup }: { onCleanup: CleanupStarter }) {
	const { openSheet } = useSheet();
	const { rows, states, isLoading } = useSeededRows();

	function reviewRows(selectedRows: QueueRow[]): void {
		openSheet(
			<RemoveSheet
				rows={selectedRows}
				onConfirm={(report) =>
					onCleanup(
						null,
						report.then((ended) => listRemovalOutcomes(selectedRows, ended)),
					)
				}
			/>,
		);
	}

	return (
		<ListScreen
			list="seeded"
			viewKey="seeded"
			items={rows}
			states={states}
			isLoading={isLoading}
			getInstanceId={({ sourceId }) => sourceId}
			sumSizes={sumTorrentSizes}
			renderRow={(row, selection) => <TorrentRow row={row} {...selection} />}
			onReview={reviewRows}
		/>
	);
}
