import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { toFailure } from "~/api/http/service-error";
import { describeWriteFailure } from "~/i18n/describe-failure";
import type { NamedOption } from "~/models/library/title";
import { normalizeTagLabel } from "~/models/library/title-draft";
import { Button } from "~/primitives/button";
import { Chip } from "~/primitives/chip";
import { AddIcon, TagIcon } from "~/primitives/icons";
import { Text } from "~/primitives/text";
import { TextField } from "~/primitives/text-field";
import { createTagWrite } from "~/queries/library/title-writes";
import { useWrite } from "~/queries/use-write";
import { useInstance } from "~/state/instances";

type NewTagFormProps = { instanceId: string; onCreate(tagId: number): void };

function NewTagForm({ instanceId, onCreate }: NewTagFormProps) {
	const { t } = useTranslation();
	const name = useInstance(instanceId)?.name;
	const [text, setText] = useState("");
	const { send, isPending, error } = useWrite(createTagWrite);
	const label = normalizeTagLabel(text);

	async function createTag(): Promise<void> {
		if (label === "") return;
		const [tag] = (await send({ instanceId, label })).values;
		if (tag) onCreate(tag.id);
	}

	return (
		<View style={styles.form}>
			<TextField
				label={t("title.edit.tagName")}
				value={text}
				error={error ? describeWriteFailure(toFailure(error), name).message : undefined}
				autoFocus
				returnKeyType="done"
				onChangeText={setText}
				onSubmitEditing={createTag}
			/>
			<Button
				label={t("title.edit.createTag")}
				variant="secondary"
				isCompact
				isBusy={isPending}
				disabled={label === ""}
				onPress={createTag}
			/>
		</View>
	);
}

type TagPickerProps = {
	instanceId: string;
	tags: NamedOption[];
	selectedIds: number[];
	/** Also runs for a tag that the user has just created. */
	onChange(tagId: number, isSelected: boolean): void;
};

/** The tags of one manager as checkboxes, and a form that creates another. */
export function TagPicker({ instanceId, tags, selectedIds, onChange }: TagPickerProps) {
	const { t } = useTranslation();
	const [isCreating, setIsCreating] = useState(false);

	function selectNewTag(tagId: number): void {
		setIsCreating(false);
		onChange(tagId, true);
	}

	return (
		<View>
			<Text variant="label" color="secondary" role="heading">
				{t("title.details.tags")}
			</Text>
			<View style={styles.tags}>
				{tags.map(({ id, name }) => (
					<Chip
						key={id}
						role="checkbox"
						icon={TagIcon}
						label={name}
						isSelected={selectedIds.includes(id)}
						onPress={() => onChange(id, !selectedIds.includes(id))}
					/>
				))}
				{!isCreating && (
					<Chip icon={AddIcon} label={t("title.edit.newTag")} onPress={() => setIsCreating(true)} />
				)}
			</View>
			{isCreating && <NewTagForm instanceId={instanceId} onCreate={selectNewTag} />}
		</View>
	);
}

const styles = StyleSheet.create({
	tags: { flexDirection: "row", flexWrap: "wrap", columnGap: 8, paddingTop: 4 },
	form: { gap: 8, paddingTop: 8 },
});
