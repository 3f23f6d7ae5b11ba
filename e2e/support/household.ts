import type { Page } from "@playwright/test";
import { getCuratedTitle } from "../../dev/fake-servers/catalog/catalog";
import type { FakeSeerr } from "../../dev/fake-servers/seerr/server";
import type { FakeServarrManager } from "../../dev/fake-servers/servarr/manager";
import type { FakeStack } from "../../dev/fake-servers/stack";

export const getSeerr = (stack: FakeStack) => stack.getService<FakeSeerr>("seerr");
export const getRadarr = (stack: FakeStack) => stack.getService<FakeServarrManager>("radarr");
export const getCard = (page: Page, name: string) => page.getByRole("group", { name });
export const getMoviePath = (title: string) =>
	`/discover/movie/${getCuratedTitle("movie", title).tmdbId}`;

export function findRequest(stack: FakeStack, title: string) {
	return getSeerr(stack).requests.find((request) => request.title.title === title);
}
