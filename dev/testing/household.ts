import { getCuratedTitle } from "../fake-servers/catalog/catalog";
import type { FakeSeerr } from "../fake-servers/seerr/server";
import type { FakeServarrManager } from "../fake-servers/servarr/manager";
import type { FakeStack } from "../fake-servers/stack";
import type { FakeTautulli } from "../fake-servers/tautulli/server";

export const getSeerr = (stack: FakeStack) => stack.getService<FakeSeerr>("seerr");
export const getRadarr = (stack: FakeStack) => stack.getService<FakeServarrManager>("radarr");
export const getTautulli = (stack: FakeStack) => stack.getService<FakeTautulli>("tautulli");
export const getMoviePath = (title: string) =>
	`/discover/movie/${getCuratedTitle("movie", title).tmdbId}`;

export function findRequest(stack: FakeStack, title: string) {
	return getSeerr(stack).requests.find((request) => request.title.title === title);
}
