/** Connects the tab navigator to the floating tab bar. */
import { useCartList } from '../../context/QuoteCartContext';
import { strings } from '../../i18n';
import { CUSTOMER_TABS } from '../../theme/customerTabs';
import { FloatingTabBar } from './FloatingTabBar';

export function CustomerTabBar({ state, navigation }) {
  const lineCount = useCartList((list) => list.lines.length);
  const activeName = state.routes[state.index].name;
  const tabs = state.routes.map(({ name }) => ({
    name,
    label: strings.tabs[name],
    ...CUSTOMER_TABS[name],
    badgeCount: name === 'cart' ? lineCount : 0,
  }));

  function selectTab(name) {
    const target = state.routes.find((route) => route.name === name).key;
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    if (name !== activeName) navigation.navigate(name);
  }

  return <FloatingTabBar tabs={tabs} activeName={activeName} onSelect={selectTab} />;
}
