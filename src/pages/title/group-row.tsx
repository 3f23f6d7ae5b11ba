import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { MonitorSwitch } from "~/components/library/monitor-switch";
import { ScopeMenuSheet } from "~/components/library/scope-menu-sheet";
import { getGroupTarget } from "~/components/library/use-scope-actions";
import { Poster } from "~/components/poster";
import { formatBytes, joinLabels } from "~/i18n/format";
import type { Title, TitleGroup } from "~/models/library/title";
import { Icon } from "~/primitives/icon";
import { IconButton } from "~/primitives/icon-button";
import { ChevronDownIcon, ChevronUpIcon, MenuIcon } from "~/primitives/icons";
import { Pressable } from "~/primitives/pressable";
import { ProgressBar } from "~/primitives/progress-bar";
import { useSheet } from "~/primitives/sheet/sheet-state";
import { Text } from "~/primitives/text";
import { MIN_TARGET_SIZE } from "~/theme/tokens";

type GroupRowProps = { title: Title; group: TitleGroup; isExpanded: boolean; onToggle(): void };

/** The header of a season or an album, which shows and hides its episodes or tracks. */
export function GroupRow({ title, group, isExpanded, onToggle }: GroupRowProps) {
	const { t } = useTranslation();
	const { openSheet } = useSheet();
	const { kind, fileCount, partCount, sizeBytes } = group;
	const target = getGroupTarget(title, group);
	const label = target.scopeLabel;
	const openMenu = () =>
		openSheet(<ScopeMenuSheet target={target} heading={label} fileCount={fileCount} />);
	const labels = joinLabels(
		group.year,
		t(`title.fileCount.${kind}`, { count: partCount, fileCount }),
		sizeBytes > 0 && formatBytes(sizeBytes),
	);
	return (
		<View style={styles.group}>
			<View style={styles.row}>
				<Pressable
					aria-label={`${label}, ${labels}`}
					aria-expanded={isExpanded}
					onPress={onToggle}
					onLongPress={openMenu}
					style={styles.summary}
				>
					{kind === "album" && (
						<Poster
							instanceId={title.instanceId}
							location={group.cover}
							title={label}
							width={52}
							aspectRatio={1}
						/>
					)}
					<View style={styles.text}>
						<View style={styles.labelRow}>
							<Text
								variant={kind === "album" ? "rowTitle" : "section"}
								numberOfLines={2}
								style={styles.label}
							>
								{label}
							</Text>
							<Icon
								glyph={isExpanded ? ChevronUpIcon : ChevronDownIcon}
								size={16}
								color="secondary"
							/>
						</View>
						<Text variant="caption" color="secondary" isTabular>
							{labels}
						</Text>
					</View>
				</Pressable>
				<MonitorSwitch target={target} label={t("title.action.monitorGroup", { label })} />
				<IconButton
					icon={MenuIcon}
					label={t("title.action.groupMenu", { label })}
					onPress={openMenu}
				/>
			</View>
			<ProgressBar percent={(100 * fileCount) / partCount} color="success" />
		</View>
	);
}

const styles = StyleSheet.create({
	group: { gap: 8, paddingTop: 14, paddingBottom: 4 },
	row: { flexDirection: "row", alignItems: "center", marginRight: -11 },
	summary: {
		flex: 1,
		flexDirection: "row",
		alignItems: "center",
		gap: 12,
		minHeight: MIN_TARGET_SIZE,
	},
	text: { flex: 1 },
	labelRow: { flexDirection: "row", alignItems: "center", gap: 6 },
	label: { flexShrink: 1 },
});
