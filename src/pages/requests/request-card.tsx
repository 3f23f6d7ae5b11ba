import { useQuery } from "@tanstack/react-query";
import { router, useIsFocused } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Poster } from "~/components/poster";
import { joinLabels } from "~/i18n/format";
import type { MediaRequest } from "~/models/requests/media-request";
import { Card } from "~/primitives/card";
import { Icon } from "~/primitives/icon";
import { ChevronRightIcon } from "~/primitives/icons";
import { Pressable } from "~/primitives/pressable";
import { Skeleton, SkeletonLine } from "~/primitives/skeleton";
import { Text } from "~/primitives/text";
import { useTmdbImageUrl } from "~/queries/discovery/discovery";
import { getRequestedTitleQuery } from "~/queries/requests/requests";
import { useRuntime } from "~/runtime/app-runtime";
import { RequestActions } from "./request-actions";
import { RequestBadges, useRequestLabels } from "./request-labels";

const POSTER_WIDTH = 64;

function openRequest({ instanceId, id }: MediaRequest): void {
	router.push({
		pathname: "/requests/[instanceId]/[requestId]",
		params: { instanceId, requestId: id },
	});
}

export function RequestCard({ request }: { request: MediaRequest }) {
	const { t } = useTranslation();
	const labels = useRequestLabels(request);
	const { data, isPending } = useQuery({
		...getRequestedTitleQuery(useRuntime(), request),
		subscribed: useIsFocused(),
	});
	const posterUrl = useTmdbImageUrl("w185", data?.posterPath);
	const title = data?.title || t("requests.unknownTitle", { tmdbId: request.tmdbId });

	return (
		<Card role="group" aria-label={title} style={styles.card}>
			<Pressable role="link" onPress={() => openRequest(request)} style={styles.summary}>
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
						{joinLabels(labels.content, data?.year)}
					</Text>
					<Text variant="caption" numberOfLines={2}>
						{labels.origin}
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
});
