/** `GET download/queue`. */
export type QueueSnapshotWire = { items: QueueItemWire[]; hasUnavailableClients: boolean };

export type QueueItemWire = {
	id: string;
	title: string;
	audiobookId?: number;
	downloadClient: string;
	downloadClientId: string;
	downloadClientType: string;
	quality: string;
	status: string;
	size: number;
	downloaded: number;
	downloadSpeed: number;
	errorMessage?: string;
};
