import { useTranslation } from "react-i18next";
import { createLinkHandler } from "~/components/instances/link-handler";
import { useNow } from "~/hooks/use-now";
import { formatStoredAge } from "~/i18n/format-stored-age";
import type { Instance } from "~/models/instances/instance";
import { Icon } from "~/primitives/icon";
import { ExternalLinkIcon } from "~/primitives/icons";
import { Row } from "~/primitives/row";
import { RowGroup } from "~/primitives/row-group";
import { getActiveUrl, useInstanceCheck } from "~/state/instance-checks";

export function ConnectionSection({ instance }: { instance: Instance }) {
	const { t } = useTranslation();
	const now = useNow();
	const check = useInstanceCheck(instance.id);
	const activeUrl = getActiveUrl(instance, check);
	return (
		<RowGroup title={t("instanceDetail.connection")}>
			<Row
				title={t(
					activeUrl === instance.baseUrl ? "instanceDetail.address" : "instanceDetail.awayAddress",
				)}
				subtitle={activeUrl}
			/>
			<Row
				role="link"
				title={t("upkeep.openInBrowser")}
				trailing={<Icon glyph={ExternalLinkIcon} size={18} color="secondary" />}
				onPress={createLinkHandler(activeUrl)}
			/>
			<Row
				title={t("instanceDetail.lastCheck")}
				value={
					check.checkedAt === null ? t("common.noValue") : formatStoredAge(check.checkedAt, now)
				}
			/>
		</RowGroup>
	);
}
