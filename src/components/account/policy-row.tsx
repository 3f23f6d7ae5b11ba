import { openURL } from "expo-linking";
import { useTranslation } from "react-i18next";
import { getPrivacyPolicyUrl } from "~/api/backend/urls";
import { Icon } from "~/primitives/icon";
import { DocumentIcon, ExternalLinkIcon } from "~/primitives/icons";
import { Row } from "~/primitives/row";

export function PolicyRow({ backendUrl }: { backendUrl: string }) {
	const { t } = useTranslation();
	return (
		<Row
			role="link"
			icon={DocumentIcon}
			title={t("privacy.policy")}
			trailing={<Icon glyph={ExternalLinkIcon} size={16} color="secondary" />}
			onPress={() => openURL(getPrivacyPolicyUrl(backendUrl))}
		/>
	);
}
