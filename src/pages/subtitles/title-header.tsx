import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Poster } from "~/components/poster";
import { joinLabels } from "~/i18n/format";
import type { TitleDetail } from "~/models/library/title";
import { Badge } from "~/primitives/badge";
import { SkeletonLine } from "~/primitives/skeleton";
import { Text } from "~/primitives/text";
import { useHasLargeText } from "~/primitives/use-has-large-text";

type TitleHeaderProps = {
	/** While it is undefined the header is a skeleton. */
	title: TitleDetail | undefined;
	instanceName?: string;
	/** Undefined while unknown. */
	status?: { label: string; isComplete: boolean };
	/** Notices and buttons below the poster. */
	children?: ReactNode;
};

export function TitleHeader({ title, instanceName, status, children }: TitleHeaderProps) {
	const isPosterShown = !useHasLargeText();
	return (
		<View style={styles.header}>
			<View style={styles.row}>
				{isPosterShown && (
					<Poster
						instanceId={title?.instanceId}
						location={title?.poster}
						title={title?.title}
						width={84}
					/>
				)}
				<View style={styles.text}>
					{title ? (
						<Text variant="metric" role="heading" numberOfLines={3}>
							{title.title}
						</Text>
					) : (
						<SkeletonLine variant="metric" width="70%" />
					)}
					<Text color="secondary">{joinLabels(title?.year, instanceName)}</Text>
					{status && (
						<View style={styles.status}>
							<Badge label={status.label} tone={status.isComplete ? "success" : "warning"} />
						</View>
					)}
				</View>
			</View>
			{children}
		</View>
	);
}

const styles = StyleSheet.create({
	header: { gap: 16 },
	row: { flexDirection: "row", alignItems: "center", gap: 16 },
	text: { flex: 1, gap: 2 },
	status: { flexDirection: "row", marginTop: 6 },
});
