/** A virtualized list of ListRows that fills a Screen with `isScrollable={false}`. */
import { FlatList, View } from 'react-native';

import { useAppTheme } from '../../../context/ThemeContext';
import { useScreenContentStyle } from '../../ui';

function RowSeparator() {
  return <View style={{ height: useAppTheme().spacing.sm }} />;
}

export function RowList({ screenOptions, ...listProps }) {
  const contentStyle = useScreenContentStyle(screenOptions);
  return (
    <FlatList
      ItemSeparatorComponent={RowSeparator}
      windowSize={3}
      keyboardShouldPersistTaps="handled"
      // FlatList leaves a container's gap out of its offsets.
      contentContainerStyle={[contentStyle, { gap: 0 }]}
      {...listProps}
    />
  );
}
