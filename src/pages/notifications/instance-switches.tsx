import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { ServiceIcon } from "~/components/instances/service-icon";
import { useWriteDisabledReason } from "~/hooks/use-write-disabled-reason";
import { setInstanceMutedWrite } from "~/notifications/notification-writes";
import { listAvailableSources } from "~/notifications/read-events";
import { Row } from "~/primitives/row";
import { RowGroup } from "~/primitives/row-group";
import { Switch } from "~/primitives/switch";
import { usePendingInputs, useWrite } from "~/queries/use-write";
import { useEnabledInstances } from "~/state/instances";
import { activeModeAtom, hasEnabledEventsAtom, mutedInstanceIdsAtom } from "~/state/notifications";

export function InstanceSwitches() {
	const { t } = useTranslation();
	const instances = useEnabledInstances().filter(
		(instance) => listAvailableSources(instance).length > 0,
	);
	const hasEnabledEvents = useAtomValue(hasEnabledEventsAtom);
	const mutedIds = useAtomValue(mutedInstanceIdsAtom);
	const isCloud = useAtomValue(activeModeAtom) === "cloud";
	const offlineReason = useWriteDisabledReason();
	const { send } = useWrite(setInstanceMutedWrite);
	const pendingChanges = usePendingInputs(setInstanceMutedWrite);
	if (!hasEnabledEvents || instances.length === 0) return null;
	return (
		<RowGroup
			title={t("notifications.instances.title")}
			footnote={t("notifications.instances.note")}
		>
			{instances.map((instance) => {
				const { id, name, type } = instance;
				const pendingChange = pendingChanges.findLast((change) => change.instance.id === id);
				const isMuted = pendingChange?.isMuted ?? mutedIds.includes(id);
				return (
					<Row
						key={id}
						leading={<ServiceIcon type={type} />}
						title={name}
						subtitle={isMuted ? t("notifications.instances.muted") : null}
						trailing={
							<Switch
								label={t("notifications.instances.label", { name })}
								isOn={!isMuted}
								disabled={isCloud && offlineReason !== null}
								onChange={(isOn) => send({ instance, isMuted: !isOn })}
							/>
						}
					/>
				);
			})}
		</RowGroup>
	);
}
