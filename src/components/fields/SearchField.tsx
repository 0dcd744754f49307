import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';

import { useLocale } from '@/core/i18n/useLocale';

import { IconButton } from '../Button';
import { TextField, type TextFieldProps } from './TextField';

export function SearchField(field: TextFieldProps): ReactElement {
  const { t } = useLocale();
  return (
    <TextField
      hideLabel
      icon={Search}
      placeholder={field.label}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        field.value !== '' && (
          <IconButton
            icon={X}
            tone="muted"
            label={t.common.clear}
            onPress={() => field.onChange('')}
          />
        )
      }
      {...field}
    />
  );
}
