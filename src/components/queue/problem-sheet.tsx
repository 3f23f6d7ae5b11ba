import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useWriteBlockGetter } from "~/hooks/use-write-block";
import { listFixes, type ProblemFix } from "~/models/queue-fixes";
import type { QueueRow } from "~/models/queue-row";
import { Button } from "~/primitives/button";
import type { IconGlyph } from "~/primitives/icon";
import {
	BlockIcon,
	DeleteIcon,
	DownloadIcon,
	ImportIcon,
	InfoIcon,
	RefreshIcon,
} from "~/primitives/icons";
import { Notice } from "~/primitives/notice";
import { Row } from "~/primitives/row";
import { RowGroup } from "~/primitives/row-group";
import { Sheet } from "~/primitives/sheet/sheet";
import { useSheet } from "~/primitives/sheet/sheet-state";
import { Text } from "~/primitives/text";
import { RemoveSheet } from "./remove-sheet";
import { openDownload, openManualImport } from "./row-links";
import { getRowHeading } from "./row-poster";
import { useQueueActions } from "./use-queue-actions";
import { useRowNames } from "./use-row-names";

const FIX_ICONS: Record<ProblemFix, IconGlyph> = {
	manual_import: ImportIcon,
	retry_import: RefreshIcon,
	retry_download: RefreshIcon,
	grab: DownloadIcon,
	blocklist_and_search: BlockIcon,
	remove: DeleteIcon,
};

/** A pack can have one message per file. */
const MAX_MESSAGE_COUNT = 4;

/** States the cause of `row.problem` and offers its fixes, the most likely one as the main button. */
export function ProblemSheet({ row }: { row: QueueRow }) {
	const { t } = useTranslation();
	const { openSheet, closeSheet } = useSheet();
	const actions = useQueueActions();
	const getWriteBlock = useWriteBlockGetter();
	const names = useRowNames(row);
	const { problem, item, download } = row;
	if (!problem) return null;
	const [mainFix = "remove", ...otherFixes] = listFixes(row);

	function getFixBlock(fix: ProblemFix): string | null {
		if (fix === "remove" || fix === "blocklist_and_search") return actions.getRemovalBlock([row]);
		return getWriteBlock(fix === "retry_download" ? download?.instanceId : item?.instanceId);
	}

	function applyFix(fix: ProblemFix): void {
		closeSheet();
		if (fix === "remove") actions.openRemoveSheet([row]);
		else if (fix === "blocklist_and_search")
			openSheet(<RemoveSheet rows={[row]} initialBlocklist={fix} />);
		else if (fix !== "manual_import") actions.retry(row, fix);
		else if (item) openManualImport(item);
	}

	const mainFixBlock = getFixBlock(mainFix);
	return (
		<Sheet {...getRowHeading(row)}>
			<Notice
				tone={problem.type === "failed" ? "error" : "warning"}
				title={t(`queue.problem.${problem.type}.title`)}
				message={t(`queue.problem.${problem.type}.cause`, {
					...names,
					source: download && problem !== item?.problem ? names.client : names.manager,
				})}
			>
				{problem.messages.slice(0, MAX_MESSAGE_COUNT).map((message) => (
					<Text key={message} variant="caption" selectable style={styles.message}>
						{message}
					</Text>
				))}
			</Notice>
			<View style={styles.mainFix}>
				<Button
					label={t(`queue.fix.${mainFix}`)}
					icon={FIX_ICONS[mainFix]}
					disabled={mainFixBlock !== null}
					onPress={() => applyFix(mainFix)}
				/>
				{mainFixBlock && (
					<Text variant="caption" color="secondary" align="center">
						{mainFixBlock}
					</Text>
				)}
			</View>
			<RowGroup>
				{otherFixes.map((fix) => (
					<Row
						key={fix}
						icon={FIX_ICONS[fix]}
						title={t(`queue.fix.${fix}`)}
						subtitle={mainFixBlock ? null : getFixBlock(fix)}
						color={fix === "remove" ? "error" : "primary"}
						disabled={getFixBlock(fix) !== null}
						trailing={null}
						onPress={() => applyFix(fix)}
					/>
				))}
				{download && (
					<Row
						icon={InfoIcon}
						title={t("queue.action.details")}
						onPress={() => {
							closeSheet();
							openDownload(download);
						}}
					/>
				)}
			</RowGroup>
		</Sheet>
	);
}

const styles = StyleSheet.create((theme) => ({
	message: { paddingLeft: 22, marginLeft: 10, borderLeftWidth: 2, borderColor: theme.colors.track },
	mainFix: { gap: 8 },
}));
