import { useMutation } from "@tanstack/react-query";
import { useAtomValue } from "jotai";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { toFailure } from "~/api/http/service-error";
import { useWriteDisabledReason } from "~/hooks/use-write-disabled-reason";
import { describeWriteFailure } from "~/i18n/describe-failure";
import type { Instance } from "~/models/instances/instance";
import { resolveAddChoices } from "~/models/library/add-choices";
import type { AddChoices, AddOptions, LookupResult } from "~/models/library/lookup";
import { Button } from "~/primitives/button";
import { playConfirmHaptic } from "~/primitives/haptics";
import { AddIcon } from "~/primitives/icons";
import { Notice } from "~/primitives/notice";
import { useSheet } from "~/primitives/sheet/sheet-state";
import { showToast } from "~/primitives/toast";
import { addTitle, getAddCandidateQuery } from "~/queries/library/add-title";
import { useRuntime } from "~/runtime/app-runtime";
import { lastAddChoicesAtom } from "~/state/add-choices";
import { ChoiceRows } from "./choice-rows";

type AddFormProps = { instance: Instance; result: LookupResult; options: AddOptions };

export function AddForm({ instance: { id: instanceId, name }, result, options }: AddFormProps) {
	const { t } = useTranslation();
	const runtime = useRuntime();
	const { closeSheet } = useSheet();
	const disabledReason = useWriteDisabledReason(instanceId);
	const [preferredChoices, setPreferredChoices] = useState(
		useAtomValue(lastAddChoicesAtom)[instanceId],
	);
	const mutationKey = [instanceId, "addTitle", result.externalId];
	const addMutation = useMutation({
		mutationKey,
		mutationFn: (choices: AddChoices) => addTitle(runtime, result, choices),
		onSuccess: () =>
			showToast({ title: t("search.addSheet.added", { name }), message: result.title }),
		// After a timeout the title may exist, which the lookup then shows.
		onError: () =>
			runtime.queryClient.invalidateQueries(getAddCandidateQuery(runtime, instanceId, result)),
	});

	const choices = resolveAddChoices(options, preferredChoices);
	if (!choices) {
		const cause = options.rootFolders.length === 0 ? "noRootFolder" : "noQualityProfile";
		return <Notice tone="warning" title={t(`search.addSheet.${cause}`, { name })} />;
	}

	function submitChoices(submittedChoices: AddChoices): void {
		// A second tap can arrive before the button renders as busy.
		if (runtime.queryClient.isMutating({ mutationKey }) > 0) return;
		playConfirmHaptic();
		addMutation.mutate(submittedChoices, { onSuccess: closeSheet });
	}

	return (
		<>
			<ChoiceRows
				instanceName={name}
				options={options}
				choices={choices}
				onChange={setPreferredChoices}
			/>
			{addMutation.error && (
				<Notice tone="error" {...describeWriteFailure(toFailure(addMutation.error), name)} />
			)}
			{disabledReason && <Notice tone="warning" title={disabledReason} />}
			<Button
				label={t("search.addSheet.submit", { name })}
				icon={AddIcon}
				disabled={disabledReason !== null}
				isBusy={addMutation.isPending || addMutation.isSuccess}
				onPress={() => submitChoices(choices)}
			/>
		</>
	);
}
