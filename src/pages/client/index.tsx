import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { SERVICE_STYLES } from "~/components/instances/service-icon";
import { hasLoadFailed, LoadFailure } from "~/components/load-failure";
import { LoadNotices } from "~/components/load-notices";
import { NotFoundScreen } from "~/components/not-found-screen";
import { AddDownloadSheet } from "~/components/queue/add-download-sheet";
import { PauseAllButtons, usePauseAllTargets } from "~/components/queue/pause-all-buttons";
import { PausedClientNotices } from "~/components/queue/paused-client-notice";
import { QueueList } from "~/components/queue/queue-list";
import { useClientInstance } from "~/components/queue/use-client-instance";
import { Screen } from "~/components/screen/screen";
import { useWriteDisabledReason } from "~/hooks/use-write-disabled-reason";
import type { Instance } from "~/models/instances/instance";
import { Button } from "~/primitives/button";
import { IconButton } from "~/primitives/icon-button";
import { AddIcon, SettingsIcon } from "~/primitives/icons";
import { useSheet } from "~/primitives/sheet/sheet-state";
import { useIsNarrow } from "~/primitives/use-is-wide";
import { useQueue } from "~/queries/queue/use-queue";
import { ClientMenu } from "./client-menu";
import { ClientMetrics } from "./client-metrics";
import { ClientWarnings } from "./client-warnings";

function ClientScreen({ instance }: { instance: Instance }) {
	const { t } = useTranslation();
	const { openSheet } = useSheet();
	const disabledReason = useWriteDisabledReason(instance.id);
	const isNarrow = useIsNarrow();
	const addButtonProps = {
		icon: AddIcon,
		label: t("clients.add.title"),
		disabled: disabledReason !== null,
		onPress: () => openSheet(<AddDownloadSheet clients={[instance]} />),
	};
	const queue = useQueue({ instanceId: instance.id });
	const pauseAllTargets = usePauseAllTargets(queue);
	return (
		<Screen
			title={instance.name}
			tint={SERVICE_STYLES[instance.type].color}
			onRefresh={queue.refetch}
			actions={
				<>
					<PauseAllButtons targets={pauseAllTargets} shape="none" />
					<IconButton
						icon={SettingsIcon}
						label={t("clients.client.menu", { name: instance.name })}
						onPress={() =>
							openSheet(
								<ClientMenu instance={instance} rows={queue.rows} addAction={addButtonProps} />,
							)
						}
					/>
					{!isNarrow && <IconButton {...addButtonProps} />}
				</>
			}
		>
			{hasLoadFailed(queue.states) ? (
				<LoadFailure states={queue.states} />
			) : (
				<QueueList
					queue={queue}
					idleAction={<Button {...addButtonProps} />}
					notices={
						<>
							<LoadNotices states={queue.states} />
							<PausedClientNotices queue={queue} />
							<ClientWarnings instance={instance} />
						</>
					}
					activeSummary={<ClientMetrics instance={instance} queue={queue} />}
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
