import { useMutation, useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { toFailure } from "~/api/http/service-error";
import { InstanceChips, useSelectedInstance } from "~/components/instances/instance-chips";
import { FailedInstanceNotice } from "~/components/load-notices";
import { Poster } from "~/components/poster";
import { useWriteDisabledReason } from "~/hooks/use-write-disabled-reason";
import type { DiscoveryDetail } from "~/models/discovery/discovery";
import type { Instance } from "~/models/instances/instance";
import {
	isRequestable,
	listRequestableSeasons,
	type NewRequest,
	type RequestOptions,
} from "~/models/requests/media-request";
import { Button } from "~/primitives/button";
import { Notice } from "~/primitives/notice";
import { RowGroup } from "~/primitives/row-group";
import { Sheet } from "~/primitives/sheet/sheet";
import { useSheet } from "~/primitives/sheet/sheet-state";
import { Skeleton } from "~/primitives/skeleton";
import { SwitchRow } from "~/primitives/switch";
import { showToast } from "~/primitives/toast";
import { useTmdbImageUrl } from "~/queries/discovery/discovery";
import { createRequest, getRequestOptionsQuery } from "~/queries/requests/requests";
import { useRuntime } from "~/runtime/app-runtime";
import { SeasonPicker } from "./season-picker";

type RequestFormProps = { title: DiscoveryDetail; instance: Instance; options: RequestOptions };

function RequestForm({ title, instance, options }: RequestFormProps) {
	const { t } = useTranslation();
	const { closeSheet } = useSheet();
	const { kind, tmdbId } = title;
	const { standard, ultraHd } = options;
	const disabledReason = useWriteDisabledReason(instance.id);
	const runtime = useRuntime();
	const creation = useMutation({
		mutationFn: (request: NewRequest) => createRequest(runtime, instance.id, request),
		onSuccess: () => showToast({ title: t("requests.create.done", { title: title.title }) }),
	});
	const [is4k, setIs4k] = useState(ultraHd !== null && !isRequestable(kind, standard));
	const [excludedSeasons, setExcludedSeasons] = useState<number[]>([]);

	const tier = (is4k && ultraHd) || standard;
	const seasonNumbers = listRequestableSeasons(tier).filter(
		(number) => !excludedSeasons.includes(number),
	);
	const tvdbId = options.tvdbId ?? title.tvdbId;
	const isSeries = kind === "series";
	const blockReason =
		disabledReason ?? (isSeries && tvdbId === null ? t("requests.create.noTvdbId") : null);
	const submitLabel = isSeries
		? t("requests.create.submitSeasons", { count: seasonNumbers.length })
		: t("requests.create.submitFilm");

	return (
		<>
			{ultraHd && (
				<RowGroup>
					<SwitchRow title={t("requests.create.in4k")} isOn={is4k} onChange={setIs4k} />
				</RowGroup>
			)}
			{isSeries && tier.seasons.length > 0 && (
				<SeasonPicker
					tier={tier}
					canSelect={options.canSelectSeasons}
					excludedSeasons={excludedSeasons}
					onChange={setExcludedSeasons}
				/>
			)}
			{blockReason && <Notice tone="warning" message={blockReason} />}
			<Button
				label={isRequestable(kind, tier) ? submitLabel : t("requests.create.nothingLeft")}
				isBusy={creation.isPending}
				disabled={
					blockReason !== null ||
					!isRequestable(kind, tier) ||
					(isSeries && seasonNumbers.length === 0)
				}
				onPress={() =>
					creation.mutate({ kind, tmdbId, is4k, seasonNumbers, tvdbId }, { onSuccess: closeSheet })
				}
			/>
		</>
	);
}

export function RequestSheet({
	title,
	instances,
}: {
	title: DiscoveryDetail;
	instances: [Instance, ...Instance[]];
}) {
	const { t } = useTranslation();
	const [selectedInstance, selectInstance] = useSelectedInstance(instances);
	const instance = selectedInstance ?? instances[0];
	const {
		data: options,
		error,
		isPending,
	} = useQuery(getRequestOptionsQuery(useRuntime(), instance.id, title));
	const posterUrl = useTmdbImageUrl("w342", title.posterPath);
	return (
		<Sheet
			title={title.title}
			subtitle={t("requests.create.subtitle", { name: instance.name })}
			leading={<Poster location={posterUrl} title={title.title} width={48} />}
		>
			<InstanceChips
				label={t("requests.create.instance")}
				instances={instances}
				selectedId={instance.id}
				onSelect={selectInstance}
			/>
			{isPending && <Skeleton height={120} radius={16} />}
			{error && !options && (
				<FailedInstanceNotice instance={instance} failure={toFailure(error)} updatedAt={null} />
			)}
			{options && (
				<RequestForm key={instance.id} title={title} instance={instance} options={options} />
			)}
		</Sheet>
	);
}
