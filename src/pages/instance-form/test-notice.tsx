import { openSettings } from "expo-linking";
import { useTranslation } from "react-i18next";
import type { TestResult } from "~/api/connection/connection-test";
import type { Correction } from "~/api/connection/corrections";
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

type CorrectionNoticeProps = { correction: Correction; service: string; onAccept(): void };

function CorrectionNotice({ correction, service, onAccept }: CorrectionNoticeProps) {
	const { t } = useTranslation();
	if ("address" in correction) {
		const title = t("instances.test.otherAddress", { service });
		return (
			<Notice tone="warning" title={title} message={correction.address}>
				<SuggestionButton label={t("instances.test.useAddress")} onPress={onAccept} />
			</Notice>
		);
	}
	const application = SERVICES[correction.type].label;
	return (
		<Notice
			tone="warning"
			title={t("failure.detectedApplication", { application })}
			message={t("instances.test.otherType", { application, service })}
		>
			<SuggestionButton
				label={t("instances.test.changeType", { application })}
				onPress={onAccept}
			/>
		</Notice>
	);
}

type TestNoticeProps = Pick<FailureNoticeProps, "onOpenAdvanced"> & {
	result: TestResult;
	settings: InstanceSettings;
	onCorrect(correction: Correction): void;
};

/** The outcome of Test: the version, or what is wrong and a button that fixes it. */
export function TestNotice({ result, settings, onCorrect, onOpenAdvanced }: TestNoticeProps) {
	const { t } = useTranslation();
	const service = SERVICES[settings.type].label;
	const { correction } = result;
	if (correction) {
		const onAccept = () => onCorrect(correction);
		return <CorrectionNotice correction={correction} service={service} onAccept={onAccept} />;
	}
	if ("failure" in result)
		return (
			<FailureNotice failure={result.failure} service={service} onOpenAdvanced={onOpenAdvanced} />
		);

	const { version, durationMs, address, fallbackFailure } = result;
	const titleKey = address === settings.fallbackUrl ? "connectedByFallback" : "connected";
	return (
		<>
			<Notice
				tone="success"
				title={t(`instances.test.${titleKey}`)}
				message={t("instances.test.version", { service, version, durationMs })}
			/>
			{fallbackFailure && (
				<Notice
					tone="warning"
					title={t("instances.test.fallbackFailed")}
					message={describeFailure(fallbackFailure, service).message}
				/>
			)}
		</>
	);
}
