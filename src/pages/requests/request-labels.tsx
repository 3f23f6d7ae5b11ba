import type { QueryKey } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { UnconfirmedBadge } from "~/components/unconfirmed-badge";
import { useInstanceLabel } from "~/hooks/use-instance-label";
import { useNow } from "~/hooks/use-now";
import { formatAge, joinLabels } from "~/i18n/format";
import { formatNumberRanges, type MediaRequest } from "~/models/requests/media-request";
import { Badge } from "~/primitives/badge";
import { getRequestItemKey } from "~/queries/requests/request-writes";

const STATUS_TONES = {
	pending: "warning",
	approved: "progress",
	completed: "success",
	failed: "error",
	declined: "neutral",
	unknown: "neutral",
} as const;

/** `queryKey` is that of the query from which `request` is shown. */
export function RequestBadges({
	request,
	queryKey,
}: {
	request: MediaRequest;
	queryKey: QueryKey;
}) {
	const { status, availability, is4k } = request;
	const { t } = useTranslation();
	const isOnServer = availability === "available" || availability === "partially_available";
	return (
		<View style={styles.badges}>
			<Badge label={t(`requests.status.${status}`)} tone={STATUS_TONES[status]} />
			{isOnServer && <Badge label={t(`requests.availability.${availability}`)} tone="success" />}
			{is4k && <Badge label={t("requests.ultraHd")} />}
			<UnconfirmedBadge queryKey={queryKey} itemKey={getRequestItemKey(request)} />
		</View>
	);
}

/** `content` names the seasons or the kind. `origin` names the requester, the age and the instance. */
export function useRequestLabels(request: MediaRequest): { content: string; origin: string } {
	const { t } = useTranslation();
	const now = useNow();
	const instanceLabel = useInstanceLabel(request.instanceId);
	const { kind, seasonNumbers, requesterName, createdAt } = request;
	const content =
		seasonNumbers.length > 0
			? t("requests.seasons", {
					count: seasonNumbers.length,
					numbers: formatNumberRanges(seasonNumbers),
				})
			: t(`discover.kind.${kind}`);
	const age = createdAt && formatAge(Date.parse(createdAt), now);
	return { content, origin: joinLabels(requesterName, age, instanceLabel) };
}

const styles = StyleSheet.create({
	badges: { flexDirection: "row", flexWrap: "wrap", gap: 6, marginTop: 6 },
});
