/** The query keys of the instances domain, after the instance id. */
export type InstanceResource =
	["commands"] | ["healthIssues"] | ["disks"] | ["summary"] | ["image", location: string];
