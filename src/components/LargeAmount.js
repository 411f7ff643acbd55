import { MAX_FIXED_FONT_SCALE } from '../constants/tokens';
import { formatYen } from '../formatters/yen';
import { AppText } from './AppText';

/** The one large figure of a card. */
export function LargeAmount({ amount }) {
  return (
    <AppText variant="displayMedium" color="secondary" maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}>
      {formatYen(amount)}
    </AppText>
  );
}
