import { useQuery } from "@tanstack/react-query";
import { useAtomValue } from "jotai";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { InstanceChips, useSelectedInstance } from "~/components/instances/instance-chips";
import { ChoiceRows } from "~/components/library/add-title/choice-rows";
import { QueryFailureNotice } from "~/components/query-failure-notice";
import { useCloseSheetWhen } from "~/hooks/use-close-sheet-when";
import { useWriteDisabledReason } from "~/hooks/use-write-disabled-reason";
import type { DiscoveryTitle } from "~/models/discovery/discovery";
import type { Instance } from "~/models/instances/instance";
import { getRememberedChoices, resolveAddChoices } from "~/models/library/add-choices";
import { Button } from "~/primitives/button";
import { AddIcon, RequestIcon } from "~/primitives/icons";
import { Notice } from "~/primitives/notice";
import { Sheet } from "~/primitives/sheet/sheet";
import { Skeleton } from "~/primitives/skeleton";
import { addMoviesWrite } from "~/queries/discovery/collection-writes";
import { getAddOptionsQuery } from "~/queries/library/add-title";
import { createRequestsWrite } from "~/queries/requests/request-writes";
import { useWrite } from "~/queries/use-write";
import { useRuntime } from "~/runtime/app-runtime";
import { lastAddChoicesAtom } from "~/state/add-choices";
import { MoviePicker } from "./movie-picker";

type FormProps = { instance: Instance; movies: DiscoveryTitle[] };

function AddForm({ instance, movies }: FormProps) {
	const { t } = useTranslation();
	const { id, name } = instance;
	const disabledReason = useWriteDisabledReason(id);
	const { data: options, error, refetch } = useQuery(getAddOptionsQuery(useRuntime(), id));
	const [preferredChoices, setPreferredChoices] = useState(
		getRememberedChoices(useAtomValue(lastAddChoicesAtom)[id]),
	);
	const { send, isPending, report } = useWrite(addMoviesWrite);
	useCloseSheetWhen(report?.outcome === "confirmed");

	if (!options && error)
		return <QueryFailureNotice error={error} instanceName={name} onRetry={refetch} />;
	if (!options) return <Skeleton height={280} radius={16} />;
	const choices = resolveAddChoices(options, preferredChoices);
	if (!choices) {
		const cause = options.rootFolders.length === 0 ? "noRootFolder" : "noQualityProfile";
		return <Notice tone="warning" title={t(`search.addSheet.${cause}`, { name })} />;
	}
	return (
		<>
			<ChoiceRows
				instanceName={name}
				options={options}
				choices={choices}
				onChange={setPreferredChoices}
			/>
			{disabledReason && <Notice tone="warning" title={disabledReason} />}
			<Button
				label={t("discover.collection.submit", { count: movies.length, name })}
				icon={AddIcon}
				isBusy={isPending}
				disabled={movies.length === 0 || disabledReason !== null}
				onPress={() => send({ instance, movies, choices })}
			/>
		</>
	);
}

function RequestForm({ instance, movies }: FormProps) {
	const { t } = useTranslation();
	const disabledReason = useWriteDisabledReason(instance.id);
	const { send, isPending, report } = useWrite(createRequestsWrite);
	// After a partial failure, sending again would repeat the requests that exist.
	useCloseSheetWhen(report !== undefined && report.confirmedItemCount > 0);
	const requests = movies.map(({ kind, tmdbId, title }) => ({
		kind,
		tmdbId,
		title,
		tvdbId: null,
		is4k: false,
		seasonNumbers: [],
	}));
	return (
		<>
			{disabledReason && <Notice tone="warning" title={disabledReason} />}
			<Button
				label={t("discover.collection.request", { count: movies.length, name: instance.name })}
				icon={RequestIcon}
				isBusy={isPending}
				disabled={movies.length === 0 || disabledReason !== null}
				onPress={() => send({ instanceId: instance.id, requests })}
			/>
		</>
	);
}

type AddMoviesSheetProps = {
	collectionName: string;
	movies: DiscoveryTitle[];
	/** The Radarr instances, then the Seerr instances. */
	instances: Instance[];
};

export function AddMoviesSheet({ collectionName, movies, instances }: AddMoviesSheetProps) {
	const { t } = useTranslation();
	const [instance, selectInstance] = useSelectedInstance(instances);
	const [excludedIds, setExcludedIds] = useState<number[]>([]);
	const selectedMovies = movies.filter(({ tmdbId }) => !excludedIds.includes(tmdbId));
	const Form = instance?.type === "seerr" ? RequestForm : AddForm;
	return (
		<Sheet title={t("discover.collection.addMissing")} subtitle={collectionName}>
			<MoviePicker movies={movies} excludedIds={excludedIds} onChange={setExcludedIds} />
			<InstanceChips
				label={t("search.addSheet.instance")}
				instances={instances}
				selectedId={instance?.id}
				onSelect={selectInstance}
			/>
			{instance && <Form key={instance.id} instance={instance} movies={selectedMovies} />}
		</Sheet>
	);
}
