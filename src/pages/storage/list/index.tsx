import { Redirect, useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ConnectPrompt } from "~/components/instances/connect-prompt";
import { Screen } from "~/components/screen/screen";
import { MINUTE_MS } from "~/models/duration";
import { STORAGE_LISTS, type StorageListName } from "~/models/storage/storage-lists";
import { useDisks } from "~/queries/storage/use-disks";
import { useMissingService } from "../use-missing-service";
import { type Cleanup, CleanupResult, type CleanupStarter } from "./cleanup-result";
import { SeededList } from "./seeded-list";
import { DuplicateList, LargestList, UnplayedList, WatchedList } from "./title-lists";

const LIST_COMPONENTS = {
	unplayed: UnplayedList,
	duplicates: DuplicateList,
	watched: WatchedList,
	seeded: SeededList,
	largest: LargestList,
};

/** The result of a cleanup replaces the list until the user closes it. */
function StorageList({ list }: { list: StorageListName }) {
	const { t } = useTranslation();
	const missingService = useMissingService(list);
	// A cleanup's gain is measured against the last disk reading before it, so the disks are polled.
	const { disks } = useDisks(MINUTE_MS);
	const [cleanup, setCleanup] = useState<Cleanup | null>(null);

	const startCleanup: CleanupStarter = async (action, pendingOutcomes) => {
		const startedCleanup = { action, disksBefore: disks, result: null };
		setCleanup(startedCleanup);
		const outcomes = await pendingOutcomes;
		setCleanup({ ...startedCleanup, result: { outcomes, endedAt: Date.now() } });
	};

	if (cleanup) return <CleanupResult cleanup={cleanup} onClose={() => setCleanup(null)} />;
	if (missingService) {
		const title = t(`storage.list.${list}.title`);
		return (
			<Screen title={title}>
				<ConnectPrompt {...missingService} isTypeRequired />
			</Screen>
		);
	}
	const List = LIST_COMPONENTS[list];
	return <List onCleanup={startCleanup} />;
}

export function StorageListPage() {
	const parameters = useLocalSearchParams<{ list: string }>();
	const list = STORAGE_LISTS.find((name) => name === parameters.list);
	return list ? <StorageList key={list} list={list} /> : <Redirect href="/storage" />;
}
