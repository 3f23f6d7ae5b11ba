import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { formatTenths } from "~/i18n/format-number";
import { Icon } from "~/primitives/icon";
import { StarIcon } from "~/primitives/icons";
import { Text } from "~/primitives/text";

export function Rating({ value, isOnArtwork = false }: { value: number; isOnArtwork?: boolean }) {
	const { t } = useTranslation();
	const rating = formatTenths(value);
	return (
		<View accessible role="img" aria-label={t("discover.rating", { rating })} style={styles.rating}>
			<Icon glyph={StarIcon} size={14} color={isOnArtwork ? "onArtwork" : "warning"} />
			<Text variant="label" color={isOnArtwork ? "onArtwork" : "primary"}>
				{rating}
			</Text>
		</View>
	);
}

const styles = StyleSheet.create({
	rating: { flexDirection: "row", alignItems: "center", gap: 4 },
});
