import { t } from '@lingui/core/macro';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { StyleSheet } from 'react-native';

import { space } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useTheme } from '@/hooks/useTheme';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Input, type InputProps } from './Input';

interface SearchFieldProps extends InputProps {
  /** The accessible name, and the default placeholder. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, placeholder = label, ...inputProps }: SearchFieldProps) {
  const theme = useTheme();
  const isLargeText = useIsLargeText();
  const clearButton = (
    <IconButton icon={X} label={t`Clear search`} onPress={() => inputProps.onChangeText('')} style={styles.clear} />
  );
  return (
    <Input
      role="searchbox"
      aria-label={label}
      // A placeholder cannot wrap, so large text would clip a longer one.
      placeholder={isLargeText ? t`Search` : placeholder}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      leading={<Icon glyph={Search} color={theme.inkMuted} />}
      trailing={inputProps.value !== '' && clearButton}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  clear: { marginRight: -space.md },
});
