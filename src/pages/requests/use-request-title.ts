import { useEffect, useEffectEvent } from "react";
import { useVideoLibrary } from "~/hooks/use-video-library";
import type { Instance } from "~/models/instances/instance";
import type { Title } from "~/models/library/title";
import type { MediaRequest } from "~/models/requests/media-request";
import { findRequestTitle, isInProgress } from "~/models/requests/request-target";
import { followTransfer } from "~/queries/requests/follow-transfer";
import { isAnyInstancePending } from "~/queries/use-instance-queries";
import { useRuntime } from "~/runtime/app-runtime";

/** The library entry of `request`. It is fetched when the cached library predates the approval. */
export function useRequestTitle(request: MediaRequest): { title: Title; manager: Instance } | null {
	const runtime = useRuntime();
	const { titles, states } = useVideoLibrary();
	const title = findRequestTitle(titles, request);
	const isAbsent = !title && isInProgress(request) && !isAnyInstancePending(states);
	const absentTitleId = isAbsent ? request.managerTitleId : null;
	const fetchTitle = useEffectEvent(() => followTransfer(runtime, request));
	useEffect(() => {
		if (absentTitleId !== null) fetchTitle();
	}, [absentTitleId]);
	const manager = states.find(({ instance }) => instance.id === title?.instanceId)?.instance;
	return title && manager ? { title, manager } : null;
}
