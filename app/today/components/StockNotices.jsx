import { useNavigation } from '@react-navigation/native';
import { Notice } from '@/components/ui/Notice';
import { useData } from '@/context/data';
import { useNow } from '@/hooks/useNow';
import { stockNotices } from '@/src/lib/vials/notices';

const MOST_SHOWN = 2;

export function StockNotices() {
  const navigation = useNavigation();
  const notices = stockNotices(useData(), useNow());
  const shown = notices.length > MOST_SHOWN ? notices.slice(0, 1) : notices;
  const rest = notices.length - shown.length;
  return (
    <>
      {shown.map(({ vialId, tone, text }) => (
        <Notice
          key={text}
          testID="stock-notice"
          tone={tone}
          text={text}
          onPress={() => navigation.navigate('Vial', { vialId })}
        />
      ))}
      {rest ? (
        <Notice
          text={`${rest} more alerts about your vials`}
          onPress={() => navigation.navigate('Inventory')}
        />
      ) : null}
    </>
  );
}
