import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Avatar } from "~/components/avatar";
import { openTitle } from "~/components/navigation/title-links";
import { goBack } from "~/components/screen/screen-header";
import type { MediaRequest } from "~/models/requests/media-request";
import { isInProgress } from "~/models/requests/request-target";
import { RequestBadges, useRequestLabels } from "~/pages/requests/request-labels";
import { Button } from "~/primitives/button";
import { Card } from "~/primitives/card";
import { LibraryIcon } from "~/primitives/icons";
import { Text } from "~/primitives/text";
import { createQueryKey } from "~/queries/query-keys";
import { RequestActions } from "../request-actions";
import { RequestMenuButton } from "../request-menu";
import { RequestProgress } from "../request-progress";
import { useRequestTitle } from "../use-request-title";

export function DecisionCard({ request, title }: { request: MediaRequest; title: string }) {
	const { t } = useTranslation();
	const labels = useRequestLabels(request);
	const target = useRequestTitle(request);
	return (
		<Card style={styles.card}>
			<View style={styles.summary}>
				<Avatar name={request.requesterName} size={40} />
				<View style={styles.text}>
					<Text variant="rowTitle">{labels.origin}</Text>
					<Text variant="caption" color="secondary">
						{labels.content}
					</Text>
					<RequestBadges
						request={request}
						queryKey={createQueryKey(request.instanceId, "request", request.id)}
					/>
				</View>
				<RequestMenuButton request={request} title={title} onDelete={goBack} />
			</View>
			{isInProgress(request) && <RequestProgress request={request} hasExplanation />}
			<RequestActions request={request} title={title} />
			{target && (
				<Button
					label={t("discover.openInLibrary")}
					icon={LibraryIcon}
					variant="secondary"
					isCompact
					onPress={() => openTitle(target.manager.id, target.title.remoteId)}
				/>
			)}
		</Card>
	);
}

const styles = StyleSheet.create({
	card: { gap: 12, padding: 12 },
	summary: { flexDirection: "row", alignItems: "center", gap: 12 },
	text: { flex: 1, gap: 2 },
});
