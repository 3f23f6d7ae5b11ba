import { openSettings } from "expo-linking";
import { useAtomValue } from "jotai";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import type { FoundService } from "~/api/connection/scan";
import { SERVICES } from "~/api/registry";
import { ServiceIcon } from "~/components/instances/service-icon";
import { formatPercent } from "~/i18n/format";
import type { ServiceType } from "~/models/instances/instance";
import { Button } from "~/primitives/button";
import { Notice } from "~/primitives/notice";
import { ProgressBar } from "~/primitives/progress-bar";
import { Row } from "~/primitives/row";
import { RowGroup } from "~/primitives/row-group";
import { useSheet } from "~/primitives/sheet/sheet-state";
import { Text } from "~/primitives/text";
import { useRuntime } from "~/runtime/app-runtime";
import { instancesAtom } from "~/state/instances";
import { useScan } from "./use-scan";

export type ScanSheetProps = { preferredType: ServiceType; onSelect(service: FoundService): void };

/** Starts a scan of `hosts` and lists each service as it is identified. */
export function ScanResults({
	hosts,
	preferredType,
	onSelect,
}: ScanSheetProps & { hosts: string[] }) {
	const { t } = useTranslation();
	const { closeSheet } = useSheet();
	const { isBrowser } = useRuntime().dependencies.transport;
	const addedAddresses = useAtomValue(instancesAtom).map(({ baseUrl }) => baseUrl);
	const [isStopped, setIsStopped] = useState(false);
	const { status, percent, found } = useScan(hosts, preferredType, isStopped);

	return (
		<>
			{status === "denied" && (
				<Notice
					tone="warning"
					title={t("instances.scan.denied.title")}
					message={t("instances.scan.denied.message")}
				>
					<Button label={t("common.openSettings")} isCompact onPress={openSettings} />
				</Notice>
			)}
			{status === "running" && (
				<View style={styles.progress}>
					<Text color="secondary" isTabular>
						{t("instances.scan.progress", { percent: formatPercent(percent) })}
					</Text>
					<ProgressBar percent={percent} />
				</View>
			)}
			{found.length > 0 && (
				<RowGroup title={t("instances.scan.foundCount", { count: found.length })}>
					{found.map((service) => (
						<Row
							key={service.address + service.type}
							title={SERVICES[service.type].label}
							subtitle={service.address}
							value={addedAddresses.includes(service.address) ? t("instances.scan.added") : null}
							leading={<ServiceIcon type={service.type} />}
							onPress={() => {
								closeSheet();
								onSelect(service);
							}}
						/>
					))}
				</RowGroup>
			)}
			{status === "finished" && found.length === 0 && (
				<Notice
					tone="neutral"
					title={t("instances.scan.empty.title")}
					message={t(`instances.scan.empty.${isBrowser ? "browserMessage" : "message"}`)}
				/>
			)}
			<Button
				label={t(status === "running" ? "instances.scan.stop" : "instances.scan.enterManually")}
				variant="secondary"
				onPress={status === "running" ? () => setIsStopped(true) : closeSheet}
			/>
		</>
	);
}

const styles = StyleSheet.create({ progress: { gap: 8 } });
