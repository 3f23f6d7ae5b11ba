import { useQuery } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { QueryFailureNotice } from "~/components/query-failure-notice";
import { TitleHistoryRow } from "~/components/queue/history-row";
import type { Instance } from "~/models/instances/instance";
import { groupHistoryRecords } from "~/models/queue/history-merge";
import { Button } from "~/primitives/button";
import { Section } from "~/primitives/section";
import { Text } from "~/primitives/text";
import { getTitleHistoryQuery } from "~/queries/library/title-detail";
import { useRuntime } from "~/runtime/app-runtime";
import { StatusRowSkeleton } from "./part-row";

const INITIAL_ENTRY_COUNT = 5;
const ENTRY_COUNT_STEP = 20;

export function TitleHistory({ instance, remoteId }: { instance: Instance; remoteId: number }) {
	const { t } = useTranslation();
	const runtime = useRuntime();
	const [visibleCount, setVisibleCount] = useState(INITIAL_ENTRY_COUNT);
	const {
		data: entries,
		error,
		refetch,
	} = useQuery({
		...getTitleHistoryQuery(runtime, { instanceId: instance.id, remoteId }),
		select: groupHistoryRecords,
		subscribed: useIsFocused(),
	});
	return (
		<Section title={t("title.history.heading")}>
			{!entries &&
				(error ? (
					<QueryFailureNotice error={error} instanceName={instance.name} onRetry={refetch} />
				) : (
					<StatusRowSkeleton />
				))}
			{entries?.length === 0 && <Text color="secondary">{t("title.history.empty")}</Text>}
			{entries?.slice(0, visibleCount).map((entry) => (
				<TitleHistoryRow key={entry.key} entry={entry} />
			))}
			{entries && entries.length > visibleCount && (
				<Button
					label={t("title.history.showMore")}
					variant="plain"
					isCompact
					onPress={() => setVisibleCount(visibleCount + ENTRY_COUNT_STEP)}
				/>
			)}
		</Section>
	);
}
