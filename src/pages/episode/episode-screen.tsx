import { hasLoadFailed, LoadFailureState } from "~/components/load-failure";
import { openTitle } from "~/components/navigation/title-links";
import { Screen } from "~/components/screen/screen";
import { ScreenScroll } from "~/components/screen/screen-scroll";
import { formatEpisodeCode } from "~/i18n/format";
import type { Instance } from "~/models/instances/instance";
import { Row } from "~/primitives/row";
import { Text } from "~/primitives/text";
import { getEpisodeQuery } from "~/queries/library/episodes";
import { useTitle } from "~/queries/library/use-title";
import { useInstanceQueries } from "~/queries/use-instance-queries";

type EpisodeScreenProps = { instance: Instance; remoteId: number; episodeId: number };

export function EpisodeScreen({ instance, remoteId, episodeId }: EpisodeScreenProps) {
	const { title } = useTitle(instance, remoteId);
	const { data, states } = useInstanceQueries([instance], (runtime, instanceId) =>
		getEpisodeQuery(runtime, { instanceId, remoteId }, episodeId),
	);
	const [episode] = data;
	return (
		<Screen title={episode?.title ?? ""}>
			<ScreenScroll isNarrow>
				{hasLoadFailed(states) && <LoadFailureState states={states} />}
				{title && episode && (
					<Row
						title={title.title}
						subtitle={formatEpisodeCode(episode.seasonNumber, Number(episode.number))}
						onPress={() => openTitle(instance.id, remoteId)}
					/>
				)}
				<Text color="secondary">{episode?.overview}</Text>
			</ScreenScroll>
		</Screen>
	);
}
