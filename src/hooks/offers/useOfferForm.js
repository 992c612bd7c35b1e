import { createOfferFormSchema } from '@marmar/domain';
import isEqual from 'fast-deep-equal';
import { useEffect, useState } from 'react';

import { useServices } from '../../context/ServicesContext';
import { useSchemaForm } from '../useSchemaForm';

const getDraft = (session) => session.store.getState().values.offerDraft;

// react-hook-form mutates its values in place, and may hold undefined ones.
const copyValues = (values) => JSON.parse(JSON.stringify(values));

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
      const changedFields = Object.keys({ ...formDraft, ...draft }).filter(
        (field) => !isEqual(formDraft[field], draft[field]),
      );
      formDraft = draft;
      isApplyingDraft = true;
      changedFields.forEach((field) => setValue(field, draft[field]));
      isApplyingDraft = false;
      if (isSubmitted && changedFields.length > 0) trigger();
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
