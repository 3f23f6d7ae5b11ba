import { useTranslation } from "react-i18next";
import { ConnectPrompt } from "~/components/instances/connect-prompt";
import { InstanceChips, useSelectedInstance } from "~/components/instances/instance-chips";
import { SERVICE_STYLES } from "~/components/instances/service-icon";
import { hasLoadFailed, LoadFailure } from "~/components/load-failure";
import { LoadNotices } from "~/components/load-notices";
import { Screen } from "~/components/screen/screen";
import { ScreenScroll } from "~/components/screen/screen-scroll";
import {
	getPlayHistoryQuery,
	getStreamActivityQuery,
	type PlayHistory,
	STREAM_POLL_INTERVAL_MS,
} from "~/queries/stats/stats";
import { useInstanceQueries } from "~/queries/use-instance-queries";
import { useEnabledInstances } from "~/state/instances";
import { Columns } from "./columns";
import { RecentPlaysSection, TopTitlesSection, TopUsersSection } from "./history-sections";
import { PlaysSection } from "./plays-section";
import { StreamsSection } from "./streams-section";

const TITLE_CATEGORIES = ["series", "films", "artists"] as const;

function HistorySections({
	instanceId,
	history: { days, rankings, recentPlays },
}: {
	instanceId: string;
	history: PlayHistory;
}) {
	return (
		<>
			<Columns>
				<PlaysSection days={days} />
				{rankings.users.length > 0 && <TopUsersSection entries={rankings.users} />}
			</Columns>
			{TITLE_CATEGORIES.map((category) => (
				<TopTitlesSection
					key={category}
					instanceId={instanceId}
					category={category}
					entries={rankings[category]}
				/>
			))}
			<RecentPlaysSection plays={recentPlays} />
		</>
	);
}

/** Streams are merged. Rankings of several servers cannot be, so the history is that of one instance. */
export function StatsPage() {
	const { t } = useTranslation();
	const instances = useEnabledInstances("stats");
	const [selected, selectInstance] = useSelectedInstance(instances);
	const activity = useInstanceQueries(instances, getStreamActivityQuery, {
		refetchInterval: STREAM_POLL_INTERVAL_MS,
	});
	const histories = useInstanceQueries(selected ? [selected] : [], getPlayHistoryQuery);
	const [history] = histories.data;
	const [historyState] = histories.states;
	// Each instance gets one notice, whichever of its two queries failed.
	const states = activity.states.map((state) =>
		!state.failure && historyState?.failure && state.instance.id === selected?.id
			? historyState
			: state,
	);
	const [firstStream] = activity.data.flatMap((entry) => entry?.streams ?? []);

	if (!selected) {
		return (
			<Screen title={t("navigation.stats")}>
				<ConnectPrompt type="tautulli" />
			</Screen>
		);
	}
	return (
		<Screen
			title={t("navigation.stats")}
			tint={SERVICE_STYLES.tautulli.color}
			artwork={firstStream && { instanceId: firstStream.instanceId, location: firstStream.poster }}
			onRefresh={() => Promise.all([activity.refetch(), histories.refetch()])}
		>
			{hasLoadFailed([...activity.states, ...histories.states]) ? (
				<LoadFailure states={states} />
			) : (
				<ScreenScroll gap={12}>
					<LoadNotices states={states} />
					<StreamsSection {...activity} />
					<InstanceChips
						label={t("stats.instance")}
						instances={instances}
						selectedId={selected.id}
						onSelect={selectInstance}
					/>
					{histories.isLoading && <PlaysSection days={undefined} />}
					{history && (
						<HistorySections key={selected.id} instanceId={selected.id} history={history} />
					)}
				</ScreenScroll>
			)}
		</Screen>
	);
}
