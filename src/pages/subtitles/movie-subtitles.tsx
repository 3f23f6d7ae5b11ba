import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { ManualSearchSheet } from "~/components/subtitles/manual-search-sheet";
import { useSubtitleSearch } from "~/components/subtitles/use-subtitle-search";
import { UnconfirmedBadge } from "~/components/unconfirmed-badge";
import { useWriteDisabledReason } from "~/hooks/use-write-disabled-reason";
import { formatLanguage } from "~/i18n/format-subtitles";
import { getLanguageKey, getSubtitleItemKey, type SubtitleItem } from "~/models/subtitles/subtitle";
import { Button } from "~/primitives/button";
import { Icon } from "~/primitives/icon";
import { ReleasesIcon, SearchIcon, SuccessIcon, WarningIcon } from "~/primitives/icons";
import { Row } from "~/primitives/row";
import { RowGroup } from "~/primitives/row-group";
import { useSheet } from "~/primitives/sheet/sheet-state";
import { createQueryKey } from "~/queries/query-keys";

export function MovieSubtitles({ item }: { item: SubtitleItem }) {
	const { t } = useTranslation();
	const { openSheet } = useSheet();
	const isWriteDisabled = useWriteDisabledReason(item.instanceId) !== null;
	const { isSearching, searchLanguages, cancelSearch } = useSubtitleSearch(item);
	// A file can hold several tracks of one language.
	const present = new Map(
		item.present.map((subtitle) => [
			`${getLanguageKey(subtitle)}:${subtitle.isEmbedded}`,
			subtitle,
		]),
	);
	return (
		<>
			<View style={styles.buttons}>
				{item.missing.length > 0 && (
					<Button
						label={t("subtitles.search.missing")}
						icon={SearchIcon}
						isBusy={isSearching}
						disabled={isWriteDisabled}
						onPress={() => searchLanguages(item.missing)}
						style={styles.button}
					/>
				)}
				{isSearching ? (
					<Button
						label={t("subtitles.search.cancel")}
						variant="secondary"
						onPress={cancelSearch}
						style={styles.button}
					/>
				) : (
					<Button
						label={t("subtitles.manual.open")}
						icon={ReleasesIcon}
						variant="secondary"
						disabled={isWriteDisabled}
						onPress={() => openSheet(<ManualSearchSheet item={item} />)}
						style={styles.button}
					/>
				)}
				<UnconfirmedBadge
					queryKey={createQueryKey(item.instanceId, "titleSubtitles")}
					itemKey={getSubtitleItemKey(item)}
				/>
			</View>
			{item.missing.length > 0 && (
				<RowGroup title={t("subtitles.missing")}>
					{item.missing.map((language) => (
						<Row
							key={getLanguageKey(language)}
							title={formatLanguage(language)}
							leading={<Icon glyph={WarningIcon} size={22} color="warning" isBold />}
							action={
								<Button
									label={t("subtitles.search.one")}
									aria-label={t("subtitles.search.oneLabel", {
										language: formatLanguage(language),
									})}
									variant="secondary"
									isCompact
									disabled={isWriteDisabled || isSearching}
									onPress={() => searchLanguages([language])}
								/>
							}
						/>
					))}
				</RowGroup>
			)}
			<RowGroup title={t("subtitles.present")}>
				{present.size === 0 && <Row title={t("subtitles.none")} color="secondary" />}
				{[...present].map(([key, subtitle]) => (
					<Row
						key={key}
						title={formatLanguage(subtitle)}
						value={t(subtitle.isEmbedded ? "subtitles.embedded" : "subtitles.external")}
						leading={<Icon glyph={SuccessIcon} size={22} color="success" isBold />}
					/>
				))}
			</RowGroup>
		</>
	);
}

const styles = StyleSheet.create({
	buttons: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: 8 },
	button: { flexGrow: 1, paddingHorizontal: 12 },
});
