import { useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { toFailure } from "~/api/http/service-error";
import { InstanceChips, useSelectedInstance } from "~/components/instances/instance-chips";
import { FailedInstanceNotice } from "~/components/load-notices";
import { Poster } from "~/components/poster";
import { RequesterRow } from "~/components/requests/requester-row";
import { SeasonPicker } from "~/components/requests/season-picker";
import { useCloseSheetWhen } from "~/hooks/use-close-sheet-when";
import { useWriteDisabledReason } from "~/hooks/use-write-disabled-reason";
import type { DiscoveryDetail } from "~/models/discovery/discovery";
import type { Instance } from "~/models/instances/instance";
import {
	ADMINISTRATOR_ID,
	isRequestable,
	listRequestableSeasons,
	type RequestOptions,
} from "~/models/requests/media-request";
import { Button } from "~/primitives/button";
import { Notice } from "~/primitives/notice";
import { RowGroup } from "~/primitives/row-group";
import { Sheet } from "~/primitives/sheet/sheet";
import { Skeleton } from "~/primitives/skeleton";
import { SwitchRow } from "~/primitives/switch";
import { useTmdbImageUrl } from "~/queries/discovery/discovery";
import { createRequestsWrite } from "~/queries/requests/request-writes";
import { getRequestOptionsQuery } from "~/queries/requests/requests";
import { useWrite } from "~/queries/use-write";
import { useRuntime } from "~/runtime/app-runtime";

type RequestFormProps = { title: DiscoveryDetail; instance: Instance; options: RequestOptions };

function RequestForm({ title, instance, options }: RequestFormProps) {
	const { t } = useTranslation();
	const { kind, tmdbId } = title;
	const { standard, ultraHd } = options;
	const disabledReason = useWriteDisabledReason(instance.id);
	const creation = useWrite(createRequestsWrite);
	useCloseSheetWhen(creation.report?.outcome === "confirmed");
	const [is4k, setIs4k] = useState(ultraHd !== null && !isRequestable(kind, standard));
	const [userId, setUserId] = useState(ADMINISTRATOR_ID);
	const [excludedSeasons, setExcludedSeasons] = useState<number[]>([]);

	const tier = (is4k && ultraHd) || standard;
	const requestableSeasons = listRequestableSeasons(tier);
	const seasonNumbers = requestableSeasons.filter((number) => !excludedSeasons.includes(number));
	const tvdbId = options.tvdbId ?? title.tvdbId;
	const isSeries = kind === "series";
	const refusalReason =
		disabledReason ?? (isSeries && tvdbId === null ? t("requests.create.noTvdbId") : null);
	const submitLabel = t(`requests.create.submit.${is4k ? "ultraHd" : "standard"}.${kind}`, {
		count: seasonNumbers.length,
	});

	function submitRequest(): void {
		const request = { kind, tmdbId, tvdbId, is4k, seasonNumbers, userId, title: title.title };
		creation.send({ instanceId: instance.id, requests: [request] });
	}

	return (
		<>
			<RowGroup>
				{ultraHd && (
					<SwitchRow
						title={t("requests.create.in4k")}
						subtitle={
							isRequestable(kind, standard)
								? null
								: t("requests.create.standardState", {
										state: t(`requests.availability.${standard.availability}`),
									})
						}
						isOn={is4k}
						onChange={setIs4k}
					/>
				)}
				<RequesterRow instanceId={instance.id} userId={userId} onSelect={setUserId} />
			</RowGroup>
			{isSeries && tier.seasons.length > 0 && (
				<SeasonPicker
					tier={tier}
					canSelect={options.canSelectSeasons}
					seasonNumbers={seasonNumbers}
					onChange={(selected) =>
						setExcludedSeasons(requestableSeasons.filter((number) => !selected.includes(number)))
					}
				/>
			)}
			{refusalReason && <Notice tone="warning" message={refusalReason} />}
			<Button
				label={isRequestable(kind, tier) ? submitLabel : t("requests.create.nothingLeft")}
				isBusy={creation.isPending}
				disabled={
					refusalReason !== null ||
					!isRequestable(kind, tier) ||
					(isSeries && seasonNumbers.length === 0)
				}
				onPress={submitRequest}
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
