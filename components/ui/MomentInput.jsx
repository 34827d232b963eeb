import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Platform } from 'react-native';
import { dayOf, instantOf, timeOf } from '@/src/lib/time/days';
import { writeFullDay } from '@/src/lib/time/write';
import { Button } from './Button';
import { PickerBox } from './Select';
import { Sheet } from './Sheet';

const MODES = {
  date: { icon: 'calendar-outline', read: dayOf, write: writeFullDay, at: (day) => [day, '12:00'] },
  time: { icon: 'time-outline', read: timeOf, write: String, at: (time) => ['2001-01-15', time] },
};

export function MomentInput({ label, mode, value, onChange, invalid }) {
  const { icon, read, write, at } = MODES[mode];
  const [shown, setShown] = useState(null);

  function open() {
    const start = new Date(value ? instantOf(...at(value)) : Date.now());
    if (Platform.OS !== 'android') return setShown(start);
    const onValueChange = (event, picked) => onChange(read(picked));
    return DateTimePickerAndroid.open({ mode, value: start, is24Hour: true, onValueChange });
  }

  function accept() {
    onChange(read(shown));
    setShown(null);
  }

  return (
    <>
      <PickerBox
        label={label}
        text={value ? write(value) : null}
        placeholder="Not set"
        icon={icon}
        invalid={invalid}
        onPress={open}
      />
      {shown ? (
        <Sheet title={label} onClose={() => setShown(null)}>
          <DateTimePicker
            mode={mode}
            display={mode === 'date' ? 'inline' : 'spinner'}
            value={shown}
            onValueChange={(event, picked) => setShown(picked)}
          />
          <Button title={`Use this ${mode}`} kind="primary" onPress={accept} />
        </Sheet>
      ) : null}
    </>
  );
}
