/** The query keys of the instances domain, after the instance id. */
export type InstanceResource =
	| ["healthIssues"]
	| ["disks"]
	| ["summary"]
	| ["activeCommands"]
	| ["tasks"]
	| ["backups"]
	| ["availableUpdate"]
	| ["log"]
	| ["image", location: string];
