import { View } from 'react-native';
import { themedStyles } from '@/context/palette';

export function Divider() {
  return <View style={useStyles().line} />;
}

const useStyles = themedStyles((palette) => ({
  line: { height: 1, backgroundColor: palette.line },
}));
