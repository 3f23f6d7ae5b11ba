import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { useInstanceNameGetter } from "~/components/queue/use-row-names";
import { useNow } from "~/hooks/use-now";
import { sumFileSizes } from "~/models/library/library-file";
import {
	listDuplicates,
	listUnplayed,
	listWatchedByRequesters,
	sumTorrentSizes,
} from "~/models/storage/storage-lists";
import { ArrowUpIcon, CopyIcon, HideIcon, RequestIcon } from "~/primitives/icons";
import { RowGroup } from "~/primitives/row-group";
import { Section } from "~/primitives/section";
import {
	type LoadedAudience,
	type SeededRows,
	type StoredTitles,
	useUnplayedSince,
} from "~/queries/storage/use-storage-lists";
import { unplayedPeriodAtom } from "~/state/storage";
import { AdviceRow } from "./advice-row";

type TitleSources = { titles: StoredTitles; plays: LoadedAudience };

function UnplayedRow({
	titles: { entries, states },
	plays: { audience, states: playStates },
}: TitleSources) {
	const { t } = useTranslation();
	const period = t(`storage.period.${useAtomValue(unplayedPeriodAtom)}`);
	const since = useUnplayedSince(useNow());
	const { unplayed, unknown } = listUnplayed(entries, audience, since);
	const unknownSummary =
		unknown.length > 0 ? t("storage.list.unknownCount", { count: unknown.length }) : null;
	return (
		<AdviceRow
			list="unplayed"
			icon={HideIcon}
			entries={unplayed}
			sizeBytes={sumFileSizes(unplayed)}
			summary={
				unplayed.length > 0
					? t("storage.list.unplayed.summary", { count: unplayed.length, period })
					: unknownSummary
			}
			states={[...states, ...playStates]}
		/>
	);
}

function DuplicatesRow({ titles: { entries, states } }: { titles: StoredTitles }) {
	const { t } = useTranslation();
	const { hd } = listDuplicates(entries, useInstanceNameGetter());
	return (
		<AdviceRow
			list="duplicates"
			icon={CopyIcon}
			entries={hd}
			sizeBytes={sumFileSizes(hd)}
			summary={hd.length > 0 ? t("storage.list.duplicates.summary", { count: hd.length }) : null}
			states={states}
		/>
	);
}

function WatchedRow({
	titles: { entries, states },
	plays: { audience, states: playStates },
}: TitleSources) {
	const { t } = useTranslation();
	const watched = listWatchedByRequesters(entries, audience);
	return (
		<AdviceRow
			list="watched"
			icon={RequestIcon}
			entries={watched}
			sizeBytes={sumFileSizes(watched)}
			summary={
				watched.length > 0 ? t("storage.list.watched.summary", { count: watched.length }) : null
			}
			states={[...states, ...playStates]}
		/>
	);
}

function SeededRow({ seeded: { rows, states } }: { seeded: SeededRows }) {
	const { t } = useTranslation();
	return (
		<AdviceRow
			list="seeded"
			icon={ArrowUpIcon}
			sizeBytes={sumTorrentSizes(rows)}
			summary={rows.length > 0 ? t("storage.list.seeded.summary", { count: rows.length }) : null}
			states={states}
		/>
	);
}

export function AdviceSection({ titles, plays, seeded }: TitleSources & { seeded: SeededRows }) {
	const { t } = useTranslation();
	return (
		<Section title={t("storage.advice")}>
			<RowGroup>
				<UnplayedRow titles={titles} plays={plays} />
				<DuplicatesRow titles={titles} />
				<WatchedRow titles={titles} plays={plays} />
				<SeededRow seeded={seeded} />
			</RowGroup>
		</Section>
	);
}
