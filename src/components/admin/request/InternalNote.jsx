/** The staff-only note of a request. It is saved while it is typed. */
import { noteSchema } from '@marmar/domain';

import { getErrorText, strings } from '../../../i18n';
import { useStoreSelector } from '../../../state/useStoreSelector';
import { AppIcon, Caption, Card, Row, TextField } from '../../ui';
import { EditNotices, SaveIndicator } from './EditFeedback';

export function InternalNote({ session }) {
  const note = useStoreSelector(session.store, ({ values }) => values.internalNote);
  const errorCode = noteSchema.safeParse(note).error?.issues[0].message;
  return (
    <Card>
      <Row gap="xs">
        <AppIcon name="lock-closed-outline" size={16} color="muted" />
        <Caption style={{ flex: 1 }}>{strings.staffRequest.internalNote}</Caption>
        <SaveIndicator session={session} field="internalNote" />
      </Row>
      <TextField
        label={strings.staffRequest.internalNote}
        isLabelHidden
        multiline
        rows={3}
        value={note}
        errorText={errorCode && getErrorText(errorCode)}
        onChangeText={(text) => session.editField('internalNote', text)}
      />
      <EditNotices session={session} field="internalNote" />
    </Card>
  );
}
