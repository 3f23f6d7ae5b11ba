import type { AddChoices } from "~/models/library/lookup";
import { getEditOptionsQuery } from "~/queries/library/title-detail";
import { useInstanceQuery } from "~/queries/use-instance-queries";
import { useRuntime } from "~/runtime/app-runtime";
import { TagPicker } from "../tag-picker";

type AddTagsProps = {
	instanceId: string;
	choices: AddChoices;
	onChange(choices: AddChoices): void;
};

/** Renders nothing until the tags have loaded, and for a manager without tags. */
export function AddTags({ instanceId, choices, onChange }: AddTagsProps) {
	const tags = useInstanceQuery(getEditOptionsQuery(useRuntime(), instanceId)).data?.tags;
	const selectedIds = choices.tagIds ?? [];
	if (!tags) return null;

	function changeTag(tagId: number, isSelected: boolean): void {
		const otherIds = selectedIds.filter((id) => id !== tagId);
		onChange({ ...choices, tagIds: isSelected ? [...otherIds, tagId] : otherIds });
	}

	return (
		<TagPicker instanceId={instanceId} tags={tags} selectedIds={selectedIds} onChange={changeTag} />
	);
}
