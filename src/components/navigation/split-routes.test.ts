import { findSplit } from "./split-routes";

const DOWNLOAD = "download/[instanceId]/[downloadId]";

function findSplitNames(...names: string[]) {
	const split = findSplit(names.map((name) => ({ key: name, name })));
	return split && [split.list, ...split.details].map(({ name }) => name);
}

test("a list on top of the stack is shown without a detail", () => {
	expect(findSplitNames("more", "instances")).toEqual(["instances"]);
});

test("the screens that a detail opens stay beside its list", () => {
	expect(findSplitNames("queue", DOWNLOAD, "subtitles")).toEqual(["queue", DOWNLOAD, "subtitles"]);
});

test("a screen that no row opens covers the list", () => {
	expect(findSplitNames("queue", "problems")).toBeNull();
});

test("another section covers the list and its detail", () => {
	expect(findSplitNames("queue", DOWNLOAD, "stats")).toBeNull();
});

test("the highest list is the one that is shown", () => {
	expect(findSplitNames("queue", DOWNLOAD, "wanted")).toEqual(["wanted"]);
});
