import type { ComponentProps } from "react";
import { type FieldPathByValue, useController, useFormContext } from "react-hook-form";
import { PasteButton } from "~/components/instances/paste-button";
import { TextField } from "~/primitives/text-field";
import type { FormValues } from "./form-values";

type FieldName = Exclude<FieldPathByValue<FormValues, string>, "type">;

export type FormFieldProps = ComponentProps<typeof TextField> & {
	name: FieldName;
	/** Receives the focus on the keyboard's return key, which otherwise closes the keyboard. */
	nextField?: FieldName;
	/** Adds a Paste button, which replaces the value. */
	canPaste?: boolean;
};

/** A `TextField` bound to the enclosing form. */
export function FormField({ name, nextField, canPaste = false, ...props }: FormFieldProps) {
	const { setFocus } = useFormContext<FormValues>();
	const { field, fieldState } = useController<FormValues, typeof name>({ name });
	const { ref, value, onChange, onBlur } = field;
	return (
		<TextField
			autoComplete="off"
			returnKeyType={nextField ? "next" : "done"}
			submitBehavior={nextField ? "submit" : "blurAndSubmit"}
			onSubmitEditing={nextField && (() => setFocus(nextField))}
			action={canPaste && <PasteButton label={props.label} onPaste={onChange} />}
			{...props}
			ref={ref}
			value={value}
			onChangeText={onChange}
			onBlur={onBlur}
			error={fieldState.error?.message}
		/>
	);
}
