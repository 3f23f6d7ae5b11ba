import { t } from "~/i18n";
import type { Disk, HealthIssue } from "~/models/instances/health";

export function describeHealthIssue({ code, message }: HealthIssue): string {
	return code ? t(`instanceDetail.healthCode.${code}`) : message;
}

export function describeDisk({ purpose, label }: Disk): string {
	return purpose ? t(`instanceDetail.diskPurpose.${purpose}`) : label;
}
