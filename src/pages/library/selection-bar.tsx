import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useWriteBlockGetter } from "~/hooks/use-write-block";
import { formatCount } from "~/i18n/format";
import type { Instance } from "~/models/instance";
import type { Title } from "~/models/title";
import { Button } from "~/primitives/button";
import { SearchIcon } from "~/primitives/icons";
import { ConfirmSheet } from "~/primitives/sheet/confirm-sheet";
import { useSheet } from "~/primitives/sheet/sheet-state";
import { Text } from "~/primitives/text";
import { showToast } from "~/primitives/toast";
import { useRuntime } from "~/queries/runtime";
import { queueSearches, setTitlesMonitored } from "~/queries/title-writes";

/** A larger search asks first, because indexers limit requests per day. */
const MAX_UNCONFIRMED_SEARCH_COUNT = 10;

type BulkAction = "monitor" | "unmonitor" | "search";

/** Captured at the press, because the action can remove its titles from the filtered grid. */
type BulkRequest = {
	action: BulkAction;
	titles: Title[];
	toast: { title: string; message: string };
};

type SelectionBarProps = {
	/** The selected tiles' copies that pass the filter. */
	titles: Title[];
	selectedCount: number;
	instances: Instance[];
	/** Runs after a successful action. A failed one keeps the selection. */
	onDone(): void;
};

export function SelectionBar({ titles, selectedCount, instances, onDone }: SelectionBarProps) {
	const { t } = useTranslation();
	const runtime = useRuntime();
	const { openSheet } = useSheet();
	const getWriteBlock = useWriteBlockGetter();
	const affected = instances.filter(({ id }) => titles.some(({ instanceId }) => instanceId === id));
	const names = affected.map(({ name }) => name).join(", ");
	const disabledReason = affected.map(({ id }) => getWriteBlock(id)).find(Boolean);
	const counts = { count: selectedCount, formattedCount: formatCount(selectedCount) };

	const mutation = useMutation({
		mutationFn: ({ action, titles }: BulkRequest) =>
			action === "search"
				? queueSearches(runtime, titles)
				: setTitlesMonitored(runtime, titles, action === "monitor"),
		onSuccess: (_result, { toast }) => showToast(toast),
	});

	function startAction(action: BulkAction): void {
		const toast = { title: t(`library.selection.done.${action}`, counts), message: names };
		mutation.mutate({ action, titles, toast }, { onSuccess: onDone });
	}

	function requestAction(action: BulkAction): void {
		if (action !== "search" || selectedCount <= MAX_UNCONFIRMED_SEARCH_COUNT) startAction(action);
		else
			openSheet(
				<ConfirmSheet
					title={t("library.selection.searchQuestion", counts)}
					subtitle={names}
					message={t("library.selection.searchWarning")}
					confirmLabel={t("title.action.search")}
					isDestructive={false}
					onConfirm={() => startAction(action)}
				/>,
			);
	}

	return (
		<View style={styles.bar}>
			<Text variant="caption" color={disabledReason ? "warning" : "secondary"} align="center">
				{disabledReason ??
					(names ? t("library.selection.appliesTo", { names }) : t("library.selection.hint"))}
			</Text>
			<View style={styles.buttons}>
				{(["monitor", "unmonitor", "search"] as const).map((action) => (
					<Button
						key={action}
						label={t(`library.selection.${action}`)}
						icon={action === "search" ? SearchIcon : undefined}
						variant={action === "search" ? "primary" : "secondary"}
						isCompact
						isBusy={mutation.isPending && mutation.variables.action === action}
						disabled={titles.length === 0 || Boolean(disabledReason) || mutation.isPending}
						onPress={() => requestAction(action)}
						style={styles.button}
					/>
				))}
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	bar: { gap: 8 },
	buttons: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
	button: { flexGrow: 1 },
});
