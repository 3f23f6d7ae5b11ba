import type { UseQueryResult } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { QueryFailureNotice } from "~/components/query-failure-notice";
import { Spinner } from "~/primitives/spinner";
import { Text } from "~/primitives/text";

type OptionsStatusProps = {
	query: UseQueryResult<unknown>;
	optionCount: number;
	emptyMessage?: string;
};

/** The loading, failed and empty states of a picker. It renders nothing when there are options. */
export function OptionsStatus({ query, optionCount, emptyMessage }: OptionsStatusProps) {
	const { t } = useTranslation();
	if (optionCount > 0) return null;
	if (query.data)
		return <Text color="secondary">{emptyMessage ?? t("files.import.picker.empty")}</Text>;
	if (!query.error || query.isFetching) return <Spinner />;
	return (
		<QueryFailureNotice error={query.error} instanceName={undefined} onRetry={query.refetch} />
	);
}
