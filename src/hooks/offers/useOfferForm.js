import { createOfferFormSchema } from '@marmar/domain';
import isEqual from 'fast-deep-equal';
import { useEffect, useState } from 'react';

import { useServices } from '../../context/ServicesContext';
import { mergeEdits } from '../../utils/mergeEdits';
import { useSchemaForm } from '../useSchemaForm';

const getDraft = (session) => session.store.getState().values.offerDraft;

// react-hook-form mutates its values in place, and may hold undefined ones.
const copyValues = (values) => JSON.parse(JSON.stringify(values));

const omitQuantities = (lines) => lines.map(({ quantity, ...line }) => line);

/** Lists `[name, value]`. Replacing `lines` renders the whole list, which quantities alone do not need. */
function listFormChanges(formValues, values) {
  return Object.keys({ ...formValues, ...values })
    .filter((name) => !isEqual(formValues[name], values[name]))
    .flatMap((name) => {
      if (
        name !== 'lines' ||
        !isEqual(omitQuantities(formValues.lines), omitQuantities(values.lines))
      )
        return [[name, values[name]]];
      return values.lines
        .map(({ quantity }, index) => [`lines.${index}.quantity`, quantity])
        .filter(([, quantity], index) => quantity !== formValues.lines[index].quantity);
    });
}

/** The offer form. It feeds `session`, and shows what the session merges in from colleagues. */
export function useOfferForm(session) {
  const { serverClock } = useServices();
  const [schema] = useState(() => createOfferFormSchema(serverClock.getNow));
  const form = useSchemaForm(schema, getDraft(session));
  const { getValues, setValue, subscribe, trigger } = form;
  const { isSubmitted } = form.formState;

  useEffect(() => {
    let formDraft = copyValues(getValues());
    let isApplyingDraft = false;

    // Runs inside the session's update, so that no keystroke falls between a merge and the form.
    function applyDraft() {
      const draft = getDraft(session);
      if (isEqual(draft, formDraft)) return;
      // The form reports an added or replaced line only after it has rendered it.
      const formValues = copyValues(getValues());
      const { values } = mergeEdits(formDraft, formValues, draft);
      formDraft = draft;
      isApplyingDraft = true;
      for (const [name, value] of listFormChanges(formValues, values)) setValue(name, value);
      isApplyingDraft = false;
      if (isSubmitted) trigger();
    }

    applyDraft();
    const unsubscribeFromSession = session.store.subscribe(applyDraft);
    const unsubscribeFromForm = subscribe({
      formState: { values: true },
      callback() {
        if (isApplyingDraft) return;
        formDraft = copyValues(getValues());
        if (!isEqual(formDraft, getDraft(session))) session.editField('offerDraft', formDraft);
      },
    });
    return () => {
      unsubscribeFromSession();
      unsubscribeFromForm();
    };
  }, [getValues, isSubmitted, session, setValue, subscribe, trigger]);

  return form;
}
