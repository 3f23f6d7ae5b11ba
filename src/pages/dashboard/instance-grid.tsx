import { router } from "expo-router";
import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native-unistyles";
import { useContentWidth } from "~/hooks/use-content-width";
import type { Instance } from "~/models/instances/instance";
import { useFontScale } from "~/primitives/font-scale";
import { Grid } from "~/primitives/grid";
import { Icon } from "~/primitives/icon";
import { AddIcon } from "~/primitives/icons";
import { Pressable } from "~/primitives/pressable";
import { Text } from "~/primitives/text";
import { useHasLargeText } from "~/primitives/use-has-large-text";
import { isConnectedAtom } from "~/state/instance-checks";
import { InstanceCard } from "./instance-card";

const MIN_WIDE_CARD_WIDTH = 220;
/** The column width at 100% text in which a name such as "Transmission" fits beside its icon. */
const MIN_INLINE_NAME_WIDTH = 164;

/** The fewest columns that need no further row, so six cards are 3 + 3 instead of 5 + 1. */
function useColumnCount(cardCount: number): number {
	const wideColumnCount = Math.max(2, Math.floor(useContentWidth() / MIN_WIDE_CARD_WIDTH));
	const maxColumnCount = useHasLargeText() ? Math.floor(wideColumnCount / 2) : wideColumnCount;
	const rowCount = Math.ceil(cardCount / maxColumnCount);
	return rowCount > 1 ? Math.ceil(cardCount / rowCount) : Math.min(maxColumnCount, cardCount + 1);
}

function AddServiceCard() {
	const { t } = useTranslation();
	return (
		<Pressable
			disabled={!useAtomValue(isConnectedAtom)}
			onPress={() => router.push("/connect")}
			style={styles.addCard}
		>
			<Icon glyph={AddIcon} size={24} color="secondary" />
			<Text variant="label" color="secondary" align="center">
				{t("instances.list.addAnother")}
			</Text>
		</Pressable>
	);
}

/** One card per instance. A free cell in the last row offers to add another. */
export function InstanceGrid({ instances }: { instances: Instance[] }) {
	const columnCount = useColumnCount(instances.length);
	const isNameBelowIcon = useContentWidth() / columnCount / useFontScale() < MIN_INLINE_NAME_WIDTH;
	return (
		<Grid columnCount={columnCount}>
			{instances.map((instance) => (
				<InstanceCard key={instance.id} instance={instance} isNameBelowIcon={isNameBelowIcon} />
			))}
			{instances.length % columnCount !== 0 && <AddServiceCard />}
		</Grid>
	);
}

const styles = StyleSheet.create((theme) => ({
	addCard: {
		flexGrow: 1,
		alignItems: "center",
		justifyContent: "center",
		gap: 4,
		padding: 8,
		borderWidth: 1,
		borderStyle: "dashed",
		borderColor: theme.colors.track,
		borderRadius: theme.radius.card,
	},
}));
