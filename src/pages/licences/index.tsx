import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Screen } from "~/components/screen/screen";
import { ScreenList } from "~/components/screen/screen-list";
import { Button } from "~/primitives/button";
import { Divider } from "~/primitives/divider";
import { SearchIcon } from "~/primitives/icons";
import { MessagePanel } from "~/primitives/message-panel";
import { Row } from "~/primitives/row";
import { Sheet } from "~/primitives/sheet/sheet";
import { useSheet } from "~/primitives/sheet/sheet-state";
import { Text } from "~/primitives/text";
import { SearchField } from "~/primitives/text-field";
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
	const [searchText, setSearchText] = useState("");
	const searchTerm = searchText.trim().toLowerCase();
	return (
		<Screen title={t("about.licences.title")}>
			<ScreenList
				data={licences.packages.filter(({ name }) => name.toLowerCase().includes(searchTerm))}
				keyExtractor={({ name }) => name}
				ListHeaderComponent={
					<View style={[styles.column, styles.header]}>
						<Text color="secondary">
							{t("about.licences.introduction", { count: licences.packages.length })}
						</Text>
						<SearchField
							label={t("about.licences.search")}
							value={searchText}
							onChangeText={setSearchText}
						/>
					</View>
				}
				ListEmptyComponent={
					<MessagePanel
						isAtTop
						icon={SearchIcon}
						title={t("about.licences.noMatch")}
						message={t("about.licences.noMatchMessage")}
					>
						<Button
							label={t("about.licences.showAll")}
							variant="secondary"
							onPress={() => setSearchText("")}
						/>
					</MessagePanel>
				}
				renderItem={({ item, index }) => (
					<View style={styles.column}>
						{index > 0 && <Divider />}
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
	header: { gap: 14, paddingBottom: 8 },
});
