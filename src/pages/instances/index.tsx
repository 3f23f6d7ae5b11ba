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
import { AddIcon } from "~/primitives/icons";
import { RowGroup } from "~/primitives/row-group";
import { recheckAllInstances } from "~/queries/instances/status-check";
import { useRuntime } from "~/runtime/app-runtime";
import { instancesAtom } from "~/state/instances";
import { InstanceRow } from "./instance-row";

function openForm(): void {
	router.push({ pathname: "/connect", params: { from: "instances" } });
}

export function InstancesPage() {
	const { t } = useTranslation();
	const runtime = useRuntime();
	const instances = useAtomValue(instancesAtom);
	const now = useNow();
	const isOffline = useWriteDisabledReason() !== null;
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
				<Button
					label={t("instances.list.addAnother")}
					icon={AddIcon}
					variant="secondary"
					disabled={isOffline}
					onPress={openForm}
				/>
			</ScreenScroll>
		</Screen>
	);
}
