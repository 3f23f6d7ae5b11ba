import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { Row } from "~/primitives/row";
import { SelectRow } from "~/primitives/select-row";
import { getRequestersQuery } from "~/queries/requests/requests";
import { useRuntime } from "~/runtime/app-runtime";

type RequesterRowProps = { instanceId: string; userId: number; onSelect(userId: number): void };

/** Chooses the user for whom a new request is made. */
export function RequesterRow({ instanceId, userId, onSelect }: RequesterRowProps) {
	const { t } = useTranslation();
	const { data: users, error, refetch } = useQuery(getRequestersQuery(useRuntime(), instanceId));
	const title = t("requests.create.requester");
	if (users) {
		const options = users.map(({ userId: value, name }) => ({ value, label: name }));
		return <SelectRow title={title} options={options} selectedValue={userId} onSelect={onSelect} />;
	}
	if (!error) return <Row title={title} value={t("common.loading")} />;
	return (
		<Row
			title={title}
			subtitle={t("requests.create.usersFailed")}
			value={t("common.retry")}
			trailing={null}
			onPress={() => refetch()}
		/>
	);
}
