import type { QueryKey } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { UnconfirmedBadge } from "~/components/unconfirmed-badge";
import { t as translate } from "~/i18n";
import { formatEpisodeCode, formatSeasonName } from "~/i18n/format";
import type { MediaIssue } from "~/models/requests/media-issue";
import { Badge } from "~/primitives/badge";
import { getIssueItemKey } from "~/queries/requests/issue-writes";

/** The part of the title that the issue is about. */
export function formatIssueScope({ kind, seasonNumber, episodeNumber }: MediaIssue): string {
	if (kind === "movie") return translate("discover.kind.movie");
	if (seasonNumber === null) return translate("issues.allSeasons");
	if (episodeNumber === null) return formatSeasonName(seasonNumber);
	return formatEpisodeCode(seasonNumber, episodeNumber);
}

/** `queryKey` is that of the query from which `issue` is shown. */
export function IssueBadges({ issue, queryKey }: { issue: MediaIssue; queryKey: QueryKey }) {
	const { t } = useTranslation();
	return (
		<View style={styles.badges}>
			<Badge
				label={t(`issues.status.${issue.status}`)}
				tone={issue.status === "open" ? "warning" : "success"}
			/>
			<Badge label={t(`issues.type.${issue.type}`)} />
			<UnconfirmedBadge queryKey={queryKey} itemKey={getIssueItemKey(issue)} />
		</View>
	);
}

const styles = StyleSheet.create({
	badges: { flexDirection: "row", flexWrap: "wrap", gap: 6, marginTop: 6 },
});
