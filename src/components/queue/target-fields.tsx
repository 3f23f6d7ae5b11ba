import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import {
	MAX_RATIO,
	MAX_SEED_TIME_DAYS,
	type TargetDraft,
	type TargetErrors,
	type TimeUnit,
} from "~/models/queue/download-input";
import { SegmentedControl } from "~/primitives/segmented-control";
import { TextField } from "~/primitives/text-field";

type TargetFieldsProps = {
	draft: TargetDraft;
	/** Undefined hides the errors. */
	errors: TargetErrors | undefined;
	hasTime?: boolean;
	onChange(draft: TargetDraft): void;
};

/** The ratio and the seed time of a tracker rule or a share limit. */
export function TargetFields({ draft, errors, hasTime = true, onChange }: TargetFieldsProps) {
	const { t } = useTranslation();
	const describeError = (error: TargetErrors[keyof TargetErrors] | undefined) =>
		error
			? t(`seeding.fields.error.${error}`, { maxRatio: MAX_RATIO, maxDays: MAX_SEED_TIME_DAYS })
			: undefined;
	return (
		<View style={styles.fields}>
			<TextField
				label={t("seeding.fields.ratio")}
				inputMode="decimal"
				value={draft.ratio}
				error={describeError(errors?.ratio)}
				onChangeText={(ratio) => onChange({ ...draft, ratio })}
			/>
			{hasTime && (
				<View style={styles.time}>
					<TextField
						label={t(`seeding.fields.time.${draft.unit}`)}
						inputMode="decimal"
						value={draft.time}
						error={describeError(errors?.time)}
						onChangeText={(time) => onChange({ ...draft, time })}
					/>
					<SegmentedControl<TimeUnit>
						segments={(["hours", "days"] as const).map((value) => ({
							value,
							label: t(`seeding.fields.unit.${value}`),
						}))}
						selectedValue={draft.unit}
						onChange={(unit) => onChange({ ...draft, unit })}
					/>
				</View>
			)}
		</View>
	);
}

const styles = StyleSheet.create({ fields: { gap: 12 }, time: { gap: 8 } });
