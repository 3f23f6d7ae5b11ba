import { router } from "expo-router";
import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { SERVICES } from "~/api/registry";
import { LoadNotices } from "~/components/load-notices";
import { Screen } from "~/components/screen/screen";
import { ScreenScroll } from "~/components/screen/screen-scroll";
import { useNow } from "~/hooks/use-now";
import { useWriteDisabledReason } from "~/hooks/use-write-disabled-reason";
import { joinLabels } from "~/i18n/format";
import { SERVICE_TYPES } from "~/models/instances/instance";
import { Button } from "~/primitives/button";
import { IconButton } from "~/primitives/icon-button";
import { AddIcon, CameraScanIcon, DeviceIcon, ScanIcon } from "~/primitives/icons";
import { Row } from "~/primitives/row";
import { RowGroup } from "~/primitives/row-group";
import { recheckAllInstances } from "~/queries/instances/status-check";
import { useRuntime } from "~/runtime/app-runtime";
import { instancesAtom } from "~/state/instances";
import { InstanceRow } from "./instance-row";
import { StackOffer } from "./stack-offer";

function openForm(): void {
	router.push({ pathname: "/connect", params: { from: "instances" } });
}

export function InstancesPage() {
	const { t } = useTranslation();
	const runtime = useRuntime();
	const instances = useAtomValue(instancesAtom);
	const now = useNow();
	const isOffline = useWriteDisabledReason() !== null;
	const onlyInstance = instances.length === 1 ? instances[0] : undefined;
	const groups = SERVICE_TYPES.map((type) => ({
		type,
		members: instances.filter((instance) => instance.type === type),
	})).filter(({ members }) => members.length > 0);

	return (
		<Screen
			title={t("navigation.instances")}
			onRefresh={() => recheckAllInstances(runtime)}
			actions={
				<IconButton
					icon={AddIcon}
					label={t("instances.form.addTitle")}
					disabled={isOffline}
					onPress={openForm}
				/>
			}
		>
			<ScreenScroll isNarrow>
				<LoadNotices states={[]} />
				{groups.map(({ type, members }) => (
					<RowGroup
						key={type}
						title={joinLabels(SERVICES[type].label, t(`common.serviceRole.${type}`))}
					>
						{members.map((instance) => (
							<InstanceRow key={instance.id} instance={instance} now={now} />
						))}
					</RowGroup>
				))}
				{onlyInstance && <StackOffer instance={onlyInstance} disabled={isOffline} />}
				<Button
					label={t("instances.list.addAnother")}
					icon={AddIcon}
					variant="secondary"
					disabled={isOffline}
					onPress={openForm}
				/>
				<RowGroup>
					{!onlyInstance && (
						<Row
							title={t("setup.stack.title")}
							subtitle={t("setup.stack.subtitle")}
							icon={ScanIcon}
							disabled={isOffline}
							onPress={() => router.push("/add-stack")}
						/>
					)}
					<Row
						title={t("setup.send.title")}
						subtitle={t("setup.send.subtitle")}
						icon={DeviceIcon}
						onPress={() => router.push("/copy-setup")}
					/>
					<Row
						title={t("setup.receive.title")}
						subtitle={t("setup.receive.subtitle")}
						icon={CameraScanIcon}
						disabled={isOffline}
						onPress={() => router.push("/receive-setup")}
					/>
				</RowGroup>
			</ScreenScroll>
		</Screen>
	);
}
