import { useLocalSearchParams } from "expo-router";
import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { ConnectPrompt } from "~/components/connect-prompt";
import { OfflineBanner } from "~/components/load-notices";
import { Screen } from "~/components/screen/screen";
import { ScreenScroll } from "~/components/screen/screen-scroll";
import { MAX_TERM_LENGTH } from "~/models/search-term";
import { EmptyState } from "~/primitives/empty-state";
import { SearchIcon } from "~/primitives/icons";
import { Notice } from "~/primitives/notice";
import { SearchField } from "~/primitives/text-field";
import { useRuntime } from "~/queries/runtime";
import { getIndexerSearchQuery } from "~/queries/search";
import { isConnectedAtom } from "~/state/instance-checks";
import { useEnabledInstances } from "~/state/instances";
import { READABLE_WIDTH, SCREEN_MARGIN } from "~/theme/tokens";
import { IndexerGroup } from "./indexer-group";
import { ManagerGroup } from "./manager-group";
import { useSearchTerm } from "./use-search-term";

function isSearchable(term: string): boolean {
	return term !== "" && term.length <= MAX_TERM_LENGTH;
}

export function SearchPage() {
	const { t } = useTranslation();
	const runtime = useRuntime();
	const isConnected = useAtomValue(isConnectedAtom);
	const managers = useEnabledInstances("library");
	const indexers = useEnabledInstances("indexers");
	const { text, term, setText, submitText } = useSearchTerm(
		String(useLocalSearchParams().term ?? ""),
	);

	function searchIndexers(): void {
		const submittedTerm = submitText();
		if (!isSearchable(submittedTerm)) return;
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
			<ScreenScroll isNarrow>
				{!isConnected && <OfflineBanner />}
				{term === "" && (
					<EmptyState
						icon={SearchIcon}
						title={t("search.intro.title")}
						message={t("search.intro.message")}
					/>
				)}
				{term.length > MAX_TERM_LENGTH && (
					<Notice tone="warning" title={t("search.tooLong", { count: MAX_TERM_LENGTH })} />
				)}
				{isSearchable(term) && (
					<>
						{managers.map((instance) => (
							<ManagerGroup key={instance.id + term} instance={instance} term={term} />
						))}
						{indexers.map((instance) => (
							<IndexerGroup key={instance.id + term} instance={instance} term={term} />
						))}
					</>
				)}
			</ScreenScroll>
		</Screen>
	);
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
