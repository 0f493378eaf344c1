import { getIn } from 'formik';
import type { ComponentProps, ReactElement } from 'react';
import type { Form } from '../../hooks/useForm';
import { TextField } from '../ui/TextField';

type FieldName<Values> = `${keyof Values & string}${'' | `.${string}` | `[${number}]`}`;

interface FormTextFieldProps<Values> extends Omit<
  ComponentProps<typeof TextField>,
  'value' | 'onChangeText' | 'error'
> {
  form: Form<Values>;
  name: FieldName<Values>;
}

export function FormTextField<Values>({
  form,
  name,
  ...textFieldProps
}: FormTextFieldProps<Values>): ReactElement {
  return (
    <TextField
      {...textFieldProps}
      value={getIn(form.values, name)}
      {...form.getFieldProps(name)}
      onChangeText={(text) => form.setValue(name, text)}
    />
  );
}
