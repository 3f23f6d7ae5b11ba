import type { ReactNode } from "react";
import { t } from "~/i18n";
import { joinNames } from "~/i18n/join-names";
import { ActivityIcon, WarningIcon } from "~/primitives/icons";
import { MessagePanel, type MessagePanelProps } from "~/primitives/message-panel";
import { Notice } from "~/primitives/notice";
import { Spinner } from "~/primitives/spinner";
import { type InstanceLoadState, isInstancePending } from "~/queries/use-instance-queries";

function joinInstanceNames(states: InstanceLoadState[]): string {
	return joinNames([...new Set(states.map(({ instance }) => instance.name))]);
}

type MissingSources = { status: "failed" | "pending"; message: string };

/** Names the instances whose reads have failed, or else those still awaited. Null when all have succeeded. */
export function describeMissingSources(states: InstanceLoadState[]): MissingSources | null {
	const failedNames = joinInstanceNames(states.filter(({ failure }) => failure));
	if (failedNames) {
		const message = t("common.loadFailure.incomplete.message", { names: failedNames });
		return { status: "failed", message };
	}
	const pendingNames = joinInstanceNames(states.filter(isInstancePending));
	if (!pendingNames) return null;
	return { status: "pending", message: t("common.waitingFor", { names: pendingNames }) };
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
	const missingSources = describeMissingSources(states);
	if (!missingSources) return children;
	const { status, message } = missingSources;
	if (status === "failed") {
		if (isInline) return <Notice tone="warning" message={message} />;
		const title = t("common.loadFailure.incomplete.title");
		return <MessagePanel icon={WarningIcon} iconColor="warning" title={title} message={message} />;
	}
	if (isInline) return <Notice tone="neutral" message={message} isBusy />;
	return (
		<MessagePanel icon={ActivityIcon} title={message}>
			<Spinner />
		</MessagePanel>
	);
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
