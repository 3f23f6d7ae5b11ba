import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Avatar } from "~/components/avatar";
import { openPerson } from "~/components/navigation/discovery-links";
import { Screen } from "~/components/screen/screen";
import { ScreenList } from "~/components/screen/screen-list";
import type { Person } from "~/models/discovery/person";
import { useSearchTerm } from "~/pages/search/use-search-term";
import { Icon } from "~/primitives/icon";
import { ChevronRightIcon, SearchIcon } from "~/primitives/icons";
import { ListRow } from "~/primitives/list-row";
import { MessagePanel } from "~/primitives/message-panel";
import { SectionHeader } from "~/primitives/section";
import { createSkeletonItems, Skeleton, SkeletonLine } from "~/primitives/skeleton";
import { Text } from "~/primitives/text";
import { SearchField } from "~/primitives/text-field";
import { usePeople, useTmdbImageUrl } from "~/queries/discovery/discovery";
import { READABLE_WIDTH } from "~/theme/tokens";
import { DiscoveryGate } from "../discovery-gate";
import { loadNextTmdbPage, PagedListFooter } from "../list-footer";

const PORTRAIT_SIZE = 52;
const MAX_NAME_LENGTH = 100;

/** A skeleton while `person` is null. */
function PersonListRow({ person }: { person: Person | null }) {
	const portraitUrl = useTmdbImageUrl("w185", person?.portraitPath);
	if (!person) {
		return (
			<ListRow
				leading={<Skeleton width={PORTRAIT_SIZE} height={PORTRAIT_SIZE} radius={PORTRAIT_SIZE} />}
			>
				<SkeletonLine variant="rowTitle" width="45%" />
				<SkeletonLine variant="caption" width="70%" />
			</ListRow>
		);
	}
	return (
		<ListRow
			leading={<Avatar name={person.name} size={PORTRAIT_SIZE} imageUrl={portraitUrl} />}
			trailing={<Icon glyph={ChevronRightIcon} size={16} color="secondary" />}
			onPress={() => openPerson(person.personId)}
		>
			<Text variant="rowTitle">{person.name}</Text>
			<Text variant="caption" color="secondary" numberOfLines={1}>
				{person.knownFor.join(", ")}
			</Text>
		</ListRow>
	);
}

function PeopleScreen() {
	const { t } = useTranslation();
	const { text, setText, term } = useSearchTerm("");
	const result = usePeople(term);
	return (
		<Screen title={t("discover.people.title")} onRefresh={result.refetch}>
			<ScreenList<Person | null>
				data={result.isPending ? createSkeletonItems(8) : result.data}
				maxContentWidth={READABLE_WIDTH}
				keyExtractor={(person, index) => (person ? `${person.personId}` : `skeleton/${index}`)}
				renderItem={({ item }) => <PersonListRow person={item} />}
				onEndReached={() => loadNextTmdbPage(result)}
				ListHeaderComponent={
					<View style={styles.header}>
						<SearchField
							label={t("discover.people.search")}
							maxLength={MAX_NAME_LENGTH}
							value={text}
							onChangeText={setText}
						/>
						{term === "" && <SectionHeader title={t("discover.people.popular")} />}
					</View>
				}
				ListEmptyComponent={
					result.error ? null : (
						<MessagePanel
							icon={SearchIcon}
							title={t("discover.people.noMatch.title")}
							message={t("discover.people.noMatch.message")}
							isAtTop
						/>
					)
				}
				ListFooterComponent={<PagedListFooter result={result} />}
			/>
		</Screen>
	);
}

export function PeoplePage() {
	return (
		<DiscoveryGate>
			<PeopleScreen />
		</DiscoveryGate>
	);
}

const styles = StyleSheet.create({ header: { gap: 8, paddingBottom: 4 } });
