import { useQuery } from "@tanstack/react-query";
import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { BackendErrorNotice } from "~/components/account/backend-error-notice";
import { Screen } from "~/components/screen/screen";
import { ScreenScroll } from "~/components/screen/screen-scroll";
import { getPermissionQuery } from "~/notifications/settings";
import { getRelayQuery } from "~/queries/account/relay";
import { useIsVisible } from "~/queries/use-is-visible";
import { useRuntime } from "~/runtime/app-runtime";
import { activeModeAtom, hasSubscribedAtom } from "~/state/notifications";
import { EventSwitches } from "./event-switches";
import { InstanceSwitches } from "./instance-switches";
import { LapseReminder } from "./lapse-reminder";
import { ModeChoice } from "./mode-choice";
import { PermissionNotice } from "./permission-notice";
import { TestButton } from "./test-button";
import { WebhookAddress } from "./webhook-address";
import { RemainingWebhooks, WebhookSetup } from "./webhook-list";

export function NotificationsPage() {
	const { t } = useTranslation();
	const runtime = useRuntime();
	const subscribed = useIsVisible();
	const isCloud = useAtomValue(activeModeAtom) === "cloud";
	const hasSubscribed = useAtomValue(hasSubscribedAtom);
	const permission = useQuery({ ...getPermissionQuery(runtime), subscribed }).data;
	const relay = useQuery({ ...getRelayQuery(runtime), subscribed, enabled: hasSubscribed });
	const isPermissionDenied = permission === "denied" || permission === "unsupported";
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
				<EventSwitches isPermissionDenied={isPermissionDenied} />
				<ModeChoice isPermissionDenied={isPermissionDenied} />
				{relay.data &&
					(isCloud ? (
						<WebhookSetup endpoint={relay.data} />
					) : (
						<RemainingWebhooks endpoint={relay.data} />
					))}
				{!isPermissionDenied && <InstanceSwitches />}
				{isCloud && (webhookUrl || !relay.error) && <WebhookAddress webhookUrl={webhookUrl} />}
				<TestButton isPermissionDenied={isPermissionDenied} />
			</ScreenScroll>
		</Screen>
	);
}
