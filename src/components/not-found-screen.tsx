import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { Button } from "~/primitives/button";
import { LinkIcon } from "~/primitives/icons";
import { MessagePanel } from "~/primitives/message-panel";
import { Screen } from "./screen/screen";
import { ScreenScroll } from "./screen/screen-scroll";

/** For an unknown route, or a link to an instance that was deleted. */
export function NotFoundScreen() {
	const { t } = useTranslation();
	return (
		<Screen title={t("common.notFound.title")} isTitleHidden>
			<ScreenScroll>
				<MessagePanel
					icon={LinkIcon}
					title={t("common.notFound.title")}
					message={t("common.notFound.message")}
				>
					<Button label={t("common.notFound.action")} onPress={() => router.dismissTo("/")} />
				</MessagePanel>
			</ScreenScroll>
		</Screen>
	);
}
