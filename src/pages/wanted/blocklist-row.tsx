import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { RowPoster } from "~/components/queue/row-poster";
import { UnconfirmedBadge } from "~/components/unconfirmed-badge";
import { useNow } from "~/hooks/use-now";
import { useWriteDisabledReason } from "~/hooks/use-write-disabled-reason";
import { formatAge, formatReleaseName, joinLabels } from "~/i18n/format";
import type { BlocklistEntry } from "~/models/library/backlog";
import { IconButton } from "~/primitives/icon-button";
import { BlockIcon, CloseIcon } from "~/primitives/icons";
import { ListRow } from "~/primitives/list-row";
import { ConfirmSheet } from "~/primitives/sheet/confirm-sheet";
import { useSheet } from "~/primitives/sheet/sheet-state";
import { Text } from "~/primitives/text";
import { getBlocklistItemKey, removeBlocklistEntryWrite } from "~/queries/library/blocklist-writes";
import { createQueryKey } from "~/queries/query-keys";
import { useWrite } from "~/queries/use-write";
import { useInstance } from "~/state/instances";
import { useAmbiguousInstanceName } from "./use-instance-name";

export function BlocklistRow({ entry }: { entry: BlocklistEntry }) {
	const { t } = useTranslation();
	const { openSheet } = useSheet();
	const now = useNow();
	const { send } = useWrite(removeBlocklistEntryWrite);
	const { instanceId, title, releaseName, quality, indexerName, blockedAt, message } = entry;
	const name = useInstance(instanceId)?.name;
	const instanceLabel = useAmbiguousInstanceName(instanceId);
	const disabledReason = useWriteDisabledReason(instanceId);
	const poster = <RowPoster instanceId={instanceId} title={title} placeholderIcon={BlockIcon} />;

	function confirmRemoval(): void {
		openSheet(
			<ConfirmSheet
				title={t("wanted.blocklist.removeQuestion")}
				subtitle={formatReleaseName(releaseName)}
				leading={poster}
				message={t("wanted.blocklist.removeMessage", { name })}
				confirmLabel={t("wanted.blocklist.remove")}
				isDestructive={false}
				onConfirm={() => send(entry)}
			/>,
		);
	}

	return (
		<ListRow
			testID="blocklist-row"
			leading={poster}
			trailing={
				<IconButton
					icon={CloseIcon}
					shape="circle"
					label={t("wanted.blocklist.removeLabel", { releaseName })}
					disabled={disabledReason !== null}
					onPress={confirmRemoval}
				/>
			}
		>
			{title && (
				<Text variant="rowTitle" numberOfLines={2}>
					{title.title}
				</Text>
			)}
			<Text variant="caption">{formatReleaseName(releaseName)}</Text>
			<Text variant="caption" color="secondary">
				{joinLabels(quality, indexerName, formatAge(Date.parse(blockedAt), now), instanceLabel)}
			</Text>
			{message && (
				<Text variant="caption" color="warning" numberOfLines={3}>
					{message}
				</Text>
			)}
			<View style={styles.badge}>
				<UnconfirmedBadge
					queryKey={createQueryKey(instanceId, "blocklist")}
					itemKey={getBlocklistItemKey(entry)}
				/>
			</View>
		</ListRow>
	);
}

const styles = StyleSheet.create({ badge: { alignItems: "flex-start" } });
