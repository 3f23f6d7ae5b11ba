import { Hono } from "hono";
import type { IssueWire } from "~/api/seerr/wire-types";
import { HOUR_MS } from "~/models/duration";
import { type CatalogTitle, getCuratedTitle } from "../catalog/catalog";
import { formatMedia } from "./requests";
import { type SeerrState, sendPage } from "./state";
import { formatUser, type UserName } from "./users";

const ISSUE_TYPES = { video: 1, audio: 2, subtitles: 3, other: 4 };
const ISSUE_STATUSES = { open: 1, resolved: 2 };

type FakeComment = { authorName: UserName; message: string; createdAt: number };

export type FakeIssue = {
	id: number;
	title: CatalogTitle;
	type: keyof typeof ISSUE_TYPES;
	status: keyof typeof ISSUE_STATUSES;
	seasonNumber: number;
	episodeNumber: number;
	/** The first one is the reporter's description. */
	comments: [FakeComment, ...FakeComment[]];
};

function createComment(authorName: UserName, ageHours: number, message: string): FakeComment {
	return { authorName, message, createdAt: Date.now() - ageHours * HOUR_MS };
}

/** Newest first. */
export function seedIssues(): FakeIssue[] {
	const wholeTitle = { seasonNumber: 0, episodeNumber: 0 };
	return [
		{
			id: 3,
			title: getCuratedTitle("series", "Quiet Harbor"),
			type: "audio",
			status: "open",
			seasonNumber: 1,
			episodeNumber: 3,
			comments: [
				createComment(
					"Maya",
					3,
					"The sound is about a second behind the picture after the titles.",
				),
				createComment("Admin", 2, "Is it the same on the tablet?"),
				createComment("Maya", 1.5, "Yes, on the tablet too. The other episodes are fine."),
			],
		},
		{
			...wholeTitle,
			id: 2,
			title: getCuratedTitle("movie", "Low Tide"),
			type: "video",
			status: "open",
			comments: [createComment("Theo", 30, "It freezes at 41 minutes and turns green.")],
		},
		{
			...wholeTitle,
			id: 1,
			title: getCuratedTitle("movie", "Élan"),
			type: "subtitles",
			status: "resolved",
			comments: [
				createComment("Priya", 200, "There are no English subtitles."),
				createComment("Admin", 190, "Added them."),
			],
		},
	];
}

/** The list of issues omits the author of each comment. */
function formatIssue(state: SeerrState, issue: FakeIssue, hasAuthors: boolean): IssueWire {
	const [report] = issue.comments;
	return {
		id: issue.id,
		issueType: ISSUE_TYPES[issue.type],
		status: ISSUE_STATUSES[issue.status],
		problemSeason: issue.seasonNumber,
		problemEpisode: issue.episodeNumber,
		createdAt: new Date(report.createdAt).toISOString(),
		createdBy: formatUser(report.authorName),
		media: formatMedia(state, issue.title),
		comments: issue.comments.map(({ authorName, message, createdAt }, index) => ({
			id: issue.id * 1000 + index,
			message,
			createdAt: new Date(createdAt).toISOString(),
			...(hasAuthors && { user: formatUser(authorName) }),
		})),
	};
}

export function createIssueRoutes(state: SeerrState): Hono {
	const routes = new Hono<{ Variables: { issue: FakeIssue } }>();

	routes.get("/issue", (context) => {
		const { filter = "all" } = context.req.query();
		const rows = state.issues
			.filter(({ status }) => filter === "all" || status === filter)
			.map((issue) => formatIssue(state, issue, false));
		return sendPage(context, rows);
	});

	routes.use("/issue/:id/*", async (context, next) => {
		const issue = state.issues.find(({ id }) => id === Number(context.req.param("id")));
		if (!issue) return context.json({ message: "Issue not found." }, 500);
		context.set("issue", issue);
		return next();
	});

	routes.get("/issue/:id", ({ get, json }) => json(formatIssue(state, get("issue"), true)));

	routes.post("/issue/:id/comment", async ({ req, get, json }) => {
		const { message } = await req.json<{ message: string }>();
		get("issue").comments.push(createComment("Admin", 0, message));
		return json(formatIssue(state, get("issue"), true));
	});

	for (const status of ["open", "resolved"] as const) {
		routes.post(`/issue/:id/${status}`, ({ get, json }) => {
			get("issue").status = status;
			return json(formatIssue(state, get("issue"), true));
		});
	}

	return new Hono().route("/", routes);
}
