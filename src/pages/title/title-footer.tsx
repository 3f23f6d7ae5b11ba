import { useDeferredValue, useEffect } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useFitsTwoColumns } from "~/hooks/use-content-width";
import type { Instance } from "~/models/instances/instance";
import type { TitleDetail } from "~/models/library/title";
import { getEditOptionsQuery, getTitleHistoryQuery } from "~/queries/library/title-detail";
import { useRuntime } from "~/runtime/app-runtime";
import { TitleHistory } from "./title-history";
import { TitleLabels } from "./title-labels";

type TitleFooterProps = { instance: Instance; remoteId: number; detail: TitleDetail | undefined };

/** The facts and the history. They start below the viewport, so they render after the rest. */
export function TitleFooter({ instance, remoteId, detail }: TitleFooterProps) {
	const runtime = useRuntime();
	const hasTwoColumns = useFitsTwoColumns();
	const deferredDetail = useDeferredValue<TitleDetail | null>(detail ?? null, null);
	const instanceId = instance.id;
	// Neither request depends on the detail, so they do not wait for it.
	useEffect(() => {
		runtime.queryClient.prefetchQuery(getTitleHistoryQuery(runtime, { instanceId, remoteId }));
		runtime.queryClient.prefetchQuery(getEditOptionsQuery(runtime, instanceId));
	}, [runtime, instanceId, remoteId]);

	if (!deferredDetail) return null;
	return (
		<View style={styles.footer(hasTwoColumns)}>
			<View style={hasTwoColumns && styles.column}>
				<TitleLabels detail={deferredDetail} instance={instance} />
			</View>
			<View style={hasTwoColumns && styles.column}>
				<TitleHistory instance={instance} remoteId={remoteId} />
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	footer: (hasTwoColumns: boolean) => ({
		flexDirection: hasTwoColumns ? "row" : "column",
		columnGap: 32,
		rowGap: 16,
		paddingTop: 20,
	}),
	column: { flex: 1 },
});
