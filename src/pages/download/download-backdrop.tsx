import type { SharedValue } from "react-native-reanimated";
import { TitleBackdrop } from "~/components/library/title-backdrop";
import type { TitleId } from "~/queries/library/title-keys";
import { useBackdrop } from "~/queries/library/use-backdrop";

type DownloadBackdropProps = TitleId & { scrollOffset: SharedValue<number> };

/** The wide image of the title that a download is for. */
export function DownloadBackdrop({ instanceId, remoteId, scrollOffset }: DownloadBackdropProps) {
	const location = useBackdrop({ instanceId, remoteId });
	return <TitleBackdrop instanceId={instanceId} location={location} scrollOffset={scrollOffset} />;
}
