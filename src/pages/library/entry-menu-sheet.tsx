import { useTranslation } from "react-i18next";
import { getTitleHeading } from "~/components/library/title-heading";
import { TitleMenuSheet } from "~/components/library/title-menu-sheet";
import { formatBytes, joinLabels } from "~/i18n/format";
import type { Instance } from "~/models/instances/instance";
import type { LibraryEntry } from "~/models/library/library";
import { InstancesIcon, SelectIcon } from "~/primitives/icons";
import { type MenuAction, MenuSheet } from "~/primitives/sheet/menu-sheet";
import { useSheet } from "~/primitives/sheet/sheet-state";

type EntryMenuSheetProps = { entry: LibraryEntry; instances: Instance[]; onSelect(): void };

/** A tile's long-press menu. A shared title asks for the instance first. */
export function EntryMenuSheet({ entry: { copies }, instances, onSelect }: EntryMenuSheetProps) {
	const { t } = useTranslation();
	const { openSheet } = useSheet();
	const selectAction: MenuAction = {
		label: t("library.selection.select"),
		icon: SelectIcon,
		onPress: onSelect,
	};
	if (copies.length === 1) return <TitleMenuSheet title={copies[0]} extraAction={selectAction} />;

	const instanceActions = copies.map((copy) => ({
		label: instances.find(({ id }) => id === copy.instanceId)?.name ?? "",
		description: joinLabels(
			t(copy.monitored ? "title.monitored" : "title.notMonitored"),
			copy.isMissing && t("library.status.missing"),
			copy.sizeBytes > 0 && formatBytes(copy.sizeBytes),
		),
		icon: InstancesIcon,
		onPress: () => openSheet(<TitleMenuSheet title={copy} />),
	}));
	return (
		<MenuSheet
			{...getTitleHeading(copies[0], t("library.chooseInstance"))}
			actions={[...instanceActions, selectAction]}
		/>
	);
}
