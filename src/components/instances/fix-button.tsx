import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { type Failure, getStatusForFailure } from "~/models/failure";
import { Button, type ButtonProps } from "~/primitives/button";
import { useSheet } from "~/primitives/sheet/sheet-state";
import { useInstanceRetry } from "~/queries/instances/use-connection-checks";

type RetryButtonProps = Pick<ButtonProps, "variant" | "isCompact"> & { instanceIds: string[] };

export function RetryButton({ instanceIds, ...props }: RetryButtonProps) {
	const { t } = useTranslation();
	const { retry, isRetrying } = useInstanceRetry(instanceIds);
	return <Button {...props} label={t("common.retry")} isBusy={isRetrying} onPress={retry} />;
}

export function EditInstanceButton({ instanceId, ...props }: ButtonProps & { instanceId: string }) {
	const { closeSheet } = useSheet();
	function openForm(): void {
		// A sheet that contains this button would cover the form.
		closeSheet();
		router.push({ pathname: "/connect", params: { instanceId } });
	}
	return <Button {...props} onPress={openForm} />;
}

/** Opens the form when the credentials are the cause, and retries otherwise. */
export function FixButton({ instanceId, failure }: { instanceId: string; failure: Failure }) {
	const { t } = useTranslation();
	if (getStatusForFailure(failure) !== "auth_failed")
		return <RetryButton instanceIds={[instanceId]} variant="secondary" isCompact />;
	return (
		<EditInstanceButton
			instanceId={instanceId}
			label={t("common.edit")}
			variant="secondary"
			isCompact
		/>
	);
}
