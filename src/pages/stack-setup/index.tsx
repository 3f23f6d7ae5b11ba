import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { SETUP_TINT } from "~/components/instances/setup-tint";
import { OfflineBanner } from "~/components/load-notices";
import { Screen } from "~/components/screen/screen";
import { goBack } from "~/components/screen/screen-header";
import { ScreenScroll } from "~/components/screen/screen-scroll";
import { useWriteDisabledReason } from "~/hooks/use-write-disabled-reason";
import { describeFailure } from "~/i18n/describe-failure";
import { joinNames } from "~/i18n/join-names";
import { Button } from "~/primitives/button";
import { AddIcon } from "~/primitives/icons";
import { Notice } from "~/primitives/notice";
import { RowGroup } from "~/primitives/row-group";
import { RowSkeleton } from "~/primitives/row-skeleton";
import { repeatSkeleton } from "~/primitives/skeleton";
import { Text } from "~/primitives/text";
import type { StackDiscovery } from "~/queries/instances/stack-discovery";
import { useEnabledInstances } from "~/state/instances";
import { useLeaveGuard } from "../instance-form/use-leave-guard";
import type { CandidateGroup } from "./candidate-entries";
import { CandidateRow } from "./candidate-row";
import { ConnectedRow } from "./connected-row";
import { SharedSettingsGroup } from "./shared-settings-group";
import { useStackSetup } from "./use-stack-setup";

const INCOMPLETE_GROUPS = ["needsCredentials", "needsAddress"] as const;

/** Says where the search looked, and which settings it could not read. */
function SearchSummary({ hostnames, readInstances, failures, candidates }: StackDiscovery) {
	const { t } = useTranslation();
	const names = joinNames(readInstances.map(({ name }) => name));
	const outcome = candidates.length > 0 ? "found" : "notFound";
	const scope = readInstances.length > 0 ? "withSettings" : "hostsOnly";
	return (
		<>
			{hostnames.length > 0 && (
				<Text color="secondary">
					{t(`setup.stack.${outcome}.${scope}`, { hosts: joinNames(hostnames), names })}
				</Text>
			)}
			{failures.map(({ instance, failure }) => (
				<Notice
					key={instance.id}
					tone="warning"
					title={t("setup.stack.unread", { name: instance.name })}
					message={describeFailure(failure, instance.name).message}
				/>
			))}
		</>
	);
}

export function StackSetupPage() {
	const { t } = useTranslation();
	const instances = useEnabledInstances();
	const isOffline = useWriteDisabledReason() !== null;
	const { discovery, entries, selectedCount, problems, ...setup } = useStackSetup();
	useLeaveGuard(setup.hasTypedText);

	function renderRows(group: CandidateGroup) {
		return entries
			.filter((entry) => entry.group === group)
			.map((entry) => (
				<CandidateRow
					key={entry.candidate.id}
					entry={entry}
					problem={problems[entry.candidate.id]}
					onChange={(change) => setup.changeInput(entry.candidate.id, change)}
				/>
			));
	}

	const footer =
		selectedCount > 0 ? (
			<Button
				label={t("setup.stack.connect", { count: selectedCount })}
				isBusy={setup.isConnecting}
				disabled={isOffline}
				onPress={setup.connectSelection}
			/>
		) : (
			<Button
				label={t("common.done")}
				variant={discovery.isFetching ? "secondary" : "primary"}
				onPress={goBack}
			/>
		);

	return (
		<Screen
			title={t("setup.stack.screenTitle")}
			tint={SETUP_TINT}
			footer={footer}
			onRefresh={discovery.refetch}
		>
			<ScreenScroll isNarrow>
				{isOffline && <OfflineBanner />}
				{discovery.isFetching ? (
					<Notice tone="neutral" isBusy message={t("setup.stack.searching")} />
				) : (
					discovery.data && <SearchSummary {...discovery.data} />
				)}
				<RowGroup title={t("setup.stack.group.ready")}>
					{instances.map((instance) => (
						<ConnectedRow key={instance.id} instance={instance} />
					))}
					{renderRows("ready")}
					{discovery.isLoading && repeatSkeleton(3, <RowSkeleton iconSize={36} />)}
				</RowGroup>
				{discovery.data && (
					<SharedSettingsGroup
						discovery={discovery.data}
						settings={setup.sharedSettings}
						onChange={setup.setSharedSettings}
					/>
				)}
				{INCOMPLETE_GROUPS.filter((group) => entries.some((entry) => entry.group === group)).map(
					(group) => (
						<RowGroup key={group} title={t(`setup.stack.group.${group}`)}>
							{renderRows(group)}
						</RowGroup>
					),
				)}
				<Button
					label={t("setup.stack.addManually")}
					icon={AddIcon}
					variant="plain"
					disabled={isOffline}
					onPress={() => router.push({ pathname: "/connect", params: { from: "instances" } })}
				/>
			</ScreenScroll>
		</Screen>
	);
}
