import type { ReactElement } from 'react';
import { Switch } from 'react-native';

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
          aria-label={rowProps.title}
          value={isOn}
          onValueChange={onChange}
          disabled={isDisabled}
          trackColor={{ false: colors.outline, true: colors.primary }}
          thumbColor={colors.onHeader}
        />
      }
    />
  );
}
