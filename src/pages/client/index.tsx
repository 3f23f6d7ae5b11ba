import { router, useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { SERVICES } from "~/api/registry";
import { SERVICE_STYLES } from "~/components/instances/service-icon";
import { hasLoadFailed, LoadFailure } from "~/components/load-failure";
import { LoadNotices } from "~/components/load-notices";
import { NotFoundScreen } from "~/components/not-found-screen";
import { QueueList } from "~/components/queue/queue-list";
import { useClientInstance } from "~/components/queue/use-client-instance";
import { Screen } from "~/components/screen/screen";
import { useWriteDisabledReason } from "~/hooks/use-write-disabled-reason";
import type { Instance } from "~/models/instances/instance";
import { Button } from "~/primitives/button";
import { IconButton } from "~/primitives/icon-button";
import { ActivityIcon, AddIcon, SettingsIcon } from "~/primitives/icons";
import { useSheet } from "~/primitives/sheet/sheet-state";
import { useQueue } from "~/queries/queue/use-queue";
import { AddDownloadSheet } from "./add-download-sheet";
import { ClientMetrics } from "./client-metrics";
import { ClientWarnings } from "./client-warnings";

function ClientLinks({ instance }: { instance: Instance }) {
	const { t } = useTranslation();
	const params = { instanceId: instance.id };
	return (
		<>
			<IconButton
				icon={SettingsIcon}
				label={t("clients.client.details", { name: instance.name })}
				onPress={() => router.push({ pathname: "/instance/[instanceId]", params })}
			/>
			{SERVICES[instance.type].protocol === "usenet" && (
				<IconButton
					icon={ActivityIcon}
					label={t("clients.history.button")}
					onPress={() => router.push({ pathname: "/client-history/[instanceId]", params })}
				/>
			)}
		</>
	);
}

function ClientScreen({ instance }: { instance: Instance }) {
	const { t } = useTranslation();
	const { openSheet } = useSheet();
	const disabledReason = useWriteDisabledReason(instance.id);
	const addButtonProps = {
		icon: AddIcon,
		label: t("clients.add.title"),
		disabled: disabledReason !== null,
		onPress: () => openSheet(<AddDownloadSheet instance={instance} />),
	};
	const queue = useQueue({ instanceId: instance.id });
	return (
		<Screen
			title={instance.name}
			tint={SERVICE_STYLES[instance.type].color}
			onRefresh={queue.refetch}
			actions={
				<>
					<ClientLinks instance={instance} />
					<IconButton {...addButtonProps} />
				</>
			}
		>
			{hasLoadFailed(queue.states) ? (
				<LoadFailure states={queue.states} />
			) : (
				<QueueList
					queue={queue}
					idleAction={<Button {...addButtonProps} />}
					header={
						<>
							<LoadNotices states={queue.states} />
							<ClientWarnings instance={instance} />
							<ClientMetrics instance={instance} queue={queue} />
						</>
					}
				/>
			)}
		</Screen>
	);
}

export function ClientPage() {
	const { instanceId } = useLocalSearchParams<{ instanceId: string }>();
	const instance = useClientInstance(instanceId);
	return instance ? <ClientScreen key={instance.id} instance={instance} /> : <NotFoundScreen />;
}
