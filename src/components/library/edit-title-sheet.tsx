import { useMutation, useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { QueryFailureNotice } from "~/components/query-failure-notice";
import { useWriteDisabledReason } from "~/hooks/use-write-disabled-reason";
import type { Title, TitleDetail } from "~/models/library/title";
import { Button } from "~/primitives/button";
import { Chip } from "~/primitives/chip";
import { ChoiceRow } from "~/primitives/choice-row";
import { TagIcon } from "~/primitives/icons";
import { Notice } from "~/primitives/notice";
import { RowGroup } from "~/primitives/row-group";
import { Sheet } from "~/primitives/sheet/sheet";
import { useSheet } from "~/primitives/sheet/sheet-state";
import { Skeleton } from "~/primitives/skeleton";
import { Text } from "~/primitives/text";
import { showToast } from "~/primitives/toast";
import {
	type EditOptions,
	getEditOptionsQuery,
	getTitleDetailQuery,
} from "~/queries/library/title-detail";
import { editTitle, type TitleEdit } from "~/queries/library/title-writes";
import { useRuntime } from "~/runtime/app-runtime";
import { useInstance } from "~/state/instances";
import { getTitleHeading } from "./title-heading";
import { getWriteScope } from "./use-scope-actions";

function EditForm({ detail, options }: { detail: TitleDetail; options: EditOptions }) {
	const { t } = useTranslation();
	const runtime = useRuntime();
	const { closeSheet } = useSheet();
	const name = useInstance(detail.instanceId)?.name;
	const disabledReason = useWriteDisabledReason(detail.instanceId);
	// What the user has not changed follows the detail, which can be refreshed while the sheet is open.
	const [changes, setChanges] = useState<Partial<TitleEdit>>({});
	const { qualityProfileId, tagIds } = { ...detail, ...changes };
	const saveMutation = useMutation({
		scope: getWriteScope(detail),
		mutationFn: (edit: TitleEdit) => editTitle(runtime, detail, edit),
		onSuccess: () => showToast({ title: t("title.edit.saved", { title: detail.title, name }) }),
	});

	function toggleTag(tagId: number): void {
		const otherIds = tagIds.filter((id) => id !== tagId);
		setChanges({ ...changes, tagIds: tagIds.includes(tagId) ? otherIds : [...otherIds, tagId] });
	}

	return (
		<>
			<RowGroup title={t("title.facts.qualityProfile")}>
				{options.qualityProfiles.map((profile) => (
					<ChoiceRow
						key={profile.id}
						title={profile.name}
						isSelected={profile.id === qualityProfileId}
						onPress={() => setChanges({ ...changes, qualityProfileId: profile.id })}
					/>
				))}
			</RowGroup>
			{options.tags && (
				<View>
					<Text variant="label" color="secondary" role="heading">
						{t("title.facts.tags")}
					</Text>
					<View style={styles.tags}>
						{options.tags.map((tag) => (
							<Chip
								key={tag.id}
								role="checkbox"
								icon={TagIcon}
								label={tag.name}
								isSelected={tagIds.includes(tag.id)}
								onPress={() => toggleTag(tag.id)}
							/>
						))}
						{options.tags.length === 0 && <Text>{t("title.edit.noTags", { name })}</Text>}
					</View>
				</View>
			)}
			{disabledReason && <Notice tone="warning" message={disabledReason} />}
			<Button
				label={t("title.edit.save", { name })}
				isBusy={saveMutation.isPending}
				disabled={qualityProfileId === null || disabledReason !== null}
				onPress={() => {
					if (qualityProfileId !== null)
						saveMutation.mutate({ qualityProfileId, tagIds }, { onSuccess: closeSheet });
				}}
			/>
		</>
	);
}

export function EditTitleSheet({ title }: { title: Title }) {
	const runtime = useRuntime();
	const name = useInstance(title.instanceId)?.name;
	const detail = useQuery(getTitleDetailQuery(runtime, title));
	const options = useQuery(getEditOptionsQuery(runtime, title.instanceId));
	const error = detail.error ?? options.error;
	return (
		<Sheet {...getTitleHeading(title, name)}>
			{detail.data && options.data ? (
				<EditForm detail={detail.data} options={options.data} />
			) : error ? (
				<QueryFailureNotice
					error={error}
					instanceName={name}
					onRetry={() => Promise.all([detail.refetch(), options.refetch()])}
				/>
			) : (
				<>
					<Skeleton height={236} radius={16} />
					<Skeleton height={62} />
					<Skeleton height={50} />
				</>
			)}
		</Sheet>
	);
}

const styles = StyleSheet.create({
	tags: { flexDirection: "row", flexWrap: "wrap", columnGap: 8, paddingTop: 4 },
});
