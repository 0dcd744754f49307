import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useIsFocused } from 'expo-router';
import { Activity, type ReactElement, type Ref } from 'react';
import { Platform } from 'react-native';

/** A list that draws only the rows in view. */
export function LongList<Item>(
  list: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> },
): ReactElement {
  // In a browser the rows of a covered screen measure zero, and the list would draw ever more of them.
  const covered = !useIsFocused() && Platform.OS === 'web';
  return (
    <Activity mode={covered ? 'hidden' : 'visible'}>
      <FlashList
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        {...list}
      />
    </Activity>
  );
}
