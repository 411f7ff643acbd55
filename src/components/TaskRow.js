import { ActivityIndicator } from 'react-native-paper';
import { ICON_SIZE } from '../constants/tokens';
import { ListRow } from './ListRow';

/** A `ListRow` that shows a spinner in place of its chevron while `isPending`. */
export function TaskRow({ isPending, ...rowProps }) {
  return (
    <ListRow
      aria-busy={isPending}
      accessory={isPending ? <ActivityIndicator size={ICON_SIZE.lg} aria-hidden /> : undefined}
      {...rowProps}
    />
  );
}
