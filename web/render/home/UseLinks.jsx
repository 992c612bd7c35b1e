import { strings } from '../../../src/i18n';
import { Control } from '../controls';
import { Column, Row, Text, UseIcon } from '../primitives';
import { BORDER } from '../surfaces';
import { colors, radii, sizes, spacing } from '../theme';

const ARCH_RADIUS = sizes.touchTarget / 2;
const WIDE_LINK_STYLE = {
  flexBasis: 0,
  flexDirection: 'row',
  gap: spacing.gutter,
  padding: spacing.gutter,
  border: BORDER,
  borderRadius: radii.lg,
  background: colors.card,
};

export function UseLinks({ stoneUses, isWide }) {
  return (
    <Row gap={isWide ? spacing.gutter : spacing.xs} alignItems="stretch" flexWrap="wrap">
      {stoneUses.map((stoneUse) => (
        <Control
          key={stoneUse}
          label={strings.stoneUses[stoneUse]}
          flexGrow={1}
          alignItems="center"
          gap={spacing.xs}
          {...(isWide && WIDE_LINK_STYLE)}
        >
          <Column
            width={sizes.touchTarget}
            height={sizes.touchTarget + spacing.sm}
            alignItems="center"
            justifyContent="center"
            paddingTop={spacing.xs}
            borderRadius={`${ARCH_RADIUS}px ${ARCH_RADIUS}px ${radii.xs}px ${radii.xs}px`}
            background={colors.tint}
          >
            <UseIcon stoneUse={stoneUse} size={26} />
          </Column>
          <Text variant={isWide ? 'strong' : 'micro'}>
            {(!isWide && strings.home.shortUses[stoneUse]) || strings.stoneUses[stoneUse]}
          </Text>
        </Control>
      ))}
    </Row>
  );
}
