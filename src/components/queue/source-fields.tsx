import { getStringAsync } from "expo-clipboard";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { formatBytes, formatReleaseName } from "~/i18n/format";
import type { DownloadProtocol } from "~/models/library/release";
import { MAX_SOURCE_FILE_BYTES } from "~/models/queue/download-source";
import { Button } from "~/primitives/button";
import { IconButton } from "~/primitives/icon-button";
import { CloseIcon, CopyIcon, FileIcon } from "~/primitives/icons";
import { Row } from "~/primitives/row";
import { RowGroup } from "~/primitives/row-group";
import { Text } from "~/primitives/text";
import { TextField } from "~/primitives/text-field";
import type { SourceDraft } from "./use-source-draft";

type SourceFieldsProps = {
	draft: SourceDraft;
	protocol: DownloadProtocol | "any";
	clientName: string;
};

/** The field for links, or the chosen file in its place. */
export function SourceFields({ draft, protocol, clientName }: SourceFieldsProps) {
	const { t } = useTranslation();
	const errorValues = { name: clientName, size: formatBytes(MAX_SOURCE_FILE_BYTES) };
	const error = draft.error ? t(`clients.add.error.${draft.error}`, errorValues) : undefined;

	async function pasteLinks(): Promise<void> {
		const text = await getStringAsync().catch(() => "");
		if (text) draft.setLinkText(`${draft.linkText}\n${text}`.trim());
		else draft.setError("empty");
	}

	if (draft.file)
		return (
			<View style={styles.group}>
				<RowGroup>
					<Row
						icon={FileIcon}
						title={formatReleaseName(draft.file.name)}
						subtitle={formatBytes(draft.file.bytes.length)}
						trailing={
							<IconButton
								icon={CloseIcon}
								label={t("clients.add.removeFile", { name: draft.file.name })}
								onPress={draft.removeFile}
							/>
						}
					/>
				</RowGroup>
				{error && (
					<Text variant="caption" color="error" role="alert">
						{error}
					</Text>
				)}
			</View>
		);
	return (
		<View style={styles.group}>
			<TextField
				label={t(`clients.add.link.${protocol}`)}
				placeholder={t(`clients.add.placeholder.${protocol}`)}
				hint={t("clients.add.linkHint")}
				inputMode="url"
				multiline
				textAlignVertical="top"
				value={draft.linkText}
				error={error}
				onChangeText={draft.setLinkText}
				style={LINKS_STYLE}
			/>
			<View style={styles.buttons}>
				<Button
					label={t("clients.add.paste")}
					icon={CopyIcon}
					variant="secondary"
					isCompact
					onPress={pasteLinks}
					style={styles.button}
				/>
				<Button
					label={t(`clients.add.chooseFile.${protocol}`)}
					icon={FileIcon}
					variant="secondary"
					isCompact
					onPress={draft.chooseFile}
					style={styles.button}
				/>
			</View>
		</View>
	);
}

/** A plain object, because Unistyles cannot style the sheet library's input. */
const LINKS_STYLE = { minHeight: 84, maxHeight: 160, paddingVertical: 12 };

const styles = StyleSheet.create({
	group: { gap: 8 },
	buttons: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
	button: { flexGrow: 1 },
});
