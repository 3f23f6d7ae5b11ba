import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Avatar } from "~/components/avatar";
import { openPerson } from "~/components/navigation/discovery-links";
import { PosterRow } from "~/components/poster-row";
import { joinLabels } from "~/i18n/format";
import type { CastMember } from "~/models/discovery/discovery";
import { Pressable } from "~/primitives/pressable";
import { Text } from "~/primitives/text";
import { useTmdbImageUrl } from "~/queries/discovery/discovery";

function PersonTile({ personId, name, role, portraitPath }: CastMember) {
	return (
		<Pressable
			role="link"
			aria-label={joinLabels(name, role)}
			onPress={() => openPerson(personId)}
			style={styles.tile}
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
	return (
		<PosterRow>
			{people.map((person) => (
				<PersonTile key={`${person.personId}/${person.role}`} {...person} />
			))}
		</PosterRow>
	);
}

const styles = StyleSheet.create({ tile: { width: 84, alignItems: "center", gap: 6 } });
