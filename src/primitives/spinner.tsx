import { createContext, use } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";
import { useUnistyles } from "react-native-unistyles";
import type { ContentColor } from "~/theme/tokens";

/** False inside a screen that is mounted but not shown. Its reads are suspended, so a spinner would never end. */
export const SpinnerAnimationContext = createContext(true);

export function Spinner({ color = "secondary" }: { color?: ContentColor }) {
	const { t } = useTranslation();
	const { theme } = useUnistyles();
	const isAnimating = use(SpinnerAnimationContext);
	return (
		<ActivityIndicator
			aria-label={t("common.loading")}
			color={theme.colors[color]}
			animating={isAnimating}
			hidesWhenStopped={false}
		/>
	);
}
