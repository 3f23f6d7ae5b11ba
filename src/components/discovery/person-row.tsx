import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Avatar } from "~/components/avatar";
import { openPerson } from "~/components/navigation/discovery-links";
import { PosterRow } from "~/components/poster-row";
import { LARGE_TEXT_TILE_FACTOR } from "~/hooks/use-content-width";
import { joinLabels } from "~/i18n/format";
import type { CastMember } from "~/models/discovery/discovery";
import { Pressable } from "~/primitives/pressable";
import { Text } from "~/primitives/text";
import { useHasLargeText } from "~/primitives/use-has-large-text";
import { useTmdbImageUrl } from "~/queries/discovery/discovery";

const TILE_WIDTH = 84;

type PersonTileProps = CastMember & { width: number };

function PersonTile({ personId, name, role, portraitPath, width }: PersonTileProps) {
	return (
		<Pressable
			role="link"
			aria-label={joinLabels(name, role)}
			onPress={() => openPerson(personId)}
			style={styles.tile(width)}
		>
			<Avatar name={name} size={64} imageUrl={useTmdbImageUrl("w185", portraitPath)} />
			<View>
				<Text variant="caption" align="center" numberOfLines={2}>
					{name}
				</Text>
				<Text variant="caption" color="secondary" align="center" numberOfLines={1}>
					{role}
				</Text>
			</View>
		</Pressable>
	);
}

/** A horizontal row of portraits, each of which opens that person's credits. */
export function PersonRow({ people }: { people: CastMember[] }) {
	const width = useHasLargeText() ? TILE_WIDTH * LARGE_TEXT_TILE_FACTOR : TILE_WIDTH;
	return (
		<PosterRow>
			{people.map((person) => (
				<PersonTile key={`${person.personId}/${person.role}`} {...person} width={width} />
			))}
		</PosterRow>
	);
}

const styles = StyleSheet.create({
	tile: (width: number) => ({ width, alignItems: "center", gap: 6 }),
});
