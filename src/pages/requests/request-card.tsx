import { useQuery } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { openRequestedTitle } from "~/components/navigation/title-links";
import { Poster } from "~/components/poster";
import { useInstanceLabel } from "~/hooks/use-instance-label";
import { useNow } from "~/hooks/use-now";
import { formatAge, joinFacts } from "~/i18n/format";
import { formatNumberRanges, type MediaRequest } from "~/models/media-request";
import { Badge } from "~/primitives/badge";
import { Card } from "~/primitives/card";
import { Icon } from "~/primitives/icon";
import { ChevronRightIcon } from "~/primitives/icons";
import { Pressable } from "~/primitives/pressable";
import { Skeleton, SkeletonLine } from "~/primitives/skeleton";
import { Text } from "~/primitives/text";
import { useTmdbImageUrl } from "~/queries/discovery";
import { getRequestedTitleQuery } from "~/queries/requests";
import { useRuntime } from "~/queries/runtime";
import { RequestActions } from "./request-actions";

const POSTER_WIDTH = 64;

const STATUS_TONES = {
	pending: "warning",
	approved: "progress",
	completed: "success",
	failed: "error",
	declined: "neutral",
	unknown: "neutral",
} as const;

function RequestBadges({ request: { status, availability, is4k } }: { request: MediaRequest }) {
	const { t } = useTranslation();
	const isOnServer = availability === "available" || availability === "partially_available";
	// "Awaiting approval" repeats the status, and "On its way" would contradict a failure.
	const hasAvailability = isOnServer || (status === "approved" && availability === "processing");
	return (
		<View style={styles.badges}>
			<Badge label={t(`requests.status.${status}`)} tone={STATUS_TONES[status]} />
			{hasAvailability && (
				<Badge
					label={t(`requests.availability.${availability}`)}
					tone={isOnServer ? "success" : "neutral"}
				/>
			)}
			{is4k && <Badge label={t("requests.ultraHd")} />}
		</View>
	);
}

export function RequestCard({ request }: { request: MediaRequest }) {
	const { t } = useTranslation();
	const now = useNow();
	const instanceLabel = useInstanceLabel(request.instanceId);
	const { kind, tmdbId, seasonNumbers } = request;
	const { data, isPending } = useQuery({
		...getRequestedTitleQuery(useRuntime(), request),
		subscribed: useIsFocused(),
	});
	const posterUrl = useTmdbImageUrl("w185", data?.posterPath);
	const title = data?.title || t("requests.unknownTitle", { tmdbId });
	const contentLabel =
		seasonNumbers.length > 0
			? t("requests.seasons", {
					count: seasonNumbers.length,
					numbers: formatNumberRanges(seasonNumbers),
				})
			: t(`discover.kind.${kind}`);
	const age = request.createdAt && formatAge(Date.parse(request.createdAt), now);

	return (
		<Card role="group" aria-label={title} style={styles.card}>
			<Pressable role="link" onPress={() => openRequestedTitle(request)} style={styles.summary}>
				<Poster location={posterUrl} title={isPending ? undefined : title} width={POSTER_WIDTH} />
				<View style={styles.text}>
					{isPending ? (
						<SkeletonLine variant="rowTitle" width="60%" />
					) : (
						<Text variant="rowTitle" numberOfLines={2}>
							{title}
						</Text>
					)}
					<Text variant="caption" color="secondary">
						{joinFacts(contentLabel, data?.year)}
					</Text>
					<Text variant="caption" numberOfLines={2}>
						{joinFacts(request.requesterName, age, instanceLabel)}
					</Text>
					<RequestBadges request={request} />
				</View>
				<Icon glyph={ChevronRightIcon} size={16} color="secondary" />
			</Pressable>
			<RequestActions request={request} title={title} />
		</Card>
	);
}

export function RequestCardSkeleton() {
	return (
		<Card style={styles.card}>
			<View style={styles.summary}>
				<Poster location={null} title={undefined} width={POSTER_WIDTH} />
				<View style={styles.text}>
					<SkeletonLine variant="rowTitle" width="60%" />
					<SkeletonLine variant="caption" width="35%" />
					<SkeletonLine variant="caption" width="45%" />
				</View>
			</View>
			<Skeleton height={44} />
		</Card>
	);
}

const styles = StyleSheet.create({
	card: { flexGrow: 1, justifyContent: "space-between", gap: 12, padding: 12 },
	summary: { flexDirection: "row", alignItems: "center", gap: 12 },
	text: { flex: 1, gap: 2 },
	badges: { flexDirection: "row", flexWrap: "wrap", gap: 6, marginTop: 6 },
});
