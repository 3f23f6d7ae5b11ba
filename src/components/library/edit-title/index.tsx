import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { InstanceChips, useSelectedInstance } from "~/components/instances/instance-chips";
import { QueryFailureNotice } from "~/components/query-failure-notice";
import { useIsMounted } from "~/hooks/use-is-mounted";
import type { Instance } from "~/models/instances/instance";
import type { Title } from "~/models/library/title";
import type { TitleSettings } from "~/models/library/title-metadata";
import { Sheet } from "~/primitives/sheet/sheet";
import { useSheet } from "~/primitives/sheet/sheet-state";
import { Skeleton } from "~/primitives/skeleton";
import { getEditOptionsQuery, getTitleDetailQuery } from "~/queries/library/title-detail";
import { useRuntime } from "~/runtime/app-runtime";
import { useEnabledInstances, useInstance } from "~/state/instances";
import { getTitleHeading } from "../title-heading";
import { EditForm } from "./edit-form";

function FormSkeleton() {
	return (
		<>
			<Skeleton height={112} radius={16} />
			<Skeleton height={56} radius={16} />
			<Skeleton height={62} />
			<Skeleton height={50} />
		</>
	);
}

type FormLoaderProps = {
	instance: Instance;
	titles: Title[];
	settings: TitleSettings;
	onSaved?(): void;
};

function FormLoader({ onSaved, ...form }: FormLoaderProps) {
	const { closeSheet } = useSheet();
	const { id, name } = form.instance;
	const { data: options, error, refetch } = useQuery(getEditOptionsQuery(useRuntime(), id));
	const isMounted = useIsMounted();

	function closeAfterSave(): void {
		if (!isMounted()) return;
		closeSheet();
		onSaved?.();
	}

	if (options) return <EditForm {...form} options={options} onSaved={closeAfterSave} />;
	if (error) return <QueryFailureNotice error={error} instanceName={name} onRetry={refetch} />;
	return <FormSkeleton />;
}

export function EditTitleSheet({ title }: { title: Title }) {
	const instance = useInstance(title.instanceId);
	const { data: detail, error, refetch } = useQuery(getTitleDetailQuery(useRuntime(), title));
	return (
		<Sheet {...getTitleHeading(title, instance?.name)}>
			{detail && instance && (
				<FormLoader instance={instance} titles={[detail]} settings={detail.settings ?? {}} />
			)}
			{!detail && error && (
				<QueryFailureNotice error={error} instanceName={instance?.name} onRetry={refetch} />
			)}
			{!detail && !error && <FormSkeleton />}
		</Sheet>
	);
}

/** Edits the titles of one instance at a time, because each instance has its own profiles and tags. */
export function EditTitlesSheet({ titles, onSaved }: { titles: Title[]; onSaved(): void }) {
	const { t } = useTranslation();
	const instances = useEnabledInstances("library").filter(({ id }) =>
		titles.some(({ instanceId }) => instanceId === id),
	);
	const [instance, selectInstance] = useSelectedInstance(instances);
	const instanceTitles = titles.filter(({ instanceId }) => instanceId === instance?.id);
	return (
		<Sheet
			title={t("title.edit.heading", { count: instanceTitles.length })}
			subtitle={t("title.edit.onlyChanges")}
		>
			<InstanceChips
				label={t("library.filter.instance")}
				instances={instances}
				selectedId={instance?.id}
				onSelect={selectInstance}
			/>
			{instance && (
				<FormLoader
					key={instance.id}
					instance={instance}
					titles={instanceTitles}
					settings={{}}
					// With several instances the selection stays, so that the user can edit the next one.
					onSaved={instances.length === 1 ? onSaved : undefined}
				/>
			)}
		</Sheet>
	);
}
