import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { AddChoices, AddField, AddOptions } from "~/models/library/lookup";
import { RowGroup } from "~/primitives/row-group";
import { SelectRow } from "~/primitives/select-row";
import { SwitchRow } from "~/primitives/switch";
import { RootFolderSelectRow } from "../root-folder-select-row";

type ChoiceRowsProps = {
	instanceName: string;
	options: AddOptions;
	choices: AddChoices;
	onChange(choices: AddChoices): void;
};

export function SearchNowRow({
	instanceName,
	choices,
	onChange,
}: Omit<ChoiceRowsProps, "options">) {
	const { t } = useTranslation();
	return (
		<SwitchRow
			title={t("search.addSheet.searchNow")}
			subtitle={t("search.addSheet.searchNowNote", { name: instanceName })}
			isOn={choices.searchNow}
			onChange={(searchNow) => onChange({ ...choices, searchNow })}
		/>
	);
}

export function ChoiceRows({ instanceName, options, choices, onChange }: ChoiceRowsProps) {
	const { t } = useTranslation();
	const optionLabels: Record<string, string> = t("search.addSheet.option", { returnObjects: true });

	function renderField({ key, options: fieldOptions, defaultValue }: AddField): ReactElement {
		const title = t(`search.addSheet.field.${key}`);
		const selectedValue = choices.fields[key] ?? defaultValue;
		const selectValue = (value: string) =>
			onChange({ ...choices, fields: { ...choices.fields, [key]: value } });
		if (key === "seasonFolder") {
			return (
				<SwitchRow
					key={key}
					title={title}
					isOn={selectedValue === "true"}
					onChange={(isOn) => selectValue(String(isOn))}
				/>
			);
		}
		return (
			<SelectRow
				key={key}
				title={title}
				options={fieldOptions.map(({ value, name }) => ({
					value,
					label: name ?? optionLabels[value] ?? value,
				}))}
				selectedValue={selectedValue}
				onSelect={selectValue}
			/>
		);
	}

	return (
		<RowGroup>
			<SelectRow
				title={t("search.addSheet.qualityProfile")}
				options={options.qualityProfiles.map(({ id, name }) => ({ value: id, label: name }))}
				selectedValue={choices.qualityProfileId}
				onSelect={(qualityProfileId) => onChange({ ...choices, qualityProfileId })}
			/>
			<RootFolderSelectRow
				rootFolders={options.rootFolders}
				selectedPath={choices.rootFolderPath}
				onSelect={(rootFolderPath) => onChange({ ...choices, rootFolderPath })}
			/>
			{options.fields.map(renderField)}
			<SearchNowRow instanceName={instanceName} choices={choices} onChange={onChange} />
		</RowGroup>
	);
}
