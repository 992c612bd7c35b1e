/** HTML counterparts of the kit's Screen, Card, GlassPanel and Tag. */
import { Children } from 'react';

import { ABSOLUTE_FILL, Column, Row, Text } from './primitives';
import { colors, maxWidths, radii, shadows, sizes, spacing, tones } from './theme';

export const BORDER = `1px solid ${colors.border}`;
export const TOP_INSET = 'env(safe-area-inset-top)';
const BOTTOM_INSET = `max(env(safe-area-inset-bottom),${spacing.gutter}px)`;

/** The page script passes its scroll position on to the app. */
export function ScrollArea({ children }) {
  return (
    <Column tag="main" flex={1} overflow="hidden auto">
      <Column flexGrow={1} paddingBottom={`calc(${BOTTOM_INSET} + ${sizes.tabBar}px)`}>
        {children}
      </Column>
    </Column>
  );
}

export function PageColumn({ width = 'wide', ...props }) {
  return (
    <Column
      width="100%"
      maxWidth={maxWidths[width]}
      alignSelf="center"
      paddingInline={spacing.md}
      {...props}
    />
  );
}

export function Screen({ width, header, children }) {
  return (
    <Column {...ABSOLUTE_FILL} paddingTop={TOP_INSET}>
      <PageColumn width={width} gap={spacing.sm} paddingTop={spacing.md} paddingBottom={spacing.sm}>
        {header}
      </PageColumn>
      {children}
    </Column>
  );
}

export function Card({ component: Container = Column, ...props }) {
  return (
    <Container
      overflow="hidden"
      border={BORDER}
      borderRadius={radii.lg}
      background={colors.card}
      boxShadow={shadows.card}
      {...props}
    />
  );
}

export function DividedCard({ children }) {
  return (
    <Card>
      {Children.toArray(children).map((child, index) => (
        <Column
          key={child.key}
          padding={`${spacing.sm}px ${spacing.md}px`}
          borderTop={index > 0 && BORDER}
        >
          {child}
        </Column>
      ))}
    </Card>
  );
}

export function GlassBar(props) {
  return (
    <Row
      padding={spacing.sm}
      border={BORDER}
      borderRadius={radii.xl}
      background={colors.glass}
      backdropFilter="blur(12px)"
      boxShadow={shadows.floating}
      {...props}
    />
  );
}

export function FloatingFooter({ children }) {
  return (
    <PageColumn width="form" position="absolute" bottom={BOTTOM_INSET}>
      {children}
    </PageColumn>
  );
}

export function Tag({ label, tone, children, ...style }) {
  return (
    <Row
      padding={`${spacing.xs}px ${spacing.sm}px`}
      borderRadius={radii.sm}
      background={tones[tone]}
      {...style}
    >
      <Text variant="micro" color={tone}>
        {label}
      </Text>
      {children}
    </Row>
  );
}
