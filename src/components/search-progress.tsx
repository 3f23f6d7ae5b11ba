import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native-unistyles";
import { Button } from "~/primitives/button";
import { Card } from "~/primitives/card";
import { Row } from "~/primitives/row";
import { Spinner } from "~/primitives/spinner";

type SearchProgressProps = {
	source: "indexers" | "metadata" | "subtitleProviders";
	onCancel(): void;
};

/** Shown while a search that can take minutes is running. */
export function SearchProgress({ source, onCancel }: SearchProgressProps) {
	const { t } = useTranslation();
	return (
		<Card role="status" style={styles.card}>
			<Row
				leading={<Spinner />}
				title={t(`search.progress.${source}`)}
				subtitle={t("search.progress.note")}
				action={
					<Button label={t("common.cancel")} variant="secondary" isCompact onPress={onCancel} />
				}
			/>
		</Card>
	);
}

const styles = StyleSheet.create({ card: { paddingVertical: 4 } });
