import { FlashList } from '@shopify/flash-list';
import { useDeferredValue } from 'react';
import { layoutStyles } from './layoutStyles';

// FlashList anchors the scroll position to a row by default, which jumps when the data is replaced.
const UNANCHORED_SCROLL = { disabled: true };
const NO_ITEMS = [];

/** A virtualized screen body. Rows are recycled, so they must not hold state. */
export function ScreenList({ header, data, ...listProps }) {
  // The header fills most of the screen, so the first frame does not wait for the rows.
  const hasPaintedHeader = useDeferredValue(true, false);
  return (
    <FlashList
      data={hasPaintedHeader ? data : NO_ITEMS}
      ListHeaderComponent={header}
      maintainVisibleContentPosition={UNANCHORED_SCROLL}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      contentContainerStyle={layoutStyles.listContent}
      {...listProps}
    />
  );
}
