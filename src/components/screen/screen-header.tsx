import { router } from "expo-router";
import { type ReactNode, use } from "react";
import { useTranslation } from "react-i18next";
import { Platform, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { IconButton } from "~/primitives/icon-button";
import { BackIcon, RefreshIcon, SearchIcon } from "~/primitives/icons";
import { MAX_HEADER_FONT_SCALE, Text } from "~/primitives/text";
import { SCREEN_MARGIN } from "~/theme/tokens";
import { ListPaneContext } from "../navigation/use-detail-link";
import { useRefresh } from "./use-refresh";

export type HeaderProps = {
	title: string;
	/** A tab's first screen: a large title, Search, and no back button. */
	isRoot?: boolean;
	/** For a screen whose body shows the title itself. */
	isTitleHidden?: boolean;
	/** `IconButton`s at the end of the header. */
	actions?: ReactNode;
};

export function goBack(): void {
	if (router.canGoBack()) router.back();
	else router.replace("/");
}

export function ScreenHeader({
	title,
	isRoot = false,
	isTitleHidden = false,
	actions,
}: HeaderProps) {
	const { t } = useTranslation();
	const refresh = useRefresh();
	const listPane = use(ListPaneContext);
	function leaveScreen(): void {
		listPane?.closeDetail();
		goBack();
	}
	// Browsers have no pull to refresh.
	const refreshButton = Platform.OS === "web" && refresh && (
		<IconButton
			icon={RefreshIcon}
			label={t("common.refresh")}
			isBusy={refresh.isRefreshing}
			onPress={refresh.startRefresh}
		/>
	);
	return (
		<View style={styles.header(isRoot)}>
			{!isRoot && (
				<IconButton icon={BackIcon} label={t("common.back")} isRepeatable onPress={leaveScreen} />
			)}
			<View style={styles.title}>
				{!isTitleHidden && (
					<Text
						variant={isRoot ? "title" : "section"}
						role="heading"
						numberOfLines={1}
						maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
					>
						{title}
					</Text>
				)}
			</View>
			{refreshButton}
			{actions}
			{isRoot && (
				<IconButton
					icon={SearchIcon}
					label={t("navigation.search")}
					onPress={() => router.push("/search")}
				/>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	header: (isRoot: boolean) => ({
		flexDirection: "row",
		alignItems: "center",
		minHeight: 60,
		paddingTop: 8,
		paddingBottom: 4,
		paddingLeft: isRoot ? SCREEN_MARGIN : 4,
		paddingRight: 6,
	}),
	title: { flex: 1 },
});
