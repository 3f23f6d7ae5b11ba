import { router, useLocalSearchParams } from "expo-router";
import { useAtomValue } from "jotai";
import { useEffect } from "react";
import { FormProvider, useFormState, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { listCredentialFields, SERVICES } from "~/api/registry";
import { SERVICE_STYLES } from "~/components/instances/service-icon";
import { Screen } from "~/components/screen/screen";
import { goBack } from "~/components/screen/screen-header";
import { ScreenScroll } from "~/components/screen/screen-scroll";
import { useWriteDisabledReason } from "~/hooks/use-write-disabled-reason";
import { Button } from "~/primitives/button";
import { IconButton } from "~/primitives/icon-button";
import { DeleteIcon, OfflineIcon, ScanIcon } from "~/primitives/icons";
import { Notice } from "~/primitives/notice";
import { useSheet } from "~/primitives/sheet/sheet-state";
import type { InstanceDraft } from "~/queries/instances/instance-changes";
import { deleteInstanceWrite } from "~/queries/instances/instance-writes";
import { useWrite } from "~/queries/use-write";
import { useRuntime } from "~/runtime/app-runtime";
import { useInstanceCheck } from "~/state/instance-checks";
import { hasInstancesAtom } from "~/state/instances";
import { AddressField, OtherInstancesContext } from "./address-field";
import { AdvancedSection } from "./advanced-section";
import { CredentialFields } from "./credential-fields";
import { DeleteSheet } from "./delete-sheet";
import { FormField } from "./form-field";
import { FormFooter } from "./form-footer";
import { ScanSheet } from "./scan-sheet";
import { CorrectionNotice, FailureNotice, TestNotice } from "./test-notice";
import { TypePicker } from "./type-picker";
import { useInstanceForm } from "./use-instance-form";
import { useLeaveGuard } from "./use-leave-guard";

type InstanceFormProps = { instanceId?: string; initialDraft: InstanceDraft };

export function InstanceForm({ instanceId, initialDraft }: InstanceFormProps) {
	const { t } = useTranslation();
	const runtime = useRuntime();
	const { openSheet } = useSheet();
	const { from } = useLocalSearchParams<{ from?: string }>();
	const hasInstances = useAtomValue(hasInstancesAtom);
	const {
		form,
		otherInstances,
		saveOutcome,
		testOutcome,
		pastedPage,
		isTesting,
		isAdvancedOpen,
		...actions
	} = useInstanceForm(instanceId, initialDraft);
	const type = useWatch({ control: form.control, name: "type" });
	const { isDirty, isSubmitting } = useFormState({ control: form.control });
	const deletion = useWrite(deleteInstanceWrite);
	const disabledReason = useWriteDisabledReason();
	const { failure: recordedFailure } = useInstanceCheck(instanceId ?? "");

	const isDeleted = deletion.report?.outcome === "confirmed";
	const isFinished = saveOutcome === "confirmed" || isDeleted;
	useLeaveGuard(isDirty && !isFinished);
	// The navigation waits for the render in which the leave guard is off and the tabs' routes exist.
	useEffect(() => {
		if (!isFinished) return;
		if (!hasInstances) router.dismissTo("/welcome");
		// Every tab has its own Instances screen, and only going back is sure to reach the one that was open.
		else if (from === "instances" && router.canGoBack()) router.back();
		else if (isDeleted) goBack();
		else router.dismissTo("/instances", { withAnchor: true });
	}, [isFinished, isDeleted, hasInstances, from]);

	function renderNotice() {
		if (disabledReason)
			return <Notice tone="warning" icon={OfflineIcon} message={disabledReason} />;
		if (saveOutcome && saveOutcome !== "confirmed") {
			return (
				<Notice
					tone="error"
					title={t("instances.form.saveFailed.title")}
					message={t("instances.form.saveFailed.message")}
				/>
			);
		}
		if (pastedPage)
			return (
				<CorrectionNotice
					{...pastedPage}
					service={SERVICES[type].label}
					onCorrect={actions.applyCorrection}
				/>
			);
		const onOpenAdvanced = isAdvancedOpen ? undefined : () => actions.setIsAdvancedOpen(true);
		if (testOutcome)
			return (
				<TestNotice
					{...testOutcome}
					onCorrect={actions.applyCorrection}
					onOpenAdvanced={onOpenAdvanced}
				/>
			);
		if (!recordedFailure || isDirty || isTesting) return null;
		const { name } = initialDraft.settings;
		return (
			<FailureNotice failure={recordedFailure} service={name} onOpenAdvanced={onOpenAdvanced} />
		);
	}

	const deleteButton = instanceId && (
		<IconButton
			icon={DeleteIcon}
			label={t("common.delete")}
			color="error"
			isBusy={deletion.isPending}
			disabled={disabledReason !== null}
			onPress={() =>
				openSheet(
					<DeleteSheet
						instanceId={instanceId}
						settings={initialDraft.settings}
						onConfirm={(removesWebhook) => deletion.send({ id: instanceId, removesWebhook })}
					/>,
				)
			}
		/>
	);
	const footer = (
		<FormFooter
			isTesting={isTesting}
			isSaving={isSubmitting || isFinished}
			isSaveDisabled={disabledReason !== null}
			saveLabel={t(pastedPage ? "instances.form.saveAnyway" : "common.save")}
			onTest={actions.startTest}
			onSave={actions.startSave}
		>
			{renderNotice()}
		</FormFooter>
	);

	return (
		<FormProvider {...form}>
			<OtherInstancesContext value={otherInstances}>
				<Screen
					title={t(instanceId ? "instances.form.editTitle" : "instances.form.addTitle")}
					tint={SERVICE_STYLES[type].color}
					actions={deleteButton}
					footer={footer}
				>
					<ScreenScroll isNarrow>
						<TypePicker type={type} onChange={actions.changeType} />
						<FormField
							name="name"
							nextField="baseUrl"
							label={t("instances.form.name")}
							autoCapitalize="words"
						/>
						<View style={styles.address}>
							<AddressField
								name="baseUrl"
								nextField={listCredentialFields(type)[0]}
								label={t("instances.form.address")}
								placeholder={t("instances.form.example", {
									value: `http://192.168.1.10:${SERVICES[type].defaultPort}`,
								})}
							/>
							<Button
								label={t("instances.scan.title")}
								icon={ScanIcon}
								variant="secondary"
								isCompact
								onPress={() =>
									openSheet(<ScanSheet preferredType={type} onSelect={actions.applyFoundService} />)
								}
							/>
						</View>
						<CredentialFields type={type} />
						{!runtime.dependencies.secretStore.isPersistent && (
							<Notice
								tone="warning"
								title={t("instances.form.temporarySecrets.title")}
								message={t("instances.form.temporarySecrets.message")}
							/>
						)}
						<AdvancedSection
							isOpen={isAdvancedOpen}
							onToggle={() => actions.setIsAdvancedOpen(!isAdvancedOpen)}
						/>
					</ScreenScroll>
				</Screen>
			</OtherInstancesContext>
		</FormProvider>
	);
}

const styles = StyleSheet.create({ address: { gap: 8 } });
