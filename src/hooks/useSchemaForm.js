import { toNestErrors } from '@hookform/resolvers';
import { useForm } from 'react-hook-form';

// On a phone Metro resolves `zodResolver` to CommonJS, which bundles react-hook-form a second time.
const createResolver = (schema) => async (values, context, options) => {
  const { data, error } = await schema.safeParseAsync(values);
  if (!error) return { values: data, errors: {} };
  const errorsByName = {};
  for (const { path, code, message } of error.issues)
    errorsByName[path.join('.')] ??= { type: code, message };
  return { values: {}, errors: toNestErrors(errorsByName, options) };
};

/** A react-hook-form form validated by a domain schema. Submitting focuses the first error. */
export function useSchemaForm(schema, defaultValues) {
  return useForm({ resolver: createResolver(schema), defaultValues });
}
