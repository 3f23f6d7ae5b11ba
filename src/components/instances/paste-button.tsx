import { getStringAsync } from "expo-clipboard";
import { useTranslation } from "react-i18next";
import { Button } from "~/primitives/button";
import { showToast } from "~/primitives/toast";

type PasteButtonProps = {
	/** The label of the field that receives the text. */
	label: string;
	onPaste(text: string): void;
};

/** Reads the clipboard only when it is pressed. */
export function PasteButton({ label, onPaste }: PasteButtonProps) {
	const { t } = useTranslation();
	async function pasteText(): Promise<void> {
		// A browser rejects when the user denies access to the clipboard.
		const text = await getStringAsync().catch(() => "");
		// A copied line often includes its line break, which a single-line input would drop too.
		if (text) onPaste(text.replace(/[\r\n]+$/, ""));
		else showToast({ tone: "neutral", title: t("instances.form.clipboardEmpty") });
	}
	return (
		<Button
			label={t("instances.form.paste")}
			aria-label={t("instances.form.pasteLabel", { label })}
			variant="plain"
			isCompact
			onPress={pasteText}
		/>
	);
}
