import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useWriteDisabledReason } from "~/hooks/use-write-disabled-reason";
import type { MediaRequest, RequestAction, RequestStatus } from "~/models/requests/media-request";
import { Button } from "~/primitives/button";
import { playConfirmHaptic } from "~/primitives/haptics";
import { CloseIcon, RefreshIcon, SuccessIcon } from "~/primitives/icons";
import { ConfirmSheet } from "~/primitives/sheet/confirm-sheet";
import { useSheet } from "~/primitives/sheet/sheet-state";
import { decideRequestWrite } from "~/queries/requests/request-writes";
import { useWrite } from "~/queries/use-write";

const ACTIONS: Partial<Record<RequestStatus, RequestAction[]>> = {
	pending: ["decline", "approve"],
	failed: ["retry"],
};

const ACTION_ICONS = { approve: SuccessIcon, decline: CloseIcon, retry: RefreshIcon };

type RequestActionsProps = { request: MediaRequest; title: string };

export function RequestActions({ request, title }: RequestActionsProps) {
	const { t } = useTranslation();
	const { openSheet } = useSheet();
	const disabledReason = useWriteDisabledReason(request.instanceId);
	const { send } = useWrite(decideRequestWrite);

	function startAction(action: RequestAction): void {
		const applyAction = () => send({ request, title, action });
		if (action !== "decline") {
			playConfirmHaptic();
			applyAction();
			return;
		}
		openSheet(
			<ConfirmSheet
				title={t("requests.confirmDecline.title", { title })}
				message={t("requests.confirmDecline.message", { name: request.requesterName })}
				confirmLabel={t("requests.confirmDecline.confirm")}
				onConfirm={applyAction}
			/>,
		);
	}

	const actions = ACTIONS[request.status];
	if (!actions) return null;
	return (
		<View style={styles.buttons}>
			{actions.map((action) => (
				<Button
					key={action}
					label={t(`requests.action.${action}`)}
					aria-label={t(`requests.actionLabel.${action}`, { title })}
					icon={ACTION_ICONS[action]}
					variant={action === "approve" ? "primary" : "secondary"}
					isCompact
					disabled={disabledReason !== null}
					onPress={() => startAction(action)}
					style={styles.button}
				/>
			))}
		</View>
	);
}

const styles = StyleSheet.create({
	buttons: { flexDirection: "row", gap: 8 },
	button: { flex: 1 },
});
