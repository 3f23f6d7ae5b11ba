import { useAtom } from "jotai";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Screen } from "~/components/screen/screen";
import { goBack } from "~/components/screen/screen-header";
import { ScreenScroll } from "~/components/screen/screen-scroll";
import { Button } from "~/primitives/button";
import { DiagnosticsIcon, SuccessIcon } from "~/primitives/icons";
import { MessagePanel } from "~/primitives/message-panel";
import {
	areDiagnosticsEnabledAtom,
	diagnosticsLogAtom,
	EMPTY_LOG,
} from "~/privacy/diagnostics/log";
import { buildReport, isReportEmpty } from "~/privacy/diagnostics/report";
import { useRuntime } from "~/runtime/app-runtime";
import { ReportScreen } from "./report-screen";

function MessageScreen({ children }: { children: ReactNode }) {
	const { t } = useTranslation();
	return (
		<Screen title={t("privacy.diagnostics.title")}>
			<ScreenScroll>{children}</ScreenScroll>
		</Screen>
	);
}

export function DiagnosticsPage() {
	const { t } = useTranslation();
	const { store, dependencies } = useRuntime();
	const [isEnabled, setIsEnabled] = useAtom(areDiagnosticsEnabledAtom);
	// Built once, so that the report which is sent is the one that the user read.
	const [report] = useState(() =>
		buildReport(store.get(diagnosticsLogAtom) ?? EMPTY_LOG, dependencies.device),
	);

	if (!isEnabled)
		return (
			<MessageScreen>
				<MessagePanel
					icon={DiagnosticsIcon}
					title={t("privacy.diagnostics.off.title")}
					message={t("privacy.diagnostics.off.message")}
				>
					<Button label={t("privacy.diagnostics.off.action")} onPress={() => setIsEnabled(true)} />
				</MessagePanel>
			</MessageScreen>
		);
	if (isReportEmpty(report))
		return (
			<MessageScreen>
				<MessagePanel
					icon={SuccessIcon}
					iconColor="success"
					title={t("privacy.diagnostics.empty.title")}
					message={t("privacy.diagnostics.empty.message")}
				>
					<Button label={t("common.done")} variant="secondary" onPress={goBack} />
				</MessagePanel>
			</MessageScreen>
		);
	return <ReportScreen report={report} />;
}
