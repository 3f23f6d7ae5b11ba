import { useLocalSearchParams } from "expo-router";
import { hasLoadFailed, LoadFailureState } from "~/components/load-failure";
import { NotFoundScreen } from "~/components/not-found-screen";
import { parseRouteId } from "~/hooks/use-title-route";
import type { TmdbReference } from "~/models/discovery";
import type { Instance } from "~/models/instance";
import { useDiscoveryDetail } from "~/queries/discovery";
import { getRequestedTitleDetailQuery } from "~/queries/requests";
import { useInstanceQueries } from "~/queries/use-instance-queries";
import { useEnabledInstances } from "~/state/instances";
import { DiscoveryGate } from "../discovery-gate";
import { Unavailable } from "../unavailable";
import { DetailScreen } from "./detail-screen";

function TmdbDetail({ reference }: { reference: TmdbReference }) {
	const { data, error, refetch } = useDiscoveryDetail(reference);
	return (
		<DetailScreen
			title={data}
			fallback={error && <Unavailable error={error} />}
			onRefresh={refetch}
		/>
	);
}

function RequestedTitleDetail({
	reference,
	instance,
}: {
	reference: TmdbReference;
	instance: Instance;
}) {
	const { data, states, refetch } = useInstanceQueries([instance], (runtime, id) =>
		getRequestedTitleDetailQuery(runtime, id, reference),
	);
	return (
		<DetailScreen
			title={data[0]}
			fallback={hasLoadFailed(states) && <LoadFailureState states={states} />}
			onRefresh={refetch}
		/>
	);
}

/** The optional `instanceId` parameter names a request service that supplies the details instead of TMDB. */
export function DiscoveryDetailPage() {
	const params = useLocalSearchParams<{ kind: string; tmdbId: string; instanceId?: string }>();
	const instance = useEnabledInstances("requests").find(({ id }) => id === params.instanceId);
	const { kind } = params;
	const tmdbId = parseRouteId(params.tmdbId);
	if ((kind !== "movie" && kind !== "series") || tmdbId === null) return <NotFoundScreen />;
	if (instance) return <RequestedTitleDetail reference={{ kind, tmdbId }} instance={instance} />;
	return (
		<DiscoveryGate>
			<TmdbDetail reference={{ kind, tmdbId }} />
		</DiscoveryGate>
	);
}
