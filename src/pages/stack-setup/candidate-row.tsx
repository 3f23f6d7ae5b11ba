import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { listCredentialFields, SERVICES } from "~/api/registry";
import { KeyPageLink } from "~/components/instances/key-page-link";
import { PasteButton } from "~/components/instances/paste-button";
import { ServiceIcon } from "~/components/instances/service-icon";
import { describeFailure } from "~/i18n/describe-failure";
import { joinLabels } from "~/i18n/format";
import type { Failure } from "~/models/failure";
import { isPublicPlainHttp, removeScheme } from "~/models/instances/base-url";
import type { ServiceType } from "~/models/instances/instance";
import { readAddress } from "~/models/instances/service-reference";
import { Button } from "~/primitives/button";
import { ChoiceRow } from "~/primitives/choice-row";
import { Notice } from "~/primitives/notice";
import { Row } from "~/primitives/row";
import { TextField } from "~/primitives/text-field";
import type { CandidateEntry, CandidateInput, EditableField } from "./candidate-entries";
import type { CandidateProblem } from "./use-stack-setup";

type CandidateRowProps = {
	entry: CandidateEntry;
	problem: CandidateProblem | undefined;
	onChange(change: CandidateInput): void;
};

function useSubtitle({ candidate, values, group }: CandidateEntry): string {
	const { t } = useTranslation();
	const { credentials, source } = candidate;
	const sourceName = source.instance.name;
	if (group === "needsAddress") return t("setup.stack.namedBy", { name: sourceName });
	const firstLine = joinLabels(
		removeScheme(values.baseUrl),
		group === "ready" &&
			t(`setup.stack.${credentials.apiKey ? "keyFrom" : "loginFrom"}`, { name: sourceName }),
		group !== "ready" &&
			credentials.username &&
			t("setup.stack.user", { username: credentials.username }),
	);
	if (!values.fallbackUrl) return firstLine;
	return `${firstLine}\n${t("setup.stack.awayAddress", { address: removeScheme(values.fallbackUrl) })}`;
}

function listCorrectableFields(
	type: ServiceType,
	failure: Failure,
	missingFields: EditableField[],
): EditableField[] {
	const showsAddress = missingFields.includes("baseUrl") || failure.kind !== "auth_failed";
	return showsAddress ? ["baseUrl", ...listCredentialFields(type)] : listCredentialFields(type);
}

/** The missing fields or, after a failed attempt, every field that can be its cause. */
function CandidateFields({
	entry: { values, missingFields },
	problem,
	onChange,
}: CandidateRowProps) {
	const { t } = useTranslation();
	const { type, name, baseUrl } = values;
	const { failure, errors = {} } = problem ?? {};
	const fields: EditableField[] = failure
		? listCorrectableFields(type, failure, missingFields)
		: missingFields;
	const otherError = Object.entries(errors).find(
		([path]) => !fields.includes(path as EditableField),
	);
	const address = readAddress(baseUrl);
	const isUnencrypted = isPublicPlainHttp(baseUrl);
	if (fields.length === 0 && !otherError && !isUnencrypted) return null;
	return (
		<View role="group" aria-label={name} style={styles.fields}>
			{failure && <Notice tone="error" {...describeFailure(failure, name)} />}
			{otherError && <Notice tone="error" message={otherError[1]} />}
			{isUnencrypted && (
				<Notice
					tone="warning"
					title={t("instances.form.plainHttp.title")}
					message={t("instances.form.plainHttp.message")}
				/>
			)}
			{fields.map((field) => {
				const label = t(`instances.form.${field === "baseUrl" ? "address" : field}`);
				const setText = (text: string) => onChange({ [field]: text });
				const isLastCredential = field !== "baseUrl" && field === fields.at(-1);
				return (
					<TextField
						key={field}
						label={label}
						value={values[field]}
						error={errors[field]}
						hint={isLastCredential ? t(`instances.credentialHints.${type}`) : undefined}
						inputMode={field === "baseUrl" ? "url" : "text"}
						autoComplete="off"
						// The focus scrolls the field into view, which otherwise opens behind the footer.
						autoFocus={!failure && field === fields[0]}
						isSecret={field === "apiKey" || field === "password"}
						action={field !== "username" && <PasteButton label={label} onPaste={setText} />}
						onChangeText={setText}
					/>
				);
			})}
			{address && fields.includes("apiKey") && <KeyPageLink type={type} baseUrl={address} />}
		</View>
	);
}

function getActionKey({ group, values }: CandidateEntry) {
	if (group === "needsAddress") return "addAddress";
	return SERVICES[values.type].credentialFields.password ? "addLogin" : "addKey";
}

export function CandidateRow(props: CandidateRowProps) {
	const { t } = useTranslation();
	const { entry, onChange } = props;
	const { group, isSelected, values } = entry;
	const row = {
		title: values.name,
		subtitle: useSubtitle(entry),
		leading: <ServiceIcon type={values.type} size={36} />,
	};
	const toggleSelection = () => onChange({ isSelected: !isSelected });
	if (group !== "ready" && !isSelected) {
		const label = t(`setup.stack.${getActionKey(entry)}`);
		const button = (
			<Button
				label={label}
				aria-label={`${label}, ${values.name}`}
				variant="secondary"
				isCompact
				onPress={toggleSelection}
			/>
		);
		return <Row {...row} action={button} />;
	}
	return (
		<View>
			<ChoiceRow {...row} role="checkbox" isSelected={isSelected} onPress={toggleSelection} />
			{isSelected && <CandidateFields {...props} />}
		</View>
	);
}

const styles = StyleSheet.create({
	fields: { gap: 12, paddingBottom: 14 },
});
