import { View } from 'react-native';
import { radius, space } from '@/constants/tokens';
import { themedStyles } from '@/context/palette';
import { Text } from './Text';

/** What the fields above it add up to. */
export function Summary({ title, text, ...props }) {
  return (
    <View style={useStyles().box} {...props}>
      <Text variant="strong" tone="accent">
        {title}
      </Text>
      {text ? <Text tone="accent">{text}</Text> : null}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  box: { padding: space.md, borderRadius: radius.md, backgroundColor: palette.accentWash },
}));
