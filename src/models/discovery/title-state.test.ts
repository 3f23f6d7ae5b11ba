import type { Title } from "~/models/library/title";
import type { QueueItem } from "~/models/queue/queue-item";
import { getTitleStates } from "./title-state";

const REQUEST = { kind: "movie", tmdbId: 10 } as const;
const TITLE = { ...REQUEST, instanceId: "radarr", remoteId: 1 } as Title;
const QUEUE_ITEM = { instanceId: "radarr", title: { titleId: 1 } } as QueueItem;

test("a title with only an open request is requested", () => {
	expect(getTitleStates([REQUEST], [], []).get("movie:10")).toBe("requested");
});

test("a requested title that reached a library is in the library", () => {
	expect(getTitleStates([REQUEST], [TITLE], []).get("movie:10")).toBe("in_library");
});

test("a title is downloading although a second library has it without a download", () => {
	const titles = [TITLE, { ...TITLE, instanceId: "radarr4k" }];
	expect(getTitleStates([], titles, [QUEUE_ITEM]).get("movie:10")).toBe("downloading");
});

test("a download of another instance with the same title id does not count", () => {
	const otherItem = { ...QUEUE_ITEM, instanceId: "sonarr" };
	expect(getTitleStates([], [TITLE], [otherItem]).get("movie:10")).toBe("in_library");
});
