import type { QueryKey } from "@tanstack/react-query";
import { t } from "~/i18n";
import { getTmdbKey } from "~/models/discovery/discovery";
import type { MediaRequest, NewRequest, RequestAction } from "~/models/requests/media-request";
import { planRequestDeletion, type RequestDeletionPlan } from "~/models/requests/request-deletion";
import type { RequestEdit } from "~/models/requests/request-edit";
import { createWrite } from "~/queries/create-write";
import { createUpdate } from "~/queries/data-updates";
import { createItemsUpdate } from "~/queries/paged-list";
import { createPlannedWrite } from "~/queries/planned-write";
import { createQueryKey } from "~/queries/query-keys";
import type { WriteStep } from "~/queries/write-steps";
import type { AppRuntime } from "~/runtime/app-runtime";
import type { DataUpdate } from "~/state/overlays";
import { followTransfer } from "./follow-transfer";
import { getRequestClient, getRequestQuery } from "./requests";

const EXPECTED_STATUSES = { approve: "approved", decline: "declined", retry: "approved" } as const;

/** `title` is for the toast: a request has no title of its own. */
type TitledRequest = { request: MediaRequest; title: string };

export function getRequestItemKey({ instanceId, id }: MediaRequest): string {
	return `request/${instanceId}/${id}`;
}

function listRequestQueryKeys(instanceId: string): QueryKey[] {
	return (["requests", "request", "openRequests", "requestOptions", "summary"] as const).map(
		(resourceName) => createQueryKey(instanceId, resourceName),
	);
}

function createRequestUpdates(
	runtime: AppRuntime,
	{ instanceId, id }: MediaRequest,
	fields: Partial<MediaRequest>,
): DataUpdate[] {
	return [
		createUpdate(getRequestQuery(runtime, instanceId, id), (request) => ({
			...request,
			...fields,
		})),
		createItemsUpdate<MediaRequest>(instanceId, ["requests"], (requests) =>
			requests.map((request) => (request.id === id ? { ...request, ...fields } : request)),
		),
	];
}

function createRequestStep(
	request: MediaRequest,
	updates: DataUpdate[],
	send: () => Promise<unknown>,
): WriteStep<unknown> {
	const { instanceId } = request;
	return {
		instanceId,
		itemKeys: [getRequestItemKey(request)],
		updates,
		invalidatedKeys: listRequestQueryKeys(instanceId),
		send,
	};
}

function createDecisionStep(
	runtime: AppRuntime,
	request: MediaRequest,
	action: RequestAction,
): WriteStep<unknown> {
	const updates = createRequestUpdates(runtime, request, { status: EXPECTED_STATUSES[action] });
	return createRequestStep(request, updates, async () => {
		const client = await getRequestClient(runtime, request.instanceId);
		followTransfer(runtime, await client.updateRequest(request.id, action));
	});
}

export const decideRequestWrite = createWrite<TitledRequest & { action: RequestAction }, unknown>({
	name: "requests.decide",
	getSteps: (runtime, { request, action }) => [createDecisionStep(runtime, request, action)],
	describeSuccess: ({ action, title }) => ({ title: t(`requests.done.${action}`, { title }) }),
});

type EditInput = TitledRequest & { edit: RequestEdit; approves: boolean };

/** The approval is not sent when the edit fails, so a request never goes to the wrong server. */
export const editRequestWrite = createWrite<EditInput, unknown>({
	name: "requests.edit",
	getSteps(runtime, { request, edit, approves }) {
		const { serverId, profileId, rootFolder, seasonNumbers } = {
			...request.destination,
			seasonNumbers: request.seasonNumbers,
			...edit,
		};
		const fields = { seasonNumbers, destination: { serverId, profileId, rootFolder } };
		const editStep = createRequestStep(
			request,
			createRequestUpdates(runtime, request, fields),
			async () =>
				(await getRequestClient(runtime, request.instanceId)).editRequest(request.id, edit),
		);
		return approves ? [editStep, createDecisionStep(runtime, request, "approve")] : [editStep];
	},
	describeSuccess: ({ approves, title }) => ({
		title: t(approves ? "requests.done.approve" : "requests.done.edit", { title }),
	}),
});

export const deleteRequestWrite = createPlannedWrite<
	MediaRequest,
	MediaRequest,
	null,
	RequestDeletionPlan,
	unknown
>({
	name: "requests.delete",
	readState: async (runtime, { instanceId, id }) =>
		(await getRequestClient(runtime, instanceId)).getRequest(id),
	derivePlan: planRequestDeletion,
	getSteps(runtime, { request }) {
		const { instanceId, id } = request;
		const removal = createItemsUpdate<MediaRequest>(instanceId, ["requests"], (requests) =>
			requests.filter((other) => other.id !== id),
		);
		return [
			createRequestStep(request, [removal], async () =>
				(await getRequestClient(runtime, instanceId)).deleteRequest(id),
			),
		];
	},
	describeSuccess: ({ remainder }) => ({
		title: t("requests.done.delete"),
		message: remainder === "download" ? t("requests.deletion.download.title") : undefined,
	}),
});

type CreationInput = { instanceId: string; requests: (NewRequest & { title: string })[] };

export const createRequestsWrite = createWrite<CreationInput>({
	name: "requests.create",
	getSteps: (runtime, { instanceId, requests }) =>
		requests.map((request) => ({
			instanceId,
			itemKeys: [`newRequest/${instanceId}/${getTmdbKey(request)}`],
			invalidatedKeys: listRequestQueryKeys(instanceId),
			async send() {
				const client = await getRequestClient(runtime, instanceId);
				followTransfer(runtime, await client.createRequest(request));
			},
		})),
	describeSuccess: ({ requests }) => ({
		title: t("requests.create.done", { count: requests.length, title: requests[0]?.title }),
	}),
	describeProgress: (confirmedCount, itemCount) =>
		t("requests.create.progress", { confirmedCount, itemCount }),
});
