import { Divider } from 'react-native-paper';

export function Separator({ style }) {
  return <Divider bold style={style} />;
}
