import type { WritePlan } from "~/models/write-plan";
import type { MediaRequest } from "./media-request";

export type RequestDeletionPlan = WritePlan & {
	request: MediaRequest;
	/** What the deletion leaves behind in the manager. */
	remainder: "nothing" | "download" | "files";
};

function getRemainder({ status, availability }: MediaRequest): RequestDeletionPlan["remainder"] {
	if (status === "completed" || availability === "available") return "files";
	return status === "approved" ? "download" : "nothing";
}

/** Deleting a request calls no manager, so it deletes no file and stops no download. */
export function planRequestDeletion(request: MediaRequest): RequestDeletionPlan {
	const remainder = getRemainder(request);
	return {
		request,
		remainder,
		deletionKeys: [],
		warningKeys: remainder === "download" ? ["download"] : [],
	};
}
