import type { Instance } from "~/models/instance";
import { Chip, ChipRow } from "~/primitives/chip";

type InstanceChipsProps = {
	instances: Instance[];
	selectedId: string;
	onSelect(instanceId: string): void;
};

/** Selects one of several instances. With a single instance it shows nothing. */
export function InstanceChips({ instances, selectedId, onSelect }: InstanceChipsProps) {
	if (instances.length < 2) return null;
	return (
		<ChipRow>
			{instances.map(({ id, name }) => (
				<Chip key={id} label={name} isSelected={id === selectedId} onPress={() => onSelect(id)} />
			))}
		</ChipRow>
	);
}
