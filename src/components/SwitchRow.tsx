import type { ReactElement } from 'react';
import { StyleSheet, Switch } from 'react-native';

import { useAppTheme } from '../hooks/useAppTheme';
import { ListRow, type ListRowProps } from './ListRow';

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'tone' | 'isDisabled'> {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

export function SwitchRow({ isOn, onChange, isDisabled, ...rowProps }: SwitchRowProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          // The native Switch does not map aria-label.
          accessibilityLabel={rowProps.title}
          value={isOn}
          onValueChange={onChange}
          disabled={isDisabled}
          trackColor={{ false: colors.outline, true: colors.primary }}
          thumbColor={colors.onHeader}
          style={styles.switch}
        />
      }
    />
  );
}

// On iOS the default is alignSelf: 'flex-start', the top of the row.
const styles = StyleSheet.create({ switch: { alignSelf: 'center' } });
