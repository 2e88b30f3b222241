import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import { set } from 'date-fns/set';
import type { ReactElement } from 'react';

import type { DateTimePickerProps } from '../../src/device/DateTimePickerProps';

const INPUT_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

/** Inline, as on iOS. */
export function BrowserDateTimePicker(props: DateTimePickerProps): ReactElement {
  const { mode, value, colorScheme, accentColor, onChange } = props;

  function handleInput(text: string): void {
    if (text === '') return;
    const parsed = parse(text, INPUT_FORMATS[mode], value);
    onChange(
      mode === 'time' ? parsed : set(parsed, { hours: value.getHours(), minutes: value.getMinutes() }),
    );
  }

  return (
    <input
      type={mode}
      aria-label={mode === 'date' ? 'Date picker' : 'Time picker'}
      defaultValue={format(value, INPUT_FORMATS[mode])}
      onChange={(event) => handleInput(event.target.value)}
      style={{
        alignSelf: 'center',
        margin: 16,
        padding: 12,
        border: `1px solid ${accentColor}`,
        borderRadius: 12,
        font: '20px system-ui',
        colorScheme,
      }}
    />
  );
}
