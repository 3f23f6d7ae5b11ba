import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { Screen } from "~/components/screen/screen";
import { ScreenScroll } from "~/components/screen/screen-scroll";
import { describeDisk } from "~/i18n/describe-health";
import { formatBytes } from "~/i18n/format";
import type { CleanupAction } from "~/models/storage/cleanup-plan";
import { findSameDisk, type StorageDisk } from "~/models/storage/disks";
import { Button } from "~/primitives/button";
import { StorageIcon } from "~/primitives/icons";
import { MessagePanel } from "~/primitives/message-panel";
import { Notice } from "~/primitives/notice";
import { Row } from "~/primitives/row";
import { RowGroup } from "~/primitives/row-group";
import { Spinner } from "~/primitives/spinner";
import { Text } from "~/primitives/text";
import { invalidateResource } from "~/queries/invalidation";
import type { CleanupOutcomes } from "~/queries/storage/cleanup-outcomes";
import { useDisks } from "~/queries/storage/use-disks";
import { describeStepFailure } from "~/queries/write-text";
import { useRuntime } from "~/runtime/app-runtime";
import { filterEnabled, instancesAtom } from "~/state/instances";
import { OutcomeGroup } from "./outcome-group";

/** Managers delete a directory after they have answered, so the free space can still grow. */
const MEASUREMENT_INTERVAL_MS = 5_000;

/** Logs and databases change a disk's free space by less than this during a cleanup. */
const MIN_REPORTED_CHANGE_BYTES = 10e6;

/** `action` is null for a removal of torrents alone, and `result` while the write runs. */
export type Cleanup = {
	action: CleanupAction | null;
	disksBefore: StorageDisk[];
	result: { outcomes: CleanupOutcomes; endedAt: number } | null;
};

export type CleanupStarter = (
	action: Cleanup["action"],
	outcomes: Promise<CleanupOutcomes>,
) => void;

function SpaceChange({ changeBytes }: { changeBytes: number }) {
	const { t } = useTranslation();
	const size = formatBytes(Math.abs(changeBytes));
	if (Math.abs(changeBytes) < MIN_REPORTED_CHANGE_BYTES)
		return <Text color="secondary">{t("storage.result.noChange")}</Text>;
	return (
		<Text variant="section" color={changeBytes > 0 ? "success" : "secondary"} isTabular>
			{t(changeBytes > 0 ? "storage.result.gain" : "storage.result.loss", { size })}
		</Text>
	);
}

/** Shows only the readings that arrive after `endedAt`. */
function SpaceGroup({ disksBefore, endedAt }: { disksBefore: StorageDisk[]; endedAt: number }) {
	const { t } = useTranslation();
	const runtime = useRuntime();
	const { disks, states } = useDisks(MEASUREMENT_INTERVAL_MS);
	const failedIds = states.filter(({ failure }) => failure).map(({ instance }) => instance.id);
	useEffect(() => {
		for (const { id } of filterEnabled(runtime.store.get(instancesAtom)))
			invalidateResource(runtime, id, "disks");
	}, [runtime]);
	if (disks.length === 0) return null;

	function renderDisk(disk: StorageDisk) {
		const { key, freeBytes, readAt, mounts } = disk;
		const label = describeDisk(disk);
		if (readAt <= endedAt) {
			const hasFailed = mounts.every(({ instanceId }) => failedIds.includes(instanceId));
			const title = t(hasFailed ? "storage.result.unmeasured" : "storage.result.measuring");
			return <Row key={key} title={title} subtitle={label} trailing={!hasFailed && <Spinner />} />;
		}
		const before = findSameDisk(disksBefore, disk);
		return (
			<Row
				key={key}
				title={t("instanceDetail.free", { free: formatBytes(freeBytes) })}
				subtitle={label}
				action={before && <SpaceChange changeBytes={freeBytes - before.freeBytes} />}
			/>
		);
	}

	return (
		<RowGroup title={t("storage.result.space")} footnote={t("storage.result.spaceNote")}>
			{disks.map(renderDisk)}
		</RowGroup>
	);
}

export function CleanupResult({ cleanup, onClose }: { cleanup: Cleanup; onClose(): void }) {
	const { t } = useTranslation();
	const { store } = useRuntime();
	const { action, disksBefore, result } = cleanup;
	if (!result) {
		return (
			<Screen title={t("storage.result.title")}>
				<ScreenScroll>
					<MessagePanel
						icon={StorageIcon}
						title={t("storage.result.heading.running")}
						message={t("storage.result.runningMessage")}
					>
						<Spinner />
					</MessagePanel>
				</ScreenScroll>
			</Screen>
		);
	}
	const { outcomes, endedAt } = result;
	const failure = [...outcomes.titles, ...outcomes.torrents].find((item) => item.failure)?.failure;
	const failureText = failure && describeStepFailure(store, failure);
	return (
		<Screen
			title={t(failure ? "storage.result.heading.stopped" : "storage.result.heading.done")}
			footer={<Button label={t("storage.result.done")} onPress={onClose} />}
		>
			<ScreenScroll isNarrow gap={20}>
				{failureText && (
					<Notice tone={failure.outcome === "unknown" ? "warning" : "error"} {...failureText} />
				)}
				<SpaceGroup disksBefore={disksBefore} endedAt={endedAt} />
				<OutcomeGroup action={action} outcomes={outcomes} />
			</ScreenScroll>
		</Screen>
	);
}
