import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native-unistyles";
import { Pressable } from "~/primitives/pressable";
import { Text } from "~/primitives/text";
import { MIN_TARGET_SIZE } from "~/theme/tokens";

const COLLAPSED_LINE_COUNT = 3;
/** A longer overview starts collapsed. On a phone the collapsed lines hold fewer characters than this. */
const MAX_UNCOLLAPSED_LENGTH = 220;

export function OverviewText({ text }: { text: string }) {
	const { t } = useTranslation();
	const [isExpanded, setIsExpanded] = useState(false);
	if (text === "") return null;
	if (text.length <= MAX_UNCOLLAPSED_LENGTH) return <Text color="secondary">{text}</Text>;
	return (
		<Pressable
			aria-expanded={isExpanded}
			onPress={() => setIsExpanded(!isExpanded)}
			style={styles.overview}
		>
			<Text color="secondary" numberOfLines={isExpanded ? undefined : COLLAPSED_LINE_COUNT}>
				{text}
			</Text>
			<Text variant="label">{t(isExpanded ? "title.showLess" : "title.showMore")}</Text>
		</Pressable>
	);
}

const styles = StyleSheet.create({ overview: { gap: 2, minHeight: MIN_TARGET_SIZE } });
