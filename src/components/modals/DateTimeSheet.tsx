import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';

import { useAppTheme } from '../../hooks/useAppTheme';
import { useServices } from '../../hooks/useServices';
import { Button } from '../Button';
import { Sheet } from './Sheet';

interface DateTimeSheetProps {
  title: string;
  mode: 'date' | 'time';
  initialValue: Date;
  /** Called once, before `onClose`, when the user confirms. */
  onConfirm(value: Date): void;
  onClose(): void;
}

/** The platform's picker: a dialog on Android, inline in a sheet elsewhere. */
export function DateTimeSheet({
  title,
  mode,
  initialValue,
  onConfirm,
  onClose,
}: DateTimeSheetProps): ReactElement {
  const { DateTimePicker } = useServices();
  const { colors, colorScheme } = useAppTheme();
  const [value, setValue] = useState(initialValue);
  const pickerProps = { mode, value, colorScheme, accentColor: colors.primary, onDismiss: onClose };

  if (Platform.OS === 'android') return <DateTimePicker {...pickerProps} onChange={onConfirm} />;
  return (
    <Sheet title={title} onClose={onClose}>
      <DateTimePicker {...pickerProps} onChange={setValue} />
      <Button
        label="Done"
        onPress={() => {
          onConfirm(value);
          onClose();
        }}
      />
    </Sheet>
  );
}
