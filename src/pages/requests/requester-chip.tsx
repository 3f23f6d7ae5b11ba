import { useTranslation } from "react-i18next";
import { Avatar } from "~/components/avatar";
import { hasLoadFailed } from "~/components/load-failure";
import type { Instance } from "~/models/instances/instance";
import type { Requester } from "~/models/requests/media-request";
import { Chip } from "~/primitives/chip";
import { UserIcon } from "~/primitives/icons";
import { SelectSheet } from "~/primitives/sheet/select-sheet";
import { useSheet } from "~/primitives/sheet/sheet-state";
import { getRequestersQuery } from "~/queries/requests/requests";
import { useInstanceQueries } from "~/queries/use-instance-queries";

/** User ids are unique only within an instance. */
export type SelectedRequester = Requester & { instanceId: string };

function getRequesterKey({ instanceId, userId }: SelectedRequester): string {
	return `${instanceId}/${userId}`;
}

type RequesterChipProps = {
	instances: Instance[];
	/** Null for everyone. */
	requester: SelectedRequester | null;
	onSelect(requester: SelectedRequester | null): void;
};

export function RequesterChip({ instances, requester, onSelect }: RequesterChipProps) {
	const { t } = useTranslation();
	const { openSheet } = useSheet();
	const { data, states, isLoading } = useInstanceQueries(instances, getRequestersQuery);
	const users = instances.flatMap(({ id, name }, index) =>
		(data[index] ?? []).map((user) => ({ ...user, instanceId: id, instanceName: name })),
	);
	const sheet = (
		<SelectSheet
			title={t("requests.requester.title")}
			subtitle={hasLoadFailed(states) ? t("requests.create.usersFailed") : null}
			options={[
				{ value: null, label: t("requests.requester.everyone") },
				...users.map((user) => ({
					value: getRequesterKey(user),
					label: user.name,
					description: instances.length > 1 ? user.instanceName : undefined,
					leading: <Avatar name={user.name} size={32} />,
				})),
			]}
			selectedValue={requester && getRequesterKey(requester)}
			onSelect={(key) => onSelect(users.find((user) => getRequesterKey(user) === key) ?? null)}
		/>
	);
	const label = requester?.name ?? t("requests.requester.everyone");
	return (
		<Chip
			icon={UserIcon}
			label={label}
			aria-label={t("requests.requester.label", { name: label })}
			disabled={isLoading}
			onPress={() => openSheet(sheet)}
		/>
	);
}
