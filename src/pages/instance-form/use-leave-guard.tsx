import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useTranslation } from "react-i18next";
import { ConfirmSheet } from "~/primitives/sheet/confirm-sheet";
import { useSheet } from "~/primitives/sheet/sheet-state";
import { useUnloadPrompt } from "./use-unload-prompt";

/** Asks before a button, a gesture or a link takes the user away from unsaved changes. */
export function useLeaveGuard(hasUnsavedChanges: boolean): void {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const { openSheet } = useSheet();
	useUnloadPrompt(hasUnsavedChanges);
	usePreventRemove(hasUnsavedChanges, ({ data }) =>
		openSheet(
			<ConfirmSheet
				title={t("instances.discard.title")}
				message={t("instances.discard.message")}
				confirmLabel={t("instances.discard.confirm")}
				onConfirm={() => navigation.dispatch(data.action)}
			/>,
		),
	);
}
