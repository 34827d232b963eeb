import { useNavigation } from '@react-navigation/native';
import { CardRow } from '@/components/ui/CardRow';
import { useAct } from '@/context/data';
import { listOf } from '@/src/lib/words';
import { updateSettings } from '@/src/store/actions/settings';

/** Announces `badges` until the user has gone to see them. */
export function BadgeNews({ badges, seenCodes }) {
  const navigation = useNavigation();
  const act = useAct();

  function open() {
    navigation.navigate('Achievements');
    const seenBadgeCodes = [...(seenCodes ?? []), ...badges.map(({ code }) => code)];
    return act(updateSettings, { seenBadgeCodes });
  }

  return (
    <CardRow
      testID="badge-news"
      icon="trophy"
      title={badges.length > 1 ? 'You earned new badges' : 'You earned a badge'}
      detail={listOf(badges.map(({ name }) => name))}
      onPress={open}
    />
  );
}
