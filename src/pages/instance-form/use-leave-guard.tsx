import { useIsFocused, useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { goBack } from "~/components/screen/screen-header";
import { blockBrowserNavigation } from "~/platform/browser-guard";
import { ConfirmSheet } from "~/primitives/sheet/confirm-sheet";
import { useSheet } from "~/primitives/sheet/sheet-state";

/** Asks before a button, a gesture or a link takes the user away from unsaved changes. */
export function useLeaveGuard(hasUnsavedChanges: boolean): void {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const { openSheet } = useSheet();
	const isFocused = useIsFocused();
	useEffect(() => {
		if (hasUnsavedChanges && isFocused) return blockBrowserNavigation(goBack);
	}, [hasUnsavedChanges, isFocused]);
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
