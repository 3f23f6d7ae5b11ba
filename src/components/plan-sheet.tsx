import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { describeFailure } from "~/i18n/describe-failure";
import { exceedsPlan, type WritePlan } from "~/models/write-plan";
import { Button } from "~/primitives/button";
import { playConfirmHaptic } from "~/primitives/haptics";
import { Notice } from "~/primitives/notice";
import { Sheet, type SheetHeading } from "~/primitives/sheet/sheet";
import { useSheet } from "~/primitives/sheet/sheet-state";
import type { PlanControls } from "~/queries/use-plan";
import type { WriteReport } from "~/queries/write-report";
import { type Consequence, ConsequenceList } from "./consequence-list";

export type PlanText = {
	consequences: Consequence[];
	confirmLabel: string;
	/** The plan does nothing, so it cannot be confirmed. */
	isEmpty?: boolean;
	/** The title and the button of the second confirmation, which a plan that deletes files gets. */
	deletionTitle: string;
	deletionLabel: string;
};

type PlanSheetProps<Plan, Value> = SheetHeading & {
	controls: PlanControls<Plan, unknown, Value>;
	describePlan(plan: Plan): PlanText;
	/** The label of the disabled button while the plan loads. */
	loadingLabel: string;
	/** Runs when the write starts, after the sheet has closed. */
	onSend?(report: Promise<WriteReport<Value>>): void;
	/** The user's choices, above the consequences. */
	children?: ReactNode;
	/** The main button in place of the confirmation: a variant of the plan that deletes nothing. */
	saferAction?: {
		label: string;
		confirm(onSend: (report: Promise<WriteReport<Value>>) => void): void;
	};
	/** Further buttons, below the confirmation. */
	extraButtons?: ReactNode;
};

/** The sheet of every destructive write: its choices, what will happen, and one or two confirmations. */
export function PlanSheet<Plan extends WritePlan, Value>({
	controls,
	describePlan,
	loadingLabel,
	onSend,
	children,
	saferAction,
	extraButtons,
	...heading
}: PlanSheetProps<Plan, Value>) {
	const { t } = useTranslation();
	const { closeSheet } = useSheet();
	const { plan, failure, hasChanged, isConfirming } = controls;
	/** The plan that has had the first of its two confirmations. */
	const [acceptedPlan, setAcceptedPlan] = useState<Plan | null>(null);
	const text = plan && describePlan(plan);
	const deletesFiles = plan !== undefined && plan.deletionKeys.length > 0;
	const isSecondStep = deletesFiles && acceptedPlan !== null && !exceedsPlan(plan, acceptedPlan);

	function handleSend(report: Promise<WriteReport<Value>>): void {
		closeSheet();
		onSend?.(report);
	}

	function confirmStep(): void {
		playConfirmHaptic();
		if (deletesFiles && !isSecondStep) {
			setAcceptedPlan(plan);
			return;
		}
		controls.confirm(handleSend);
	}

	const secondStepText = isSecondStep ? text : undefined;
	const consequences = text?.consequences.filter(
		({ kind }) => !isSecondStep || kind === "deletion" || kind === "warning",
	);
	return (
		<Sheet {...heading} title={secondStepText?.deletionTitle ?? heading.title}>
			{hasChanged && !isSecondStep && (
				<Notice
					tone="warning"
					title={t("writes.plan.changed.title")}
					message={t("writes.plan.changed.message")}
				/>
			)}
			{!isSecondStep && !isConfirming && children}
			{failure ? (
				<Notice tone="error" {...describeFailure(failure)} />
			) : (
				<ConsequenceList consequences={consequences} />
			)}
			<View style={styles.buttons}>
				{saferAction && !failure && !isSecondStep && !isConfirming && (
					<Button label={saferAction.label} onPress={() => saferAction.confirm(handleSend)} />
				)}
				{failure ? (
					<Button label={t("common.retry")} onPress={controls.retry} />
				) : (
					<Button
						label={secondStepText?.deletionLabel ?? text?.confirmLabel ?? loadingLabel}
						variant={deletesFiles ? "destructive" : "primary"}
						disabled={!plan || text?.isEmpty}
						isBusy={isConfirming}
						onPress={confirmStep}
					/>
				)}
				{!isSecondStep && !isConfirming && extraButtons}
				<Button label={t("common.cancel")} variant="secondary" onPress={closeSheet} />
			</View>
		</Sheet>
	);
}

const styles = StyleSheet.create({ buttons: { gap: 8 } });
