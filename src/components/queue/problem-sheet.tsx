import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import type { QueueRow } from "~/models/queue/queue-row";
import { Button } from "~/primitives/button";
import { InfoIcon } from "~/primitives/icons";
import { Notice } from "~/primitives/notice";
import { Row } from "~/primitives/row";
import { RowGroup } from "~/primitives/row-group";
import { Sheet } from "~/primitives/sheet/sheet";
import { useSheet } from "~/primitives/sheet/sheet-state";
import { Text } from "~/primitives/text";
import { openDownload } from "./row-links";
import { getRowHeading } from "./row-poster";
import { describeProblemCause, getProblemTone, listProblemMessages } from "./row-text";
import { useFixActions } from "./use-fix-actions";
import { useRowNames } from "./use-row-names";

/** A pack can have one message per file. */
const MAX_MESSAGE_COUNT = 4;

/** States the cause of `row.problem` and offers its fixes, the most likely one as the main button. */
export function ProblemSheet({ row }: { row: QueueRow }) {
	const { t } = useTranslation();
	const { closeSheet } = useSheet();
	const names = useRowNames(row);
	const [mainFix, ...otherFixes] = useFixActions(row);
	const { problem, download } = row;
	if (!problem || !mainFix) return null;
	return (
		<Sheet {...getRowHeading(row)}>
			<Notice
				tone={getProblemTone(row)}
				title={t(`queue.problem.${problem.type}.title`)}
				message={describeProblemCause(row, problem, names)}
			>
				{listProblemMessages(row)
					.slice(0, MAX_MESSAGE_COUNT)
					.map((message) => (
						<Text key={message} variant="caption" selectable style={styles.message}>
							{message}
						</Text>
					))}
			</Notice>
			<View style={styles.mainFix}>
				<Button
					label={mainFix.label}
					icon={mainFix.icon}
					disabled={mainFix.disabledReason !== null}
					onPress={mainFix.onPress}
				/>
				{mainFix.disabledReason && (
					<Text variant="caption" color="secondary" align="center">
						{mainFix.disabledReason}
					</Text>
				)}
			</View>
			<RowGroup>
				{otherFixes.map(({ fix, label, icon, disabledReason, onPress }) => (
					<Row
						key={fix}
						icon={icon}
						title={label}
						subtitle={mainFix.disabledReason ? null : disabledReason}
						color={fix === "remove" ? "error" : "primary"}
						disabled={disabledReason !== null}
						trailing={null}
						onPress={onPress}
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
