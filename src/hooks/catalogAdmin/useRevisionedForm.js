import isEqual from 'fast-deep-equal';
import { useEffect, useState } from 'react';

import { mergeEdits } from '../../utils/mergeEdits';
import { copyPathValues, hasOverlappingPath } from '../../utils/valuePaths';
import { useIsMountedRef } from '../useIsMountedRef';
import { useObservedAction } from '../useObservedAction';
import { useSchemaForm } from '../useSchemaForm';

/**
 * A form over a document that colleagues may change meanwhile. `storedValues` are the form values
 * of its latest known state, with its `revision` (0 if it does not exist). `save(data,
 * expectedRevision)` resolves to `{ revision }`. An untouched form follows the document; an edited
 * one stays on its revision, which the server refuses, until `mergeStoredValues` is called.
 */
export function useRevisionedForm({ schema, storedValues, save }) {
  const { control, formState, getValues, handleSubmit, reset, setValue } = useSchemaForm(
    schema,
    storedValues,
  );
  const { defaultValues: baseValues, errors, isDirty } = formState;
  // Null until a merge, and again after a save.
  const [conflictPaths, setConflictPaths] = useState(null);
  const isMountedRef = useIsMountedRef();

  function rebaseEdits(previousBaseValues, nextBaseValues) {
    const merge = mergeEdits(previousBaseValues, getValues(), nextBaseValues);
    reset(nextBaseValues);
    reset(merge.values, { keepDefaultValues: true });
    return merge.conflictPaths;
  }

  const saveAction = useObservedAction(({ data, values }) => save(data, values.revision), {
    isStored: ({ data, values }) =>
      storedValues.revision > values.revision && isEqual(schema.safeParse(storedValues).data, data),
    onSuccess({ values, onSaved }, { revision } = storedValues) {
      rebaseEdits(values, { ...values, revision });
      setConflictPaths(null);
      // `onSaved` may navigate, which must not happen to a screen that the user has opened since.
      if (isMountedRef.current) onSaved();
    },
  });

  const submitForm = (onSaved) =>
    // react-hook-form mutates nested values in place, and typing may continue during the call.
    handleSubmit((data) =>
      saveAction.run({ data, values: structuredClone(getValues()), onSaved }),
    )();

  const isOutdated = storedValues.revision > baseValues.revision && !saveAction.isPending;
  const isRefusalResolved = saveAction.error?.details?.currentRevision <= baseValues.revision;

  useEffect(() => {
    if (isOutdated && !isDirty) reset(storedValues);
  }, [isDirty, isOutdated, reset, storedValues]);

  return {
    control,
    getValues,
    setValue,
    isDirty,
    isOutdated: isOutdated && isDirty,
    hasFieldErrors: Object.keys(errors).length > 0,
    baseValues,
    conflictPaths,
    isSaving: saveAction.isPending,
    saveError: isRefusalResolved ? null : saveAction.error,
    submitForm,
    mergeStoredValues: () =>
      setConflictPaths([...(conflictPaths ?? []), ...rebaseEdits(baseValues, storedValues)]),
    resolveConflicts(paths, isOwnKept) {
      if (!isOwnKept)
        reset(copyPathValues(baseValues, getValues(), paths), { keepDefaultValues: true });
      setConflictPaths(conflictPaths.filter((path) => !hasOverlappingPath(paths, path)));
    },
  };
}
