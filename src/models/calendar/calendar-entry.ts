import type { ImageLocation, TitleKind } from "~/models/library/title";

type CalendarTime =
	/** ISO 8601 instant in UTC, shown in the device's time zone. */
	| { type: "instant"; at: string }
	/** `YYYY-MM-DD`, never converted between time zones. */
	| { type: "date"; date: string };

type CalendarSubject =
	| { type: "episode"; seasonNumber: number; episodeNumber: number; title: string }
	| { type: "movie"; release: "cinema" | "digital" | "physical" }
	| { type: "album"; title: string }
	| { type: "book"; authors: string };

export type CalendarEntry = {
	instanceId: string;
	/** Unique within the instance. An episode's is `episode-<its id>`. */
	id: string;
	titleId: number;
	kind: TitleKind;
	externalId: string | null;
	parentTitle: string;
	poster: ImageLocation | null;
	subject: CalendarSubject;
	time: CalendarTime;
	hasFile: boolean;
};
