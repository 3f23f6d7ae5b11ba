import { useAtomValue } from "jotai";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { createTargetDraft, parseTargetDraft } from "~/models/queue/download-input";
import type { QueueRow } from "~/models/queue/queue-row";
import { countFacetValues } from "~/models/queue/queue-view";
import { findTrackerRule, type SeedingTarget } from "~/models/queue/seeding-goal";
import { Button } from "~/primitives/button";
import { Notice } from "~/primitives/notice";
import { Row } from "~/primitives/row";
import { RowGroup } from "~/primitives/row-group";
import { Sheet } from "~/primitives/sheet/sheet";
import { useSheet } from "~/primitives/sheet/sheet-state";
import { SwitchRow } from "~/primitives/switch";
import { setTrackerRuleWrite } from "~/queries/queue/tracker-rule-writes";
import { useWrite } from "~/queries/use-write";
import { trackerRulesAtom } from "~/state/queue";
import { describeTarget } from "./seeding-text";
import { TargetFields } from "./target-fields";

/** `onSaved` replaces closing the sheet. */
export function TrackerRuleSheet({ host, onSaved }: { host: string; onSaved?(): void }) {
	const { t } = useTranslation();
	const { closeSheet } = useSheet();
	const { send } = useWrite(setTrackerRuleWrite);
	const rule = findTrackerRule(useAtomValue(trackerRulesAtom), host);
	const [draft, setDraft] = useState(() => createTargetDraft(rule));
	const [showsErrors, setShowsErrors] = useState(false);
	const { target, errors } = parseTargetDraft(draft);

	async function saveRule(savedTarget: SeedingTarget | null): Promise<void> {
		const { outcome } = await send({ host, target: savedTarget });
		if (outcome === "confirmed") (onSaved ?? closeSheet)();
	}

	return (
		<Sheet title={host} subtitle={t("seeding.rules.editSubtitle")}>
			<TargetFields draft={draft} errors={showsErrors ? errors : undefined} onChange={setDraft} />
			<RowGroup>
				<SwitchRow
					title={t("seeding.rules.requiresBoth")}
					subtitle={t("seeding.rules.requiresBothHint")}
					isOn={draft.requiresBoth}
					onChange={(requiresBoth) => setDraft({ ...draft, requiresBoth })}
				/>
			</RowGroup>
			<View style={styles.buttons}>
				<Button
					label={t("seeding.rules.save")}
					onPress={() => (target ? saveRule(target) : setShowsErrors(true))}
				/>
				{rule && (
					<Button
						label={t("seeding.rules.delete")}
						variant="plainDestructive"
						onPress={() => saveRule(null)}
					/>
				)}
			</View>
		</Sheet>
	);
}

/** The trackers of `rows`, and every other tracker that has a rule. */
export function TrackerRulesSheet({ rows }: { rows: QueueRow[] }) {
	const { t } = useTranslation();
	const { openSheet } = useSheet();
	const rules = useAtomValue(trackerRulesAtom);
	const torrentCounts = new Map(countFacetValues(rows, "tracker"));
	const hosts = [...new Set([...torrentCounts.keys(), ...Object.keys(rules)])];
	const reopenSheet = () => openSheet(<TrackerRulesSheet rows={rows} />);
	return (
		<Sheet title={t("seeding.rules.title")} subtitle={t("seeding.rules.subtitle")}>
			{hosts.length === 0 ? (
				<Notice tone="neutral" message={t("seeding.rules.empty")} />
			) : (
				<RowGroup footnote={t("seeding.rules.footnote")}>
					{hosts.map((host) => {
						const rule = findTrackerRule(rules, host);
						return (
							<Row
								key={host}
								title={host}
								subtitle={t("seeding.torrentCount", { count: torrentCounts.get(host) ?? 0 })}
								value={rule ? describeTarget(rule) : t("seeding.rules.none")}
								onPress={() => openSheet(<TrackerRuleSheet host={host} onSaved={reopenSheet} />)}
							/>
						);
					})}
				</RowGroup>
			)}
		</Sheet>
	);
}

const styles = StyleSheet.create({ buttons: { gap: 8 } });
