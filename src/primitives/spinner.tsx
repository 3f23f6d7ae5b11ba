import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";
import { useUnistyles } from "react-native-unistyles";
import type { ContentColor } from "~/theme/tokens";

export function Spinner({ color = "secondary" }: { color?: ContentColor }) {
	const { t } = useTranslation();
	const { theme } = useUnistyles();
	return <ActivityIndicator aria-label={t("common.loading")} color={theme.colors[color]} />;
}
