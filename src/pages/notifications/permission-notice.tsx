import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { requestPermission } from "~/notifications/settings";
import type { NotificationPermission } from "~/platform/notifier/types";
import { Button } from "~/primitives/button";
import { Notice } from "~/primitives/notice";
import { useRuntime } from "~/runtime/app-runtime";
import { hasEnabledEventsAtom } from "~/state/notifications";

export function PermissionNotice({ permission }: { permission?: NotificationPermission }) {
	const { t } = useTranslation();
	const runtime = useRuntime();
	const { notifier } = runtime.dependencies;
	const hasEnabledEvents = useAtomValue(hasEnabledEventsAtom);
	if (permission === undefined || permission === "granted") return null;
	// With every switch off, the first one that is switched on shows the permission prompt.
	if (permission === "undetermined" && !hasEnabledEvents) return null;

	const isBlockedByBrowser = permission === "denied" && !notifier.openSettings;
	return (
		<Notice
			tone="warning"
			title={t(`notifications.permission.${permission}.title`)}
			message={
				isBlockedByBrowser
					? t("notifications.permission.denied.browserMessage")
					: t(`notifications.permission.${permission}.message`)
			}
		>
			{permission === "denied" && !isBlockedByBrowser && (
				<Button
					label={t("common.openSettings")}
					isCompact
					onPress={() => notifier.openSettings?.()}
				/>
			)}
			{permission === "undetermined" && (
				<Button
					label={t("notifications.permission.undetermined.action")}
					isCompact
					onPress={() => requestPermission(runtime)}
				/>
			)}
		</Notice>
	);
}
