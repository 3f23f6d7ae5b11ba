import type { UseInfiniteQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { TmdbAttribution } from "~/components/discovery/tmdb-attribution";
import { LoadMoreButton } from "~/components/load-more-button";
import { Unavailable } from "./unavailable";

export function ListFooter({ children }: { children?: ReactNode }) {
	return (
		<View style={styles.footer}>
			{children}
			<TmdbAttribution />
		</View>
	);
}

export function loadNextTmdbPage({ hasNextPage, fetchNextPage }: UseInfiniteQueryResult): void {
	if (hasNextPage) fetchNextPage({ cancelRefetch: false });
}

/** Ends a paged list of TMDB with its failure, or else with the button for its next page. */
export function PagedListFooter({ result }: { result: UseInfiniteQueryResult }) {
	const { data, error, hasNextPage, isFetchingNextPage } = result;
	return (
		<ListFooter>
			{error && <Unavailable error={error} isInline={data !== undefined} />}
			{hasNextPage && !error && (
				<LoadMoreButton
					failure={null}
					isLoading={isFetchingNextPage}
					load={() => loadNextTmdbPage(result)}
				/>
			)}
		</ListFooter>
	);
}

const styles = StyleSheet.create({ footer: { gap: 16, paddingHorizontal: 4, paddingTop: 8 } });
