import { useMutation, useQuery } from "@tanstack/react-query";
import { getStringAsync } from "expo-clipboard";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { SERVICES } from "~/api/registry";
import { ServiceIcon } from "~/components/instances/service-icon";
import { useWriteDisabledReason } from "~/hooks/use-write-disabled-reason";
import { formatBytes, formatReleaseName } from "~/i18n/format";
import type { Instance } from "~/models/instances/instance";
import { type DownloadSource, MAX_SOURCE_FILE_BYTES } from "~/models/queue/download-source";
import { Button } from "~/primitives/button";
import { Chip } from "~/primitives/chip";
import { IconButton } from "~/primitives/icon-button";
import { CloseIcon, CopyIcon, FileIcon } from "~/primitives/icons";
import { Notice } from "~/primitives/notice";
import { Row } from "~/primitives/row";
import { RowGroup } from "~/primitives/row-group";
import { Sheet } from "~/primitives/sheet/sheet";
import { useSheet } from "~/primitives/sheet/sheet-state";
import { Text } from "~/primitives/text";
import { TextField } from "~/primitives/text-field";
import { showToast } from "~/primitives/toast";
import { createClientCommands } from "~/queries/queue/client-commands";
import { getCategoriesQuery } from "~/queries/queue/download-detail";
import { useRuntime } from "~/runtime/app-runtime";
import { useSourceDraft } from "./use-source-draft";

export function AddDownloadSheet({ instance: { id, name, type } }: { instance: Instance }) {
	const { t } = useTranslation();
	const runtime = useRuntime();
	const { closeSheet } = useSheet();
	const disabledReason = useWriteDisabledReason(id);
	const protocol = SERVICES[type].protocol ?? "torrent";
	const draft = useSourceDraft(protocol);
	const [category, setCategory] = useState<string | null>(null);
	const { data: categories = [] } = useQuery(getCategoriesQuery(runtime, id));
	const { mutate, isPending } = useMutation({
		mutationFn: (source: DownloadSource) =>
			createClientCommands(runtime, id).addDownload(source, category),
		onSuccess: (outcome, source) => {
			if (outcome === "duplicate") return draft.setError("duplicate");
			if (source.type === "link") draft.setLinkText("");
			showToast({ title: t("clients.add.done", { name }) });
		},
	});

	function submitSource(): void {
		const source = isPending || disabledReason ? null : draft.validateSource();
		// This callback runs only while the sheet is open, so it never closes a later one.
		if (source) mutate(source, { onSuccess: (outcome) => outcome === "added" && closeSheet() });
	}

	async function pasteLink(): Promise<void> {
		const text = await getStringAsync().catch(() => "");
		if (text) draft.setLinkText(text.trim());
		else draft.setError("empty");
	}

	const size = formatBytes(MAX_SOURCE_FILE_BYTES);
	const error = draft.error ? t(`clients.add.error.${draft.error}`, { name, size }) : undefined;
	return (
		<Sheet
			title={t("clients.add.title")}
			subtitle={t("clients.add.subtitle")}
			leading={<ServiceIcon type={type} size={44} />}
		>
			{draft.file ? (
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
			) : (
				<View style={styles.group}>
					<TextField
						label={t(`clients.add.link.${protocol}`)}
						placeholder={t(`clients.add.placeholder.${protocol}`)}
						inputMode="url"
						returnKeyType="done"
						value={draft.linkText}
						error={error}
						onChangeText={draft.setLinkText}
						onSubmitEditing={submitSource}
					/>
					<View style={styles.sourceButtons}>
						<Button
							label={t("clients.add.paste")}
							icon={CopyIcon}
							variant="secondary"
							isCompact
							onPress={pasteLink}
						/>
						<Button
							label={t(`clients.add.chooseFile.${protocol}`)}
							icon={FileIcon}
							variant="secondary"
							isCompact
							onPress={draft.chooseFile}
							style={styles.fileButton}
						/>
					</View>
				</View>
			)}
			{categories.length > 0 && (
				<View>
					<Text variant="label" color="secondary">
						{t("clients.category")}
					</Text>
					<View role="radiogroup" aria-label={t("clients.category")} style={styles.categories}>
						{[null, ...categories].map((value) => (
							<Chip
								key={value ?? ""}
								label={value ?? t("clients.noCategory")}
								isSelected={value === category}
								onPress={() => setCategory(value)}
							/>
						))}
					</View>
				</View>
			)}
			{disabledReason && <Notice tone="warning" message={disabledReason} />}
			<Button
				label={t("clients.add.submit", { name })}
				isBusy={isPending}
				disabled={disabledReason !== null}
				onPress={submitSource}
			/>
		</Sheet>
	);
}

const styles = StyleSheet.create({
	group: { gap: 8 },
	sourceButtons: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
	fileButton: { flexGrow: 1 },
	categories: { flexDirection: "row", flexWrap: "wrap", columnGap: 8 },
});
