import type { Context } from "hono";
import type { PageWire } from "~/api/seerr/wire-types";
import type { FakeContext } from "../fake-service";
import type { FakeIssue } from "./issues";
import type { FakeRequest } from "./requests";

export type SeerrState = {
	context: FakeContext;
	version: string;
	/** Newest first. */
	requests: FakeRequest[];
	/** Newest first. */
	issues: FakeIssue[];
	settings: {
		csrfProtection: boolean;
		quotaExceeded: boolean;
		has4k: boolean;
		/** False makes every transfer to a manager fail. */
		canReachManagers: boolean;
		/** The names of the series for which TMDB has no TVDB id. */
		titlesWithoutTvdbId: string[];
	};
};

/** Pages `rows` by the parameters `take` and `skip`. */
export function sendPage<Row>({ req, json }: Context, rows: Row[]): Response {
	const { take = "10", skip = "0" } = req.query();
	const page: PageWire<Row> = {
		pageInfo: { results: rows.length },
		results: rows.slice(Number(skip), Number(skip) + Number(take)),
	};
	return json(page);
}
