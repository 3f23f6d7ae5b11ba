import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { describeFailure } from "~/i18n/describe-failure";
import { Button } from "~/primitives/button";
import { Text } from "~/primitives/text";
import type { NextPage } from "~/queries/use-paged-lists";

/** Ends a list that has more rows. Scrolling loads them; the button repeats a load that failed. */
export function LoadMoreButton({ isLoading, failure, load }: NextPage) {
	const { t } = useTranslation();
	return (
		<View style={styles.footer}>
			{failure && (
				<Text variant="caption" color="error" align="center" role="alert">
					{describeFailure(failure).message}
				</Text>
			)}
			<Button
				label={t("common.loadMore")}
				variant="secondary"
				isCompact
				isBusy={isLoading}
				onPress={load}
			/>
		</View>
	);
}

const styles = StyleSheet.create({ footer: { alignItems: "center", gap: 8, marginTop: 12 } });
