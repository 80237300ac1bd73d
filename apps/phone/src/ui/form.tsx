import { type FormikErrors, type FormikHelpers, type FormikValues, getIn, setIn, useFormik } from 'formik';
import { useState } from 'react';
import type { z } from 'zod';
import { errorText } from '../i18n/errors.ts';
import { Banner } from './banner';
import { type IssueMessages, issueText } from './issue-text.ts';

interface Options<Values, Schema extends z.ZodType> {
  /** The schema from core that the server checks with too. */
  schema: Schema;
  initialValues: Values;
  /** Gets the parsed values. What it throws becomes `failure`, and the typed text stays. */
  onSubmit(parsed: z.output<Schema>, form: FormikHelpers<Values>): unknown;
  messages?: IssueMessages;
}

/** Formik, validated by a zod schema. Spread `field(name)` on a `TextField`. */
export function useForm<Values extends FormikValues, Schema extends z.ZodType>({
  schema,
  initialValues,
  onSubmit,
  messages,
}: Options<Values, Schema>) {
  const [failure, setFailure] = useState<unknown>();

  const formik = useFormik<Values>({
    initialValues,
    validate(values) {
      let errors: FormikErrors<Values> = {};
      for (const issue of schema.safeParse(values, { reportInput: true }).error?.issues ?? []) {
        const path = issue.path.join('.');
        if (!getIn(errors, path)) errors = setIn(errors, path, issueText(issue, messages));
      }
      return errors;
    },
    async onSubmit(values, helpers) {
      setFailure(undefined);
      try {
        await onSubmit(schema.parse(values), helpers);
      } catch (error) {
        setFailure(error);
      }
    },
  });

  /** `name` may be a path, such as `bands.0.upTo`. */
  function field(name: (keyof Values & string) | `${keyof Values & string}.${string}`) {
    const { value, initialValue, error, touched } = formik.getFieldMeta(name);
    return {
      value: String(value ?? ''),
      error: touched ? error : undefined,
      onChangeText: (text: string) => void formik.setFieldValue(name, text),
      // Passing through a field without typing is no mistake yet.
      onBlur: () => void (value !== initialValue && formik.setFieldTouched(name)),
    };
  }

  const submit = () => void (formik.isSubmitting || formik.submitForm());

  return { ...formik, field, failure, submit };
}

/** Why the last save failed. Place it above the form's button. */
export function FormFailure({ form }: { form: { failure: unknown } }) {
  return form.failure ? <Banner tone="danger" text={errorText(form.failure)} /> : null;
}
