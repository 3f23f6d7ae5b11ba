import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { SERVICES } from "~/api/registry";
import { ServiceIcon } from "~/components/instances/service-icon";
import { SERVICE_TYPES, type ServiceType } from "~/models/instances/instance";
import { useFontScale } from "~/primitives/font-scale";
import { Grid } from "~/primitives/grid";
import { Pressable } from "~/primitives/pressable";
import { Sheet } from "~/primitives/sheet/sheet";
import { useSheet } from "~/primitives/sheet/sheet-state";
import { Text } from "~/primitives/text";
import { useHasLargeText } from "~/primitives/use-has-large-text";

const GROUPS = ["library", "downloads", "other"] as const;
/** The window width at which "Transmission" fits a tile of two columns, at a font scale of 1. */
const MIN_TWO_COLUMN_WIDTH = 344;

function getGroup(type: ServiceType): (typeof GROUPS)[number] {
	const { capability } = SERVICES[type];
	return capability === "library" || capability === "downloads" ? capability : "other";
}

type TypeTileProps = { type: ServiceType; isSelected: boolean; onPress(): void };

function TypeTile({ type, isSelected, onPress }: TypeTileProps) {
	const { t } = useTranslation();
	const { label, protocol } = SERVICES[type];
	return (
		<Pressable
			role="radio"
			aria-checked={isSelected}
			onPress={onPress}
			style={styles.tile(isSelected)}
		>
			<ServiceIcon type={type} />
			<View style={styles.text}>
				<Text variant="label">{label}</Text>
				<Text variant="caption" color="secondary">
					{t(protocol ? `instances.types.${protocol}` : `common.serviceRole.${type}`)}
				</Text>
			</View>
		</Pressable>
	);
}

type TypeSheetProps = { selectedType: ServiceType; onSelect(type: ServiceType): void };

export function TypeSheet({ selectedType, onSelect }: TypeSheetProps) {
	const { t } = useTranslation();
	const { closeSheet } = useSheet();
	const isNarrow = useWindowDimensions().width / useFontScale() < MIN_TWO_COLUMN_WIDTH;
	const columnCount = useHasLargeText() || isNarrow ? 1 : 2;
	return (
		<Sheet title={t("instances.form.type")}>
			{GROUPS.map((group) => (
				<View key={group} style={styles.group}>
					<Text variant="label" color="secondary" role="heading">
						{t(`instances.types.group.${group}`)}
					</Text>
					<Grid columnCount={columnCount}>
						{SERVICE_TYPES.filter((type) => getGroup(type) === group).map((type) => (
							<TypeTile
								key={type}
								type={type}
								isSelected={type === selectedType}
								onPress={() => {
									closeSheet();
									onSelect(type);
								}}
							/>
						))}
					</Grid>
				</View>
			))}
			<Text variant="caption" color="secondary">
				{t("instances.types.seerrNote")}
			</Text>
		</Sheet>
	);
}

const styles = StyleSheet.create((theme) => ({
	group: { gap: 8 },
	tile: (isSelected: boolean) => ({
		flexGrow: 1,
		flexDirection: "row",
		alignItems: "center",
		gap: 8,
		padding: 8,
		borderWidth: 2,
		borderColor: isSelected ? theme.colors.primary : "transparent",
		borderRadius: theme.radius.card,
		backgroundColor: theme.colors.surface,
	}),
	text: { flex: 1 },
}));
