import type { ComponentProps } from "react";
import { type FieldPathByValue, useController, useFormContext } from "react-hook-form";
import { TextField } from "~/primitives/text-field";
import type { FormValues } from "./form-values";

type FieldName = Exclude<FieldPathByValue<FormValues, string>, "type">;

export type FormFieldProps = ComponentProps<typeof TextField> & {
	name: FieldName;
	/** Receives the focus on the keyboard's return key, which otherwise closes the keyboard. */
	nextField?: FieldName;
};

/** A `TextField` bound to the enclosing form. */
export function FormField({ name, nextField, ...props }: FormFieldProps) {
	const { setFocus } = useFormContext<FormValues>();
	const { field, fieldState } = useController<FormValues, typeof name>({ name });
	const { ref, value, onChange, onBlur } = field;
	return (
		<TextField
			autoComplete="off"
			returnKeyType={nextField ? "next" : "done"}
			submitBehavior={nextField ? "submit" : "blurAndSubmit"}
			onSubmitEditing={nextField && (() => setFocus(nextField))}
			{...props}
			ref={ref}
			value={value}
			onChangeText={onChange}
			onBlur={onBlur}
			error={fieldState.error?.message}
		/>
	);
}
