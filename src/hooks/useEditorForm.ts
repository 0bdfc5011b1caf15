import { yupResolver } from '@hookform/resolvers/yup';
import {
  useForm,
  useWatch,
  type DefaultValues,
  type FieldValues,
  type Path,
  type PathValue,
  type Resolver,
} from 'react-hook-form';
import type { AnyObjectSchema } from 'yup';

/** Creates an editor's form. `schema` needs rules only for the fields that can be invalid. */
export function useEditorForm<Values extends FieldValues>(
  defaultValues: Values,
  schema: AnyObjectSchema,
) {
  const form = useForm<Values>({
    defaultValues: defaultValues as DefaultValues<Values>,
    resolver: yupResolver(schema) as Resolver<Values>,
  });
  const values = useWatch({ control: form.control }) as Values;

  function setField<Name extends Path<Values>>(
    name: Name,
    value: PathValue<Values, Name>,
  ): void {
    form.setValue(name, value, { shouldDirty: true });
    if (form.formState.isSubmitted) {
      form.trigger();
    }
  }

  /** Returns the `value` and `onChange` props of a control. */
  function bindField<Name extends Path<Values> & keyof Values>(name: Name) {
    return {
      value: values[name],
      onChange: (value: Values[Name]) => setField(name, value),
    };
  }

  return { form, values, setField, bindField };
}

export type EditorForm<Values extends FieldValues> = ReturnType<
  typeof useEditorForm<Values>
>;
