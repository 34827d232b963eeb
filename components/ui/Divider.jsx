import { View } from 'react-native';
import { themedStyles } from '@/context/palette';

export function Divider({ upright }) {
  const styles = useStyles();
  return <View style={upright ? styles.upright : styles.level} />;
}

const useStyles = themedStyles((palette) => ({
  level: { height: 1, backgroundColor: palette.line },
  upright: { width: 1, alignSelf: 'stretch', backgroundColor: palette.line },
}));
