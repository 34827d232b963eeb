import { useNavigation } from '@react-navigation/native';
import { CardRow } from '@/components/ui/CardRow';
import { nextDose } from '@/src/lib/schedule/agenda';
import { writeDue } from '@/src/lib/schedule/describe';
import { activeProtocols, nameOf } from '@/src/lib/schedule/protocols';

function outlookOf(state, now) {
  const next = nextDose(state, activeProtocols(state));
  if (next) {
    const name = nameOf(state, state.protocols.get(next.protocolId));
    return { detail: `Next: ${name}, ${writeDue(next, now)}`, route: 'Calendar' };
  }
  if (!state.protocols.size) {
    const detail = 'Create a protocol to be reminded, and to record each dose with one tap.';
    return { detail, route: 'ProtocolEditor' };
  }
  const detail = state.protocols.latest('status', 'paused')
    ? 'A protocol is paused. Resume it to be reminded again.'
    : 'Your protocols have no doses left.';
  return { detail, route: 'Protocols' };
}

/** With no dose waiting: when the next one is, or how to have one. */
export function NextUp({ state, now, title }) {
  const navigation = useNavigation();
  const { detail, route } = outlookOf(state, now);
  return (
    <CardRow
      testID="next-up"
      icon="sunny-outline"
      title={title}
      detail={detail}
      onPress={() => navigation.navigate(route)}
    />
  );
}
