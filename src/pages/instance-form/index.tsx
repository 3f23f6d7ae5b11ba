import { useQuery } from "@tanstack/react-query";
import { router, useLocalSearchParams } from "expo-router";
import { useAtomValue } from "jotai";
import { useId, useState } from "react";
import { useTranslation } from "react-i18next";
import { NotFoundScreen } from "~/components/not-found-screen";
import { Screen } from "~/components/screen/screen";
import { ScreenScroll } from "~/components/screen/screen-scroll";
import { EMPTY_SECRETS, SERVICE_TYPES, type ServiceType } from "~/models/instances/instance";
import { Button } from "~/primitives/button";
import { InstancesIcon } from "~/primitives/icons";
import { MessagePanel } from "~/primitives/message-panel";
import { Skeleton } from "~/primitives/skeleton";
import { MAX_INSTANCE_COUNT } from "~/queries/instances/instance-changes";
import { useRuntime } from "~/runtime/app-runtime";
import { readInstanceSecrets } from "~/state/instance-secrets";
import { instancesAtom, useInstance } from "~/state/instances";
import { getDefaultAddress, getDefaultName, getDefaultType } from "./form-values";
import { InstanceForm } from "./instance-form";

function AddInstance({ requestedType }: { requestedType: ServiceType | undefined }) {
	const { t } = useTranslation();
	// `useState` keeps the initial list, so that saving the last permitted instance does not show the limit.
	const [instances] = useState(useAtomValue(instancesAtom));
	if (instances.length >= MAX_INSTANCE_COUNT) {
		return (
			<Screen title={t("instances.form.addTitle")}>
				<ScreenScroll>
					<MessagePanel
						icon={InstancesIcon}
						title={t("instances.limit.title", { limit: MAX_INSTANCE_COUNT })}
						message={t("instances.limit.message")}
					>
						<Button
							label={t("instances.limit.action")}
							onPress={() => router.dismissTo("/instances")}
						/>
					</MessagePanel>
				</ScreenScroll>
			</Screen>
		);
	}
	const type = requestedType ?? getDefaultType(instances);
	const name = getDefaultName(type, instances);
	const settings = {
		type,
		name,
		baseUrl: getDefaultAddress(type, instances),
		fallbackUrl: null,
		allowInsecure: false,
	};
	return <InstanceForm initialDraft={{ settings, secrets: EMPTY_SECRETS }} />;
}

function EditInstance({ instanceId }: { instanceId: string }) {
	const { t } = useTranslation();
	const { secretStore } = useRuntime().dependencies;
	// `useState` keeps the initial instance, so that the form stays mounted after Delete and can navigate.
	const [settings] = useState(useInstance(instanceId));
	const formId = useId();
	const { data: secrets } = useQuery({
		queryKey: ["formSecrets", instanceId, formId],
		// Unavailable secrets, as after a device restore, are entered again.
		queryFn: () => readInstanceSecrets(secretStore, instanceId).catch(() => EMPTY_SECRETS),
		staleTime: Number.POSITIVE_INFINITY,
		gcTime: 0,
	});
	if (!settings) return <NotFoundScreen />;
	if (secrets) return <InstanceForm instanceId={instanceId} initialDraft={{ settings, secrets }} />;
	return (
		<Screen title={t("instances.form.editTitle")}>
			<ScreenScroll isNarrow>
				<Skeleton height={58} radius={16} />
				<Skeleton height={72} />
				<Skeleton height={72} />
			</ScreenScroll>
		</Screen>
	);
}

export function InstanceFormPage() {
	const { instanceId, type } = useLocalSearchParams<{ instanceId?: string; type?: string }>();
	if (instanceId) return <EditInstance key={instanceId} instanceId={instanceId} />;
	return <AddInstance key={type} requestedType={SERVICE_TYPES.find((known) => known === type)} />;
}
