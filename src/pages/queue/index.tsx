import { router, useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { ConnectPrompt } from "~/components/instances/connect-prompt";
import { ServiceIcon } from "~/components/instances/service-icon";
import { hasLoadFailed, LoadFailure } from "~/components/load-failure";
import { LoadNotices } from "~/components/load-notices";
import { QueueList } from "~/components/queue/queue-list";
import { SpeedCard } from "~/components/queue/speed-card";
import { Screen } from "~/components/screen/screen";
import { QUEUE_VIEWS } from "~/models/queue/queue-view";
import { IconButton } from "~/primitives/icon-button";
import { ActivityIcon, SpeedIcon } from "~/primitives/icons";
import { Row } from "~/primitives/row";
import { RowGroup } from "~/primitives/row-group";
import { Sheet } from "~/primitives/sheet/sheet";
import { useSheet } from "~/primitives/sheet/sheet-state";
import { useQueue } from "~/queries/queue/use-queue";
import { useEnabledInstances } from "~/state/instances";

const QUEUE_TINT = "#4a90d9";

/** Leads to a client's own screen, which has its speed limit and adds downloads. */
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

export function QueuePage() {
	const { t } = useTranslation();
	const { view, instanceId } = useLocalSearchParams<{ view?: string; instanceId?: string }>();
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
					<IconButton
						icon={ActivityIcon}
						label={t("navigation.activity")}
						onPress={() => router.push("/activity")}
					/>
					<ClientsButton />
				</>
			}
		>
			{hasLoadFailed(queue.states) ? (
				<LoadFailure states={queue.states} />
			) : (
				<QueueList
					key={`${view}/${instanceId}`}
					queue={queue}
					initialView={QUEUE_VIEWS.find((value) => value === view)}
					initialInstanceId={instanceId}
					header={
						<>
							<LoadNotices states={queue.states} />
							<SpeedCard queue={queue} />
						</>
					}
				/>
			)}
		</Screen>
	);
}
