import { router } from "expo-router";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { ServiceIcon } from "~/components/instances/service-icon";
import { useWriteDisabledReason } from "~/hooks/use-write-disabled-reason";
import { joinLabels } from "~/i18n/format";
import { removeScheme } from "~/models/instances/base-url";
import { findInstanceAt } from "~/models/instances/related-address";
import { Button } from "~/primitives/button";
import { ChoiceRow } from "~/primitives/choice-row";
import { AppearanceIcon } from "~/primitives/icons";
import { Notice } from "~/primitives/notice";
import { RowGroup } from "~/primitives/row-group";
import { MAX_INSTANCE_COUNT } from "~/queries/instances/instance-changes";
import {
	addInstancesWrite,
	copyPreferencesWrite,
	type InstanceAddition,
} from "~/queries/instances/instance-writes";
import type { TransferContent } from "~/queries/instances/transfer";
import { useWrite } from "~/queries/use-write";
import { useRuntime } from "~/runtime/app-runtime";
import { instancesAtom } from "~/state/instances";
import { TransferScreen } from "./transfer-screen";

export function PreviewStep({ content }: { content: TransferContent }) {
	const { t } = useTranslation();
	const { store } = useRuntime();
	// `useState` keeps the initial list, so that the rows do not change their group while they are saved.
	const [savedInstances] = useState(() => store.get(instancesAtom));
	const [additions] = useState(() =>
		content.instances.map((instance): InstanceAddition => {
			const sameType = savedInstances.filter(({ type }) => type === instance.settings.type);
			return { ...instance, replacedId: findInstanceAt(sameType, instance.settings.baseUrl)?.id };
		}),
	);
	const [selection, setSelection] = useState(additions.filter(({ replacedId }) => !replacedId));
	const [copiesPreferences, setCopiesPreferences] = useState(savedInstances.length === 0);
	const addition = useWrite(addInstancesWrite);
	const preferences = useWrite(copyPreferencesWrite);

	const newCount = selection.filter(({ replacedId }) => !replacedId).length;
	const isOverLimit = savedInstances.length + newCount > MAX_INSTANCE_COUNT;
	const limitReason = isOverLimit
		? t("setup.receive.overLimit", { limit: MAX_INSTANCE_COUNT })
		: null;
	const disabledReason = useWriteDisabledReason() ?? limitReason;

	// After a partial failure Instances shows what was saved, and the toast says how many.
	const isFinished = Boolean(addition.report?.confirmedItemCount);
	// The navigation waits for the render in which the tabs' routes exist.
	useEffect(() => {
		if (isFinished) router.dismissTo("/instances", { withAnchor: true });
	}, [isFinished]);

	function copySelection(): void {
		addition.send(additions.filter((entry) => selection.includes(entry)));
		if (copiesPreferences) preferences.send(content.preferences);
	}

	function renderRow(entry: InstanceAddition) {
		const { type, name, baseUrl, fallbackUrl, allowInsecure } = entry.settings;
		const isSelected = selection.includes(entry);
		const subtitle = joinLabels(
			removeScheme(baseUrl),
			fallbackUrl && t("setup.stack.awayAddress", { address: removeScheme(fallbackUrl) }),
			allowInsecure && t("setup.receive.ignoresCertificate"),
			!entry.enabled && t("common.status.disabled"),
		);
		return (
			<ChoiceRow
				key={additions.indexOf(entry)}
				role="checkbox"
				title={name}
				subtitle={subtitle}
				leading={<ServiceIcon type={type} size={36} />}
				isSelected={isSelected}
				onPress={() =>
					setSelection(
						isSelected ? selection.filter((other) => other !== entry) : [...selection, entry],
					)
				}
			/>
		);
	}

	const newEntries = additions.filter(({ replacedId }) => !replacedId);
	const knownEntries = additions.filter(({ replacedId }) => replacedId);
	const step = {
		number: 3,
		count: 3,
		title: t("setup.receive.preview.title"),
		message: t("setup.receive.preview.message"),
	};
	const footer = (
		<Button
			label={t("setup.receive.copy", { count: selection.length })}
			disabled={selection.length === 0 || disabledReason !== null}
			isBusy={addition.isPending || isFinished}
			onPress={copySelection}
		/>
	);
	return (
		<TransferScreen direction="receive" step={step} footer={footer}>
			{disabledReason && <Notice tone="warning" message={disabledReason} />}
			{newEntries.length > 0 && (
				<RowGroup title={t("setup.receive.new")}>{newEntries.map(renderRow)}</RowGroup>
			)}
			{knownEntries.length > 0 && (
				<RowGroup title={t("setup.receive.known")} footnote={t("setup.receive.knownNote")}>
					{knownEntries.map(renderRow)}
				</RowGroup>
			)}
			<RowGroup>
				<ChoiceRow
					role="checkbox"
					title={t("setup.receive.preferences")}
					icon={AppearanceIcon}
					isSelected={copiesPreferences}
					onPress={() => setCopiesPreferences(!copiesPreferences)}
				/>
			</RowGroup>
		</TransferScreen>
	);
}
