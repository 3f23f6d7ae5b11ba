import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { toFailure } from "~/api/http/service-error";
import type { FailureKind } from "~/models/failure";
import { Button } from "~/primitives/button";
import { DiscoverIcon } from "~/primitives/icons";
import { MessagePanel } from "~/primitives/message-panel";
import { Notice } from "~/primitives/notice";
import { useSheet } from "~/primitives/sheet/sheet-state";
import { useDiscoveryRetry } from "~/queries/discovery/discovery";
import { isConnectedAtom } from "~/state/instance-checks";
import { TokenSheet } from "./token-sheet";

type Reason = "noToken" | "rejectedToken" | "notFound" | "offline" | "failed";

const REASONS: Partial<Record<FailureKind, Reason>> = {
	secrets_unavailable: "noToken",
	auth_failed: "rejectedToken",
	not_found: "notFound",
};

type UnavailableProps = {
	error: Error;
	/** A slim notice, for a screen that still has titles to show. */
	isInline?: boolean;
};

export function Unavailable({ error, isInline = false }: UnavailableProps) {
	const { t } = useTranslation();
	const { openSheet } = useSheet();
	const isConnected = useAtomValue(isConnectedAtom);
	const { retry, isRetrying } = useDiscoveryRetry();
	const reason = REASONS[toFailure(error).kind] ?? (isConnected ? "failed" : "offline");
	const needsToken = reason === "noToken" || reason === "rejectedToken";
	const text = {
		title: t("discover.unavailable.title"),
		message: t(`discover.unavailable.${reason}`),
	};
	const retryButton = (
		<Button
			label={t("common.retry")}
			variant={isInline || needsToken ? "secondary" : "primary"}
			isCompact={isInline}
			isBusy={isRetrying}
			onPress={retry}
		/>
	);

	const tokenButton = needsToken && (
		<Button
			label={t("discover.token.enter")}
			isCompact={isInline}
			onPress={() => openSheet(<TokenSheet />)}
		/>
	);

	if (isInline && needsToken)
		return (
			<Notice tone="error" {...text}>
				<View style={styles.buttons}>
					{tokenButton}
					{retryButton}
				</View>
			</Notice>
		);
	if (isInline) return <Notice tone="error" {...text} trailing={retryButton} />;
	return (
		<MessagePanel icon={DiscoverIcon} {...text}>
			{tokenButton}
			{reason !== "noToken" && retryButton}
		</MessagePanel>
	);
}

const styles = StyleSheet.create({ buttons: { flexDirection: "row", flexWrap: "wrap", gap: 8 } });
