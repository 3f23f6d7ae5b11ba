import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StreamCard } from "~/components/stats/stream-card";
import { useCardColumnCount } from "~/hooks/use-content-width";
import type { Instance } from "~/models/instances/instance";
import { Grid } from "~/primitives/grid";
import { Section } from "~/primitives/section";
import { getStreamActivityQuery } from "~/queries/stats/stats";
import { isInstancePending, useInstanceQueries } from "~/queries/use-instance-queries";

const POLL_INTERVAL_MS = 30_000;
const MAX_STREAM_COUNT = 4;

/** It is absent while nothing is known to play. The cached streams of a failed instance have ended. */
export function StreamingSection({ instances }: { instances: Instance[] }) {
	const { t } = useTranslation();
	const columnCount = useCardColumnCount();
	const { data, states } = useInstanceQueries(instances, getStreamActivityQuery, {
		refetchInterval: POLL_INTERVAL_MS,
	});
	const streams = states.flatMap((state, index) =>
		state.failure || isInstancePending(state) ? [] : (data[index]?.streams ?? []),
	);
	if (streams.length === 0) return null;
	return (
		<Section
			title={t("dashboard.section.streams")}
			detail={t("navigation.stats")}
			onPressDetail={() => router.push("/stats")}
		>
			<Grid columnCount={columnCount}>
				{streams.slice(0, MAX_STREAM_COUNT).map((stream) => (
					<StreamCard key={`${stream.instanceId}/${stream.id}`} stream={stream} />
				))}
			</Grid>
		</Section>
	);
}
