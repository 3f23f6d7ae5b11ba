import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIcon, WarningIcon } from "~/primitives/icons";
import { MessagePanel, type MessagePanelProps } from "~/primitives/message-panel";
import { Notice } from "~/primitives/notice";
import { Spinner } from "~/primitives/spinner";
import { type InstanceLoadState, isInstancePending } from "~/queries/use-instance-queries";

function joinInstanceNames(states: InstanceLoadState[]): string {
	return [...new Set(states.map(({ instance }) => instance.name))].join(", ");
}

type AllClearProps = {
	/** The load state of every read on which the statement in `children` depends. */
	states: InstanceLoadState[];
	/** For a card or a section, where a full panel does not fit. */
	isInline?: boolean;
	children: ReactNode;
};

/** Renders `children` only when every read has succeeded. Otherwise it names the missing sources. */
export function AllClear({ states, isInline = false, children }: AllClearProps) {
	const { t } = useTranslation();
	const failedStates = states.filter(({ failure }) => failure);
	const pendingStates = states.filter(isInstancePending);
	if (failedStates.length > 0) {
		const title = t("common.loadFailure.incomplete.title");
		const message = t("common.loadFailure.incomplete.message", {
			names: joinInstanceNames(failedStates),
		});
		if (isInline) return <Notice tone="warning" message={message} />;
		return <MessagePanel icon={WarningIcon} iconColor="warning" title={title} message={message} />;
	}
	if (pendingStates.length > 0) {
		const title = t("common.waitingFor", { names: joinInstanceNames(pendingStates) });
		if (isInline)
			return <Notice tone="neutral" icon={ActivityIcon} message={title} trailing={<Spinner />} />;
		return (
			<MessagePanel icon={ActivityIcon} title={title}>
				<Spinner />
			</MessagePanel>
		);
	}
	return children;
}

/** The panel that says that the sources of `states` have nothing to show. */
export function EmptyState({
	states,
	...panel
}: MessagePanelProps & Pick<AllClearProps, "states">) {
	return (
		<AllClear states={states}>
			<MessagePanel {...panel} />
		</AllClear>
	);
}
