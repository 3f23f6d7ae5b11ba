import { useQuery } from "@tanstack/react-query";
import { useLocalSearchParams } from "expo-router";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { TmdbTitleScreen } from "~/components/discovery/tmdb-title-screen";
import { hasLoadFailed, LoadFailureState } from "~/components/load-failure";
import { LoadNotices } from "~/components/load-notices";
import { NotFoundScreen } from "~/components/not-found-screen";
import { QueryFailureNotice } from "~/components/query-failure-notice";
import { useRequestedTitle } from "~/components/requests/use-requested-title";
import { parseRouteId } from "~/hooks/use-title-route";
import type { Instance } from "~/models/instances/instance";
import type { MediaRequest } from "~/models/requests/media-request";
import { Text } from "~/primitives/text";
import { getRequestedTitleDetailQuery, getRequestQuery } from "~/queries/requests/requests";
import { type InstanceResults, useInstanceQueries } from "~/queries/use-instance-queries";
import { useRuntime } from "~/runtime/app-runtime";
import { useEnabledInstances } from "~/state/instances";
import { DecisionCard } from "./decision-card";

type LoadedRequestProps = Pick<InstanceResults<MediaRequest>, "states" | "refetch"> & {
	instance: Instance;
	request: MediaRequest;
};

/** The request stays usable while its title's details are loading, and when their read fails. */
function LoadedRequestScreen({ instance, request, states, refetch }: LoadedRequestProps) {
	const detail = useQuery(getRequestedTitleDetailQuery(useRuntime(), request));
	const { title } = useRequestedTitle(request);
	const decision = (
		<View style={styles.decision}>
			<LoadNotices states={states} />
			<DecisionCard request={request} title={title} />
		</View>
	);
	return (
		<TmdbTitleScreen
			title={detail.data}
			failureState={
				detail.error && (
					<>
						<Text variant="metric" role="heading">
							{title}
						</Text>
						{decision}
						<QueryFailureNotice
							error={detail.error}
							instanceName={instance.name}
							onRetry={detail.refetch}
						/>
					</>
				)
			}
			actions={decision}
			onRefresh={() => Promise.all([refetch(), detail.refetch()])}
		/>
	);
}

function RequestDetailScreen({ instance, requestId }: { instance: Instance; requestId: number }) {
	const {
		data: [request],
		states,
		refetch,
	} = useInstanceQueries([instance], (runtime, id) => getRequestQuery(runtime, id, requestId));
	if (request)
		return (
			<LoadedRequestScreen
				instance={instance}
				request={request}
				states={states}
				refetch={refetch}
			/>
		);
	return (
		<TmdbTitleScreen
			title={undefined}
			failureState={hasLoadFailed(states) && <LoadFailureState states={states} />}
			actions={null}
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

const styles = StyleSheet.create({ decision: { gap: 12, marginBottom: 10 } });
