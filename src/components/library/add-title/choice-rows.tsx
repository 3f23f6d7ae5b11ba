import { useTranslation } from "react-i18next";
import { formatBytes } from "~/i18n/format";
import type { AddChoices, AddOptions } from "~/models/library/lookup";
import { RowGroup } from "~/primitives/row-group";
import { SelectRow } from "~/primitives/select-row";
import { SwitchRow } from "~/primitives/switch";

type ChoiceRowsProps = {
	instanceName: string;
	options: AddOptions;
	choices: AddChoices;
	onChange(choices: AddChoices): void;
};

export function ChoiceRows({ instanceName, options, choices, onChange }: ChoiceRowsProps) {
	const { t } = useTranslation();
	const optionLabels: Record<string, string> = t("search.addSheet.option", { returnObjects: true });
	return (
		<RowGroup>
			<SelectRow
				title={t("search.addSheet.qualityProfile")}
				options={options.qualityProfiles.map(({ id, name }) => ({ value: id, label: name }))}
				selectedValue={choices.qualityProfileId}
				onSelect={(qualityProfileId) => onChange({ ...choices, qualityProfileId })}
			/>
			<SelectRow
				title={t("search.addSheet.rootFolder")}
				options={options.rootFolders.map(({ path, freeBytes }) => ({
					value: path,
					label: path,
					description:
						freeBytes === null
							? undefined
							: t("search.addSheet.freeSpace", { size: formatBytes(freeBytes) }),
				}))}
				selectedValue={choices.rootFolderPath}
				onSelect={(rootFolderPath) => onChange({ ...choices, rootFolderPath })}
			/>
			{options.fields.map((field) => (
				<SelectRow
					key={field.key}
					title={t(`search.addSheet.field.${field.key}`)}
					options={field.options.map(({ value, name }) => ({
						value,
						label: name ?? optionLabels[value] ?? value,
					}))}
					selectedValue={choices.fields[field.key] ?? field.defaultValue}
					onSelect={(value) =>
						onChange({ ...choices, fields: { ...choices.fields, [field.key]: value } })
					}
				/>
			))}
			<SwitchRow
				title={t("search.addSheet.searchNow")}
				subtitle={t("search.addSheet.searchNowNote", { name: instanceName })}
				isOn={choices.searchNow}
				onChange={(searchNow) => onChange({ ...choices, searchNow })}
			/>
		</RowGroup>
	);
}
