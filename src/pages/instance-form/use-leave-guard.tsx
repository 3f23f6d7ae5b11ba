import { useIsFocused, useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useTranslation } from "react-i18next";
import { ConfirmSheet } from "~/primitives/sheet/confirm-sheet";
import { useSheet } from "~/primitives/sheet/sheet-state";
import { useBrowserGuard } from "./use-browser-guard";

/** Asks before a button, a gesture or a link takes the user away from unsaved changes. */
export function useLeaveGuard(hasUnsavedChanges: boolean): void {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const { openSheet } = useSheet();
	const isFocused = useIsFocused();
	useBrowserGuard(hasUnsavedChanges && isFocused);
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
