import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useNow } from "~/hooks/use-now";
import { describeFailure } from "~/i18n/describe-failure";
import { formatStoredAge } from "~/i18n/format-stored-age";
import { joinNames } from "~/i18n/join-names";
import { getAgeMs } from "~/models/clock";
import { type Failure, isUnreachable } from "~/models/failure";
import { OfflineIcon } from "~/primitives/icons";
import { Notice } from "~/primitives/notice";
import { Text } from "~/primitives/text";
import { type InstanceLoadState, MAX_UNLABELLED_AGE_MS } from "~/queries/use-instance-queries";
import { isConnectedAtom } from "~/state/instance-checks";
import { FixButton, RetryButton } from "./instances/fix-button";

const MAX_LISTED_NAME_COUNT = 3;
const GATEWAY_STATUSES = [502, 503, 504];

/** "Cached 12 min ago", or null without cached data. */
export function useCachedLabel(updatedAt: number | null): string | null {
	const { t } = useTranslation();
	const now = useNow();
	return updatedAt === null ? null : t("common.cached", { age: formatStoredAge(updatedAt, now) });
}

/** `text` can be a service's own message, which may lack a full stop. */
function appendSentence(text: string, sentence: string | null): string {
	if (!sentence) return text;
	return `${text}${/[.!?]$/.test(text) ? "" : "."} ${sentence}.`;
}

export function OfflineBanner({ updatedAt = null }: { updatedAt?: number | null }) {
	const { t } = useTranslation();
	const message = appendSentence(t("common.offline.message"), useCachedLabel(updatedAt));
	return (
		<Notice tone="warning" icon={OfflineIcon} title={t("common.offline.title")} message={message} />
	);
}

export function FailedInstanceNotice({
	instance,
	failure,
	updatedAt,
}: InstanceLoadState & { failure: Failure }) {
	const { title, message } = describeFailure(failure, instance.name);
	return (
		<Notice
			tone="error"
			title={`${instance.name}: ${title}`}
			message={appendSentence(message, useCachedLabel(updatedAt))}
			trailing={<FixButton instanceId={instance.id} failure={failure} />}
		/>
	);
}

/** The download time of the oldest data of `states`, or null when none has data. */
function findOldestUpdate(states: InstanceLoadState[], now: number): number | null {
	const updateTimes = states.flatMap(({ updatedAt }) => updatedAt ?? []);
	return (
		updateTimes.sort((first, second) => getAgeMs(second, now) - getAgeMs(first, now))[0] ?? null
	);
}

/** One notice for several instances that give no usable answer, which usually has one cause. */
function UnavailableInstancesNotice({ states }: { states: InstanceLoadState[] }) {
	const { t } = useTranslation();
	const cachedLabel = useCachedLabel(findOldestUpdate(states, useNow()));
	const instances = states.map(({ instance }) => instance);
	// The count of the others takes the position of one name, so it is never "1 more".
	const listedCount =
		instances.length > MAX_LISTED_NAME_COUNT ? MAX_LISTED_NAME_COUNT - 1 : instances.length;
	const listedNames = instances.slice(0, listedCount).map(({ name }) => name);
	const otherCount = instances.length - listedNames.length;
	const names = joinNames(
		otherCount > 0
			? [...listedNames, t("instances.unavailable.otherCount", { count: otherCount })]
			: listedNames,
	);
	return (
		<Notice
			tone="error"
			icon={OfflineIcon}
			title={t("instances.unavailable.title", { count: instances.length })}
			message={appendSentence(t("instances.unavailable.message", { names }), cachedLabel)}
			trailing={
				<RetryButton instanceIds={instances.map(({ id }) => id)} variant="secondary" isCompact />
			}
		/>
	);
}

/** "Updated 12 min ago" for the oldest data of `states`, once it exceeds `MAX_UNLABELLED_AGE_MS`. */
function AgeLabel({ states }: { states: InstanceLoadState[] }) {
	const { t } = useTranslation();
	const now = useNow();
	const updatedAt = findOldestUpdate(states, now);
	if (updatedAt === null || getAgeMs(updatedAt, now) <= MAX_UNLABELLED_AGE_MS) return null;
	return (
		<Text variant="caption" color="secondary">
			{t("common.updated", { age: formatStoredAge(updatedAt, now) })}
		</Text>
	);
}

/** No response arrived, or a proxy answered that it cannot reach the service. */
function isUnavailable({ failure }: InstanceLoadState): boolean {
	if (!failure) return false;
	return isUnreachable(failure) || GATEWAY_STATUSES.includes(failure.httpStatus ?? 0);
}

/** The states that share one notice: those of the unavailable instances, when there are several. */
export function selectGroupedStates(states: InstanceLoadState[]): InstanceLoadState[] {
	const unavailableStates = states.filter(isUnavailable);
	return unavailableStates.length > 1 ? unavailableStates : [];
}

/** Goes above a list: the offline banner, the notices of the failed instances, or the age of old data. */
export function LoadNotices({ states }: { states: InstanceLoadState[] }) {
	const isConnected = useAtomValue(isConnectedAtom);
	const now = useNow();
	if (!isConnected) return <OfflineBanner updatedAt={findOldestUpdate(states, now)} />;

	// A screen can pass several reads of one instance.
	const failedStates = [
		...new Map(
			states.filter(({ failure }) => failure).map((state) => [state.instance.id, state]),
		).values(),
	];
	if (failedStates.length === 0) return <AgeLabel states={states} />;
	const groupedStates = selectGroupedStates(failedStates);
	return (
		<View style={styles.list}>
			{groupedStates.length > 0 && <UnavailableInstancesNotice states={groupedStates} />}
			{failedStates.map(
				(state) =>
					state.failure &&
					!groupedStates.includes(state) && (
						<FailedInstanceNotice key={state.instance.id} {...state} failure={state.failure} />
					),
			)}
		</View>
	);
}

const styles = StyleSheet.create({ list: { gap: 8 } });
