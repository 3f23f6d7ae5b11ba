import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { OfflineBanner } from "~/components/load-notices";
import { SpeedCard } from "~/components/queue/speed-card";
import { RetryNotice } from "~/components/retry-notice";
import { useFitsTwoColumns } from "~/hooks/use-content-width";
import { isUnreachable } from "~/models/failure";
import { OfflineIcon } from "~/primitives/icons";
import type { StackOverview } from "~/queries/instances/overview";
import { isConnectedAtom } from "~/state/instance-checks";
import { ProblemsCard } from "./problems-card";

function UnreachableNotice({ refetch }: Pick<StackOverview, "refetch">) {
	const { t } = useTranslation();
	const retry = useMutation({ mutationFn: refetch });
	return (
		<RetryNotice
			tone="warning"
			icon={OfflineIcon}
			title={t("dashboard.unreachable.title")}
			message={t("dashboard.unreachable.message")}
			isRetrying={retry.isPending}
			onRetry={() => retry.mutate()}
		/>
	);
}

/** The total speed and the problems, or the one cause for which no instance has live values. */
export function Highlights({ overviews, queue, problems, refetch }: StackOverview) {
	const isSideBySide = useFitsTwoColumns();
	if (!useAtomValue(isConnectedAtom)) return <OfflineBanner />;
	if (overviews.length > 1 && overviews.every(({ failure }) => failure && isUnreachable(failure)))
		return <UnreachableNotice refetch={refetch} />;

	const hasQueue = queue.states.length > 0;
	if (!hasQueue && problems.length === 0) return null;
	return (
		<View style={styles.highlights(isSideBySide)}>
			{hasQueue && (
				<View style={styles.cell(isSideBySide)}>
					<SpeedCard queue={queue} onPress={() => router.navigate("/queue")} style={styles.card} />
				</View>
			)}
			{problems.length > 0 && (
				<View style={styles.cell(isSideBySide)}>
					<ProblemsCard problems={problems} />
				</View>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	highlights: (isSideBySide: boolean) => ({
		flexDirection: isSideBySide ? "row" : "column",
		gap: 8,
	}),
	cell: (isSideBySide: boolean) => ({ flex: isSideBySide ? 1 : undefined }),
	card: { flexGrow: 1 },
});
