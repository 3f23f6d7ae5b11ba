import { openSettings } from "expo-linking";
import { useTranslation } from "react-i18next";
import type { AddressCorrection, TestResult } from "~/api/connection/connection-test";
import { SERVICES } from "~/api/registry";
import { describeFailure } from "~/i18n/describe-failure";
import type { Failure } from "~/models/failure";
import { Button } from "~/primitives/button";
import { Notice } from "~/primitives/notice";
import type { InstanceSettings } from "~/queries/instances/instance-changes";

function SuggestionButton({ label, onPress }: { label: string; onPress(): void }) {
	return <Button label={label} variant="secondary" isCompact onPress={onPress} />;
}

type FailureNoticeProps = {
	failure: Failure;
	service: string;
	/** Absent while Advanced is open. */
	onOpenAdvanced?(): void;
};

export function FailureNotice({ failure, service, onOpenAdvanced }: FailureNoticeProps) {
	const { t } = useTranslation();
	const { kind } = failure;
	const isFixedInAdvanced =
		kind === "certificate_error" || kind === "proxy_auth_required" || kind === "login_page";
	return (
		<Notice tone="error" {...describeFailure(failure, service)}>
			{isFixedInAdvanced && onOpenAdvanced && (
				<SuggestionButton label={t("instances.test.openAdvanced")} onPress={onOpenAdvanced} />
			)}
			{kind === "local_network_denied" && (
				<SuggestionButton label={t("common.openSettings")} onPress={openSettings} />
			)}
		</Notice>
	);
}

type CorrectionNoticeProps = AddressCorrection & {
	service: string;
	onCorrect(correction: AddressCorrection): void;
};

export function CorrectionNotice({
	enteredAddress,
	correction,
	service,
	onCorrect,
}: CorrectionNoticeProps) {
	const { t } = useTranslation();
	const { type, address = enteredAddress } = correction;
	const acceptCorrection = () => onCorrect({ enteredAddress, correction });
	if (!type) {
		const isPage = enteredAddress.startsWith(`${address}/`);
		return (
			<Notice
				tone="warning"
				title={t(`instances.test.${isPage ? "pageAddress" : "otherAddress"}`, { service })}
				message={isPage ? t("instances.test.pageAddressMessage", { service, address }) : address}
			>
				<SuggestionButton label={t("instances.test.useAddress")} onPress={acceptCorrection} />
			</Notice>
		);
	}
	const application = SERVICES[type].label;
	const messageKey = correction.address ? "otherTypeAndAddress" : "otherType";
	return (
		<Notice
			tone="warning"
			title={t("failure.detectedApplication", { application })}
			message={t(`instances.test.${messageKey}`, { application, service, address })}
		>
			<SuggestionButton
				label={t("instances.test.changeType", { application })}
				onPress={acceptCorrection}
			/>
		</Notice>
	);
}

type TestNoticeProps = Pick<FailureNoticeProps, "onOpenAdvanced"> &
	Pick<CorrectionNoticeProps, "onCorrect"> & { result: TestResult; settings: InstanceSettings };

/** The outcome of Test: the version, or what is wrong and a button that fixes it. */
export function TestNotice({ result, settings, onCorrect, onOpenAdvanced }: TestNoticeProps) {
	const { t } = useTranslation();
	const service = SERVICES[settings.type].label;
	const { correction, enteredAddress } = result;
	if (correction && enteredAddress)
		return (
			<CorrectionNotice
				correction={correction}
				enteredAddress={enteredAddress}
				service={service}
				onCorrect={onCorrect}
			/>
		);
	if ("failure" in result)
		return (
			<FailureNotice failure={result.failure} service={service} onOpenAdvanced={onOpenAdvanced} />
		);

	const { version, durationMs, address, fallbackFailure, primaryFailure } = result;
	const otherFailure = fallbackFailure ?? primaryFailure;
	const titleKey = address === settings.fallbackUrl ? "connectedByFallback" : "connected";
	return (
		<>
			<Notice
				tone="success"
				title={t(`instances.test.${titleKey}`)}
				message={t("instances.test.version", { service, version, durationMs })}
			/>
			{otherFailure && (
				<Notice
					tone="warning"
					title={t(`instances.test.${fallbackFailure ? "fallbackFailed" : "primaryFailed"}`)}
					message={describeFailure(otherFailure, service).message}
				/>
			)}
		</>
	);
}
