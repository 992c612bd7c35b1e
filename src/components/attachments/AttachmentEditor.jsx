/** The files being added to a request, and the buttons that pick more. */
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useAttachmentActions } from '../../hooks/attachments/useAttachmentActions';
import { useAttachmentStatus } from '../../hooks/attachments/useAttachmentStatus';
import { strings } from '../../i18n';
import { AppButton, Caption, Card, Column, ErrorNotice, Heading, Row } from '../ui';
import { UnsentAttachment } from './UnsentAttachment';

const ICONS_BY_SOURCE = {
  documents: 'document-outline',
  library: 'image-outline',
  camera: 'camera-outline',
};

function SourceButtons({ onPick }) {
  return (
    <Row isWrapping>
      {Object.entries(ICONS_BY_SOURCE).map(([source, icon]) => (
        <AppButton
          key={source}
          variant="secondary"
          isCompact
          icon={icon}
          label={strings.attachments.sources[source]}
          aria-label={strings.attachments.sourceActions[source]}
          onPress={() => onPick(source)}
          style={styles.source}
        />
      ))}
    </Row>
  );
}

/**
 * Edits unsent `attachments` through `updateAttachments(updater)`, or uploads straight to a numbered
 * `request`, whose stored files are the `children`. Without an unsent file, a `collapsedLabel`
 * reduces the pickers to one button.
 */
export function AttachmentEditor({ collapsedLabel, children, ...options }) {
  const { attachments, request } = options;
  const [isExpanded, setIsExpanded] = useState(!collapsedLabel);
  const { rows } = useAttachmentStatus(attachments);
  const { canAdd, selectionError, pickFiles, removeAttachment } = useAttachmentActions(options);
  const hasFiles = rows.length > 0 || request?.attachments?.length > 0;
  const isCollapsed = !isExpanded && rows.length === 0;
  const expandButton = (
    <AppButton
      variant="text"
      isCompact={hasFiles}
      icon="attach"
      label={collapsedLabel}
      onPress={() => setIsExpanded(true)}
    />
  );

  if (isCollapsed && !hasFiles) return expandButton;
  return (
    <Column gap="sm">
      <Row justify="space-between" isWrapping style={{ rowGap: 0 }}>
        <Heading>{strings.attachments.title}</Heading>
        {canAdd && isCollapsed && expandButton}
      </Row>
      {hasFiles && (
        <Card isDivided role="list" aria-label={strings.attachments.title}>
          {children}
          {rows.map((row) => (
            <UnsentAttachment
              key={row.attachment.uploadId}
              {...row}
              onPickAgain={() => pickFiles(row.attachment.source, row.attachment)}
              onRemove={() => removeAttachment(row.attachment)}
            />
          ))}
        </Card>
      )}
      <ErrorNotice error={selectionError} />
      {canAdd && !isCollapsed && (
        <>
          <SourceButtons onPick={pickFiles} />
          <Caption>
            {strings.attachments.hint} {request?.userId && strings.attachments.staffHint}
          </Caption>
        </>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ source: { flexGrow: 1 } });
