import { SERVICES } from "~/api/registry";
import type { Failure, FailureKind } from "~/models/failure";
import { getFailureOutcome } from "~/models/write-outcome";
import { t } from "./index";

export type FailureText = { title: string; message: string };

/** For these kinds, `serverMessage` replaces the general message. */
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

/** Converts a failure to user text: the cause, and how to correct it. */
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
	// A 403 on a write reports an exceeded quota or a missing permission, not rejected credentials.
	const isRefusedWrite =
		failure.kind === "auth_failed" && failure.httpStatus === 403 && failure.serverMessage;
	return describeFailure(
		isRefusedWrite ? { ...failure, kind: "request_rejected" } : failure,
		instanceName,
	);
}
