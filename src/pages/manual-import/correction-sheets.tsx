import { useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { formatReleaseName } from "~/i18n/format";
import type { Correction, ImportCandidate } from "~/models/library/manual-import";
import type { NamedOption } from "~/models/library/title";
import { Button } from "~/primitives/button";
import { ChoiceRow } from "~/primitives/choice-row";
import { RowGroup } from "~/primitives/row-group";
import { Sheet } from "~/primitives/sheet/sheet";
import { useSheet } from "~/primitives/sheet/sheet-state";
import { getImportOptionsQuery } from "~/queries/library/manual-import";
import { useRuntime } from "~/runtime/app-runtime";
import { OptionsStatus } from "./options-status";

type CorrectionSheetProps = {
	instanceId: string;
	candidate: ImportCandidate;
	onCorrect(correction: Correction): void;
};

export function QualitySheet({ instanceId, candidate, onCorrect }: CorrectionSheetProps) {
	const { t } = useTranslation();
	const { closeSheet } = useSheet();
	const query = useQuery(getImportOptionsQuery(useRuntime(), instanceId));
	const qualities = query.data?.qualities ?? [];
	return (
		<Sheet title={t("files.import.qualityQuestion")} subtitle={formatReleaseName(candidate.name)}>
			<OptionsStatus query={query} optionCount={qualities.length} />
			<RowGroup>
				{qualities.map((quality) => (
					<ChoiceRow
						key={quality.id}
						title={quality.name}
						isSelected={quality.id === candidate.quality?.id}
						onPress={() => {
							closeSheet();
							onCorrect({ quality });
						}}
					/>
				))}
			</RowGroup>
		</Sheet>
	);
}

export function LanguageSheet({ instanceId, candidate, onCorrect }: CorrectionSheetProps) {
	const { t } = useTranslation();
	const { closeSheet } = useSheet();
	const query = useQuery(getImportOptionsQuery(useRuntime(), instanceId));
	const options = query.data?.languages ?? [];
	const [selectedIds, setSelectedIds] = useState(candidate.languages?.map(({ id }) => id) ?? []);
	const languages = options.filter(({ id }) => selectedIds.includes(id));

	function toggleLanguage({ id }: NamedOption): void {
		const otherIds = selectedIds.filter((otherId) => otherId !== id);
		setSelectedIds(selectedIds.includes(id) ? otherIds : [...otherIds, id]);
	}

	return (
		<Sheet title={t("files.import.languageQuestion")} subtitle={formatReleaseName(candidate.name)}>
			<Button
				label={t("files.import.useLanguages", { count: languages.length })}
				disabled={languages.length === 0}
				onPress={() => {
					closeSheet();
					onCorrect({ languages });
				}}
			/>
			<OptionsStatus query={query} optionCount={options.length} />
			<RowGroup>
				{options.map((language) => (
					<ChoiceRow
						key={language.id}
						role="checkbox"
						title={language.name}
						isSelected={selectedIds.includes(language.id)}
						onPress={() => toggleLanguage(language)}
					/>
				))}
			</RowGroup>
		</Sheet>
	);
}
