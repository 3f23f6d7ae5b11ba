import { router } from "expo-router";
import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { SERVICES } from "~/api/registry";
import { ScreenScroll } from "~/components/screen/screen-scroll";
import { useWriteDisabledReason } from "~/hooks/use-write-disabled-reason";
import type { ServiceType } from "~/models/instances/instance";
import { Button } from "~/primitives/button";
import { MessagePanel } from "~/primitives/message-panel";
import { instancesAtom } from "~/state/instances";
import { SERVICE_STYLES } from "./service-icon";

type ConnectPromptProps = {
	/** The type that the form opens with. */
	type: ServiceType;
	/** The screen has no use for the other types of the same capability. */
	isTypeRequired?: boolean;
	/** Replace the general text of the type's capability. */
	title?: string;
	message?: string;
};

/** The body of a screen whose service type is not connected. */
export function ConnectPrompt({
	type,
	isTypeRequired = false,
	title,
	message,
}: ConnectPromptProps) {
	const { t } = useTranslation();
	const { capability, label } = SERVICES[type];
	const disabledReason = useWriteDisabledReason();
	const disabledInstance = useAtomValue(instancesAtom).find(
		(instance) =>
			!instance.enabled &&
			(isTypeRequired ? instance.type === type : SERVICES[instance.type].capability === capability),
	);
	return (
		<ScreenScroll>
			<MessagePanel
				icon={SERVICE_STYLES[type].glyph}
				title={title ?? t(`common.connect.${capability}.title`)}
				message={disabledReason ?? message ?? t(`common.connect.${capability}.message`)}
			>
				<Button
					label={t("common.connect.button", { service: label })}
					disabled={disabledReason !== null}
					onPress={() => router.push({ pathname: "/connect", params: { type } })}
				/>
				{disabledInstance && (
					<Button
						label={t("common.connect.disabledInstance", { name: disabledInstance.name })}
						variant="secondary"
						onPress={() => router.push("/instances")}
					/>
				)}
			</MessagePanel>
		</ScreenScroll>
	);
}
