import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useNow } from "~/hooks/use-now";
import { describeFailure } from "~/i18n/describe-failure";
import { formatAge } from "~/i18n/format";
import type { Failure } from "~/models/failure";
import { OfflineIcon } from "~/primitives/icons";
import { Notice } from "~/primitives/notice";
import { Text } from "~/primitives/text";
import { type InstanceLoadState, MAX_UNLABELLED_AGE_MS } from "~/queries/use-instance-queries";
import { isConnectedAtom } from "~/state/instance-checks";
import { FixButton } from "./instances/fix-button";

/** "Cached 12 min ago", or null without cached data. */
export function useCachedLabel(updatedAt: number | null): string | null {
	const { t } = useTranslation();
	const now = useNow();
	return updatedAt === null ? null : t("common.cached", { age: formatAge(updatedAt, now) });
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

/** "Updated 12 min ago" for the oldest data of `states`, once it exceeds `MAX_UNLABELLED_AGE_MS`. */
export function AgeLabel({ states }: { states: InstanceLoadState[] }) {
	const { t } = useTranslation();
	const now = useNow();
	const updatedAt = Math.min(...states.flatMap((state) => state.updatedAt ?? []));
	if (now - updatedAt <= MAX_UNLABELLED_AGE_MS) return null;
	return (
		<Text variant="caption" color="secondary">
			{t("common.updated", { age: formatAge(updatedAt, now) })}
		</Text>
	);
}

/** Goes above a list: the offline banner, one notice per failed instance, or the age of old data. */
export function LoadNotices({ states }: { states: InstanceLoadState[] }) {
	const isConnected = useAtomValue(isConnectedAtom);
	if (!isConnected) {
		const updateTimes = states.flatMap(({ updatedAt }) => updatedAt ?? []);
		return <OfflineBanner updatedAt={updateTimes.length > 0 ? Math.min(...updateTimes) : null} />;
	}
	if (!states.some(({ failure }) => failure)) return <AgeLabel states={states} />;
	return (
		<View style={styles.list}>
			{states.map(
				(state) =>
					state.failure && (
						<FailedInstanceNotice key={state.instance.id} {...state} failure={state.failure} />
					),
			)}
		</View>
	);
}

const styles = StyleSheet.create({ list: { gap: 8 } });
