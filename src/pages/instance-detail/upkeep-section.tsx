import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { createLinkHandler } from "~/components/instances/link-handler";
import { UnconfirmedBadge } from "~/components/unconfirmed-badge";
import { useNow } from "~/hooks/use-now";
import { useWriteDisabledReason } from "~/hooks/use-write-disabled-reason";
import { formatAge, formatBytes } from "~/i18n/format";
import type { Instance } from "~/models/instances/instance";
import type { AvailableUpdate } from "~/models/instances/upkeep";
import { Button } from "~/primitives/button";
import {
	ArrowUpIcon,
	ClockIcon,
	DocumentIcon,
	ExportIcon,
	ExternalLinkIcon,
} from "~/primitives/icons";
import { Row } from "~/primitives/row";
import { RowGroup } from "~/primitives/row-group";
import { Sheet } from "~/primitives/sheet/sheet";
import { useSheet } from "~/primitives/sheet/sheet-state";
import { Spinner } from "~/primitives/spinner";
import { Text } from "~/primitives/text";
import { getAvailableUpdateQuery, getBackupsQuery } from "~/queries/instances/upkeep";
import { createBackupWrite, getTaskItemKey } from "~/queries/instances/upkeep-writes";
import { createQueryKey } from "~/queries/query-keys";
import { useInstanceQueries } from "~/queries/use-instance-queries";
import { usePendingInputs, useWrite } from "~/queries/use-write";
import { getActiveUrl, useInstanceCheck } from "~/state/instance-checks";

function UpdateSheet({ instance, update }: { instance: Instance; update: AvailableUpdate }) {
	const { t } = useTranslation();
	const check = useInstanceCheck(instance.id);
	return (
		<Sheet
			title={t("upkeep.update.title", { name: instance.name, version: update.version })}
			subtitle={check.version && t("upkeep.update.installed", { version: check.version })}
		>
			{(["features", "fixes"] as const)
				.filter((changeType) => update[changeType].length > 0)
				.map((changeType) => (
					<RowGroup key={changeType} title={t(`upkeep.update.${changeType}`)}>
						{[...new Set(update[changeType])].map((change) => (
							<Row key={change} title={change} />
						))}
					</RowGroup>
				))}
			<Text color="secondary">{t("upkeep.update.howTo", { name: instance.name })}</Text>
			<Button
				label={t("upkeep.openInBrowser")}
				icon={ExternalLinkIcon}
				onPress={createLinkHandler(`${getActiveUrl(instance, check)}/system/updates`)}
			/>
		</Sheet>
	);
}

function BackupRow({ instance }: { instance: Instance }) {
	const { t } = useTranslation();
	const now = useNow();
	const { id: instanceId } = instance;
	const disabledReason = useWriteDisabledReason(instanceId);
	const { send } = useWrite(createBackupWrite);
	const isPending = usePendingInputs(createBackupWrite).some(
		(input) => input.instanceId === instanceId,
	);
	const [backups] = useInstanceQueries([instance], getBackupsQuery).data;

	function describeLastBackup(): string {
		const [backup] = backups ?? [];
		if (!backup) return t(backups ? "upkeep.backup.none" : "upkeep.backup.description");
		const age = formatAge(Date.parse(backup.createdAt), now);
		return t("upkeep.backup.last", { age, size: formatBytes(backup.sizeBytes) });
	}

	return (
		<Row
			icon={ExportIcon}
			title={t("upkeep.backup.title")}
			subtitle={describeLastBackup()}
			trailing={
				isPending ? (
					<Spinner />
				) : (
					<UnconfirmedBadge
						queryKey={createQueryKey(instanceId, "backups")}
						itemKey={getTaskItemKey(instanceId, "Backup")}
					/>
				)
			}
			disabled={disabledReason !== null || isPending}
			onPress={() => send({ instanceId })}
		/>
	);
}

export function UpkeepSection({ instance }: { instance: Instance }) {
	const { t } = useTranslation();
	const { openSheet } = useSheet();
	const [update] = useInstanceQueries([instance], getAvailableUpdateQuery).data;
	const params = { instanceId: instance.id };
	return (
		<RowGroup title={t("upkeep.title")}>
			{update && (
				<Row
					icon={ArrowUpIcon}
					color="progress"
					title={t("upkeep.update.available")}
					subtitle={update.version}
					onPress={() => openSheet(<UpdateSheet instance={instance} update={update} />)}
				/>
			)}
			<Row
				icon={ClockIcon}
				title={t("upkeep.tasks.title")}
				onPress={() => router.push({ pathname: "/tasks/[instanceId]", params })}
			/>
			<Row
				icon={DocumentIcon}
				title={t("upkeep.log.title")}
				onPress={() => router.push({ pathname: "/log/[instanceId]", params })}
			/>
			<BackupRow instance={instance} />
		</RowGroup>
	);
}
