import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useRef, type JSX } from 'react';
import type { TextInput } from 'react-native';
import { MAX_QUERY_LENGTH } from '../../services/search/search-service';
import IconButton from '../buttons/IconButton';
import ThemedIcon from '../icons/ThemedIcon';
import InputBox from './InputBox';

interface SearchFieldProps {
  /** The placeholder and the accessibility label. */
  label: string;
  query: string;
  /** Focuses the field on mount and after it is cleared. */
  autoFocus?: boolean;
  onChangeQuery(query: string): void;
}

export default function SearchField({
  label,
  query,
  autoFocus,
  onChangeQuery,
}: SearchFieldProps): JSX.Element {
  const inputRef = useRef<TextInput>(null);

  function clearQuery(): void {
    onChangeQuery('');
    if (autoFocus) {
      inputRef.current?.focus();
    }
  }

  return (
    <InputBox
      ref={inputRef}
      aria-label={label}
      placeholder={label}
      value={query}
      onChangeText={onChangeQuery}
      autoFocus={autoFocus}
      maxLength={MAX_QUERY_LENGTH}
      autoCapitalize="none"
      enterKeyHint="search"
      leading={<ThemedIcon icon={Search} color="textSecondary" size={20} />}
      trailing={
        query !== '' && (
          <IconButton
            icon={X}
            label="Clear search"
            color="textSecondary"
            onPress={clearQuery}
          />
        )
      }
    />
  );
}
