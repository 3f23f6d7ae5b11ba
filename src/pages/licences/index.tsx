import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Screen } from "~/components/screen/screen";
import { ScreenList } from "~/components/screen/screen-list";
import { Divider } from "~/primitives/divider";
import { Row } from "~/primitives/row";
import { Sheet } from "~/primitives/sheet/sheet";
import { useSheet } from "~/primitives/sheet/sheet-state";
import { Text } from "~/primitives/text";
import { READABLE_WIDTH } from "~/theme/tokens";
import licences from "./licences.json";

type LicensedPackage = (typeof licences.packages)[number];

function LicenceSheet({ name, licence, copyright, textIndex }: LicensedPackage) {
	const { t } = useTranslation();
	return (
		<Sheet title={name} subtitle={licence}>
			{copyright !== "" && <Text variant="label">{copyright}</Text>}
			<Text variant="caption" color="secondary" selectable>
				{licences.texts[textIndex] || t("about.licences.noText")}
			</Text>
		</Sheet>
	);
}

/** `npm run generate:licences` writes licences.json from the production dependencies. */
export function LicencesPage() {
	const { t } = useTranslation();
	const { openSheet } = useSheet();
	return (
		<Screen title={t("about.licences.title")}>
			<ScreenList
				data={licences.packages}
				keyExtractor={({ name }) => name}
				ListHeaderComponent={
					<Text color="secondary" style={[styles.column, styles.introduction]}>
						{t("about.licences.introduction", { count: licences.packages.length })}
					</Text>
				}
				renderItem={({ item }) => (
					<View style={styles.column}>
						<Divider />
						<Row
							title={item.name}
							subtitle={item.licence}
							onPress={() => openSheet(<LicenceSheet {...item} />)}
						/>
					</View>
				)}
			/>
		</Screen>
	);
}

const styles = StyleSheet.create({
	column: { width: "100%", maxWidth: READABLE_WIDTH, alignSelf: "center" },
	introduction: { paddingBottom: 14 },
});
