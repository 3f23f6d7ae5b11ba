import type { Capability } from "~/api/registry";
import type { Download, DownloadList } from "~/models/queue/download";
import { planRemoval, type RemovalPlan } from "~/models/queue/queue-removal";
import { joinQueue, type QueueRow } from "~/models/queue/queue-row";
import { DEFAULT_REMOVAL_CHOICES, type RemovalChoices } from "~/models/queue/row-removal";
import { getShownData } from "~/queries/data-updates";
import { confirmPlan } from "~/queries/planned-write";
import { getDownloadsQuery, getQueueItemsQuery } from "~/queries/queue/queue";
import { readRemovalState } from "~/queries/queue/removal-state";
import { removeRowsWrite } from "~/queries/queue/removal-writes";
import type { WriteReport } from "~/queries/write-report";
import { describeReport, type ReportText } from "~/queries/write-text";
import type { AppRuntime } from "~/runtime/app-runtime";
import { filterEnabled, instancesAtom } from "~/state/instances";
import { connectFakes, type InstanceIds } from "../entry/connect-fakes";
import type { FakeStack } from "../fake-servers/stack";
import type { FakeInstanceName } from "../test-logins";
import { launchRuntime } from "./launch-runtime";
import { createMemoryDependencies, type MemoryDependencies } from "./memory-dependencies";
import { type ObservedValue, observeValue } from "./write-case";

/** Reads and removes the rows of a runtime's queue, as its screens do. */
export class QueueDriver {
	constructor(readonly runtime: AppRuntime) {}

	listInstanceIds(capability: Capability): string[] {
		return filterEnabled(this.runtime.store.get(instancesAtom), capability).map(({ id }) => id);
	}

	/** An instance that fails keeps its cached data. */
	async poll(): Promise<void> {
		const { runtime } = this;
		await Promise.all([
			...this.listInstanceIds("downloads").map((id) =>
				runtime.queryClient.prefetchQuery({ ...getDownloadsQuery(runtime, id), staleTime: 0 }),
			),
			...this.listInstanceIds("library").map((id) =>
				runtime.queryClient.prefetchQuery({ ...getQueueItemsQuery(runtime, id), staleTime: 0 }),
			),
		]);
	}

	getList(instanceId: string): DownloadList | undefined {
		return getShownData(this.runtime, getDownloadsQuery(this.runtime, instanceId));
	}

	listRows(): QueueRow[] {
		return joinQueue(
			this.listInstanceIds("downloads").flatMap((id) => this.getList(id) ?? []),
			this.listInstanceIds("library").flatMap(
				(id) => getShownData(this.runtime, getQueueItemsQuery(this.runtime, id)) ?? [],
			),
		);
	}

	/** Dots count as spaces, so that `name` also finds a row that has lost its manager's title. */
	findRow(name: string): QueueRow | undefined {
		const rows = this.listRows().filter((row) => row.name.replaceAll(".", " ").startsWith(name));
		return rows.find(({ item }) => item) ?? rows[0];
	}

	getRow(name: string): QueueRow {
		const row = this.findRow(name);
		if (!row) throw new Error(`The queue has no row with name=${name}`);
		return row;
	}

	async planRemoval(rows: QueueRow[], choices: Partial<RemovalChoices> = {}): Promise<RemovalPlan> {
		const state = await readRemovalState(this.runtime, rows);
		return planRemoval(state, { ...DEFAULT_REMOVAL_CHOICES, ...choices });
	}

	/** Resolves with `changed`, and sends nothing, when the plan has grown. */
	async confirmRemoval(
		rows: QueueRow[],
		plan: RemovalPlan,
	): Promise<WriteReport<string[]> | "changed"> {
		const result = await confirmPlan(this.runtime, removeRowsWrite, {
			subject: rows,
			choices: plan.choices,
			confirmedPlan: plan,
		});
		return result.status === "accepted" ? result.send() : "changed";
	}

	/** Plans and confirms. Resolves with the toast. */
	async removeRows(
		rows: QueueRow[],
		choices: Partial<RemovalChoices> = {},
	): Promise<ReportText | null> {
		const plan = await this.planRemoval(rows, choices);
		const report = await this.confirmRemoval(rows, plan);
		if (report === "changed") throw new Error("The removal plan changed before its confirmation");
		return describeReport(this.runtime.store, removeRowsWrite.write, plan, report);
	}
}

/** Polls, and returns the row whose name starts with `name`. */
export async function readRow(runtime: AppRuntime, name: string): Promise<QueueRow> {
	const queue = new QueueDriver(runtime);
	await queue.poll();
	return queue.getRow(name);
}

export async function readDownload(runtime: AppRuntime, name: string): Promise<Download> {
	const { download } = await readRow(runtime, name);
	if (!download) throw new Error(`The row with name=${name} has no download`);
	return download;
}

export function observeDownload(
	{ instanceId, id }: Download,
	select: (download: Download) => unknown,
): ObservedValue {
	return observeValue(
		(device) => getDownloadsQuery(device, instanceId),
		({ downloads }) => downloads.filter((download) => download.id === id).map(select)[0],
	);
}

export type QueueDevice = {
	runtime: AppRuntime;
	queue: QueueDriver;
	instanceIds: InstanceIds;
	dependencies: MemoryDependencies;
};

/** A device with `names` connected and their queues read. */
export async function connectQueueDevice(
	stack: FakeStack,
	...names: FakeInstanceName[]
): Promise<QueueDevice> {
	const dependencies = createMemoryDependencies(stack.url, fetch);
	const runtime = await launchRuntime(dependencies);
	const instanceIds = await connectFakes(runtime, stack.url, names);
	await Promise.all(runtime.pendingChecks.values());
	const queue = new QueueDriver(runtime);
	await queue.poll();
	return { runtime, queue, instanceIds, dependencies };
}
