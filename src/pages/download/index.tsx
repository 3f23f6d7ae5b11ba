import { router, useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { useClientInstance } from "~/components/download/use-client-instance";
import { LoadFailureState } from "~/components/load-failure";
import { NotFoundScreen } from "~/components/not-found-screen";
import { Screen } from "~/components/screen/screen";
import { ScreenScroll } from "~/components/screen/screen-scroll";
import { SERVICE_STYLES } from "~/components/service-icon";
import type { Instance } from "~/models/instance";
import { Button } from "~/primitives/button";
import { EmptyState } from "~/primitives/empty-state";
import { FileIcon } from "~/primitives/icons";
import { useQueue } from "~/queries/use-queue";
import { DownloadScreen } from "./download-screen";
import { SummarySkeleton } from "./summary";

/** Finds the download in its client's list, and shows why when it is not there. */
function DownloadLoader({ instance, downloadId }: { instance: Instance; downloadId: string }) {
	const { t } = useTranslation();
	const queue = useQueue({ instanceId: instance.id });
	const row = queue.rows.find(({ download }) => download?.id === downloadId);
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
