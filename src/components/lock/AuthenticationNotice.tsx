import type { ReactElement } from 'react';

import type { Authentication } from '../../hooks/useAuthentication';
import { Notice } from '../Notice';

const NO_PASSCODE_MESSAGES = {
  enable: 'Sheaf’s locks use your phone’s own passcode. Set one in your phone’s Settings, then try again.',
  unlock:
    'Nothing has been deleted. Set a passcode in your phone’s Settings, then come back and unlock with it.',
};

interface AuthenticationNoticeProps {
  authentication: Pick<Authentication, 'failure'>;
  /** `enable` is for turning a lock on, and `unlock` for reaching what is already locked. */
  purpose: keyof typeof NO_PASSCODE_MESSAGES;
}

/** Explains why the last authentication did not succeed. Renders nothing otherwise. */
export function AuthenticationNotice({
  authentication,
  purpose,
}: AuthenticationNoticeProps): ReactElement | null {
  if (authentication.failure === null) return null;
  if (authentication.failure === 'failed') {
    return <Notice tone="error" message="Your phone couldn’t confirm that it’s you. Please try again." />;
  }
  return (
    <Notice
      tone="accent"
      icon="key"
      title="This phone has no passcode"
      message={NO_PASSCODE_MESSAGES[purpose]}
    />
  );
}
