import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Keyboard, Platform } from 'react-native';
import { dayOf, timeOf } from '@/src/lib/time/days';
import { habits } from '@/src/lib/time/habits';
import { writeFullDay, writeTime } from '@/src/lib/time/write';
import { Button } from './Button';
import { PickerBox } from './Select';
import { Sheet } from './Sheet';

// The picker works in UTC, so that what it shows is what is read back. In local time the two differ
// after a journey, as Hermes keeps the zone that it started in.
const timeZoneName = 'UTC';

const MODES = {
  date: {
    icon: 'calendar-outline',
    current: dayOf,
    write: writeFullDay,
    toPicker: (day) => new Date(`${day}T12:00:00Z`),
    read: (picked) => picked.toISOString().slice(0, 10),
  },
  time: {
    icon: 'time-outline',
    current: timeOf,
    write: writeTime,
    toPicker: (time) => new Date(`2001-01-15T${time}:00Z`),
    read: (picked) => picked.toISOString().slice(11, 16),
  },
};

export function MomentInput({ label, mode, value, onChange, invalid }) {
  const { icon, current, write, toPicker, read } = MODES[mode];
  const [shown, setShown] = useState(null);

  function open() {
    Keyboard.dismiss();
    const start = toPicker(value || current(Date.now()));
    if (Platform.OS !== 'android') return setShown(start);
    return DateTimePickerAndroid.open({
      mode,
      timeZoneName,
      value: start,
      is24Hour: habits().uses24Hours,
      onValueChange: (event, picked) => onChange(read(picked)),
    });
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
            timeZoneName={timeZoneName}
            value={shown}
            onValueChange={(event, picked) => setShown(picked)}
          />
          <Button title={`Use this ${mode}`} kind="primary" onPress={accept} />
        </Sheet>
      ) : null}
    </>
  );
}
