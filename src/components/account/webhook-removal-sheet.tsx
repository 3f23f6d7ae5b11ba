import { type ComponentProps, useState } from "react";
import { useTranslation } from "react-i18next";
import { useWriteDisabledReasonGetter } from "~/hooks/use-write-disabled-reason";
import { joinNames } from "~/i18n/join-names";
import type { Instance } from "~/models/instances/instance";
import { ChoiceRow } from "~/primitives/choice-row";
import { CloudIcon } from "~/primitives/icons";
import { Notice } from "~/primitives/notice";
import { RowGroup } from "~/primitives/row-group";
import { ConfirmSheet } from "~/primitives/sheet/confirm-sheet";
import { useInstancesWithWebhook } from "~/queries/account/use-instances-with-webhook";

type WebhookRemovalSheetProps = Omit<ComponentProps<typeof ConfirmSheet>, "onConfirm"> & {
	/** The instances whose webhooks the confirmed action would leave behind. */
	instances: Instance[];
	/** What follows when the webhooks stay. */
	keptNote: string;
	/** Receives the ids of the instances whose webhook is to be removed first. */
	onConfirm(webhookInstanceIds: string[]): void;
};

const joinInstanceNames = (instances: Instance[]) => joinNames(instances.map(({ name }) => name));

/** A confirmation that also removes the account's webhooks from `instances`, unless the user opts out. */
export function WebhookRemovalSheet({
	instances,
	keptNote,
	onConfirm,
	children,
	...sheet
}: WebhookRemovalSheetProps) {
	const { t } = useTranslation();
	const [isRemovalSelected, setIsRemovalSelected] = useState(true);
	const getDisabledReason = useWriteDisabledReasonGetter();
	const withWebhook = useInstancesWithWebhook(instances);
	const reachable = withWebhook.filter(({ id }) => getDisabledReason(id) === null);
	const unreachable = withWebhook.filter((instance) => !reachable.includes(instance));
	const label = t("notifications.removal.option", { count: reachable.length });
	return (
		<ConfirmSheet
			{...sheet}
			onConfirm={() => onConfirm(isRemovalSelected ? reachable.map(({ id }) => id) : [])}
		>
			{children}
			{reachable.length > 0 && (
				<RowGroup>
					<ChoiceRow
						role="checkbox"
						icon={CloudIcon}
						title={label}
						aria-label={label}
						subtitle={
							isRemovalSelected
								? t("notifications.removal.selected", { names: joinInstanceNames(reachable) })
								: keptNote
						}
						isSelected={isRemovalSelected}
						onPress={() => setIsRemovalSelected(!isRemovalSelected)}
					/>
				</RowGroup>
			)}
			{unreachable.length > 0 && (
				<Notice
					tone="warning"
					message={t("notifications.removal.unreachable", {
						names: joinInstanceNames(unreachable),
					})}
				/>
			)}
		</ConfirmSheet>
	);
}
