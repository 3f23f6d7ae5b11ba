import type { WritePlan } from "~/models/write-plan";
import type { FileSettings } from "./library-file";
import type { Title } from "./title";

/** The selected titles of one instance, as that instance reports them now. */
export type InstanceTitles = {
	instanceId: string;
	titles: (Title & { directory?: string | null })[];
	/** Selected titles that the instance no longer has. */
	absentTitles: Title[];
	settings: FileSettings;
	hasImportListExclusions: boolean;
};

export type TitleDeletionChoices = { deleteFiles: boolean; addExclusion: boolean };

export type TitleDeletionPlan = WritePlan &
	TitleDeletionChoices & {
		instances: InstanceTitles[];
		/** The titles that the instances still have. */
		titles: InstanceTitles["titles"];
	};

export function planTitleDeletion(
	instances: InstanceTitles[],
	choices: TitleDeletionChoices,
): TitleDeletionPlan {
	const titles = instances.flatMap((instance) => instance.titles);
	const plan = { ...choices, instances, titles };
	if (!choices.deleteFiles) return { ...plan, deletionKeys: [], warningKeys: [] };
	return {
		...plan,
		// The size is part of the key, so that a file that is imported meanwhile needs a new confirmation.
		deletionKeys: titles.map(
			({ instanceId, remoteId, directory, sizeBytes }) =>
				`${instanceId}/${remoteId}/${directory}/${sizeBytes}`,
		),
		warningKeys: instances
			.filter(({ settings }) => settings.recycleBin === null)
			.map(({ instanceId }) => `permanent/${instanceId}`),
	};
}
