/** Search input whose `label` is also its placeholder. */
import { strings } from '../../i18n';
import { RoundButton } from './RoundButton';
import { TextField } from './TextField';

export function SearchField({ label, value, onChangeText, ...fieldProps }) {
  return (
    <TextField
      label={label}
      isLabelHidden
      placeholder={label}
      role="searchbox"
      icon="search-outline"
      enterKeyHint="search"
      autoCorrect={false}
      autoCapitalize="none"
      autoComplete="off"
      value={value}
      onChangeText={onChangeText}
      endElement={
        value ? (
          <RoundButton
            variant="plain"
            icon="close-circle"
            color="muted"
            label={strings.common.clearSearch}
            onPress={() => onChangeText('')}
          />
        ) : null
      }
      {...fieldProps}
    />
  );
}
