import { useDeferredValue, useEffect } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { TitleHistory } from "~/components/library/title-history";
import type { Instance } from "~/models/instances/instance";
import type { TitleDetail } from "~/models/library/title";
import { getEditOptionsQuery, getTitleHistoryQuery } from "~/queries/library/title-detail";
import { useRuntime } from "~/runtime/app-runtime";
import { TitleCast } from "./title-cast";
import { TitleCollection } from "./title-collection";
import { TitleDetails } from "./title-details";

type TitleFooterProps = {
	instance: Instance;
	remoteId: number;
	detail: TitleDetail | undefined;
	/** False when the other column shows the details. */
	hasDetails: boolean;
};

/** The sections that start below the viewport. They render after the rest of the screen. */
export function TitleFooter({ instance, remoteId, detail, hasDetails }: TitleFooterProps) {
	const runtime = useRuntime();
	const deferredDetail = useDeferredValue<TitleDetail | null>(detail ?? null, null);
	const instanceId = instance.id;
	// The history and the edit options do not depend on `detail`, so they are requested before it arrives.
	useEffect(() => {
		runtime.queryClient.prefetchQuery(getTitleHistoryQuery(runtime, { instanceId, remoteId }));
		runtime.queryClient.prefetchQuery(getEditOptionsQuery(runtime, instanceId));
	}, [runtime, instanceId, remoteId]);

	if (!deferredDetail) return null;
	const { collection } = deferredDetail.metadata;
	return (
		<View style={styles.footer}>
			{collection && <TitleCollection instance={instance} collection={collection} />}
			{deferredDetail.kind === "movie" && <TitleCast instance={instance} remoteId={remoteId} />}
			{hasDetails && <TitleDetails detail={deferredDetail} instance={instance} />}
			<TitleHistory instance={instance} remoteId={remoteId} />
		</View>
	);
}

const styles = StyleSheet.create({ footer: { gap: 12, paddingTop: 10 } });
