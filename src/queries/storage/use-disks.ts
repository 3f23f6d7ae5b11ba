import { mergeMounts, type StorageDisk } from "~/models/storage/disks";
import { getDisksQuery } from "~/queries/instances/health";
import { type InstanceLoadState, useInstanceQueries } from "~/queries/use-instance-queries";
import { useEnabledInstances } from "~/state/instances";

type Disks = {
	/** The largest first. */
	disks: StorageDisk[];
	states: InstanceLoadState[];
	isLoading: boolean;
};

/** The disks of all managers and download clients, each counted once. */
export function useDisks(refetchInterval?: number): Disks {
	// Managers come first, because a merged disk takes the path of its first mount as its label.
	const instances = [...useEnabledInstances("library"), ...useEnabledInstances("downloads")];
	const { data, states, isLoading } = useInstanceQueries(instances, getDisksQuery, {
		refetchInterval,
	});
	const mounts = states.flatMap(({ instance, updatedAt }, index) =>
		(data[index] ?? []).map((disk) => ({
			...disk,
			instanceId: instance.id,
			readAt: updatedAt ?? 0,
		})),
	);
	return { disks: mergeMounts(mounts), states, isLoading };
}
