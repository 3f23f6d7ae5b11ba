import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native-unistyles";
import { Button } from "~/primitives/button";
import type { NextPage } from "~/queries/paged-query";

/** Ends a list that has more rows. Scrolling loads them; the button repeats a load that failed. */
export function LoadMoreButton({ isLoading, load }: NextPage) {
	const { t } = useTranslation();
	return (
		<Button
			label={t("common.loadMore")}
			variant="secondary"
			isCompact
			isBusy={isLoading}
			onPress={load}
			style={styles.button}
		/>
	);
}

const styles = StyleSheet.create({ button: { alignSelf: "center", marginTop: 12 } });
