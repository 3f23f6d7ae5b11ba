import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { DamagedSettingsSheet } from "~/components/damaged-settings-sheet";
import { formatCount } from "~/i18n/format";
import { WarningIcon } from "~/primitives/icons";
import { Row } from "~/primitives/row";
import { RowGroup } from "~/primitives/row-group";
import { useSheet } from "~/primitives/sheet/sheet-state";
import { areDiagnosticsEnabledAtom } from "~/privacy/diagnostics/log";
import { useRuntime } from "~/runtime/app-runtime";
import { accountAtom } from "~/state/account";
import { damagedValuesAtom } from "~/state/damaged-values";
import { instancesAtom } from "~/state/instances";
import { DataSection } from "./data-section";
import { EraseDeviceRow } from "./erase-device-row";

export function DeviceSection() {
	const { t } = useTranslation();
	const instanceCount = useAtomValue(instancesAtom).length;
	const account = useAtomValue(accountAtom);
	const { isPersistent } = useRuntime().dependencies.secretStore;
	const areDiagnosticsEnabled = useAtomValue(areDiagnosticsEnabledAtom);
	const hasDamagedValues = useAtomValue(damagedValuesAtom).length > 0;
	const { openSheet } = useSheet();
	const values = {
		...(!hasDamagedValues && { damaged_settings: t("privacy.value.none") }),
		instances: instanceCount > 0 ? formatCount(instanceCount) : t("privacy.value.none"),
		credentials: t(isPersistent ? "privacy.value.encrypted" : "privacy.value.inMemory"),
		local_session: t(account ? "privacy.value.signedIn" : "privacy.value.signedOut"),
		diagnostics_log: t(areDiagnosticsEnabled ? "privacy.value.on" : "privacy.value.off"),
	};
	return (
		<DataSection group="device" values={values}>
			<RowGroup>
				{hasDamagedValues && (
					<Row
						icon={WarningIcon}
						title={t("privacy.damaged.review")}
						onPress={() => openSheet(<DamagedSettingsSheet />)}
					/>
				)}
				<EraseDeviceRow account={account} />
			</RowGroup>
		</DataSection>
	);
}
