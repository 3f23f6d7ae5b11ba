import { SERVICES } from "~/api/registry";
import type { Failure, FailureKind } from "~/models/failure";
import { getFailureOutcome } from "~/models/write-outcome";
import { t } from "./index";

export type FailureText = { title: string; message: string };

/** For these kinds the service's own explanation says more than the general text. */
const SERVER_EXPLAINED_KINDS: ReadonlySet<FailureKind> = new Set([
	"request_rejected",
	"server_error",
	"not_found",
	"no_effect",
]);

const MAX_SERVER_MESSAGE_LENGTH = 300;

function capitalizeSentence(text: string): string {
	return text.charAt(0).toUpperCase() + text.slice(1);
}

/** The one place that turns a failure into user text: what is wrong, and how to fix it. */
export function describeFailure(
	{ kind, reason, serverMessage, detectedType }: Failure,
	instanceName?: string,
): FailureText {
	const textKey = reason ? (`failureReason.${reason}` as const) : (`failure.kind.${kind}` as const);
	const title = detectedType
		? t("failure.detectedApplication", { application: SERVICES[detectedType].label })
		: t(`${textKey}.title`);
	if (!reason && serverMessage && SERVER_EXPLAINED_KINDS.has(kind))
		return { title, message: serverMessage.slice(0, MAX_SERVER_MESSAGE_LENGTH) };
	const message = t(`${textKey}.message`, {
		name: instanceName ?? t("failure.unnamedService"),
	});
	return { title, message: instanceName ? message : capitalizeSentence(message) };
}

export function describeWriteFailure(failure: Failure, instanceName?: string): FailureText {
	if (!failure.reason && getFailureOutcome(failure) === "unknown")
		return {
			title: t("writes.unconfirmed.title"),
			message: t("writes.unconfirmed.message", {
				name: instanceName ?? t("failure.unnamedService"),
			}),
		};
	// A 403 on a write is a quota or a permission: the credentials still pass the status check.
	const isRefusedWrite =
		failure.kind === "auth_failed" && failure.httpStatus === 403 && failure.serverMessage;
	return describeFailure(
		isRefusedWrite ? { ...failure, kind: "request_rejected" } : failure,
		instanceName,
	);
}
