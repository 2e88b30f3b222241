import NativeDateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';

import type { DateTimePickerProps } from '../DateTimePickerProps';

// The library's component reopens its dialog whenever a callback prop changes, so this opens it once.
function DialogPicker({ mode, value, onChange, onDismiss }: DateTimePickerProps): null {
  const handleClose = useEffectEvent((pickedValue?: Date) => {
    if (pickedValue) onChange(pickedValue);
    onDismiss();
  });
  const getInitialValue = useEffectEvent(() => value);

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode,
      value: getInitialValue(),
      onValueChange: (_event, pickedValue) => handleClose(pickedValue),
      onDismiss: () => handleClose(),
    });
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);
  return null;
}

function InlinePicker({
  mode,
  value,
  colorScheme,
  accentColor,
  onChange,
}: DateTimePickerProps): ReactElement {
  return (
    <NativeDateTimePicker
      mode={mode}
      value={value}
      display={mode === 'date' ? 'inline' : 'spinner'}
      themeVariant={colorScheme}
      accentColor={accentColor}
      onValueChange={(_event, pickedValue) => onChange(pickedValue)}
      style={styles.inlinePicker}
    />
  );
}

export const SystemDateTimePicker = Platform.OS === 'android' ? DialogPicker : InlinePicker;

const styles = StyleSheet.create({ inlinePicker: { alignSelf: 'center' } });
