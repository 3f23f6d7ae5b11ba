import { useTranslation } from "react-i18next";
import { ServiceIcon } from "~/components/instances/service-icon";
import type { Instance } from "~/models/instances/instance";
import { Chip } from "~/primitives/chip";
import { SelectSheet } from "~/primitives/sheet/select-sheet";
import { useSheet } from "~/primitives/sheet/sheet-state";

type InstanceChipProps = {
	instances: Instance[];
	/** Null for all instances. */
	selectedId: string | null;
	onSelect(instanceId: string | null): void;
};

/** Limits a merged list to one instance. With a single instance it renders nothing. */
export function InstanceChip({ instances, selectedId, onSelect }: InstanceChipProps) {
	const { t } = useTranslation();
	const { openSheet } = useSheet();
	if (instances.length < 2) return null;
	const options = [
		{ value: null, label: t("queue.filter.allInstances") },
		...instances.map(({ id, name, type }) => ({
			value: id,
			label: name,
			leading: <ServiceIcon type={type} />,
		})),
	];
	return (
		<Chip
			label={options.find(({ value }) => value === selectedId)?.label}
			onPress={() =>
				openSheet(
					<SelectSheet
						title={t("queue.filter.instance")}
						options={options}
						selectedValue={selectedId}
						onSelect={onSelect}
					/>,
				)
			}
		/>
	);
}
