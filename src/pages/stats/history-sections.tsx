import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Avatar } from "~/components/avatar";
import { Poster } from "~/components/poster";
import { PosterRow, useRowTileWidth } from "~/components/poster-row";
import { formatPlayCount, formatSubtitle } from "~/components/stats/format";
import { useFitsTwoColumns } from "~/hooks/use-content-width";
import { useNow } from "~/hooks/use-now";
import { formatAge, formatPercent, joinLabels } from "~/i18n/format";
import type { PlayRecord, RankedEntry } from "~/models/stats/stats";
import { Badge } from "~/primitives/badge";
import { Card } from "~/primitives/card";
import { ProgressBar } from "~/primitives/progress-bar";
import { RowGroup } from "~/primitives/row-group";
import { Section } from "~/primitives/section";
import { Text } from "~/primitives/text";
import { useHasLargeText } from "~/primitives/use-has-large-text";
import { Columns } from "./columns";

type TopTitlesProps = {
	instanceId: string;
	category: "movies" | "series" | "artists";
	entries: RankedEntry[];
};

export function TopTitlesSection({ instanceId, category, entries }: TopTitlesProps) {
	const { t } = useTranslation();
	const tileWidth = useRowTileWidth();
	if (entries.length === 0) return null;
	return (
		<Section title={t(`stats.top.${category}`)}>
			<PosterRow>
				{entries.map(({ name, poster, playCount }, index) => (
					<View key={`${name}/${poster}`} accessible tabIndex={0} style={styles.tile(tileWidth)}>
						<Poster
							instanceId={instanceId}
							location={poster}
							title={name}
							aspectRatio={category === "artists" ? 1 : undefined}
						>
							<View style={styles.rank}>
								<Badge label={`${index + 1}`} tone="artwork" />
							</View>
						</Poster>
						<View>
							<Text variant="label" numberOfLines={1}>
								{name}
							</Text>
							<Text variant="caption" color="secondary">
								{formatPlayCount(playCount)}
							</Text>
						</View>
					</View>
				))}
			</PosterRow>
		</Section>
	);
}

export function TopUsersSection({ entries }: { entries: RankedEntry[] }) {
	const { t } = useTranslation();
	const [topEntry] = entries;
	if (!topEntry) return null;
	return (
		<Section title={t("stats.top.users")}>
			<Card style={styles.users}>
				{entries.map(({ name, playCount }) => (
					<View key={name} accessible style={styles.row}>
						<Avatar name={name} size={34} />
						<View style={styles.userBar}>
							<View style={styles.row}>
								<Text variant="label" numberOfLines={2} style={styles.text}>
									{name}
								</Text>
								<Text variant="caption" color="secondary" isTabular>
									{formatPlayCount(playCount)}
								</Text>
							</View>
							<ProgressBar percent={(playCount / topEntry.playCount) * 100} />
						</View>
					</View>
				))}
			</Card>
		</Section>
	);
}

function PlayRow({ play }: { play: PlayRecord }) {
	const { t } = useTranslation();
	const now = useNow();
	const hasLargeText = useHasLargeText();
	const age = formatAge(Date.parse(play.startedAt), now);
	const progress = t("stats.recent.percentComplete", {
		percent: formatPercent(play.percentComplete),
	});
	return (
		<View accessible style={[styles.row, styles.play]}>
			<Poster instanceId={play.instanceId} location={play.poster} title={play.title} width={36} />
			<View style={styles.text}>
				<Text variant="rowTitle" numberOfLines={2}>
					{play.title}
				</Text>
				<Text variant="caption" color="secondary" numberOfLines={2}>
					{joinLabels(play.userName, formatSubtitle(play))}
				</Text>
				{hasLargeText && (
					<Text variant="caption" isTabular>
						{joinLabels(age, progress)}
					</Text>
				)}
			</View>
			{!hasLargeText && (
				<View>
					<Text variant="caption" align="right" isTabular>
						{age}
					</Text>
					<Text variant="caption" color="secondary" align="right" isTabular>
						{progress}
					</Text>
				</View>
			)}
		</View>
	);
}

function PlayGroup({ plays }: { plays: PlayRecord[] }) {
	return (
		<RowGroup>
			{plays.map((play, index) => (
				// biome-ignore lint/suspicious/noArrayIndexKey: `play.id` is 0 for every record without a `row_id`.
				<PlayRow key={index} play={play} />
			))}
		</RowGroup>
	);
}

export function RecentPlaysSection({ plays }: { plays: PlayRecord[] }) {
	const { t } = useTranslation();
	const firstColumnLength = useFitsTwoColumns() ? Math.ceil(plays.length / 2) : plays.length;
	if (plays.length === 0) return null;
	return (
		<Section title={t("stats.recent.title")}>
			<Columns>
				<PlayGroup plays={plays.slice(0, firstColumnLength)} />
				{plays.length > firstColumnLength && <PlayGroup plays={plays.slice(firstColumnLength)} />}
			</Columns>
		</Section>
	);
}

const styles = StyleSheet.create({
	tile: (width: number) => ({ width, gap: 6 }),
	rank: { position: "absolute", top: 6, left: 6 },
	users: { gap: 14 },
	row: { flexDirection: "row", alignItems: "center", gap: 12 },
	userBar: { flex: 1, gap: 6 },
	play: { paddingVertical: 8 },
	text: { flex: 1 },
});
