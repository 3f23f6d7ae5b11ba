import { useTranslation } from "react-i18next";
import { UnconfirmedBadge } from "~/components/unconfirmed-badge";
import { useWriteDisabledReason } from "~/hooks/use-write-disabled-reason";
import type { Instance } from "~/models/instances/instance";
import type { ActiveCommand } from "~/models/instances/upkeep";
import { Button } from "~/primitives/button";
import { ClockIcon } from "~/primitives/icons";
import { Row } from "~/primitives/row";
import { RowGroup } from "~/primitives/row-group";
import { Spinner } from "~/primitives/spinner";
import { COMMAND_POLL_INTERVAL_MS, getActiveCommandsQuery } from "~/queries/instances/upkeep";
import { cancelCommandWrite, getCommandItemKey } from "~/queries/instances/upkeep-writes";
import { createQueryKey } from "~/queries/query-keys";
import { useInstanceQueries } from "~/queries/use-instance-queries";
import { useWrite } from "~/queries/use-write";

/** A search of many titles queues one command for each. */
const MAX_SHOWN_COMMAND_COUNT = 10;

function CommandRow({ instanceId, command }: { instanceId: string; command: ActiveCommand }) {
	const { t } = useTranslation();
	const disabledReason = useWriteDisabledReason(instanceId);
	const { send } = useWrite(cancelCommandWrite);
	const { name, status, message } = command;
	const subtitle = message ?? t(`upkeep.commands.${status}`);
	if (status === "running") return <Row leading={<Spinner />} title={name} subtitle={subtitle} />;
	return (
		<Row
			icon={ClockIcon}
			title={name}
			subtitle={subtitle}
			action={
				<>
					<UnconfirmedBadge
						queryKey={createQueryKey(instanceId, "activeCommands")}
						itemKey={getCommandItemKey(instanceId, command)}
					/>
					<Button
						label={t("common.cancel")}
						aria-label={t("upkeep.commands.cancel", { name })}
						variant="secondary"
						isCompact
						disabled={disabledReason !== null}
						onPress={() => send({ instanceId, command })}
					/>
				</>
			}
		/>
	);
}

/** Renders nothing while no command is known to be active, and makes no claim that none is. */
export function ActiveCommandSection({ instance }: { instance: Instance }) {
	const { t } = useTranslation();
	const {
		data: [commands = []],
		states: [state],
	} = useInstanceQueries([instance], getActiveCommandsQuery, {
		refetchInterval: COMMAND_POLL_INTERVAL_MS,
	});
	if (commands.length === 0 || state?.failure) return null;
	const hiddenCount = commands.length - MAX_SHOWN_COMMAND_COUNT;
	const hasRunningCommand = commands.some(({ status }) => status === "running");
	return (
		<RowGroup
			title={t("upkeep.commands.title")}
			footnote={hasRunningCommand ? t("upkeep.commands.note", { name: instance.name }) : null}
		>
			{commands.slice(0, MAX_SHOWN_COMMAND_COUNT).map((command) => (
				<CommandRow key={command.id} instanceId={instance.id} command={command} />
			))}
			{hiddenCount > 0 && (
				<Row title={t("upkeep.commands.more", { count: hiddenCount })} color="secondary" />
			)}
		</RowGroup>
	);
}
