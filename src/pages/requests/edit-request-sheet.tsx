import { useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { QueryFailureNotice } from "~/components/query-failure-notice";
import { SeasonPicker } from "~/components/requests/season-picker";
import { useCloseSheetWhen } from "~/hooks/use-close-sheet-when";
import { useWriteDisabledReason } from "~/hooks/use-write-disabled-reason";
import type { MediaRequest } from "~/models/requests/media-request";
import { type RequestEdit, releaseOwnSeasons } from "~/models/requests/request-edit";
import { Button } from "~/primitives/button";
import { playConfirmHaptic } from "~/primitives/haptics";
import { SuccessIcon } from "~/primitives/icons";
import { Notice } from "~/primitives/notice";
import { Sheet } from "~/primitives/sheet/sheet";
import { Skeleton } from "~/primitives/skeleton";
import { editRequestWrite } from "~/queries/requests/request-writes";
import { getRequestOptionsQuery } from "~/queries/requests/requests";
import { useWrite } from "~/queries/use-write";
import { useRuntime } from "~/runtime/app-runtime";
import { DestinationRows } from "./destination-rows";

type SeasonRowsProps = {
	request: MediaRequest;
	seasonNumbers: number[];
	isSaving: boolean;
	onChange(seasonNumbers: number[]): void;
};

function SeasonRows({ request, seasonNumbers, isSaving, onChange }: SeasonRowsProps) {
	const { data, error, refetch } = useQuery(
		getRequestOptionsQuery(useRuntime(), request.instanceId, request),
	);
	if (!data && error)
		return <QueryFailureNotice error={error} instanceName={undefined} onRetry={refetch} />;
	if (!data) return <Skeleton height={160} radius={16} />;
	const tier = (request.is4k && data.ultraHd) || data.standard;
	// Between the edit and the approval, the server lists the saved `seasonNumbers` as requested.
	const ownSeasonNumbers = [...request.seasonNumbers, ...(isSaving ? seasonNumbers : [])];
	return (
		<SeasonPicker
			tier={releaseOwnSeasons(tier, { ...request, seasonNumbers: ownSeasonNumbers })}
			canSelect={data.canSelectSeasons}
			seasonNumbers={seasonNumbers}
			onChange={onChange}
		/>
	);
}

/** Changes where a pending request goes and which seasons it has, and optionally approves it. */
export function EditRequestSheet({ request, title }: { request: MediaRequest; title: string }) {
	const { t } = useTranslation();
	const disabledReason = useWriteDisabledReason(request.instanceId);
	const { send, isPending, input, report } = useWrite(editRequestWrite);
	const isEditSaved = report !== undefined && report.values.length > 0;
	useCloseSheetWhen(isEditSaved);
	const [edit, setEdit] = useState<RequestEdit>({});
	const hasNoSeason = edit.seasonNumbers?.length === 0;
	const canSend = disabledReason === null && !hasNoSeason;

	function submitEdit(approves: boolean): void {
		playConfirmHaptic();
		send({ request, title, edit, approves });
	}

	return (
		<Sheet title={title} subtitle={t("requests.edit.subtitle", { name: request.requesterName })}>
			<DestinationRows request={request} edit={edit} onChange={setEdit} />
			{request.kind === "series" && (
				<SeasonRows
					request={request}
					seasonNumbers={edit.seasonNumbers ?? request.seasonNumbers}
					isSaving={isPending}
					onChange={(seasonNumbers) => setEdit({ ...edit, seasonNumbers })}
				/>
			)}
			{hasNoSeason && <Notice tone="warning" message={t("requests.edit.noSeason")} />}
			{disabledReason && <Notice tone="warning" message={disabledReason} />}
			<View style={styles.buttons}>
				<Button
					label={t("requests.edit.approve")}
					icon={SuccessIcon}
					isBusy={isPending && input?.approves}
					disabled={!canSend || (isPending && !input?.approves)}
					onPress={() => submitEdit(true)}
				/>
				<Button
					label={t("requests.edit.save")}
					variant="secondary"
					isBusy={isPending && !input?.approves}
					disabled={!canSend || Object.keys(edit).length === 0 || (isPending && input?.approves)}
					onPress={() => submitEdit(false)}
				/>
			</View>
		</Sheet>
	);
}

const styles = StyleSheet.create({ buttons: { gap: 8 } });
