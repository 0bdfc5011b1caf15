import { yupResolver } from '@hookform/resolvers/yup';
import { useEffect, useState } from 'react';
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
import { diffSets, type SetChange } from '@/domain/setChanges';
import { pickChangedFields } from '@/redux/sync/entityWrites';

type Changes<Fields, SetName extends keyof Fields> = Partial<
  Omit<Fields, SetName>
> & {
  [Name in SetName]?: Fields[Name] extends (infer Item)[]
    ? SetChange<Item>
    : never;
};

/**
 * Creates an editor's form. It reads `defaultValues` once. `schema` needs rules only for the fields that can be invalid.
 * `proposedValues` are entered as unsaved changes.
 */
export function useEditorForm<Values extends FieldValues>(
  defaultValues: Values | (() => Values),
  schema: AnyObjectSchema,
  proposedValues?: NoInfer<Partial<Values>>,
) {
  const [initialValues] = useState(defaultValues);
  const form = useForm<Values>({
    defaultValues: initialValues as DefaultValues<Values>,
    resolver: yupResolver(schema) as Resolver<Values>,
  });
  const values = useWatch({ control: form.control }) as Values;

  useEffect(() => {
    if (proposedValues) {
      form.reset(
        { ...initialValues, ...proposedValues },
        { keepDefaultValues: true },
      );
    }
  }, [form, initialValues, proposedValues]);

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

  /**
   * Returns the fields that the user changed since the editor opened, so that Save keeps what changed elsewhere meanwhile.
   * Each of `setFieldNames` becomes its added and removed items.
   */
  function pickChanges<
    Fields extends object,
    SetName extends keyof Fields = never,
  >(
    toFields: (values: Values) => Fields,
    setFieldNames: SetName[] = [],
  ): NoInfer<Changes<Fields, SetName>> {
    // The schema trims and normalizes, which is no change by the user.
    const castFields = (rawValues: Values) =>
      toFields(schema.cast(rawValues, { assert: false }) as Values);
    const initialFields = castFields(initialValues);
    const changes = pickChangedFields(
      initialFields,
      castFields(form.getValues()),
    );
    const setChanges = setFieldNames
      .filter(name => name in changes)
      .map(name => [
        name,
        diffSets(initialFields[name] as unknown[], changes[name] as unknown[]),
      ]);
    return { ...changes, ...Object.fromEntries(setChanges) };
  }

  return { form, values, initialValues, setField, bindField, pickChanges };
}

export type EditorForm<Values extends FieldValues> = ReturnType<
  typeof useEditorForm<Values>
>;
