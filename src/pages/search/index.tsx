import { router, useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { ConnectPrompt } from "~/components/instances/connect-prompt";
import { Screen } from "~/components/screen/screen";
import { ScreenScroll } from "~/components/screen/screen-scroll";
import { MAX_TERM_LENGTH, parseLookupTerm } from "~/models/library/search-term";
import { Button } from "~/primitives/button";
import { DiscoverIcon, SearchIcon } from "~/primitives/icons";
import { MessagePanel } from "~/primitives/message-panel";
import { Notice } from "~/primitives/notice";
import { SearchField } from "~/primitives/text-field";
import { getIndexerSearchQuery } from "~/queries/library/search";
import { useRuntime } from "~/runtime/app-runtime";
import { useEnabledInstances } from "~/state/instances";
import { READABLE_WIDTH, SCREEN_MARGIN } from "~/theme/tokens";
import { LibraryGroup } from "./library-group";
import { ServiceResults } from "./service-results";
import { useSearchTerm } from "./use-search-term";

function isSearchable(term: string): boolean {
	return term !== "" && term.length <= MAX_TERM_LENGTH;
}

function SearchIntro() {
	const { t } = useTranslation();
	return (
		<MessagePanel
			isAtTop
			icon={SearchIcon}
			title={t("search.intro.title")}
			message={t("search.intro.message")}
		>
			<Button
				label={t("search.intro.discover")}
				icon={DiscoverIcon}
				variant="secondary"
				onPress={() => router.push("/discover")}
			/>
		</MessagePanel>
	);
}

function SearchScreen({ initialText }: { initialText: string }) {
	const { t } = useTranslation();
	const runtime = useRuntime();
	const managers = useEnabledInstances("library");
	const indexers = useEnabledInstances("indexers");
	const { text, term, setText, submitText } = useSearchTerm(initialText);
	const lookup = parseLookupTerm(term);
	const isBlank = text.trim() === "";

	function searchIndexers(): void {
		const { term: submittedTerm, kinds } = parseLookupTerm(submitText());
		if (!isSearchable(submittedTerm) || kinds !== null) return;
		for (const { id } of indexers)
			runtime.queryClient.prefetchQuery(getIndexerSearchQuery(runtime, id, submittedTerm));
	}

	if (managers.length + indexers.length === 0) {
		return (
			<Screen title={t("navigation.search")}>
				<ConnectPrompt type="sonarr" message={t("search.connectMessage")} />
			</Screen>
		);
	}
	return (
		<Screen title={t("navigation.search")}>
			<View style={styles.field}>
				<SearchField
					label={t("search.fieldLabel")}
					value={text}
					onChangeText={setText}
					onSubmitEditing={searchIndexers}
					autoFocus={text === ""}
				/>
			</View>
			<ScreenScroll isNarrow gap={12}>
				{isBlank && <SearchIntro />}
				{text.length <= MAX_TERM_LENGTH && <LibraryGroup managers={managers} text={text} />}
				{!isBlank && isSearchable(lookup.term) && (
					<ServiceResults
						key={lookup.term}
						managers={managers}
						indexers={indexers}
						lookup={lookup}
					/>
				)}
				{lookup.term.length > MAX_TERM_LENGTH && (
					<Notice tone="warning" title={t("search.tooLong", { count: MAX_TERM_LENGTH })} />
				)}
			</ScreenScroll>
		</Screen>
	);
}

export function SearchPage() {
	const initialText = String(useLocalSearchParams().term ?? "");
	// A link to the open screen changes `term` without a remount, so the key resets the typed text.
	return <SearchScreen key={initialText} initialText={initialText} />;
}

const styles = StyleSheet.create({
	field: {
		width: "100%",
		maxWidth: READABLE_WIDTH + 2 * SCREEN_MARGIN,
		alignSelf: "center",
		paddingHorizontal: SCREEN_MARGIN,
		paddingBottom: 8,
	},
});
