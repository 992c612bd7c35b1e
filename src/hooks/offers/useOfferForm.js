import { offerFormSchema } from '@marmar/domain';
import isEqual from 'fast-deep-equal';
import { useEffect } from 'react';

import { useStoreSelector } from '../../state/useStoreSelector';
import { useSchemaForm } from '../useSchemaForm';

function getDraft(session, defaultDraft) {
  const { edits, internal } = session.store.getState();
  return edits.offerDraft?.value ?? internal.offerDraft ?? defaultDraft;
}

// react-hook-form mutates its values in place, and may hold undefined ones.
const copyValues = (values) => JSON.parse(JSON.stringify(values));

/** The offer form. It follows the server's draft until it is edited, and then feeds `session`. */
export function useOfferForm(session, defaultDraft) {
  const form = useSchemaForm(offerFormSchema, getDraft(session, defaultDraft));
  const { getValues, reset, subscribe } = form;
  const followedDraft = useStoreSelector(session.store, ({ edits, internal }) =>
    edits.offerDraft ? null : (internal.offerDraft ?? defaultDraft),
  );

  useEffect(() => {
    if (followedDraft && !isEqual(followedDraft, copyValues(getValues()))) reset(followedDraft);
  }, [followedDraft, getValues, reset]);

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback({ values }) {
          const draft = copyValues(values);
          if (!isEqual(draft, getDraft(session, defaultDraft)))
            session.editField('offerDraft', draft);
        },
      }),
    [defaultDraft, session, subscribe],
  );

  return form;
}
