import type { ReactElement, ReactNode } from "react";
import type { PagedResults } from "~/queries/use-paged-lists";
import { CardList } from "../card-list";
import { hasLoadFailed, LoadFailure } from "../load-failure";
import { LoadMoreButton } from "../load-more-button";
import { LoadNotices } from "../load-notices";

type PagedCardListProps<Item> = {
	results: PagedResults<Item>;
	/** Shown above the cards, and above the failure when no instance could be read. */
	controls: ReactNode;
	renderCard(item: Item): ReactElement;
	skeleton: ReactElement;
	emptyState: ReactElement;
};

/** The body of a `Screen` that lists the requests or the issues of several instances. */
export function PagedCardList<Item extends { instanceId: string; id: number }>({
	results: { items, pages, states, isLoading, hasMore, nextPage },
	controls,
	renderCard,
	skeleton,
	emptyState,
}: PagedCardListProps<Item>) {
	if (hasLoadFailed(states)) return <LoadFailure states={states} header={controls} />;
	return (
		<CardList
			items={isLoading && !pages.some(Boolean) ? undefined : items}
			getKey={({ instanceId, id }) => `${instanceId}/${id}`}
			renderCard={renderCard}
			skeleton={skeleton}
			header={
				<>
					{controls}
					<LoadNotices states={states} />
				</>
			}
			emptyState={emptyState}
			footer={hasMore ? <LoadMoreButton {...nextPage} /> : null}
			onEndReached={nextPage.load}
		/>
	);
}
