import { useTranslation } from "react-i18next";
import { AllClear } from "~/components/empty-state";
import { SubtitleRow, SubtitleRowSkeleton } from "~/components/subtitles/subtitle-row";
import { formatLanguages } from "~/i18n/format-subtitles";
import type { Instance } from "~/models/instances/instance";
import type { TitleDetail } from "~/models/library/title";
import { Icon } from "~/primitives/icon";
import { SubtitleIcon } from "~/primitives/icons";
import { Section } from "~/primitives/section";
import { Text } from "~/primitives/text";
import { createQueryKey } from "~/queries/query-keys";
import { getTitleSubtitlesQuery } from "~/queries/subtitles/subtitles";
import { useInstanceQueries } from "~/queries/use-instance-queries";

type EpisodeSubtitlesProps = { bazarr: Instance; series: TitleDetail; episodeId: number };

export function EpisodeSubtitles({ bazarr, series, episodeId }: EpisodeSubtitlesProps) {
	const { t } = useTranslation();
	const { data, states, isLoading } = useInstanceQueries([bazarr], (runtime, instanceId) =>
		getTitleSubtitlesQuery(runtime, instanceId, series),
	);
	const item = data[0]?.items.find(({ target }) => target.episodeId === episodeId);
	return (
		<Section title={t("title.action.subtitles")}>
			{item && (
				<SubtitleRow
					item={item}
					queryKey={createQueryKey(bazarr.id, "titleSubtitles")}
					leading={<Icon glyph={SubtitleIcon} size={22} />}
					title={formatLanguages(item.present) || t("subtitles.none")}
					caption={null}
				/>
			)}
			{isLoading && <SubtitleRowSkeleton />}
			{!item && !isLoading && (
				<AllClear states={states} isInline>
					<Text color="secondary">{t("episode.subtitlesUnknown", { name: bazarr.name })}</Text>
				</AllClear>
			)}
		</Section>
	);
}
