import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { LoadNotices } from "~/components/load-notices";
import type { LibraryFilter } from "~/models/library/library-filter";
import { WantedIcon } from "~/primitives/icons";
import { Row } from "~/primitives/row";
import { RowGroup } from "~/primitives/row-group";
import type { InstanceLoadState } from "~/queries/use-instance-queries";

type ListHeaderProps = { states: InstanceLoadState[]; filter: LibraryFilter; hasEntries: boolean };

/** The load notices, and a link to Wanted under the two filters that it has a tab for. */
export function ListHeader({
	states,
	filter: { status, instanceId },
	hasEntries,
}: ListHeaderProps) {
	const { t } = useTranslation();
	const tab = status === "missing" || status === "cutoffUnmet" ? status : null;
	const params = { tab, ...(instanceId && { instanceId }) };
	return (
		<View style={styles.header}>
			<LoadNotices states={states} />
			{tab && hasEntries && (
				<RowGroup>
					<Row
						icon={WantedIcon}
						title={t("library.wantedLink.title")}
						subtitle={t(`library.wantedLink.${tab}`)}
						onPress={() => router.push({ pathname: "/wanted", params })}
					/>
				</RowGroup>
			)}
			{/* With `gap`, this adds space below the header only when it has other content. */}
			<View />
		</View>
	);
}

const styles = StyleSheet.create({ header: { gap: 10 } });
