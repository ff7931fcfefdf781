import type { ReactNode } from 'react';
import { AppText } from './AppText';
import { Row } from './Layout';

/** A label with its amount at the right-hand edge. */
export function AmountLine({
  label,
  amount,
  strong,
}: {
  label: string;
  amount: string;
  strong?: boolean;
}): ReactNode {
  return (
    <Row accessible>
      <AppText face={strong ? 'section' : 'body'} grow>
        {label}
      </AppText>
      <AppText face={strong ? 'title' : 'row'}>{amount}</AppText>
    </Row>
  );
}
