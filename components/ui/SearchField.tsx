import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';

import { space } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { useInputBoxStyle } from './Field';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Input, type InputProps } from './Input';

interface SearchFieldProps extends InputProps {
  /** The accessible name, and the default placeholder. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, ...inputProps }: SearchFieldProps) {
  const theme = useTheme();
  return (
    <View style={useInputBoxStyle()}>
      <Icon glyph={Search} color={theme.inkMuted} />
      <Input
        role="searchbox"
        aria-label={label}
        placeholder={label}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <IconButton icon={X} label="Clear search" onPress={() => inputProps.onChangeText('')} style={styles.clear} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  clear: { marginRight: -space.md },
});
