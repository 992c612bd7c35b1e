import { strings } from '../../../src/i18n';
import { CUSTOMER_TABS } from '../../../src/theme/customerTabs';
import { Control } from '../controls';
import { Column, Icon, Text } from '../primitives';
import { FloatingFooter, GlassBar } from '../surfaces';
import { colors, maxWidths, radii, sizes, spacing } from '../theme';

function Tab({ name, ...props }) {
  return (
    <Control
      label={strings.tabs[name]}
      flexGrow={1}
      flexDirection="row"
      alignItems="center"
      justifyContent="center"
      minWidth={sizes.touchTarget}
      height={sizes.control}
      borderRadius={radii.round}
      {...props}
    />
  );
}

export function TabBar() {
  const { index: homeTab, ...otherTabs } = CUSTOMER_TABS;
  return (
    <FloatingFooter>
      <style>{`@media (min-width:${maxWidths.form}px){#first-view{--tab-label-display:block}}`}</style>
      <GlassBar tag="nav" gap={0} borderRadius={radii.xxl}>
        <Tab name="index" gap={spacing.sm} paddingInline={spacing.sm} background={colors.primary}>
          <Icon name={homeTab.icon} size={24} color="onPrimary" />
          <Text variant="label" color="onPrimary">
            {strings.tabs.index}
          </Text>
        </Tab>
        {Object.entries(otherTabs).map(([name, { icon }]) => (
          <Tab key={name} name={name}>
            <Column padding={spacing.sm}>
              <Icon name={`${icon}-outline`} size={24} color="muted" />
            </Column>
            <Text variant="label" color="muted" display="var(--tab-label-display,none)">
              {strings.tabs[name]}
            </Text>
          </Tab>
        ))}
      </GlassBar>
    </FloatingFooter>
  );
}
