import { useQuery } from "@tanstack/react-query";
import dayjs from "dayjs";
import { useIsFocused } from "expo-router";
import { useTranslation } from "react-i18next";
import { EditTitleSheet } from "~/components/library/edit-title";
import { useWriteDisabledReason } from "~/hooks/use-write-disabled-reason";
import { formatDate } from "~/i18n/format-date";
import type { Instance } from "~/models/instances/instance";
import type { TitleDetail } from "~/models/library/title";
import { Row } from "~/primitives/row";
import { RowGroup } from "~/primitives/row-group";
import { Section } from "~/primitives/section";
import { useSheet } from "~/primitives/sheet/sheet-state";
import { getEditOptionsQuery } from "~/queries/library/title-detail";
import { useRuntime } from "~/runtime/app-runtime";

export function TitleDetails({ detail, instance }: { detail: TitleDetail; instance: Instance }) {
	const { t } = useTranslation();
	const runtime = useRuntime();
	const { openSheet } = useSheet();
	const canEdit = useWriteDisabledReason(instance.id) === null;
	const { data: options } = useQuery({
		...getEditOptionsQuery(runtime, instance.id),
		subscribed: useIsFocused(),
	});
	const { kind, credit, genres, qualityProfileId, tagIds, rootFolderPath, status, metadata } =
		detail;
	const profile = options?.qualityProfiles.find(({ id }) => id === qualityProfileId);
	const tagNames = options?.tags?.filter(({ id }) => tagIds.includes(id)).map(({ name }) => name);
	const openEditor = canEdit ? () => openSheet(<EditTitleSheet title={detail} />) : undefined;
	return (
		<Section title={t("title.details.heading")}>
			<RowGroup>
				<Row
					title={t("title.details.qualityProfile")}
					value={profile?.name ?? t("common.noValue")}
					onPress={openEditor}
				/>
				{tagNames && (
					<Row
						title={t("title.details.tags")}
						value={tagNames.join(", ") || t("title.details.noTags")}
						onPress={openEditor}
					/>
				)}
				{rootFolderPath && (
					<Row title={t("title.edit.rootFolder")} value={rootFolderPath} onPress={openEditor} />
				)}
				{kind === "series" && status && (
					<Row title={t("title.details.status")} value={t(`title.titleStatus.${status}`)} />
				)}
				{metadata.releaseDates.map(({ type, date }) => (
					<Row
						key={type}
						title={t(`title.details.release.${type}`)}
						value={formatDate(dayjs(date).valueOf())}
					/>
				))}
				{credit && <Row title={t(`title.details.credit.${kind}`)} value={credit} />}
				{genres.length > 0 && <Row title={t("title.details.genres")} value={genres.join(", ")} />}
			</RowGroup>
		</Section>
	);
}
