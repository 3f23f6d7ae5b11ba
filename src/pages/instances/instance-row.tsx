import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { ServiceIcon } from "~/components/instances/service-icon";
import { STATUS_COLORS, StatusDot } from "~/components/instances/status-dot";
import { OpenRowHighlight } from "~/components/navigation/open-row-highlight";
import { useDetailLink } from "~/components/navigation/use-detail-link";
import { describeFailure } from "~/i18n/describe-failure";
import { joinLabels } from "~/i18n/format";
import { formatStoredAge } from "~/i18n/format-stored-age";
import { removeScheme } from "~/models/instances/base-url";
import type { Instance } from "~/models/instances/instance";
import { Pressable } from "~/primitives/pressable";
import { Text } from "~/primitives/text";
import { getActiveUrl, useInstanceCheck } from "~/state/instance-checks";
import { EnabledSwitch } from "./enabled-switch";

/** An address has no spaces at which it could wrap. */
const MAX_ADDRESS_FONT_SCALE = 1.5;

export function InstanceRow({ instance, now }: { instance: Instance; now: number }) {
	const { t } = useTranslation();
	const { id, type, name, enabled } = instance;
	const check = useInstanceCheck(id);

	const status = enabled ? check.status : "unknown";
	const statusText = t(`common.status.${enabled ? status : "disabled"}`);
	const checkText =
		enabled &&
		check.checkedAt !== null &&
		t("instances.list.checked", { age: formatStoredAge(check.checkedAt, now) });
	const failure = enabled ? check.failure : null;
	const failureTitle = failure && describeFailure(failure).title;
	const cause = failureTitle !== statusText && failureTitle;
	const { isBesideDetail, isOpen, openDetail } = useDetailLink({ instanceId: id });

	function openInstance(): void {
		if (isBesideDetail) openDetail(() => router.push(`/instance/${id}`));
		else router.push({ pathname: "/connect", params: { instanceId: id, from: "instances" } });
	}

	return (
		<View style={styles.row}>
			{isOpen && <OpenRowHighlight overhang={14} />}
			<Pressable
				aria-label={[name, statusText, cause, checkText].filter(Boolean).join(", ")}
				onPress={openInstance}
				style={styles.button}
			>
				<ServiceIcon type={type} size={40} />
				<View style={styles.text}>
					<Text variant="rowTitle" color={enabled ? "primary" : "secondary"} numberOfLines={2}>
						{name}
					</Text>
					<Text
						variant="caption"
						color="secondary"
						numberOfLines={1}
						ellipsizeMode="middle"
						maxFontSizeMultiplier={MAX_ADDRESS_FONT_SCALE}
					>
						{removeScheme(getActiveUrl(instance, check))}
					</Text>
					<View style={styles.statusLine}>
						<View style={styles.status}>
							<StatusDot status={status} />
							<Text variant="caption" color={STATUS_COLORS[status]}>
								{statusText}
							</Text>
						</View>
						<Text variant="caption" color="secondary">
							{joinLabels(cause, checkText)}
						</Text>
					</View>
				</View>
			</Pressable>
			<EnabledSwitch instance={instance} />
		</View>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", alignItems: "center", gap: 12 },
	button: { flex: 1, flexDirection: "row", alignItems: "center", gap: 12, paddingVertical: 12 },
	text: { flex: 1, gap: 1 },
	statusLine: { flexDirection: "row", flexWrap: "wrap", columnGap: 8 },
	status: { flexShrink: 1, flexDirection: "row", alignItems: "center", gap: 6 },
});
