import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { PolicyRow } from "~/components/account/policy-row";
import { Hero } from "~/components/hero";
import { Screen } from "~/components/screen/screen";
import { ScreenScroll } from "~/components/screen/screen-scroll";
import { InfoIcon, PrivacyIcon } from "~/primitives/icons";
import { Row } from "~/primitives/row";
import { RowGroup } from "~/primitives/row-group";
import { useRuntime } from "~/runtime/app-runtime";
import { DataSection } from "./data-section";
import { DeviceSection } from "./device-section";
import { LinkedSection } from "./linked-section";
import { UnlinkedSection } from "./unlinked-section";

const TINT = "#3fbf6f";

export function PrivacyPage() {
	const { t } = useTranslation();
	const { backend } = useRuntime().dependencies;
	return (
		<Screen title={t("navigation.privacy")} tint={TINT}>
			<ScreenScroll isNarrow gap={28}>
				<Hero icon={PrivacyIcon} title={t("privacy.title")} message={t("privacy.message")} />
				<DeviceSection />
				<LinkedSection />
				<UnlinkedSection />
				<DataSection group="third_party" />
				<RowGroup>
					{backend.url !== null && <PolicyRow backendUrl={backend.url} />}
					<Row
						icon={InfoIcon}
						title={t("navigation.about")}
						onPress={() => router.navigate("/about")}
					/>
				</RowGroup>
			</ScreenScroll>
		</Screen>
	);
}
