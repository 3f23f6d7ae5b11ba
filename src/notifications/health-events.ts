import { t } from "~/i18n";
import { describeDisk, describeHealthIssue } from "~/i18n/describe-health";
import { formatBytes } from "~/i18n/format";
import type { HealthIssue } from "~/models/instances/health";
import { filterWarnings, isLowOnSpace } from "~/models/instances/stack-problem";
import { readDisks } from "~/queries/instances/health";
import type { EventReader, InstanceEvent } from "./instance-event";

/**
 * Servarr lists all problems of a check in one message, such as "Indexers unavailable: A, B". Each gets
 * a key, so that the recovery of B is not a new event. An error has the warning's keys too.
 */
function listHealthKeys({ source, severity, message }: HealthIssue): string[] {
	const [, heading = "", list = message] = /^(.*?): (.*)$/s.exec(message) ?? [];
	const problems = heading ? list.split(", ").map((item) => `${heading}: ${item}`) : [message];
	const severities = severity === "error" ? ["error", "warning"] : ["warning"];
	return severities.flatMap((level) => problems.map((problem) => `${source}/${level}/${problem}`));
}

export const readHealthEvents: EventReader = async (runtime, instance) => {
	const issues = await (await runtime.clients.getClient(instance.id)).listHealthIssues?.();
	return filterWarnings(issues ?? []).map((issue): InstanceEvent => {
		const { source, message } = issue;
		const kind = issue.severity === "error" ? "error" : "warning";
		return {
			kind,
			keys: listHealthKeys(issue),
			formerKey: source,
			relayKey: { values: ["health", source, kind, message.trim()], isScoped: true },
			subject: describeHealthIssue(issue),
		};
	});
};

export const readDiskEvents: EventReader = async (runtime, instance) => {
	const disks = await readDisks(runtime, instance.id);
	return disks.filter(isLowOnSpace).map((disk): InstanceEvent => {
		const { label, freeBytes, totalBytes } = disk;
		return {
			kind: "low_disk",
			keys: [label],
			// Containers can mount one disk under different paths, and then report equal sizes.
			sharedKeys: [label, Math.round(freeBytes / 1e9)].map(
				(id) => `low_disk:${totalBytes ?? instance.id}:${id}`,
			),
			subject: describeDisk(disk),
			detail: t("notifications.message.freeSpace", { size: formatBytes(freeBytes) }),
		};
	});
};
