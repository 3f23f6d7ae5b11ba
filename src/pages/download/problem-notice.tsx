import { useTranslation } from "react-i18next";
import { ProblemSheet } from "~/components/queue/problem-sheet";
import {
	describeProblemCause,
	getProblemTone,
	listProblemMessages,
} from "~/components/queue/row-text";
import { useRowNames } from "~/components/queue/use-row-names";
import type { QueueRow } from "~/models/queue/queue-row";
import { Button } from "~/primitives/button";
import { Notice } from "~/primitives/notice";
import { useSheet } from "~/primitives/sheet/sheet-state";

export function ProblemNotice({ row }: { row: QueueRow }) {
	const { t } = useTranslation();
	const { openSheet } = useSheet();
	const names = useRowNames(row);
	const { problem } = row;
	const [message] = listProblemMessages(row);
	if (!problem) return message ? <Notice tone="warning" title={message} /> : null;
	return (
		<Notice
			tone={getProblemTone(row)}
			title={t(`queue.problem.${problem.type}.title`)}
			message={message ?? describeProblemCause(row, problem, names)}
			trailing={
				<Button
					label={t("clients.detail.fix")}
					isCompact
					onPress={() => openSheet(<ProblemSheet row={row} />)}
				/>
			}
		/>
	);
}
