import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/layout';
import { space } from '@/constants/tokens';
import { useDoseActions } from '@/hooks/useDoseActions';
import { useSkip } from '../useSkip';
import { useDoubleTapGuard } from './DoubleTapGuard';

/** Done records the `injection` as it is shown. Log opens it in the form, to change it first. */
export function Answers({ reminders, injection, subject, quiet }) {
  const navigation = useNavigation();
  const { save } = useDoseActions();
  const skip = useSkip();
  const guarded = useDoubleTapGuard();
  const lesser = quiet ? { kind: 'quiet' } : { grow: true };

  function openForm() {
    const reminderIds = reminders.map(({ id }) => id);
    navigation.navigate('Log', { reminderIds, takenNow: true, siteId: injection.siteId });
  }

  return (
    <Row style={quiet && styles.quiet}>
      <Button
        title="Done"
        label={`Done: ${subject}`}
        {...(quiet ? lesser : { kind: 'primary', icon: 'checkmark', style: styles.main })}
        onPress={guarded(() => save(injection))}
      />
      <Button
        title="Skip"
        label={`Skip ${subject}`}
        {...lesser}
        onPress={guarded(() => skip(reminders))}
      />
      <Button title="Log…" label={`Log ${subject} with changes`} {...lesser} onPress={openForm} />
    </Row>
  );
}

const styles = StyleSheet.create({
  main: { flexGrow: 5 },
  quiet: { columnGap: space.xl, paddingLeft: space.xl + space.xs },
});
