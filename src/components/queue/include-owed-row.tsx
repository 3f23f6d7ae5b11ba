import { useTranslation } from "react-i18next";
import { ChoiceRow } from "~/primitives/choice-row";

type IncludeOwedRowProps = {
	owedCount: number;
	isSelected: boolean;
	onChange(changes: { includesOwed: boolean }): void;
};

/** The choice to also remove the torrents that have not met their seeding goal. */
export function IncludeOwedRow({ owedCount, isSelected, onChange }: IncludeOwedRowProps) {
	const { t } = useTranslation();
	return (
		<ChoiceRow
			role="checkbox"
			title={t("queue.remove.includeOwed", { count: owedCount })}
			isSelected={isSelected}
			onPress={() => onChange({ includesOwed: !isSelected })}
		/>
	);
}
