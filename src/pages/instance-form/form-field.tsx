import type { ComponentProps } from "react";
import { type FieldPathByValue, useController } from "react-hook-form";
import { TextField } from "~/primitives/text-field";
import type { FormValues } from "./form-values";

export type FormFieldProps = ComponentProps<typeof TextField> & {
	name: Exclude<FieldPathByValue<FormValues, string>, "type">;
};

/** A `TextField` bound to the enclosing form. */
export function FormField({ name, ...props }: FormFieldProps) {
	const { field, fieldState } = useController<FormValues, typeof name>({ name });
	const { ref, value, onChange, onBlur } = field;
	return (
		<TextField
			autoComplete="off"
			{...props}
			ref={ref}
			value={value}
			onChangeText={onChange}
			onBlur={onBlur}
			error={fieldState.error?.message}
		/>
	);
}
