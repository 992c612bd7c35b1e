/** The actions that apply to one stone line. `onOpen(stepName)` leads to a further sheet. */
import { strings } from '../../../i18n';
import { Card, MenuRow } from '../../ui';
import { OptionalRow } from './OptionalRow';

export function StoneLineMenu({ line, product, isRequested, actions, onOpen }) {
  const isAvailable = line.kind === 'item';
  const canLeaveTotal = isAvailable && !actions.hasAlternatives;
  return (
    <>
      {isAvailable && product && (
        <Card isDivided>
          {product.active && (
            <MenuRow
              icon="create-outline"
              label={strings.offerLines.editLine}
              onPress={() => onOpen('form')}
            />
          )}
          {!line.isOptional && (
            <MenuRow
              icon="add"
              label={strings.offerLines.addAlternative}
              onPress={() => onOpen('alternative')}
            />
          )}
          {canLeaveTotal && !line.baseLineId && actions.baseCandidates.length > 0 && (
            <MenuRow
              icon="git-compare-outline"
              label={strings.offerLines.makeAlternative}
              onPress={() => onOpen('baseLine')}
            />
          )}
          {(canLeaveTotal || line.isOptional || Boolean(line.baseLineId)) && (
            <OptionalRow line={line} onChange={actions.applyChanges} />
          )}
        </Card>
      )}
      <Card isDivided>
        {product && (
          <MenuRow
            icon="swap-horizontal-outline"
            label={strings.offerEditor.substitute}
            onPress={() => onOpen('substitute')}
          />
        )}
        {isRequested && (
          <MenuRow
            icon={isAvailable ? 'remove-circle-outline' : 'checkmark-circle-outline'}
            label={
              isAvailable ? strings.offerEditor.markUnavailable : strings.offerEditor.markAvailable
            }
            onPress={() => actions.applyChanges({ kind: isAvailable ? 'unavailable' : 'item' })}
          />
        )}
        {isRequested ? (
          <MenuRow
            icon="refresh-outline"
            label={strings.offerEditor.restoreLine}
            onPress={actions.restoreLine}
          />
        ) : (
          <MenuRow
            icon="trash-outline"
            label={strings.offerLines.removeLine}
            isDestructive
            onPress={actions.removeLine}
          />
        )}
      </Card>
    </>
  );
}
