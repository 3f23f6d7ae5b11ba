import { useTranslation } from "react-i18next";
import { AllClear } from "~/components/empty-state";
import { EntryRow } from "~/components/storage/entry-row";
import { StorageRowSkeletons } from "~/components/storage/storage-row";
import type { Audience } from "~/models/storage/audience";
import { Section } from "~/primitives/section";
import { Text } from "~/primitives/text";
import type { StoredTitles } from "~/queries/storage/use-storage-lists";
import { openStorageList } from "./advice-row";
import { useMissingService } from "./use-missing-service";

const ROW_COUNT = 5;

type LargestSectionProps = { titles: StoredTitles; audience: Audience | null };

export function LargestSection({
	titles: { entries, states, isLoading },
	audience,
}: LargestSectionProps) {
	const { t } = useTranslation();
	const missingService = useMissingService("largest");
	const hasEntries = entries.length > 0;
	return (
		<Section
			title={t("storage.list.largest.title")}
			detail={hasEntries ? t("storage.seeAll") : undefined}
			onPressDetail={hasEntries ? () => openStorageList("largest") : undefined}
		>
			{entries.slice(0, ROW_COUNT).map((entry) => (
				<EntryRow key={entry.key} entry={entry} audience={audience} />
			))}
			{isLoading && <StorageRowSkeletons rowCount={ROW_COUNT} />}
			{!hasEntries && !isLoading && (
				<AllClear states={states} isInline>
					<Text color="secondary">
						{missingService?.message ?? t("storage.list.largest.empty")}
					</Text>
				</AllClear>
			)}
		</Section>
	);
}
