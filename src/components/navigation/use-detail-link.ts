import { createContext, use } from "react";
import type { StackRoute } from "./split-routes";

type ListPane = {
	/** The route that a row of the list has opened. */
	detail: StackRoute | undefined;
	/** Removes the screens above the list. */
	closeDetail(): void;
};

/** Null for a screen that is not a list beside its detail. */
export const ListPaneContext = createContext<ListPane | null>(null);

type DetailLink = {
	/** The list stands beside its detail. */
	isBesideDetail: boolean;
	/** The row's detail is open beside the list. */
	isOpen: boolean;
	/** Calls `pushDetail` after closing an open detail, so that Back leads to the list, as on a phone. */
	openDetail(pushDetail: () => void): void;
};

/** `params` are the route parameters that identify a row's detail. */
export function useDetailLink(params: Record<string, string | number | undefined>): DetailLink {
	const pane = use(ListPaneContext);
	const detailParams = pane?.detail?.params as Record<string, unknown> | undefined;
	return {
		isBesideDetail: pane !== null,
		isOpen:
			detailParams !== undefined &&
			Object.entries(params).every(([name, value]) => String(detailParams[name]) === String(value)),
		openDetail(pushDetail) {
			pane?.closeDetail();
			pushDetail();
		},
	};
}
