import { useTranslation } from "react-i18next";
import { RowGroup } from "~/primitives/row-group";
import { SwitchRow } from "~/primitives/switch";
import type { StackDiscovery } from "~/queries/instances/stack-discovery";
import type { SharedSettings } from "./candidate-entries";

type SharedSettingsGroupProps = {
	discovery: StackDiscovery;
	settings: SharedSettings;
	onChange(settings: SharedSettings): void;
};

/** Offers the proxy credentials and the away host of a connected service for the others on its server. */
export function SharedSettingsGroup({ discovery, settings, onChange }: SharedSettingsGroupProps) {
	const { t } = useTranslation();
	const sources = discovery.candidates.map(({ source }) => source.instance);
	const proxySource = sources.find(({ id }) => discovery.proxySecrets[id]);
	const awaySource = sources.find(({ fallbackUrl }) => fallbackUrl);
	if (!proxySource && !awaySource) return null;
	return (
		<RowGroup title={t("setup.stack.shared.title")}>
			{proxySource && (
				<SwitchRow
					title={t("setup.stack.shared.proxy")}
					subtitle={t("setup.stack.shared.proxyMessage", { name: proxySource.name })}
					isOn={settings.sharesProxySecrets}
					onChange={(sharesProxySecrets) => onChange({ ...settings, sharesProxySecrets })}
				/>
			)}
			{awaySource?.fallbackUrl && (
				<SwitchRow
					title={t("setup.stack.shared.away")}
					subtitle={t("setup.stack.shared.awayMessage", {
						name: awaySource.name,
						host: new URL(awaySource.fallbackUrl).hostname,
					})}
					isOn={settings.sharesAwayHost}
					onChange={(sharesAwayHost) => onChange({ ...settings, sharesAwayHost })}
				/>
			)}
		</RowGroup>
	);
}
