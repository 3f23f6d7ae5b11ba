import { useTranslation } from "react-i18next";
import { SERVICES } from "~/api/registry";
import { describeFailure } from "~/i18n/describe-failure";
import { formatCount, joinLabels } from "~/i18n/format";
import type { ServiceType } from "~/models/instances/instance";
import { Row } from "~/primitives/row";
import { RowGroup } from "~/primitives/row-group";
import type { DiagnosticReport } from "~/privacy/diagnostics/report";

function getServiceLabel(serviceType: ServiceType | null): string | null {
	return serviceType && SERVICES[serviceType].label;
}

export function ReportSummary({ report }: { report: DiagnosticReport }) {
	const { t } = useTranslation();
	const { appVersion, platform, osVersion, crashes, errors, timings } = report;
	return (
		<>
			<RowGroup title={t("privacy.diagnostics.app")}>
				<Row title={t("privacy.diagnostics.version")} value={appVersion} />
				<Row
					title={t("privacy.diagnostics.system")}
					value={`${t(`privacy.diagnostics.platform.${platform}`)} ${osVersion}`.trim()}
				/>
			</RowGroup>
			{crashes.length > 0 && (
				<RowGroup title={t("privacy.diagnostics.crashes")}>
					{crashes.map(({ errorName, screen, frames }, index) => (
						<Row
							// biome-ignore lint/suspicious/noArrayIndexKey: crashes have no id, and the list never changes.
							key={index}
							title={errorName}
							subtitle={joinLabels(
								screen && t("privacy.diagnostics.screen", { screen }),
								t("privacy.diagnostics.frames", { count: frames.length }),
							)}
						/>
					))}
				</RowGroup>
			)}
			{errors.length > 0 && (
				<RowGroup title={t("privacy.diagnostics.errors")}>
					{errors.map(({ kind, serviceType, count }) => (
						<Row
							key={`${kind} ${serviceType}`}
							title={describeFailure({ kind }).title}
							subtitle={getServiceLabel(serviceType)}
							value={t("privacy.diagnostics.times", { count })}
						/>
					))}
				</RowGroup>
			)}
			{timings.length > 0 && (
				<RowGroup title={t("privacy.diagnostics.timings")}>
					{timings.map(({ operation, serviceType, count, medianMs, maxMs }) => (
						<Row
							key={`${operation} ${serviceType}`}
							title={t(`privacy.diagnostics.operation.${operation}`)}
							subtitle={joinLabels(
								getServiceLabel(serviceType),
								t("privacy.diagnostics.times", { count }),
								count > 1 && t("privacy.diagnostics.slowest", { duration: formatCount(maxMs) }),
							)}
							value={t("privacy.diagnostics.milliseconds", { duration: formatCount(medianMs) })}
						/>
					))}
				</RowGroup>
			)}
		</>
	);
}
