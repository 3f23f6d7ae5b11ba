import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { InstanceChips } from "~/components/instances/instance-chips";
import { getPosterAspectRatio } from "~/components/library/title-heading";
import { Poster } from "~/components/poster";
import { formatBytes, formatDuration, joinLabels } from "~/i18n/format";
import type { Title, TitleDetail, TitleKind } from "~/models/library/title";
import { Badge } from "~/primitives/badge";
import { Pressable } from "~/primitives/pressable";
import { Skeleton, SkeletonLine } from "~/primitives/skeleton";
import { Text } from "~/primitives/text";
import { useIsWide } from "~/primitives/use-is-wide";
import type { TitleCopy } from "~/queries/library/use-title";
import { MIN_TARGET_SIZE } from "~/theme/tokens";

/** A longer overview starts collapsed to four lines, which hold fewer characters than this. */
const MAX_UNCOLLAPSED_LENGTHS = { narrow: 260, wide: 440 };
const MAX_LARGE_HEADING_LENGTH = 36;

type TitleHeroProps = {
	kind: TitleKind;
	title: Title | undefined;
	detail: TitleDetail | undefined;
	isLoading: boolean;
	copies: TitleCopy[];
	/** The action buttons. */
	children: ReactNode;
};

function Overview({ text }: { text: string }) {
	const { t } = useTranslation();
	const [isExpanded, setIsExpanded] = useState(false);
	const maxLength = MAX_UNCOLLAPSED_LENGTHS[useIsWide() ? "wide" : "narrow"];
	if (text.length <= maxLength) return <Text color="secondary">{text}</Text>;
	return (
		<Pressable
			aria-expanded={isExpanded}
			onPress={() => setIsExpanded(!isExpanded)}
			style={styles.overview}
		>
			<Text color="secondary" numberOfLines={isExpanded ? undefined : 4}>
				{text}
			</Text>
			<Text variant="label">{t(isExpanded ? "title.showLess" : "title.showMore")}</Text>
		</Pressable>
	);
}

function CopyChips({ copies, selectedId }: { copies: TitleCopy[]; selectedId: string }) {
	const { t } = useTranslation();
	const isWide = useIsWide();
	if (copies.length === 1) {
		return (
			<View style={styles.instanceBadge(isWide)}>
				<Badge label={copies[0]?.instance.name ?? ""} />
			</View>
		);
	}

	function openCopy(instanceId: string): void {
		const copy = copies.find(({ instance }) => instance.id === instanceId);
		if (copy) router.setParams({ instanceId, titleId: String(copy.remoteId) });
	}

	return (
		<InstanceChips
			label={t("library.filter.instance")}
			instances={copies.map(({ instance }) => instance)}
			selectedId={selectedId}
			isCentered={!isWide}
			onSelect={openCopy}
		/>
	);
}

function LabelsLine({ title, detail }: { title: Title; detail: TitleDetail | undefined }) {
	const { t } = useTranslation();
	const isWide = useIsWide();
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
		title.sizeBytes > 0 && formatBytes(title.sizeBytes),
	);
	return (
		<Text color="secondary" align={isWide ? undefined : "center"}>
			{labels || " "}
		</Text>
	);
}

/** The poster, name and actions: stacked on a phone, side by side on a wide screen. */
export function TitleHero({ kind, title, detail, isLoading, copies, children }: TitleHeroProps) {
	const isWide = useIsWide();
	const aspectRatio = getPosterAspectRatio(kind);
	const phoneHeadingVariant =
		title && title.title.length > MAX_LARGE_HEADING_LENGTH ? "metric" : "title";
	return (
		<View style={styles.hero(isWide)}>
			<View style={styles.poster(isWide)}>
				<Poster
					instanceId={title?.instanceId}
					location={title?.poster}
					title={title?.title}
					width={aspectRatio === 1 || isWide ? 196 : 144}
					aspectRatio={aspectRatio}
				/>
			</View>
			<View style={styles.body(isWide)}>
				{title ? (
					<View style={styles.heading}>
						<Text
							variant={isWide ? "display" : phoneHeadingVariant}
							role="heading"
							align={isWide ? undefined : "center"}
							numberOfLines={4}
						>
							{title.title}
						</Text>
						<LabelsLine title={title} detail={detail} />
						<CopyChips copies={copies} selectedId={title.instanceId} />
					</View>
				) : (
					<View style={styles.headingSkeleton(isWide)}>
						<SkeletonLine variant="title" width="60%" />
						<SkeletonLine width="40%" />
					</View>
				)}
				<View style={styles.buttons(isWide)}>
					{title ? children : <Skeleton height={MIN_TARGET_SIZE} />}
				</View>
				{detail?.overview ? <Overview text={detail.overview} /> : null}
				{isLoading && (
					<View>
						<SkeletonLine width="100%" />
						<SkeletonLine width="70%" />
					</View>
				)}
			</View>
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	hero: (isWide: boolean) => ({
		flexDirection: isWide ? "row" : "column",
		gap: isWide ? 28 : 14,
		paddingTop: isWide ? 24 : 4,
		paddingBottom: isWide ? 16 : 0,
	}),
	poster: (isWide: boolean) => ({
		alignSelf: isWide ? "flex-start" : "center",
		borderRadius: theme.radius.control,
		boxShadow: "0 12px 20px rgba(0, 0, 0, 0.3)",
	}),
	body: (isWide: boolean) => ({
		flexGrow: isWide ? 1 : 0,
		flexShrink: isWide ? 1 : 0,
		justifyContent: "flex-end",
		gap: 12,
		maxWidth: isWide ? 620 : undefined,
	}),
	buttons: (isWide: boolean) => ({ maxWidth: isWide ? 420 : undefined }),
	heading: { gap: 2, marginBottom: -2 },
	headingSkeleton: (isWide: boolean) => ({
		gap: 2,
		paddingBottom: 32,
		alignItems: isWide ? "flex-start" : "center",
	}),
	instanceBadge: (isWide: boolean) => ({
		alignItems: isWide ? "flex-start" : "center",
		paddingVertical: 6,
	}),
	overview: { gap: 2, minHeight: MIN_TARGET_SIZE },
}));
