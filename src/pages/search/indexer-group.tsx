import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { IndexerRelease } from "~/components/indexers/indexer-release";
import { ServiceIcon } from "~/components/instances/service-icon";
import { QueryFailureNotice } from "~/components/query-failure-notice";
import { SearchProgress } from "~/components/search-progress";
import type { Instance } from "~/models/instances/instance";
import { getReleaseKey } from "~/models/library/release";
import { FilterIcon, IndexerIcon } from "~/primitives/icons";
import { Row } from "~/primitives/row";
import { RowGroup } from "~/primitives/row-group";
import { getIndexerSearchQuery } from "~/queries/library/search";
import { useRuntime } from "~/runtime/app-runtime";
import { GROUP_ICON_SIZE, ResultGroup } from "./result-group";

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
				<Row
					icon={FilterIcon}
					title={t("indexers.search.open")}
					onPress={() =>
						router.push({ pathname: "/indexer-search", params: { instanceId: instance.id, term } })
					}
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
