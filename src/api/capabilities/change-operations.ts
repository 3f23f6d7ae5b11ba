import type { OpenSocket } from "~/platform/socket/types";

/** What a manager has announced. The receiver reads the resource again, because a message can be partial. */
export type ManagerChange =
	{ type: "title" | "title_deleted"; titleId: number } | { type: "queue" | "health" | "tags" };

type ChangeHandlers = {
	/** Changes are delivered from now on. Earlier ones are not replayed. */
	onConnect(): void;
	onChange(change: ManagerChange): void;
	/** The connection was refused, was closed or exceeded its idle timeout. It is called at most once. */
	onDisconnect(): void;
};

/** The newest history record that has been applied. `date` is on the manager's clock. */
export type HistoryCursor = { date: string; recordId: number };

export interface ChangeOperations {
	/** Returns the function that ends the subscription, or null when this connection cannot use a socket. */
	subscribe(openSocket: OpenSocket, handlers: ChangeHandlers): (() => void) | null;
	getHistoryCursor(signal?: AbortSignal): Promise<HistoryCursor>;
	/** The titles with a grab, an import or a changed file after `cursor`. History omits edits and deletions. */
	listChangedTitles(
		cursor: HistoryCursor,
		signal?: AbortSignal,
	): Promise<{ titleIds: number[]; cursor: HistoryCursor }>;
}
