import { useController, useFieldArray } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Button } from "~/primitives/button";
import { Icon } from "~/primitives/icon";
import { AddIcon, ChevronDownIcon, ChevronUpIcon } from "~/primitives/icons";
import { Pressable } from "~/primitives/pressable";
import { RowGroup } from "~/primitives/row-group";
import { SwitchRow } from "~/primitives/switch";
import { Text } from "~/primitives/text";
import { useRuntime } from "~/runtime/app-runtime";
import { AddressField } from "./address-field";
import { FormField } from "./form-field";
import { MAX_HEADER_COUNT } from "./form-schema";
import type { FormValues } from "./form-values";
import { PinnedCertificates } from "./pinned-certificates";

export const ADVANCED_FIELDS = [
	"fallbackUrl",
	"proxyUsername",
	"proxyPassword",
	"headers",
] as const;

function GroupHeading({ title, message }: { title: string; message: string }) {
	return (
		<View style={styles.heading}>
			<Text variant="rowTitle" role="heading">
				{title}
			</Text>
			<Text variant="caption" color="secondary">
				{message}
			</Text>
		</View>
	);
}

function CertificateSwitch() {
	const { t } = useTranslation();
	const { isBrowser } = useRuntime().dependencies.transport;
	const { field } = useController<FormValues, "allowInsecure">({ name: "allowInsecure" });
	return (
		<RowGroup>
			<SwitchRow
				title={t("instances.advanced.certificate.title")}
				subtitle={t(`instances.advanced.certificate.${isBrowser ? "unavailable" : "message"}`)}
				isOn={field.value}
				onChange={field.onChange}
				disabled={isBrowser}
			/>
		</RowGroup>
	);
}

function HeaderFields() {
	const { t } = useTranslation();
	const { fields, append, remove } = useFieldArray<FormValues>({ name: "headers" });
	return (
		<>
			{fields.map(({ id }, index) => {
				const number = index + 1;
				return (
					<View key={id} style={styles.header}>
						<FormField
							name={`headers.${index}.name`}
							nextField={`headers.${index}.value`}
							label={t("instances.advanced.headers.name", { number })}
							placeholder={t("instances.form.example", {
								value: index === 1 ? "CF-Access-Client-Secret" : "CF-Access-Client-Id",
							})}
						/>
						<FormField
							name={`headers.${index}.value`}
							label={t("instances.advanced.headers.value", { number })}
							isSecret
						/>
						{fields.length > 1 && (
							<Button
								label={t("instances.advanced.headers.remove", { number })}
								variant="plainDestructive"
								isCompact
								onPress={() => remove(index)}
							/>
						)}
					</View>
				);
			})}
			<Button
				label={t(
					`instances.advanced.headers.${fields.length < MAX_HEADER_COUNT ? "add" : "limit"}`,
					{ limit: MAX_HEADER_COUNT },
				)}
				icon={AddIcon}
				variant="secondary"
				isCompact
				disabled={fields.length >= MAX_HEADER_COUNT}
				onPress={() => append({ name: "", value: "" })}
			/>
		</>
	);
}

export function AdvancedSection({ isOpen, onToggle }: { isOpen: boolean; onToggle(): void }) {
	const { t } = useTranslation();
	return (
		<>
			<PinnedCertificates />
			<Pressable
				aria-label={t("instances.advanced.title")}
				aria-expanded={isOpen}
				onPress={onToggle}
				style={styles.toggle}
			>
				<View style={styles.toggleText}>
					<Text variant="rowTitle">{t("instances.advanced.title")}</Text>
					<Text variant="caption" color="secondary">
						{t("instances.advanced.summary")}
					</Text>
				</View>
				<Icon glyph={isOpen ? ChevronUpIcon : ChevronDownIcon} size={18} />
			</Pressable>
			{isOpen && (
				<>
					<AddressField
						name="fallbackUrl"
						label={t("instances.advanced.fallbackUrl.label")}
						hint={t("instances.advanced.fallbackUrl.hint")}
						placeholder={t("instances.form.example", { value: "https://media.example.com" })}
					/>
					<CertificateSwitch />
					<GroupHeading
						title={t("instances.advanced.proxy.title")}
						message={t("instances.advanced.proxy.message")}
					/>
					<FormField
						name="proxyUsername"
						nextField="proxyPassword"
						label={t("instances.advanced.proxy.username")}
					/>
					<FormField name="proxyPassword" label={t("instances.advanced.proxy.password")} isSecret />
					<GroupHeading
						title={t("instances.advanced.headers.title")}
						message={t("instances.advanced.headers.message")}
					/>
					<HeaderFields />
				</>
			)}
		</>
	);
}

const styles = StyleSheet.create((theme) => ({
	toggle: {
		flexDirection: "row",
		alignItems: "center",
		gap: 10,
		paddingHorizontal: 14,
		paddingVertical: 10,
		borderRadius: theme.radius.card,
		backgroundColor: theme.colors.surface,
	},
	toggleText: { flex: 1, gap: 1 },
	heading: { gap: 2, marginTop: 8 },
	header: { gap: 12 },
}));
