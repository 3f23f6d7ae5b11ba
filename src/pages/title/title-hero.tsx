import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { InstanceChips } from "~/components/instances/instance-chips";
import { BACKDROP_CLEARANCE } from "~/components/library/title-backdrop";
import { getPosterAspectRatio } from "~/components/library/title-heading";
import { Poster } from "~/components/poster";
import { UnconfirmedBadge } from "~/components/unconfirmed-badge";
import { formatDuration, joinLabels } from "~/i18n/format";
import type { Title, TitleDetail, TitleKind } from "~/models/library/title";
import { Badge } from "~/primitives/badge";
import { SkeletonLine } from "~/primitives/skeleton";
import { Text } from "~/primitives/text";
import { useHasLargeText } from "~/primitives/use-has-large-text";
import { getTitleItemKey } from "~/queries/library/title-keys";
import type { TitleCopy } from "~/queries/library/use-title";
import { createQueryKey } from "~/queries/query-keys";

const POSTER_WIDTH = 104;
/** The poster starts this far above the text, inside the undimmed part of the backdrop. */
const POSTER_OVERHANG = 48;
const MAX_LARGE_HEADING_LENGTH = 40;

function CopyChips({ copies, selectedId }: { copies: TitleCopy[]; selectedId: string }) {
	const { t } = useTranslation();

	function openCopy(instanceId: string): void {
		const copy = copies.find(({ instance }) => instance.id === instanceId);
		if (copy) router.setParams({ instanceId, titleId: String(copy.remoteId) });
	}

	return (
		<InstanceChips
			label={t("library.filter.instance")}
			instances={copies.map(({ instance }) => instance)}
			selectedId={selectedId}
			onSelect={openCopy}
		/>
	);
}

function LabelsLine({ title, detail }: { title: Title; detail: TitleDetail | undefined }) {
	const { t } = useTranslation();
	const groups = detail?.groups ?? [];
	const seasonCount = groups.filter(({ kind, id }) => kind === "season" && id > 0).length;
	const albumCount = groups.filter(({ kind }) => kind === "album").length;
	const runtimeMinutes = title.kind === "series" ? null : detail?.runtimeMinutes;
	const labels = joinLabels(
		title.kind === "audiobook" && detail?.credit,
		title.year,
		seasonCount > 0 && t("common.seasonCount", { count: seasonCount }),
		albumCount > 0 && t("common.albumCount", { count: albumCount }),
		runtimeMinutes && formatDuration(runtimeMinutes * 60),
		detail?.metadata.certification,
	);
	return <Text color="secondary">{labels || " "}</Text>;
}

type HeadingProps = { title: Title; detail: TitleDetail | undefined; copies: TitleCopy[] };

function Heading({ title, detail, copies }: HeadingProps) {
	const { t } = useTranslation();
	const { instanceId, remoteId } = title;
	return (
		<>
			<Text
				variant={title.title.length > MAX_LARGE_HEADING_LENGTH ? "section" : "metric"}
				role="heading"
				numberOfLines={6}
			>
				{title.title}
			</Text>
			<LabelsLine title={title} detail={detail} />
			<CopyChips copies={copies} selectedId={instanceId} />
			<View style={styles.badges}>
				{copies.length === 1 && <Badge label={copies[0]?.instance.name ?? ""} />}
				{!title.monitored && <Badge label={t("title.notMonitored")} />}
				<UnconfirmedBadge
					queryKey={createQueryKey(instanceId, "title", remoteId, "detail")}
					itemKey={getTitleItemKey(title)}
				/>
			</View>
		</>
	);
}

type TitleHeroProps = Omit<HeadingProps, "title"> & { kind: TitleKind; title: Title | undefined };

/** The poster and the name, at the lower edge of the backdrop. With large text the name is below the poster. */
export function TitleHero({ kind, title, detail, copies }: TitleHeroProps) {
	// A book has no backdrop to leave space for.
	const paddingTop = kind === "audiobook" ? 0 : BACKDROP_CLEARANCE - POSTER_OVERHANG;
	const isStacked = useHasLargeText();
	return (
		<View style={[isStacked ? styles.stack : styles.row, { paddingTop }]}>
			<View style={styles.poster}>
				<Poster
					instanceId={title?.instanceId}
					location={title?.poster}
					title={title?.title}
					width={POSTER_WIDTH}
					aspectRatio={getPosterAspectRatio(kind)}
				/>
			</View>
			<View style={isStacked ? styles.textBelowPoster : styles.textBesidePoster(paddingTop > 0)}>
				{title ? (
					<Heading title={title} detail={detail} copies={copies} />
				) : (
					<>
						<SkeletonLine variant="metric" width="75%" />
						<SkeletonLine width="50%" />
					</>
				)}
			</View>
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	row: { flexDirection: "row", alignItems: "flex-end", gap: 14 },
	stack: { alignItems: "flex-start", gap: 12 },
	poster: { borderRadius: theme.radius.control, boxShadow: "0 8px 16px rgba(0, 0, 0, 0.3)" },
	textBelowPoster: { alignSelf: "stretch", gap: 2 },
	textBesidePoster: (hasBackdrop: boolean) => ({
		flex: 1,
		gap: 2,
		paddingTop: hasBackdrop ? POSTER_OVERHANG : 0,
	}),
	badges: { flexDirection: "row", flexWrap: "wrap", gap: 6, paddingTop: 2 },
}));
