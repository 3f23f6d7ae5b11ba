import { useQuery } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { BackendErrorNotice } from "~/components/account/backend-error-notice";
import { Screen } from "~/components/screen/screen";
import { ScreenScroll } from "~/components/screen/screen-scroll";
import { getPermissionQuery } from "~/notifications/settings";
import { getRelayQuery } from "~/queries/account/relay";
import { useRuntime } from "~/runtime/app-runtime";
import { accountAtom } from "~/state/account";
import { activeModeAtom } from "~/state/notifications";
import { EventSwitches } from "./event-switches";
import { LapseReminder } from "./lapse-reminder";
import { ModeChoice } from "./mode-choice";
import { PermissionNotice } from "./permission-notice";
import { TestButton } from "./test-button";
import { WebhookAddress } from "./webhook-address";
import { RemainingWebhooks, WebhookSetup } from "./webhook-list";

export function NotificationsPage() {
	const { t } = useTranslation();
	const runtime = useRuntime();
	const subscribed = useIsFocused();
	const isCloud = useAtomValue(activeModeAtom) === "cloud";
	const hasSubscribed = Boolean(useAtomValue(accountAtom)?.proExpiresAt);
	const permission = useQuery({ ...getPermissionQuery(runtime), subscribed }).data;
	const relay = useQuery({ ...getRelayQuery(runtime), subscribed, enabled: hasSubscribed });
	const isBlocked = permission === "denied" || permission === "unsupported";
	const webhookUrl = relay.data?.webhookUrl;
	return (
		<Screen title={t("navigation.notifications")}>
			<ScreenScroll isNarrow gap={20}>
				<PermissionNotice permission={permission} />
				<LapseReminder />
				{relay.error && (
					<BackendErrorNotice
						error={relay.error}
						isRetrying={relay.isFetching}
						onRetry={relay.refetch}
					/>
				)}
				<EventSwitches isBlocked={isBlocked} />
				<ModeChoice isBlocked={isBlocked} />
				{webhookUrl &&
					(isCloud ? (
						<WebhookSetup webhookUrl={webhookUrl} />
					) : (
						<RemainingWebhooks webhookUrl={webhookUrl} />
					))}
				{isCloud && (webhookUrl || !relay.error) && <WebhookAddress webhookUrl={webhookUrl} />}
				<TestButton isBlocked={isBlocked} />
			</ScreenScroll>
		</Screen>
	);
}
