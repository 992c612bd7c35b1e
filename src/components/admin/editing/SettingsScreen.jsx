/** The frame of a section that a phone reaches through "more" and a desktop through the rail. */
import { useIsWideLayout } from '../../../hooks/layout/useIsWideLayout';
import { Screen } from '../../ui';

export function SettingsScreen(screenProps) {
  return <Screen backHref={useIsWideLayout() ? undefined : '/admin/more'} {...screenProps} />;
}
