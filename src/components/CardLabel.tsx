import type { ReactElement } from 'react';

import type { ColorName } from '../constants/colors';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Stack';

interface CardLabelProps {
  children: string;
  icon?: IconName;
  color?: ColorName;
}

/** The small uppercase heading inside a card. */
export function CardLabel({ children, icon, color = 'textSecondary' }: CardLabelProps): ReactElement {
  return (
    <Row>
      {icon && <Icon name={icon} size="small" color={color} />}
      <AppText variant="label" color={color}>
        {children}
      </AppText>
    </Row>
  );
}
