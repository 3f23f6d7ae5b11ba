import { useLocalSearchParams } from "expo-router";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { TmdbTitleScreen } from "~/components/discovery/tmdb-title-screen";
import { hasLoadFailed, LoadFailureState } from "~/components/load-failure";
import { LoadNotices } from "~/components/load-notices";
import { NotFoundScreen } from "~/components/not-found-screen";
import { parseRouteId } from "~/hooks/use-title-route";
import type { Instance } from "~/models/instances/instance";
import { getRequestDetailQuery } from "~/queries/requests/requests";
import { useInstanceQueries } from "~/queries/use-instance-queries";
import { useEnabledInstances } from "~/state/instances";
import { DecisionCard } from "./decision-card";

function RequestDetailScreen({ instance, requestId }: { instance: Instance; requestId: number }) {
	const {
		data: [detail],
		states,
		refetch,
	} = useInstanceQueries([instance], (runtime, id) =>
		getRequestDetailQuery(runtime, id, requestId),
	);
	return (
		<TmdbTitleScreen
			title={detail?.title}
			failureState={hasLoadFailed(states) && <LoadFailureState states={states} />}
			actions={
				<View style={styles.actions}>
					<LoadNotices states={states} />
					{detail && <DecisionCard {...detail} />}
				</View>
			}
			onRefresh={refetch}
		/>
	);
}

export function RequestDetailPage() {
	const params = useLocalSearchParams<{ instanceId: string; requestId: string }>();
	const instance = useEnabledInstances("requests").find(({ id }) => id === params.instanceId);
	const requestId = parseRouteId(params.requestId);
	if (!instance || requestId === null) return <NotFoundScreen />;
	return <RequestDetailScreen instance={instance} requestId={requestId} />;
}

const styles = StyleSheet.create({ actions: { gap: 12, marginBottom: 10 } });
