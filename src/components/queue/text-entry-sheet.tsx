import { useState } from "react";
import { Button } from "~/primitives/button";
import { Sheet, type SheetHeading } from "~/primitives/sheet/sheet";
import { useSheet } from "~/primitives/sheet/sheet-state";
import { TextField } from "~/primitives/text-field";

type TextEntrySheetProps = SheetHeading & {
	label: string;
	hint?: string;
	submitLabel: string;
	initialText?: string;
	/** Returns the error of `text` as user text, or null when it is valid. */
	validate(text: string): string | null;
	/** Runs after the sheet closes, so it can open a confirmation. */
	onSubmit(text: string): void;
};

/** A sheet with one text field. */
export function TextEntrySheet({
	label,
	hint,
	submitLabel,
	initialText = "",
	validate,
	onSubmit,
	...heading
}: TextEntrySheetProps) {
	const { closeSheet } = useSheet();
	const [text, setText] = useState(initialText);
	const [showsError, setShowsError] = useState(false);
	const error = validate(text);

	function submitText(): void {
		setShowsError(true);
		if (error) return;
		closeSheet();
		onSubmit(text);
	}

	return (
		<Sheet {...heading}>
			<TextField
				label={label}
				hint={hint}
				value={text}
				error={(showsError && error) || undefined}
				returnKeyType="done"
				onChangeText={setText}
				onSubmitEditing={submitText}
			/>
			<Button label={submitLabel} onPress={submitText} />
		</Sheet>
	);
}
