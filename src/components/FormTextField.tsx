import {useState} from 'react';
import {useController, type Control, type FieldPath, type FieldValues} from 'react-hook-form';

import {TextField, type TextFieldProps} from './TextField';

type Props<Values extends FieldValues> = TextFieldProps & {
  control: Control<Values>;
  name: FieldPath<Values>;
};

/** An uncontrolled `TextField` that reports to react-hook-form and shows the field's error. */
export function FormTextField<Values extends FieldValues>({
  control,
  name,
  ...props
}: Props<Values>) {
  const {field, fieldState} = useController({control, name});
  const [initialValue] = useState<string>(field.value);

  return (
    <TextField
      ref={field.ref}
      defaultValue={initialValue}
      error={fieldState.error?.message}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      {...props}
    />
  );
}
