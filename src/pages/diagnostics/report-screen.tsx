import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { hasBackendCode } from "~/api/backend/backend-error";
import { Screen } from "~/components/screen/screen";
import { goBack } from "~/components/screen/screen-header";
import { ScreenScroll } from "~/components/screen/screen-scroll";
import { describeBackendError } from "~/i18n/describe-backend-error";
import { formatBytes } from "~/i18n/format";
import { Button } from "~/primitives/button";
import { Card } from "~/primitives/card";
import { PrivacyIcon, SendIcon } from "~/primitives/icons";
import { Notice } from "~/primitives/notice";
import { SegmentedControl } from "~/primitives/segmented-control";
import { Text } from "~/primitives/text";
import { showToast } from "~/primitives/toast";
import { type DiagnosticReport, formatReport, sendReport } from "~/privacy/diagnostics/report";
import { useRuntime } from "~/runtime/app-runtime";
import { ReportSummary } from "./report-summary";

const VIEWS = ["summary", "file"] as const;

type ReportView = (typeof VIEWS)[number];

function SendFooter({ report }: { report: DiagnosticReport }) {
	const { t } = useTranslation();
	const runtime = useRuntime();
	const upload = useMutation({
		mutationFn: () => sendReport(runtime, report),
		meta: { showsOwnError: true },
		onSuccess: () =>
			showToast({
				title: t("privacy.diagnostics.sent"),
				message: t("privacy.diagnostics.sentMessage"),
			}),
	});
	if (runtime.dependencies.backend.url === null)
		return <Notice tone="neutral" title={t("privacy.diagnostics.notConfigured")} />;

	const failureMessage = hasBackendCode(upload.error, "rate_limited")
		? describeBackendError(upload.error).message
		: t("privacy.diagnostics.failedMessage");
	return (
		<View style={styles.footer}>
			{upload.isError && (
				<Notice tone="error" title={t("privacy.diagnostics.failed")} message={failureMessage} />
			)}
			<Button
				label={t("privacy.diagnostics.send", { size: formatBytes(formatReport(report).length) })}
				icon={SendIcon}
				isBusy={upload.isPending}
				onPress={() => upload.mutate(undefined, { onSuccess: goBack })}
			/>
		</View>
	);
}

export function ReportScreen({ report }: { report: DiagnosticReport }) {
	const { t } = useTranslation();
	const [view, setView] = useState<ReportView>("summary");
	return (
		<Screen title={t("privacy.diagnostics.title")} footer={<SendFooter report={report} />}>
			<ScreenScroll isNarrow>
				<Notice
					tone="success"
					icon={PrivacyIcon}
					title={t("privacy.diagnostics.scopeTitle")}
					message={t("privacy.diagnostics.scopeMessage")}
				/>
				<SegmentedControl<ReportView>
					segments={VIEWS.map((value) => ({ value, label: t(`privacy.diagnostics.${value}`) }))}
					selectedValue={view}
					onChange={setView}
				/>
				{view === "summary" ? (
					<ReportSummary report={report} />
				) : (
					<Card>
						<Text variant="caption" selectable style={styles.code}>
							{formatReport(report)}
						</Text>
					</Card>
				)}
			</ScreenScroll>
		</Screen>
	);
}

const styles = StyleSheet.create({
	footer: { gap: 10 },
	code: { fontFamily: Platform.select({ ios: "Menlo", default: "monospace" }) },
});
