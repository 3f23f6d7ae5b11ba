import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ServiceIcon } from "~/components/instances/service-icon";
import { ReleaseRow } from "~/components/library/release-row";
import { QueryFailureNotice } from "~/components/query-failure-notice";
import { SearchProgress } from "~/components/search-progress";
import { useWriteDisabledReason } from "~/hooks/use-write-disabled-reason";
import { formatReleaseName } from "~/i18n/format";
import type { Instance } from "~/models/instances/instance";
import { getReleaseKey, type Release } from "~/models/library/release";
import { IndexerIcon } from "~/primitives/icons";
import { Row } from "~/primitives/row";
import { RowGroup } from "~/primitives/row-group";
import { ConfirmSheet } from "~/primitives/sheet/confirm-sheet";
import { useSheet } from "~/primitives/sheet/sheet-state";
import { sendIndexerReleaseWrite } from "~/queries/library/indexer-release-writes";
import { getIndexerSearchQuery } from "~/queries/library/search";
import { useWrite } from "~/queries/use-write";
import type { WriteReport } from "~/queries/write-report";
import { useRuntime } from "~/runtime/app-runtime";
import { GROUP_ICON_SIZE, ResultGroup } from "./result-group";

function getSendStatus(isPending: boolean, report: WriteReport | undefined) {
	if (isPending) return "pending";
	if (!report) return "idle";
	return report.outcome === "confirmed" ? "success" : "error";
}

function IndexerRelease({
	release,
	instanceName: name,
}: {
	release: Release;
	instanceName: string;
}) {
	const { t } = useTranslation();
	const { openSheet } = useSheet();
	const disabledReason = useWriteDisabledReason(release.instanceId);
	const { send, isPending, report } = useWrite(sendIndexerReleaseWrite);
	const confirmation = (
		<ConfirmSheet
			title={t("search.indexers.send")}
			subtitle={formatReleaseName(release.title)}
			message={t("search.indexers.sendMessage", { name })}
			confirmLabel={t("search.indexers.send")}
			isDestructive={false}
			onConfirm={() => send({ release, instanceName: name })}
		/>
	);
	return (
		<ReleaseRow
			release={release}
			actionLabel={t("search.indexers.send")}
			status={getSendStatus(isPending, report)}
			disabled={disabledReason !== null}
			onSend={() => openSheet(confirmation)}
		/>
	);
}

export function IndexerGroup({ instance, term }: { instance: Instance; term: string }) {
	const { t } = useTranslation();
	const runtime = useRuntime();
	const query = getIndexerSearchQuery(runtime, instance.id, term);
	const { data: releases, error, isFetching, refetch } = useQuery(query);

	function renderPlaceholder(): ReactNode {
		if (isFetching) {
			const cancelSearch = () => runtime.queryClient.cancelQueries({ queryKey: query.queryKey });
			return <SearchProgress source="indexers" onCancel={cancelSearch} />;
		}
		if (error)
			return <QueryFailureNotice error={error} instanceName={instance.name} onRetry={refetch} />;
		return (
			<RowGroup>
				<Row
					icon={IndexerIcon}
					title={t("search.indexers.prompt", { term })}
					subtitle={t("search.indexers.quotaNote")}
					onPress={() => refetch()}
				/>
			</RowGroup>
		);
	}

	return (
		<ResultGroup
			title={instance.name}
			icon={<ServiceIcon type={instance.type} size={GROUP_ICON_SIZE} />}
			term={term}
			// A repeated search shows its progress or its failure instead of the earlier releases.
			items={isFetching || error ? undefined : releases}
			placeholder={renderPlaceholder()}
			renderItem={(release) => (
				<IndexerRelease
					key={getReleaseKey(release)}
					release={release}
					instanceName={instance.name}
				/>
			)}
		/>
	);
}
