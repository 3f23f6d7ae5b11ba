import { router, useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { ConnectPrompt } from "~/components/instances/connect-prompt";
import { ServiceIcon } from "~/components/instances/service-icon";
import { hasLoadFailed, LoadFailure } from "~/components/load-failure";
import { LoadNotices } from "~/components/load-notices";
import { AddDownloadSheet } from "~/components/queue/add-download-sheet";
import { PausedClientNotices } from "~/components/queue/paused-client-notice";
import { QueueList } from "~/components/queue/queue-list";
import { SpeedCard } from "~/components/queue/speed-card";
import { Screen } from "~/components/screen/screen";
import { QUEUE_VIEWS } from "~/models/queue/queue-view";
import { IconButton } from "~/primitives/icon-button";
import { ActivityIcon, AddIcon, SpeedIcon } from "~/primitives/icons";
import { Row } from "~/primitives/row";
import { RowGroup } from "~/primitives/row-group";
import { Sheet } from "~/primitives/sheet/sheet";
import { useSheet } from "~/primitives/sheet/sheet-state";
import { useIsNarrow } from "~/primitives/use-is-wide";
import { useQueue } from "~/queries/queue/use-queue";
import { useEnabledInstances } from "~/state/instances";

const QUEUE_TINT = "#4a90d9";

/** Leads to a client's own screen, which has its speed limits and options. */
function ClientsButton() {
	const { t } = useTranslation();
	const { openSheet, closeSheet } = useSheet();
	const clients = useEnabledInstances("downloads");
	const [firstClient] = clients;
	if (!firstClient) return null;

	function openClient(instanceId: string): void {
		closeSheet();
		router.push({ pathname: "/client/[instanceId]", params: { instanceId } });
	}

	const clientSheet = (
		<Sheet title={t("queue.clients.title")} subtitle={t("queue.clients.subtitle")}>
			<RowGroup>
				{clients.map(({ id, name, type }) => (
					<Row
						key={id}
						title={name}
						leading={<ServiceIcon type={type} />}
						onPress={() => openClient(id)}
					/>
				))}
			</RowGroup>
		</Sheet>
	);
	return (
		<IconButton
			icon={SpeedIcon}
			label={t("queue.clients.title")}
			onPress={() => (clients.length > 1 ? openSheet(clientSheet) : openClient(firstClient.id))}
		/>
	);
}

/** A narrow header has no room for this shortcut, and More also leads to Activity. */
function ActivityButton() {
	const { t } = useTranslation();
	if (useIsNarrow()) return null;
	return (
		<IconButton
			icon={ActivityIcon}
			label={t("navigation.activity")}
			onPress={() => router.push("/activity")}
		/>
	);
}

function AddButton() {
	const { t } = useTranslation();
	const { openSheet } = useSheet();
	const [firstClient, ...otherClients] = useEnabledInstances("downloads");
	if (!firstClient) return null;
	return (
		<IconButton
			icon={AddIcon}
			label={t("clients.add.title")}
			onPress={() => openSheet(<AddDownloadSheet clients={[firstClient, ...otherClients]} />)}
		/>
	);
}

type QueueParams = { view?: string; instanceId?: string; tracker?: string };

export function QueuePage() {
	const { t } = useTranslation();
	const { view, instanceId = null, tracker = null } = useLocalSearchParams<QueueParams>();
	const queue = useQueue();
	if (queue.states.length === 0)
		return (
			<Screen title={t("navigation.queue")} isRoot tint={QUEUE_TINT}>
				<ConnectPrompt type="qbittorrent" />
			</Screen>
		);

	return (
		<Screen
			title={t("navigation.queue")}
			isRoot
			tint={QUEUE_TINT}
			onRefresh={queue.refetch}
			actions={
				<>
					<ActivityButton />
					<ClientsButton />
					<AddButton />
				</>
			}
		>
			{hasLoadFailed(queue.states) ? (
				<LoadFailure states={queue.states} />
			) : (
				<QueueList
					key={`${view}/${instanceId}/${tracker}`}
					queue={queue}
					initialView={QUEUE_VIEWS.find((value) => value === view)}
					initialFilter={{ instanceId, tracker }}
					activeSummary={<SpeedCard queue={queue} />}
					notices={
						<>
							<LoadNotices states={queue.states} />
							<PausedClientNotices queue={queue} />
						</>
					}
				/>
			)}
		</Screen>
	);
}
