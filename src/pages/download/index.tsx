import { router, useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { EmptyState } from "~/components/empty-state";
import { SERVICE_STYLES } from "~/components/instances/service-icon";
import { LoadFailureState } from "~/components/load-failure";
import { NotFoundScreen } from "~/components/not-found-screen";
import { useClientInstance } from "~/components/queue/use-client-instance";
import { Screen } from "~/components/screen/screen";
import { ScreenScroll } from "~/components/screen/screen-scroll";
import type { Instance } from "~/models/instances/instance";
import { Button } from "~/primitives/button";
import { FileIcon } from "~/primitives/icons";
import { useLoadedHistoryRow } from "~/queries/queue/client-history";
import { useQueue } from "~/queries/queue/use-queue";
import { DownloadScreen } from "./download-screen";
import { SummarySkeleton } from "./summary";

/** Finds the download in its client's list, and shows why when it is not there. */
function DownloadLoader({ instance, downloadId }: { instance: Instance; downloadId: string }) {
	const { t } = useTranslation();
	const queue = useQueue({ instanceId: instance.id });
	const historyRow = useLoadedHistoryRow(instance.id, downloadId);
	const row = queue.rows.find(({ download }) => download?.id === downloadId) ?? historyRow;
	if (row?.download) {
		return <DownloadScreen instance={instance} queue={queue} row={row} download={row.download} />;
	}

	const { id: instanceId, name } = instance;
	function renderBody() {
		if (queue.isLoading) return <SummarySkeleton />;
		if (queue.states.some(({ failure }) => failure))
			return <LoadFailureState states={queue.states} />;
		return (
			<EmptyState
				states={queue.states}
				icon={FileIcon}
				title={t("clients.detail.gone.title", { name })}
				message={t("clients.detail.gone.message")}
			>
				<Button
					label={t("clients.detail.gone.action", { name })}
					onPress={() =>
						router.dismissTo({ pathname: "/client/[instanceId]", params: { instanceId } })
					}
				/>
			</EmptyState>
		);
	}
	return (
		<Screen
			title={t("clients.detail.title")}
			tint={SERVICE_STYLES[instance.type].color}
			onRefresh={queue.refetch}
		>
			<ScreenScroll gap={12}>{renderBody()}</ScreenScroll>
		</Screen>
	);
}

export function DownloadPage() {
	const { instanceId, downloadId } = useLocalSearchParams<{
		instanceId: string;
		downloadId: string;
	}>();
	const instance = useClientInstance(instanceId);
	if (!instance) return <NotFoundScreen />;
	return (
		<DownloadLoader
			key={`${instanceId}/${downloadId}`}
			instance={instance}
			downloadId={downloadId}
		/>
	);
}
