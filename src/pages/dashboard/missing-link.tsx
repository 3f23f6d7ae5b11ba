import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native-unistyles";
import type { Instance } from "~/models/instances/instance";
import { Icon } from "~/primitives/icon";
import { ChevronRightIcon } from "~/primitives/icons";
import { Pressable } from "~/primitives/pressable";
import { MIN_TARGET_SIZE } from "~/theme/tokens";

/** Covers the count line of a manager's card. It is the card's sibling, because controls cannot nest. */
export function MissingLink({ instance, count }: { instance: Instance; count: number }) {
	const { t } = useTranslation();
	return (
		<Pressable
			role="link"
			aria-label={t("wanted.openCount", { count, name: instance.name })}
			onPress={() => router.push({ pathname: "/wanted", params: { instanceId: instance.id } })}
			style={styles.link}
		>
			<Icon glyph={ChevronRightIcon} size={14} color="secondary" />
		</Pressable>
	);
}

const styles = StyleSheet.create({
	link: {
		position: "absolute",
		right: 0,
		bottom: 0,
		left: 0,
		height: MIN_TARGET_SIZE,
		alignItems: "flex-end",
		justifyContent: "flex-end",
		paddingRight: 8,
		paddingBottom: 14,
	},
});
