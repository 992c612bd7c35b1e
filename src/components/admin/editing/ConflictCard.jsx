/** Asks which version to keep, one field or line at a time: a stone and its price go together. */
import { strings } from '../../../i18n';
import { groupByKey } from '../../../utils/groupByKey';
import { AppButton, Caption, Row } from '../../ui';
import { DifferenceCard } from './DifferenceCard';

/** `onResolve(paths, isOwnKept)` receives the choice. `onKeepBoth` adds a third one. */
export function ConflictCard({ title, conflicts, describeValue, onResolve, onKeepBoth }) {
  const groups = groupByKey(conflicts, ({ path }) => JSON.stringify(path.slice(0, 2)));
  const [differences] = groups.values();
  const paths = differences.map(({ path }) => path);
  const buttonProps = { variant: 'secondary', isCompact: true, style: { flexGrow: 1 } };
  return (
    <DifferenceCard
      {...{ title, differences, describeValue }}
      versionLabels={strings.edits.conflictVersions}
    >
      <Row isWrapping>
        <AppButton
          {...buttonProps}
          label={strings.edits.keepOwn}
          onPress={() => onResolve(paths, true)}
        />
        <AppButton
          {...buttonProps}
          label={strings.edits.takeOther}
          onPress={() => onResolve(paths, false)}
        />
        {onKeepBoth && (
          <AppButton {...buttonProps} label={strings.edits.keepBoth} onPress={onKeepBoth} />
        )}
      </Row>
      {groups.size > 1 && <Caption>{strings.edits.remainingConflicts(groups.size - 1)}</Caption>}
    </DifferenceCard>
  );
}
