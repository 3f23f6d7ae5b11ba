import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { toFailure } from "~/api/http/service-error";
import { describeFailure } from "~/i18n/describe-failure";
import type { Instance } from "~/models/instances/instance";
import type { Download } from "~/models/queue/download";
import { Button } from "~/primitives/button";
import { Notice } from "~/primitives/notice";
import { SelectSheet } from "~/primitives/sheet/select-sheet";
import { Sheet } from "~/primitives/sheet/sheet";
import { Skeleton } from "~/primitives/skeleton";
import { useClientCommand } from "~/queries/queue/client-commands";
import { getCategoriesQuery } from "~/queries/queue/download-detail";
import { useRuntime } from "~/runtime/app-runtime";

export function CategorySheet({ instance, download }: { instance: Instance; download: Download }) {
	const { t } = useTranslation();
	const runCommand = useClientCommand(instance.id);
	const {
		data: categories,
		error,
		refetch,
	} = useQuery(getCategoriesQuery(useRuntime(), instance.id));
	const title = t("clients.category");
	if (!categories) {
		const retryButton = <Button label={t("common.retry")} isCompact onPress={() => refetch()} />;
		return (
			<Sheet title={title} subtitle={download.name}>
				{error ? (
					<Notice
						tone="error"
						{...describeFailure(toFailure(error), instance.name)}
						trailing={retryButton}
					/>
				) : (
					<Skeleton height={208} radius={16} />
				)}
			</Sheet>
		);
	}
	// The current category can be one that the client's settings no longer list.
	const values = [...new Set([null, ...categories, download.category])];
	return (
		<SelectSheet
			title={title}
			subtitle={
				values.length > 1
					? download.name
					: t("clients.detail.noCategories", { name: instance.name })
			}
			options={values.map((value) => ({ value, label: value ?? t("clients.noCategory") }))}
			selectedValue={download.category}
			onSelect={(category) => {
				if (category !== download.category)
					runCommand((commands) => commands.setCategory(download.id, category));
			}}
		/>
	);
}
