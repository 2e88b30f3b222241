import { useState, type ComponentProps, type ReactElement } from 'react';

import { IconButton } from '../../../components/IconButton';
import { TextField } from '../../../components/TextField';

export function PasswordField(props: ComponentProps<typeof TextField>): ReactElement {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      {...props}
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      spellCheck={false}
      trailing={
        <IconButton
          icon={isVisible ? 'eye-off' : 'eye'}
          label={`${isVisible ? 'Hide' : 'Show'} ${props.label.toLowerCase()}`}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
    />
  );
}
