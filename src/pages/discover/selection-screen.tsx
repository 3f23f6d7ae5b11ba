import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Screen } from "~/components/screen/screen";
import { useTitleStates } from "~/hooks/use-video-library";
import type { TitleSelection } from "~/models/discovery/discovery";
import { DiscoverIcon } from "~/primitives/icons";
import { MessagePanel } from "~/primitives/message-panel";
import { useDiscoveryList, useTmdbImageUrl } from "~/queries/discovery/discovery";
import { loadNextTmdbPage, PagedListFooter } from "./list-footer";
import { TitleGrid } from "./title-grid";

type SelectionScreenProps = { title: string; selection: TitleSelection; controls: ReactNode };

/** Every title of a list or a genre, page by page. */
export function SelectionScreen({ title, selection, controls }: SelectionScreenProps) {
	const { t } = useTranslation();
	const { states, refetch: refetchStates } = useTitleStates();
	const result = useDiscoveryList(selection);
	const tintUrl = useTmdbImageUrl("w185", result.data?.[0]?.posterPath);
	return (
		<Screen
			title={title}
			artwork={{ location: tintUrl }}
			onRefresh={() => Promise.all([result.refetch(), refetchStates()])}
		>
			<TitleGrid
				key={JSON.stringify(selection)}
				titles={result.isPending ? undefined : (result.data ?? [])}
				states={states}
				header={controls}
				emptyState={
					result.error ? null : (
						<MessagePanel
							icon={DiscoverIcon}
							title={t("discover.empty.title")}
							message={t("discover.empty.message")}
						/>
					)
				}
				footer={<PagedListFooter result={result} />}
				onEndReached={() => loadNextTmdbPage(result)}
			/>
		</Screen>
	);
}
