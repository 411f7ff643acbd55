import { FlashList } from '@shopify/flash-list';
import { layoutStyles } from './layoutStyles';

// FlashList anchors the scroll position to a row by default, which jumps when the data is replaced.
const UNANCHORED_SCROLL = { disabled: true };

/** A virtualized screen body. Rows are recycled, so they must not hold state. */
export function ScreenList({ header, ...listProps }) {
  return (
    <FlashList
      ListHeaderComponent={header}
      maintainVisibleContentPosition={UNANCHORED_SCROLL}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={layoutStyles.listContent}
      {...listProps}
    />
  );
}
