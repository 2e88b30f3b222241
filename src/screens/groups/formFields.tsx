import type { ReactElement } from 'react';

import { TextField } from '../../components/TextField';

interface FieldProps {
  value: string;
  error: string | null;
  onChangeText(value: string): void;
}

export function GroupTitleField(props: FieldProps): ReactElement {
  return <TextField {...props} label="Group name" placeholder="Such as Tuesday group" returnKeyType="done" />;
}

export function DisplayNameField(props: FieldProps): ReactElement {
  return (
    <TextField
      {...props}
      label="Your name"
      hint="The group sees this beside your posts."
      autoCapitalize="words"
      autoComplete="given-name"
      returnKeyType="done"
    />
  );
}
