import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { type Failure, getStatusForFailure } from "~/models/failure";
import { Button } from "~/primitives/button";
import { useSheet } from "~/primitives/sheet/sheet-state";
import { useRuntime } from "~/queries/runtime";
import { retryInstance } from "~/queries/status-check";

export function RetryButton({ instanceId }: { instanceId: string }) {
	const { t } = useTranslation();
	const runtime = useRuntime();
	const retry = useMutation({ mutationFn: () => retryInstance(runtime, instanceId) });
	return (
		<Button
			label={t("common.retry")}
			variant="secondary"
			isCompact
			isBusy={retry.isPending}
			onPress={() => retry.mutate()}
		/>
	);
}

/** Opens the form when the credentials are the cause, and retries otherwise. */
export function FixButton({ instanceId, failure }: { instanceId: string; failure: Failure }) {
	const { t } = useTranslation();
	const { closeSheet } = useSheet();
	function openForm(): void {
		// A sheet that contains this button would cover the form.
		closeSheet();
		router.push({ pathname: "/connect", params: { instanceId } });
	}
	if (getStatusForFailure(failure) !== "auth_failed")
		return <RetryButton instanceId={instanceId} />;
	return <Button label={t("common.edit")} variant="secondary" isCompact onPress={openForm} />;
}
