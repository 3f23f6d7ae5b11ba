import { useNavigation } from "expo-router";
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
import { type DiagnosticReport, formatReport } from "~/privacy/diagnostics/report";
import { sendReportWrite } from "~/queries/account/account-writes";
import { useWrite } from "~/queries/use-write";
import { useRuntime } from "~/runtime/app-runtime";
import { ReportSummary } from "./report-summary";

const VIEWS = ["summary", "file"] as const;

type ReportView = (typeof VIEWS)[number];

function SendFooter({ report }: { report: DiagnosticReport }) {
	const { t } = useTranslation();
	const runtime = useRuntime();
	const navigation = useNavigation();
	const upload = useWrite(sendReportWrite);
	if (runtime.dependencies.backend.url === null)
		return <Notice tone="neutral" title={t("privacy.diagnostics.notConfigured")} />;

	async function uploadReport(): Promise<void> {
		const { outcome } = await upload.send(report);
		if (outcome === "confirmed" && navigation.isFocused()) goBack();
	}

	const failureMessage = hasBackendCode(upload.error, "rate_limited")
		? describeBackendError(upload.error).message
		: t("privacy.diagnostics.failedMessage");
	return (
		<View style={styles.footer}>
			{upload.error !== undefined && (
				<Notice tone="error" title={t("privacy.diagnostics.failed")} message={failureMessage} />
			)}
			<Button
				label={t("privacy.diagnostics.send", { size: formatBytes(formatReport(report).length) })}
				icon={SendIcon}
				isBusy={upload.isPending}
				onPress={uploadReport}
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
