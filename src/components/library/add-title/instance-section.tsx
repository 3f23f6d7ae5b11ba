import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { openTitle } from "~/components/navigation/title-links";
import { QueryFailureNotice } from "~/components/query-failure-notice";
import type { Instance } from "~/models/instances/instance";
import type { LookupResult } from "~/models/library/lookup";
import { Button } from "~/primitives/button";
import { Notice } from "~/primitives/notice";
import { useSheet } from "~/primitives/sheet/sheet-state";
import { Skeleton } from "~/primitives/skeleton";
import { getAddCandidateQuery, getAddOptionsQuery } from "~/queries/library/add-title";
import { useRuntime } from "~/runtime/app-runtime";
import { AddForm } from "./add-form";

type InstanceSectionProps = {
	instance: Instance;
	externalId: string;
	title: string;
	knownResult?: LookupResult;
};

/** What the sheet offers for the selected instance: the form, or the reason why there is none. */
export function InstanceSection({
	instance,
	externalId,
	title,
	knownResult,
}: InstanceSectionProps) {
	const { t } = useTranslation();
	const runtime = useRuntime();
	const { closeSheet } = useSheet();
	const { id: instanceId, name } = instance;
	const options = useQuery(getAddOptionsQuery(runtime, instanceId));
	const candidate = useQuery(
		getAddCandidateQuery(runtime, instanceId, {
			externalId,
			title,
			isAlbum: knownResult?.album !== undefined,
		}),
	);
	const result =
		candidate.data ?? (knownResult?.instanceId === instanceId ? knownResult : candidate.data);

	if (result?.libraryId) {
		const { libraryId } = result;
		return (
			<>
				<Notice tone="success" title={t("search.addSheet.alreadyAdded", { name })} />
				<Button
					label={t("search.addSheet.open")}
					onPress={() => {
						closeSheet();
						openTitle(instanceId, libraryId);
					}}
				/>
			</>
		);
	}
	if (result && options.data)
		return <AddForm instance={instance} result={result} options={options.data} />;
	if (result === null)
		return <Notice tone="warning" title={t("search.addSheet.notFound", { name })} />;

	const failedQuery = [options, candidate].find(({ error }) => error);
	if (failedQuery?.error) {
		const { error, refetch } = failedQuery;
		return <QueryFailureNotice error={error} instanceName={name} onRetry={refetch} />;
	}
	return (
		<>
			<Skeleton height={280} radius={16} />
			<Skeleton height={50} />
		</>
	);
}
