import { useTranslation } from "react-i18next";
import { useWriteDisabledReason } from "~/hooks/use-write-disabled-reason";
import type { MediaRequest } from "~/models/requests/media-request";
import { IconButton } from "~/primitives/icon-button";
import { DeleteIcon, EditIcon, MenuIcon } from "~/primitives/icons";
import { MenuSheet } from "~/primitives/sheet/menu-sheet";
import { useSheet } from "~/primitives/sheet/sheet-state";
import { DeleteRequestSheet } from "./delete-request-sheet";
import { EditRequestSheet } from "./edit-request-sheet";

type RequestMenuProps = { request: MediaRequest; title: string; onDelete?(): void };

export function RequestMenuButton({ request, title, onDelete }: RequestMenuProps) {
	const { t } = useTranslation();
	const { openSheet } = useSheet();
	const disabledReason = useWriteDisabledReason(request.instanceId);
	const menu = (
		<MenuSheet
			title={title}
			subtitle={request.requesterName}
			actions={[
				request.status === "pending" && {
					label: t("requests.edit.open"),
					description: t(`requests.edit.description.${request.kind}`),
					icon: EditIcon,
					disabledReason,
					onPress: () => openSheet(<EditRequestSheet request={request} title={title} />),
				},
				{
					label: t("requests.deletion.confirm"),
					icon: DeleteIcon,
					isDestructive: true,
					disabledReason,
					onPress: () =>
						openSheet(<DeleteRequestSheet request={request} title={title} onDelete={onDelete} />),
				},
			]}
		/>
	);
	return (
		<IconButton
			icon={MenuIcon}
			label={t("requests.menu", { title })}
			onPress={() => openSheet(menu)}
		/>
	);
}
