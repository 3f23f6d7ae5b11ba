import type { Destination } from "./destinations";

const DOWNLOAD_ROUTE = "download/[instanceId]/[downloadId]";
const TITLE_ROUTE = "title/[instanceId]/[titleId]";
const EPISODE_ROUTE = "episode/[instanceId]/[titleId]/[episodeId]";

/** The lists that stand beside their detail in a wide window, and the routes that their rows open. */
export const SPLIT_LISTS = {
	queue: {
		destination: "queue",
		detailRoutes: [DOWNLOAD_ROUTE, TITLE_ROUTE, EPISODE_ROUTE, "import/[instanceId]/[downloadId]"],
	},
	wanted: {
		destination: "wanted",
		detailRoutes: [TITLE_ROUTE, EPISODE_ROUTE, "releases/[instanceId]/[titleId]"],
	},
	"requests/index": {
		destination: "requests",
		detailRoutes: ["requests/[instanceId]/[requestId]"],
	},
	instances: {
		destination: "instances",
		detailRoutes: ["instance/[instanceId]", "client/[instanceId]"],
	},
} as const;

export type StackRoute = { key: string; name: string; params?: object };

export type ListName = keyof typeof SPLIT_LISTS;

export function isListName(name: string): name is ListName {
	return Object.hasOwn(SPLIT_LISTS, name);
}

/** These are sections of their own, so they take the whole width even above a list's detail. */
const FULL_WIDTH_ROUTES = [
	"activity",
	"discover/index",
	"indexers",
	"missing-subtitles/index",
	"search",
	"stats",
	"storage/index",
];

/** The list of a stack that is shown, and the routes above it. The last of those is shown beside it. */
export type Split<Route = StackRoute> = { list: Route; details: Route[] };

export function findSplit<Route extends { name: string }>(routes: Route[]): Split<Route> | null {
	const listIndex = routes.findLastIndex(({ name }) => isListName(name));
	const list = routes[listIndex];
	if (!list || !isListName(list.name)) return null;
	const details = routes.slice(listIndex + 1);
	const detailRoutes: readonly string[] = SPLIT_LISTS[list.name].detailRoutes;
	const isOpenedByRow = !details[0] || detailRoutes.includes(details[0].name);
	const isCovered = details.some(({ name }) => FULL_WIDTH_ROUTES.includes(name));
	return isOpenedByRow && !isCovered ? { list, details } : null;
}

type NavigatorState = { index?: number; routes: { name: string; state?: NavigatorState }[] };

/** The destination of the list that is shown in the innermost focused stack of `state`. */
export function findFocusedSplitDestination({
	index,
	routes,
}: NavigatorState): Destination | undefined {
	const childState = routes.at(index ?? -1)?.state;
	if (childState) return findFocusedSplitDestination(childState);
	const listName = findSplit(routes)?.list.name;
	return listName && isListName(listName) ? SPLIT_LISTS[listName].destination : undefined;
}
