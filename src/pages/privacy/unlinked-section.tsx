import { router } from "expo-router";
import { useAtom } from "jotai";
import { useTranslation } from "react-i18next";
import { DiagnosticsIcon, SendIcon } from "~/primitives/icons";
import { Row } from "~/primitives/row";
import { RowGroup } from "~/primitives/row-group";
import { SwitchRow } from "~/primitives/switch";
import { areDiagnosticsEnabledAtom } from "~/privacy/diagnostics/log";
import { DataSection } from "./data-section";

export function UnlinkedSection() {
	const { t } = useTranslation();
	const [isEnabled, setIsEnabled] = useAtom(areDiagnosticsEnabledAtom);
	return (
		<DataSection group="unlinked">
			<RowGroup>
				<SwitchRow
					icon={DiagnosticsIcon}
					title={t("privacy.diagnostics.switch")}
					subtitle={t("privacy.diagnostics.switchSummary")}
					isOn={isEnabled}
					onChange={setIsEnabled}
				/>
				{isEnabled && (
					<Row
						icon={SendIcon}
						title={t("privacy.diagnostics.review")}
						onPress={() => router.push("/diagnostics")}
					/>
				)}
			</RowGroup>
		</DataSection>
	);
}
