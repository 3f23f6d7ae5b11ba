import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Avatar } from "~/components/avatar";
import { joinLabels } from "~/i18n/format";
import { getTmdbKey } from "~/models/discovery/discovery";
import type { PersonDetail } from "~/models/discovery/person";
import { isInLibrary, type TitleStates } from "~/models/discovery/title-state";
import { Pressable } from "~/primitives/pressable";
import { Skeleton, SkeletonLine } from "~/primitives/skeleton";
import { Text } from "~/primitives/text";
import { useTmdbImageUrl } from "~/queries/discovery/discovery";
import { MIN_TARGET_SIZE, READABLE_WIDTH } from "~/theme/tokens";

const PORTRAIT_SIZE = 96;
const COLLAPSED_LINE_COUNT = 4;

function Biography({ text }: { text: string }) {
	const [isExpanded, setIsExpanded] = useState(false);
	return (
		<Pressable
			role="button"
			aria-expanded={isExpanded}
			onPress={() => setIsExpanded(!isExpanded)}
			style={styles.biography}
		>
			<Text numberOfLines={isExpanded ? undefined : COLLAPSED_LINE_COUNT}>{text}</Text>
		</Pressable>
	);
}

type PersonHeaderProps = {
	/** While it is undefined the header is a skeleton. */
	person: PersonDetail | undefined;
	states: TitleStates;
};

export function PersonHeader({ person, states }: PersonHeaderProps) {
	const { t } = useTranslation();
	const portraitUrl = useTmdbImageUrl("w185", person?.portraitPath);
	if (!person) {
		return (
			<View style={styles.heading}>
				<Skeleton width={PORTRAIT_SIZE} height={PORTRAIT_SIZE} radius={PORTRAIT_SIZE / 2} />
				<View style={styles.text}>
					<SkeletonLine variant="metric" width="70%" />
					<SkeletonLine width="50%" />
				</View>
			</View>
		);
	}
	const { name, birthYear, deathYear, birthplace, biography, castCredits, crewCredits } = person;
	const titleKeys = [...new Set([...castCredits, ...crewCredits].map(getTmdbKey))];
	const libraryCount = titleKeys.filter((key) => isInLibrary(states.get(key))).length;
	const lifeLabel =
		birthYear &&
		t(deathYear ? "discover.person.lived" : "discover.person.born", { birthYear, deathYear });
	return (
		<>
			<View style={styles.heading}>
				<Avatar name={name} size={PORTRAIT_SIZE} imageUrl={portraitUrl} />
				<View style={styles.text}>
					<Text variant="metric" role="heading">
						{name}
					</Text>
					<Text color="secondary">{joinLabels(lifeLabel, birthplace)}</Text>
					{libraryCount > 0 && (
						<Text variant="label" color="success">
							{t("discover.libraryCount", { libraryCount, totalCount: titleKeys.length })}
						</Text>
					)}
				</View>
			</View>
			{biography !== "" && <Biography text={biography} />}
		</>
	);
}

const styles = StyleSheet.create({
	heading: { flexDirection: "row", alignItems: "center", gap: 16 },
	text: { flex: 1, gap: 2 },
	biography: { justifyContent: "center", maxWidth: READABLE_WIDTH, minHeight: MIN_TARGET_SIZE },
});
