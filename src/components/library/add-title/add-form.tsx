import { useAtomValue } from "jotai";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useCloseSheetWhen } from "~/hooks/use-close-sheet-when";
import { useWriteDisabledReason } from "~/hooks/use-write-disabled-reason";
import type { Instance } from "~/models/instances/instance";
import { getRememberedChoices, resolveAddChoices } from "~/models/library/add-choices";
import type { AddChoices, AddOptions, LookupResult } from "~/models/library/lookup";
import { Button } from "~/primitives/button";
import { playConfirmHaptic } from "~/primitives/haptics";
import { AddIcon } from "~/primitives/icons";
import { Notice } from "~/primitives/notice";
import { RowGroup } from "~/primitives/row-group";
import { Text } from "~/primitives/text";
import { addTitleWrite, isAdditionPending } from "~/queries/library/add-writes";
import { useWrite } from "~/queries/use-write";
import { describeStepFailure } from "~/queries/write-text";
import { useRuntime } from "~/runtime/app-runtime";
import { lastAddChoicesAtom } from "~/state/add-choices";
import { AddTags } from "./add-tags";
import { ChoiceRows, SearchNowRow } from "./choice-rows";

type AddFormProps = { instance: Instance; result: LookupResult; options: AddOptions };

export function AddForm({ instance, result, options }: AddFormProps) {
	const { id: instanceId, name } = instance;
	const { t } = useTranslation();
	const runtime = useRuntime();
	const disabledReason = useWriteDisabledReason(instanceId);
	const [preferredChoices, setPreferredChoices] = useState(
		getRememberedChoices(useAtomValue(lastAddChoicesAtom)[instanceId]),
	);
	const { send, isPending, report } = useWrite(addTitleWrite);
	const failure = report?.failures[0];
	useCloseSheetWhen(report?.outcome === "confirmed");

	const choices = resolveAddChoices(options, preferredChoices);
	if (!choices) {
		const cause = options.rootFolders.length === 0 ? "noRootFolder" : "noQualityProfile";
		return <Notice tone="warning" title={t(`search.addSheet.${cause}`, { name })} />;
	}

	const { album } = result;
	// A single album is always monitored, and no other one is.
	const fields = options.fields.filter(({ key }) => !album || key !== "monitor");
	const rowProps = { instanceName: name, choices, onChange: setPreferredChoices };

	function submitChoices(submittedChoices: AddChoices): void {
		// `isPending` is true only from the next render, and a second press can arrive before it.
		if (isAdditionPending(runtime, result)) return;
		playConfirmHaptic();
		send({ result, choices: submittedChoices, instanceName: name });
	}

	return (
		<>
			{album && (
				<Text variant="caption" color="secondary">
					{t(album.artistId ? "search.addSheet.albumOfKnownArtist" : "search.addSheet.albumNote", {
						name,
					})}
				</Text>
			)}
			{album?.artistId ? (
				<RowGroup>
					<SearchNowRow {...rowProps} />
				</RowGroup>
			) : (
				<>
					<ChoiceRows {...rowProps} options={{ ...options, fields }} />
					<AddTags instanceId={instanceId} choices={choices} onChange={setPreferredChoices} />
				</>
			)}
			{failure && (
				<Notice
					tone={failure.outcome === "unknown" ? "warning" : "error"}
					{...describeStepFailure(runtime.store, failure)}
				/>
			)}
			{disabledReason && <Notice tone="warning" title={disabledReason} />}
			<Button
				label={t("search.addSheet.submit", { name })}
				icon={AddIcon}
				disabled={disabledReason !== null}
				isBusy={isPending || report?.outcome === "confirmed"}
				onPress={() => submitChoices(choices)}
			/>
		</>
	);
}
