/** The offer line of one service. One that is not from the price list has a typed name. */
import isEqual from 'fast-deep-equal';
import { memo } from 'react';
import { useWatch } from 'react-hook-form';

import { useAppTheme } from '../../../context/ThemeContext';
import { strings } from '../../../i18n';
import { joinDetails } from '../../../i18n/format';
import { FormTextField } from '../../form';
import { ChoiceTag } from '../../requests/ChoiceTag';
import { AppText, Caption, Column, Row } from '../../ui';
import { LineLayout, LineOptionsButton, LinePriceFields } from './LineLayout';

export const ServiceLine = memo(function ServiceLine({ parentName, onOpenOptions, ...fieldProps }) {
  const { sizes } = useAppTheme();
  const { control, index, line } = fieldProps;
  const fieldName = `lines.${index}.label`;
  const label = useWatch({ control, name: fieldName }) || strings.offerEditor.otherService;
  const lineName = joinDetails([label, parentName]);
  return (
    <LineLayout
      isOutsideTotal={line.isOptional}
      description={
        <Row style={{ minHeight: sizes.touchTarget }}>
          <Column isFlexible>
            {line.serviceId ? (
              <AppText variant="strong">{label}</AppText>
            ) : (
              <FormTextField
                control={control}
                name={fieldName}
                label={strings.offerEditor.serviceName}
                placeholder={strings.offerEditor.serviceName}
                isLabelHidden
              />
            )}
            <Caption>{parentName && strings.offerLines.serviceOf(parentName)}</Caption>
          </Column>
          <ChoiceTag line={line} />
        </Row>
      }
      fields={<LinePriceFields {...fieldProps} lineName={lineName} />}
      button={<LineOptionsButton lineName={lineName} onPress={() => onOpenOptions(line.id)} />}
    />
  );
}, isEqual);
