import type { ReactElement, ReactNode } from 'react';

import { Card } from './Card';
import { CardLabel } from './CardLabel';
import type { IconName } from './Icon';

interface LessonCardProps {
  label: string;
  icon?: IconName;
  children: ReactNode;
}

/** The golden card of a lesson, a reflection or an answer. */
export function LessonCard({ label, icon = 'feather', children }: LessonCardProps): ReactElement {
  return (
    <Card tone="accent">
      <CardLabel icon={icon} color="accent">
        {label}
      </CardLabel>
      {children}
    </Card>
  );
}
