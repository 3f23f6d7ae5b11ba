import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useWriteDisabledReason } from "~/hooks/use-write-disabled-reason";
import { getCommonValue } from "~/models/common-value";
import type { Instance } from "~/models/instances/instance";
import type { NamedOption, Title } from "~/models/library/title";
import { EMPTY_DRAFT, listChanges, type TitleDraft } from "~/models/library/title-draft";
import {
	MINIMUM_AVAILABILITIES,
	SERIES_TYPES,
	type TitleSettings,
} from "~/models/library/title-metadata";
import { Button } from "~/primitives/button";
import { Notice } from "~/primitives/notice";
import { RowGroup } from "~/primitives/row-group";
import { SelectRow } from "~/primitives/select-row";
import { SwitchRow } from "~/primitives/switch";
import type { EditOptions } from "~/queries/library/title-detail";
import { editTitlesWrite } from "~/queries/library/title-writes";
import { useWrite } from "~/queries/use-write";
import { TagPicker } from "../tag-picker";
import { RootFolderRows } from "./root-folder-rows";

function toSelectOptions(options: NamedOption[]): { value: number; label: string }[] {
	return options.map(({ id, name }) => ({ value: id, label: name }));
}

type EditFormProps = {
	instance: Instance;
	/** Titles of `instance`. */
	titles: Title[];
	/** The settings of a single title. Empty for several titles. */
	settings: TitleSettings;
	options: EditOptions;
	onSaved(): void;
};

/** A field that the user has not changed follows `titles`, which can be refreshed while the form is open. */
export function EditForm({ instance, titles, settings, options, onSaved }: EditFormProps) {
	const { t } = useTranslation();
	const disabledReason = useWriteDisabledReason(instance.id);
	const { send, isPending } = useWrite(editTitlesWrite);
	const [draft, setDraft] = useState(EMPTY_DRAFT);
	const { rootFolderPath, moveFiles, tagStates } = draft;
	const { seriesType, seasonFolder, minimumAvailability, metadataProfileId } = {
		...settings,
		...draft.settings,
	};
	const changes = listChanges(draft);
	const textValues = { count: titles.length, title: titles[0]?.title, name: instance.name };

	function updateDraft(fields: Partial<TitleDraft>): void {
		setDraft((current) => ({ ...current, ...fields }));
	}

	function updateSettings(fields: TitleSettings): void {
		updateDraft({ settings: { ...draft.settings, ...fields } });
	}

	function countTagged(tagId: number): number {
		return titles.filter(({ tagIds }) => tagIds.includes(tagId)).length;
	}

	/** Says how many titles have a tag that only some of them have. */
	function labelTag({ id, name }: NamedOption): NamedOption {
		const count = countTagged(id);
		const isPartial = count > 0 && count < titles.length && tagStates[id] === undefined;
		return {
			id,
			name: isPartial
				? t("title.edit.partialTag", { name, count, titleCount: titles.length })
				: name,
		};
	}

	async function saveChanges(): Promise<void> {
		const { outcome } = await send({
			titles,
			changes,
			move: rootFolderPath === undefined ? undefined : { rootFolderPath, moveFiles },
			successMessage: { title: t("title.edit.saved", textValues) },
		});
		if (outcome === "confirmed") onSaved();
	}

	return (
		<>
			<RowGroup>
				<SelectRow
					title={t("title.details.qualityProfile")}
					options={toSelectOptions(options.qualityProfiles)}
					selectedValue={
						draft.qualityProfileId ??
						getCommonValue(titles.map((title) => title.qualityProfileId)) ??
						0
					}
					onSelect={(qualityProfileId) => updateDraft({ qualityProfileId })}
				/>
				{metadataProfileId !== undefined && options.metadataProfiles && (
					<SelectRow
						title={t("title.edit.metadataProfile")}
						options={toSelectOptions(options.metadataProfiles)}
						selectedValue={metadataProfileId}
						onSelect={(value) => updateSettings({ metadataProfileId: value })}
					/>
				)}
				{minimumAvailability && (
					<SelectRow
						title={t("title.edit.minimumAvailability")}
						options={MINIMUM_AVAILABILITIES.map((value) => ({
							value,
							label: t(`title.option.${value}`),
						}))}
						selectedValue={minimumAvailability}
						onSelect={(value) => updateSettings({ minimumAvailability: value })}
					/>
				)}
				{seriesType && (
					<SelectRow
						title={t("title.edit.seriesType")}
						options={SERIES_TYPES.map((value) => ({ value, label: t(`title.option.${value}`) }))}
						selectedValue={seriesType}
						onSelect={(value) => updateSettings({ seriesType: value })}
					/>
				)}
				{seasonFolder !== undefined && (
					<SwitchRow
						title={t("title.edit.seasonFolder")}
						isOn={seasonFolder}
						onChange={(isOn) => updateSettings({ seasonFolder: isOn })}
					/>
				)}
			</RowGroup>
			<RootFolderRows instance={instance} titles={titles} draft={draft} onChange={updateDraft} />
			{options.tags && (
				<TagPicker
					instanceId={instance.id}
					tags={options.tags.map(labelTag)}
					selectedIds={options.tags
						.map(({ id }) => id)
						.filter((id) => tagStates[id] ?? countTagged(id) === titles.length)}
					onChange={(id, isSelected) =>
						updateDraft({ tagStates: { ...tagStates, [id]: isSelected } })
					}
				/>
			)}
			{disabledReason && <Notice tone="warning" message={disabledReason} />}
			<Button
				label={t("title.edit.save", textValues)}
				isBusy={isPending}
				disabled={(changes.length === 0 && rootFolderPath === undefined) || disabledReason !== null}
				onPress={saveChanges}
			/>
		</>
	);
}
