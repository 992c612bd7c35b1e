/** A line's finish and edge. An empty value is the stone's own finish, or no particular edge. */
import { EDGE_PROFILES, FINISHES } from '@marmar/domain';

import { strings } from '../../i18n';
import { createOptions, FormChoiceField } from '../form';

const EDGE_OPTIONS = [
  { value: '', label: strings.common.unspecified },
  ...createOptions(EDGE_PROFILES, strings.edgeProfiles),
];

export function EdgeField({ control }) {
  return (
    <FormChoiceField
      control={control}
      name="edgeProfile"
      label={strings.lines.edge}
      options={EDGE_OPTIONS}
    />
  );
}

export function FinishField({ control, product }) {
  const options = [
    { value: '', label: strings.finishes[product.finish] },
    ...createOptions(
      FINISHES.filter((finish) => finish !== product.finish),
      strings.finishes,
    ),
  ];
  return (
    <FormChoiceField
      control={control}
      name="finish"
      label={strings.lines.finish}
      options={options}
    />
  );
}
