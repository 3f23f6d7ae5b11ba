import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native-unistyles";
import { openCollection } from "~/components/navigation/discovery-links";
import type { CollectionReference } from "~/models/discovery/discovery";
import { Pressable } from "~/primitives/pressable";
import { Text } from "~/primitives/text";
import { useTmdbImageUrl } from "~/queries/discovery/discovery";
import { READABLE_WIDTH } from "~/theme/tokens";
import { BackdropCard } from "../backdrop-card";

export function CollectionLink({ collectionId, name, backdropPath }: CollectionReference) {
	const { t } = useTranslation();
	return (
		<Pressable role="link" onPress={() => openCollection(collectionId)} style={styles.link}>
			<BackdropCard location={useTmdbImageUrl("w780", backdropPath)} minHeight={120}>
				<Text variant="caption" color="onArtwork">
					{t("discover.collection.partOf")}
				</Text>
				<Text variant="section" color="onArtwork">
					{name}
				</Text>
			</BackdropCard>
		</Pressable>
	);
}

const styles = StyleSheet.create({ link: { maxWidth: READABLE_WIDTH, marginTop: 8 } });
