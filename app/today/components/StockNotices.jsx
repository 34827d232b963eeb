import { useNavigation } from '@react-navigation/native';
import { Notice } from '@/components/ui/Notice';

export const MOST_NOTICES = 2;

/** Low, expiry and reorder notices. Past two, all but the first fold into one line. */
export function StockNotices({ notices }) {
  const navigation = useNavigation();
  const shown = notices.length > MOST_NOTICES ? notices.slice(0, 1) : notices;
  const rest = notices.length - shown.length;
  const open = (vialId) =>
    vialId ? navigation.navigate('Vial', { vialId }) : navigation.navigate('Inventory');
  return (
    <>
      {shown.map(({ key, vialId, tone, text }) => (
        <Notice
          key={key}
          testID="stock-notice"
          tone={tone}
          text={text}
          onPress={() => open(vialId)}
        />
      ))}
      {rest ? (
        <Notice text={`${rest} more notices about your stock`} onPress={() => open()} />
      ) : null}
    </>
  );
}
