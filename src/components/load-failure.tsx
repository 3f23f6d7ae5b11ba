import { openSettings } from "expo-linking";
import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { describeFailure } from "~/i18n/describe-failure";
import { type Failure, type FailureKind, getStatusForFailure } from "~/models/failure";
import type { Instance } from "~/models/instances/instance";
import { Button } from "~/primitives/button";
import { ErrorIcon, OfflineIcon } from "~/primitives/icons";
import { MessagePanel } from "~/primitives/message-panel";
import type { InstanceLoadState } from "~/queries/use-instance-queries";
import { isConnectedAtom } from "~/state/instance-checks";
import { EditInstanceButton, RetryButton } from "./instances/fix-button";
import { LoadNotices } from "./load-notices";
import { ScreenScroll } from "./screen/screen-scroll";

/** Besides rejected credentials, these are corrected in the instance's form. */
const MISCONFIGURATION_KINDS: ReadonlySet<FailureKind> = new Set([
	"certificate_error",
	"mixed_content",
	"redirected",
	"login_page",
	"wrong_application",
]);

/** True when every instance failed and none has cached data. */
export function hasLoadFailed(states: InstanceLoadState[]): boolean {
	return (
		states.length > 0 && states.every(({ failure, updatedAt }) => failure && updatedAt === null)
	);
}

function FixButtons({ instance, failure }: { instance: Instance; failure: Failure }) {
	const { t } = useTranslation();
	const editProps = { instanceId: instance.id, label: t("common.loadFailure.edit") };
	const isMisconfigured =
		getStatusForFailure(failure) === "auth_failed" || MISCONFIGURATION_KINDS.has(failure.kind);
	const isPermissionDenied = failure.kind === "local_network_denied";
	const isRetryPrimary = !isMisconfigured && !isPermissionDenied;
	return (
		<>
			{isMisconfigured && <EditInstanceButton {...editProps} />}
			{isPermissionDenied && (
				<Button label={t("common.openSettings")} onPress={() => openSettings()} />
			)}
			<RetryButton instanceIds={[instance.id]} variant={isRetryPrimary ? "primary" : "secondary"} />
			{isRetryPrimary && <EditInstanceButton {...editProps} variant="secondary" />}
		</>
	);
}

/** The cause and its fix, centred in the remaining height. For use inside a list or a scroll view. */
export function LoadFailureState({ states }: { states: InstanceLoadState[] }) {
	const { t } = useTranslation();
	const isConnected = useAtomValue(isConnectedAtom);
	const [firstState] = states;
	if (!isConnected) {
		return (
			<MessagePanel
				icon={OfflineIcon}
				iconColor="warning"
				title={t("common.offline.title")}
				message={t("common.loadFailure.offline")}
			>
				<RetryButton instanceIds={states.map(({ instance }) => instance.id)} />
			</MessagePanel>
		);
	}
	if (states.length === 1 && firstState?.failure) {
		const { instance, failure } = firstState;
		const { title, message } = describeFailure(failure, instance.name);
		return (
			<MessagePanel
				icon={ErrorIcon}
				iconColor="error"
				title={`${instance.name}: ${title}`}
				message={message}
			>
				<FixButtons instance={instance} failure={failure} />
			</MessagePanel>
		);
	}
	return (
		<MessagePanel
			icon={ErrorIcon}
			iconColor="error"
			title={t("common.loadFailure.title")}
			message={t("common.loadFailure.message")}
			details={<LoadNotices states={states} />}
		/>
	);
}

type LoadFailureProps = {
	states: InstanceLoadState[];
	/** Controls that must stay usable, such as a filter whose other values can have cached data. */
	header?: ReactNode;
};

/** The body of a screen for which `hasLoadFailed(states)` is true. */
export function LoadFailure({ states, header }: LoadFailureProps) {
	return (
		<ScreenScroll>
			{header}
			<LoadFailureState states={states} />
		</ScreenScroll>
	);
}
