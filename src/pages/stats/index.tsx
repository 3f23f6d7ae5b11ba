import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ConnectPrompt } from "~/components/instances/connect-prompt";
import { InstanceChips, useSelectedInstance } from "~/components/instances/instance-chips";
import { SERVICE_STYLES } from "~/components/instances/service-icon";
import { hasLoadFailed, LoadFailure } from "~/components/load-failure";
import { LoadNotices } from "~/components/load-notices";
import { RetryNotice } from "~/components/retry-notice";
import { Screen } from "~/components/screen/screen";
import { ScreenScroll } from "~/components/screen/screen-scroll";
import { describeFailure } from "~/i18n/describe-failure";
import type { Instance } from "~/models/instances/instance";
import { DEFAULT_STATS_PERIOD, STATS_PERIODS, type StatsPeriod } from "~/models/stats/stats";
import { SegmentedControl } from "~/primitives/segmented-control";
import {
	getDailyPlaysQuery,
	getRankingsQuery,
	getRecentPlaysQuery,
	getStreamActivityQuery,
	STREAM_POLL_INTERVAL_MS,
} from "~/queries/stats/stats";
import { type InstanceResults, useInstanceQueries } from "~/queries/use-instance-queries";
import { useEnabledInstances } from "~/state/instances";
import { Columns } from "./columns";
import { RecentPlaysSection, TopTitlesSection, TopUsersSection } from "./history-sections";
import { PlaysSection } from "./plays-section";
import { StreamsSection } from "./streams-section";

const TITLE_CATEGORIES = ["series", "movies", "artists"] as const;

type PartFailureProps = {
	part: "dailyPlays" | "rankings" | "recentPlays";
	results: InstanceResults<unknown>;
};

function PartFailure({ part, results: { states, refetch } }: PartFailureProps) {
	const { t } = useTranslation();
	const [state] = states;
	if (!state?.failure) return null;
	return (
		<RetryNotice
			tone="error"
			title={t(`stats.failed.${part}`)}
			message={describeFailure(state.failure, state.instance.name).message}
			onRetry={refetch}
		/>
	);
}

type StatsScreenProps = {
	instances: Instance[];
	selected: Instance;
	onSelect(instanceId: string): void;
};

/** Streams are merged. Rankings of several servers cannot be, so the history is that of `selected`. */
function StatsScreen({ instances, selected, onSelect }: StatsScreenProps) {
	const { t } = useTranslation();
	const [period, setPeriod] = useState<StatsPeriod>(DEFAULT_STATS_PERIOD);
	const activity = useInstanceQueries(instances, getStreamActivityQuery, {
		refetchInterval: STREAM_POLL_INTERVAL_MS,
	});
	const dailyPlays = useInstanceQueries([selected], (runtime, id) =>
		getDailyPlaysQuery(runtime, id, period),
	);
	const rankings = useInstanceQueries([selected], (runtime, id) =>
		getRankingsQuery(runtime, id, period),
	);
	const recentPlays = useInstanceQueries([selected], getRecentPlaysQuery);
	const allResults = [activity, dailyPlays, rankings, recentPlays];
	const [days] = dailyPlays.data;
	const [ranked] = rankings.data;
	const [firstStream] = activity.data.flatMap((entry) => entry?.streams ?? []);
	// `LoadNotices` already names an instance whose streams cannot be read.
	const showsPartFailures = !activity.states.some(
		({ instance, failure }) => instance.id === selected.id && failure,
	);

	return (
		<Screen
			title={t("navigation.stats")}
			tint={SERVICE_STYLES.tautulli.color}
			artwork={firstStream && { instanceId: firstStream.instanceId, location: firstStream.poster }}
			onRefresh={() => Promise.all(allResults.map(({ refetch }) => refetch()))}
		>
			{hasLoadFailed(allResults.flatMap(({ states }) => states)) ? (
				<LoadFailure states={activity.states} />
			) : (
				<ScreenScroll gap={12}>
					<LoadNotices states={activity.states} />
					<StreamsSection {...activity} />
					<InstanceChips
						label={t("stats.instance")}
						instances={instances}
						selectedId={selected.id}
						onSelect={onSelect}
					/>
					<SegmentedControl
						segments={STATS_PERIODS.map((count) => ({
							value: `${count}`,
							label: t("stats.period", { count }),
						}))}
						selectedValue={`${period}`}
						onChange={(value) => setPeriod(Number(value) as StatsPeriod)}
						isNarrow
					/>
					{showsPartFailures && <PartFailure part="dailyPlays" results={dailyPlays} />}
					<Columns>
						{(days || dailyPlays.isLoading) && (
							<PlaysSection
								key={`${selected.id}/${period}`}
								period={period}
								days={days}
								states={dailyPlays.states}
							/>
						)}
						{ranked && ranked.users.length > 0 && <TopUsersSection entries={ranked.users} />}
					</Columns>
					{showsPartFailures && <PartFailure part="rankings" results={rankings} />}
					{TITLE_CATEGORIES.map((category) => (
						<TopTitlesSection
							key={category}
							instanceId={selected.id}
							category={category}
							entries={ranked?.[category] ?? []}
						/>
					))}
					{showsPartFailures && <PartFailure part="recentPlays" results={recentPlays} />}
					<RecentPlaysSection plays={recentPlays.data[0] ?? []} />
				</ScreenScroll>
			)}
		</Screen>
	);
}

export function StatsPage() {
	const { t } = useTranslation();
	const instances = useEnabledInstances("stats");
	const [selected, selectInstance] = useSelectedInstance(instances);
	if (selected)
		return <StatsScreen instances={instances} selected={selected} onSelect={selectInstance} />;
	return (
		<Screen title={t("navigation.stats")}>
			<ConnectPrompt type="tautulli" />
		</Screen>
	);
}
