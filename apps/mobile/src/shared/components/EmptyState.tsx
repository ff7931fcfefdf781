import type { ReactNode } from 'react';
import { space } from '../theme';
import { AppText } from './AppText';
import { IconDisc, type IconName } from './Icon';
import { Column } from './Layout';

interface Props {
  icon: IconName;
  title: string;
  hint?: string;
  children?: ReactNode;
}

export function EmptyState({ icon, title, hint, children }: Props): ReactNode {
  return (
    <Column style={{ alignItems: 'center', paddingVertical: space.xl * 2, paddingHorizontal: space.md }}>
      <IconDisc name={icon} size={72} />
      <AppText face="section" centered>
        {title}
      </AppText>
      {hint !== undefined && (
        <AppText quiet centered>
          {hint}
        </AppText>
      )}
      {children}
    </Column>
  );
}
