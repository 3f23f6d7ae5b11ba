import { useState } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import type { Instance } from "~/models/instances/instance";
import { Chip } from "~/primitives/chip";

/** The first of `instances` is selected until another one is, and again when that one is removed. */
export function useSelectedInstance(
	instances: Instance[],
	initialId?: string,
): [Instance | undefined, (instanceId: string) => void] {
	const [selectedId, setSelectedId] = useState(initialId);
	return [instances.find(({ id }) => id === selectedId) ?? instances[0], setSelectedId];
}

type InstanceChipsProps = {
	/** The name of the group for screen readers. */
	label: string;
	instances: Instance[];
	selectedId: string | undefined;
	onSelect(instanceId: string): void;
	isCentered?: boolean;
};

/** Selects one of several instances. With a single instance it renders nothing. */
export function InstanceChips({
	label,
	instances,
	selectedId,
	onSelect,
	isCentered = false,
}: InstanceChipsProps) {
	if (instances.length < 2) return null;
	return (
		<View role="radiogroup" aria-label={label} style={styles.chips(isCentered)}>
			{instances.map(({ id, name }) => (
				<Chip key={id} label={name} isSelected={id === selectedId} onPress={() => onSelect(id)} />
			))}
		</View>
	);
}

const styles = StyleSheet.create({
	chips: (isCentered: boolean) => ({
		flexDirection: "row",
		flexWrap: "wrap",
		justifyContent: isCentered ? "center" : "flex-start",
		columnGap: 8,
	}),
});
