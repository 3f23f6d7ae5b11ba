import { openURL } from "expo-linking";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { ActionButton } from "~/components/library/action-button";
import { EditTitleSheet } from "~/components/library/edit-title";
import { useFileActions } from "~/components/library/files/use-file-actions";
import { getTitleTarget } from "~/components/library/use-scope-actions";
import { useWriteDisabledReason } from "~/hooks/use-write-disabled-reason";
import type { Instance } from "~/models/instances/instance";
import { getTrailerUrl } from "~/models/library/external-links";
import type { Title, TitleDetail } from "~/models/library/title";
import { Button } from "~/primitives/button";
import { IconButton } from "~/primitives/icon-button";
import { EditIcon, ExternalLinkIcon, ResumeIcon, SubtitleIcon } from "~/primitives/icons";
import { useSheet } from "~/primitives/sheet/sheet-state";
import { useSubtitleInstance } from "~/queries/subtitles/use-subtitle-match";
import { LinksSheet } from "./links-sheet";

/** Absent unless a Bazarr serves the title's manager. */
function SubtitlesButton({ title }: { title: Title }) {
	const { t } = useTranslation();
	if (!useSubtitleInstance(title)) return null;
	return (
		<IconButton
			icon={SubtitleIcon}
			shape="square"
			label={t("title.action.subtitles")}
			onPress={() =>
				router.push({
					pathname: "/subtitles/[instanceId]/[titleId]",
					params: { instanceId: title.instanceId, titleId: title.remoteId },
				})
			}
		/>
	);
}

type TitleButtonsProps = { title: Title; detail: TitleDetail | undefined; instance: Instance };

/** The actions beside the main card's own. Searching is in that card when a file is missing, and in the menu. */
export function TitleButtons({ title, detail, instance }: TitleButtonsProps) {
	const { t } = useTranslation();
	const { openSheet } = useSheet();
	const disabledReason = useWriteDisabledReason(instance.id);
	const { replaceAction } = useFileActions(getTitleTarget(title), title.hasFile ? 1 : 0);
	const trailerUrl = detail && getTrailerUrl(detail);
	const editAction = {
		label: t("common.edit"),
		icon: EditIcon,
		disabledReason,
		onPress: () => openSheet(<EditTitleSheet title={title} />),
	};
	return (
		<View style={styles.buttons}>
			{trailerUrl && (
				<ActionButton
					role="link"
					action={{
						label: t("title.action.trailer"),
						icon: ResumeIcon,
						onPress: () => openURL(trailerUrl),
					}}
					style={styles.button}
				/>
			)}
			<ActionButton action={replaceAction ?? editAction} style={styles.button} />
			<View style={styles.linkButtons}>
				<Button
					label={t("title.action.links")}
					icon={ExternalLinkIcon}
					variant="secondary"
					isCompact
					disabled={!detail}
					onPress={() => detail && openSheet(<LinksSheet detail={detail} instance={instance} />)}
					style={styles.button}
				/>
				{(title.kind === "series" || title.kind === "movie") && <SubtitlesButton title={title} />}
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	buttons: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
	// These wrap together, so that the Subtitles icon is never alone on a line.
	linkButtons: { flexGrow: 1, flexDirection: "row", gap: 8 },
	button: { flexGrow: 1, paddingHorizontal: 8 },
});
