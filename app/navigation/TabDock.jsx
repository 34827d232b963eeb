import { memo } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { COLUMN_WIDTH, radius, space, TAB_BAR_HEIGHT } from '@/constants/tokens';
import { themedStyles } from '@/context/palette';
import { tick } from '@/src/services/haptics';
import { TABS } from './routes';

const TabButton = memo(function TabButton({ name, selected, navigation }) {
  const tone = selected ? 'accent' : 'muted';
  return (
    <Tappable
      role="tab"
      aria-label={name}
      aria-selected={selected}
      style={useStyles().tab}
      onPress={() => {
        tick();
        navigation.navigate(name);
      }}
    >
      <Icon name={`${TABS[name].icon}${selected ? '' : '-outline'}`} tone={tone} size={22} />
      <Text
        variant={selected ? 'captionStrong' : 'caption'}
        tone={tone}
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
      >
        {name}
      </Text>
    </Tappable>
  );
});

export function TabDock({ state, navigation, insets }) {
  const styles = useStyles();
  return (
    <View role="navigation" style={[styles.dock, { bottom: insets.bottom + space.md }]}>
      <View role="tablist" style={styles.bar}>
        {state.routes.map(({ name }, index) => (
          <TabButton
            key={name}
            name={name}
            selected={index === state.index}
            navigation={navigation}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  dock: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  bar: {
    flexDirection: 'row',
    width: '100%',
    maxWidth: COLUMN_WIDTH - space.xl,
    height: TAB_BAR_HEIGHT,
    borderRadius: radius.xl,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.card,
    boxShadow: `0 6px 20px ${palette.shadow}, 0 2px 6px ${palette.shadow}`,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2 },
}));
