import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Poster } from "~/components/poster";
import { Icon } from "~/primitives/icon";
import { ChevronRightIcon } from "~/primitives/icons";
import { Pressable } from "~/primitives/pressable";
import { SkeletonLine } from "~/primitives/skeleton";
import { Text } from "~/primitives/text";
import type { ShownTitle } from "./use-requested-title";

const POSTER_WIDTH = 64;

type TitleSummaryProps = {
	shownTitle: ShownTitle;
	onPress(): void;
	/** A control beside the link, in place of its chevron. */
	trailing?: ReactNode;
	/** The lines below the title. */
	children: ReactNode;
};

/** The poster and the text of a request or an issue, as one link. */
export function TitleSummary({ shownTitle, onPress, trailing, children }: TitleSummaryProps) {
	const { title, posterUrl, isPending } = shownTitle;
	return (
		<View style={styles.row}>
			<Pressable role="link" onPress={onPress} style={[styles.summary, styles.link]}>
				<Poster location={posterUrl} title={isPending ? undefined : title} width={POSTER_WIDTH} />
				<View style={styles.text}>
					{isPending ? (
						<SkeletonLine variant="rowTitle" width="60%" />
					) : (
						<Text variant="rowTitle" numberOfLines={2}>
							{title}
						</Text>
					)}
					{children}
				</View>
				{!trailing && <Icon glyph={ChevronRightIcon} size={16} color="secondary" />}
			</Pressable>
			{trailing}
		</View>
	);
}

export function TitleSummarySkeleton() {
	return (
		<View style={styles.summary}>
			<Poster location={null} title={undefined} width={POSTER_WIDTH} />
			<View style={styles.text}>
				<SkeletonLine variant="rowTitle" width="60%" />
				<SkeletonLine variant="caption" width="35%" />
				<SkeletonLine variant="caption" width="45%" />
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	summary: { flexDirection: "row", alignItems: "center", gap: 12 },
	row: { flexDirection: "row", alignItems: "flex-start" },
	link: { flex: 1 },
	text: { flex: 1, gap: 2 },
});
