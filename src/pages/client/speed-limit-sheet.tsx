import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useWriteDisabledReason } from "~/hooks/use-write-disabled-reason";
import { formatSpeed } from "~/i18n/format";
import type { Instance } from "~/models/instances/instance";
import { isSameSpeedLimit, SPEED_LIMIT_PRESETS_BPS } from "~/models/queue/client-view";
import { Button } from "~/primitives/button";
import { Notice } from "~/primitives/notice";
import { RowGroup } from "~/primitives/row-group";
import { Sheet } from "~/primitives/sheet/sheet";
import { useSheet } from "~/primitives/sheet/sheet-state";
import { SwitchRow } from "~/primitives/switch";
import { useClientCommand } from "~/queries/queue/client-commands";
import { getDownloadsQuery } from "~/queries/queue/queue";
import { useRuntime } from "~/runtime/app-runtime";

export function SpeedLimitSheet({ instance: { id, name } }: { instance: Instance }) {
	const { t } = useTranslation();
	const { closeSheet } = useSheet();
	const runCommand = useClientCommand(id);
	const disabledReason = useWriteDisabledReason(id);
	// The screen beneath the sheet polls this query.
	const { data } = useQuery({ ...getDownloadsQuery(useRuntime(), id), enabled: false });
	const { speedLimitBps = null, isAlternativeSpeedOn = null } = data?.transfer ?? {};
	const formatLimit = (limitBps: number | null) =>
		limitBps === null ? t("clients.limit.none") : formatSpeed(limitBps);

	function selectLimit(limitBps: number | null): void {
		closeSheet();
		runCommand((commands) => commands.setSpeedLimit(limitBps));
	}

	return (
		<Sheet
			title={t(isAlternativeSpeedOn ? "clients.limit.alternativeTitle" : "clients.limit.title")}
			subtitle={t("clients.limit.subtitle", { name, limit: formatLimit(speedLimitBps) })}
		>
			{disabledReason && <Notice tone="warning" message={disabledReason} />}
			<View role="radiogroup" aria-label={t("clients.limit.title")} style={styles.presets}>
				{[null, ...SPEED_LIMIT_PRESETS_BPS].map((limitBps) => {
					const isSelected = isSameSpeedLimit(limitBps, speedLimitBps);
					return (
						<Button
							key={limitBps ?? 0}
							role="radio"
							aria-checked={isSelected}
							label={formatLimit(limitBps)}
							variant={isSelected ? "primary" : "secondary"}
							isCompact
							disabled={disabledReason !== null}
							onPress={() => selectLimit(limitBps)}
							style={styles.preset}
						/>
					);
				})}
			</View>
			{isAlternativeSpeedOn !== null && (
				<RowGroup>
					<SwitchRow
						title={t("clients.limit.alternative")}
						subtitle={t("clients.limit.alternativeHint")}
						isOn={isAlternativeSpeedOn}
						disabled={disabledReason !== null}
						onChange={(isOn) => runCommand((commands) => commands.setAlternativeSpeed(isOn))}
					/>
				</RowGroup>
			)}
		</Sheet>
	);
}

const styles = StyleSheet.create({
	presets: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
	preset: { flexGrow: 1, flexBasis: "30%" },
});
