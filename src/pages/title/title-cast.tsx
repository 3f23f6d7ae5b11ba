import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { PersonRow } from "~/components/discovery/person-row";
import { QueryFailureNotice } from "~/components/query-failure-notice";
import type { Instance } from "~/models/instances/instance";
import { Section } from "~/primitives/section";
import { Skeleton } from "~/primitives/skeleton";
import { getCreditsQuery } from "~/queries/library/movie-details";
import { useRuntime } from "~/runtime/app-runtime";

const MAX_PERSON_COUNT = 20;

/** It shows initials, because loading portraits would tell a third party which title is open. */
export function TitleCast({ instance, remoteId }: { instance: Instance; remoteId: number }) {
	const { t } = useTranslation();
	const {
		data: credits,
		error,
		refetch,
	} = useQuery(getCreditsQuery(useRuntime(), { instanceId: instance.id, remoteId }));
	if (credits?.length === 0) return null;
	const people = credits?.slice(0, MAX_PERSON_COUNT).map(({ tmdbId, name, isDirector, role }) => ({
		personId: tmdbId,
		name,
		role: isDirector ? t("title.director") : (role ?? ""),
		portraitPath: null,
	}));
	return (
		<Section title={t("title.cast")}>
			{people && <PersonRow people={people} />}
			{!people && error && (
				<QueryFailureNotice error={error} instanceName={instance.name} onRetry={refetch} />
			)}
			{!people && !error && <Skeleton height={104} radius={16} />}
		</Section>
	);
}
