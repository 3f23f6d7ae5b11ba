import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { EmptyState } from "~/components/empty-state";
import { hasLoadFailed, LoadFailureState } from "~/components/load-failure";
import { LoadNotices } from "~/components/load-notices";
import { NotFoundScreen } from "~/components/not-found-screen";
import { Screen } from "~/components/screen/screen";
import { goBack } from "~/components/screen/screen-header";
import { ScreenScroll } from "~/components/screen/screen-scroll";
import type { Instance } from "~/models/instances/instance";
import { Button } from "~/primitives/button";
import { SuccessIcon } from "~/primitives/icons";
import { getQueueItemsQuery } from "~/queries/queue/queue";
import { useInstanceQueries } from "~/queries/use-instance-queries";
import { useEnabledInstances } from "~/state/instances";
import { CandidateSkeleton } from "./candidate-card";
import { ImportReview } from "./import-review";

function ItemLoader({ instance, downloadId }: { instance: Instance; downloadId: string }) {
	const { t } = useTranslation();
	const { data, states, isLoading } = useInstanceQueries([instance], getQueueItemsQuery);
	const item = data[0]?.find((queueItem) => queueItem.downloadId === downloadId);
	if (item) return <ImportReview instance={instance} item={item} />;
	return (
		<Screen title={t("files.import.title")}>
			<ScreenScroll isNarrow>
				{hasLoadFailed(states) ? (
					<LoadFailureState states={states} />
				) : (
					<LoadNotices states={states} />
				)}
				{isLoading && <CandidateSkeleton />}
				{data[0] && (
					<EmptyState
						states={states}
						icon={SuccessIcon}
						title={t("files.import.gone.title")}
						message={t("files.import.gone.message")}
					>
						<Button label={t("files.import.gone.action")} onPress={goBack} />
					</EmptyState>
				)}
			</ScreenScroll>
		</Screen>
	);
}

export function ManualImportPage() {
	const { instanceId, downloadId } = useLocalSearchParams<{
		instanceId: string;
		downloadId: string;
	}>();
	const instance = useEnabledInstances("library").find(({ id }) => id === instanceId);
	if (!instance) return <NotFoundScreen />;
	return <ItemLoader instance={instance} downloadId={downloadId} />;
}
