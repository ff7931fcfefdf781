import type { ReactNode } from 'react';
import { colors } from '../../theme';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { Row } from '../Layout';
import { Tappable } from '../Tappable';
import { fieldStyles } from './FieldFrame';

interface Props {
  label: string;
  shown: string;
  icon: IconName;
  readOnly?: boolean;
  onPress(): void;
}

/** Looks like a field, and opens a system picker. */
export function PickerButton({ label, shown, icon, readOnly, onPress }: Props): ReactNode {
  return (
    <Tappable
      aria-label={`${label}: ${shown}`}
      aria-disabled={readOnly}
      onPress={() => readOnly || onPress()}
      style={[fieldStyles.box, readOnly && fieldStyles.readOnly]}
    >
      <Row>
        <AppText face="input" grow>
          {shown}
        </AppText>
        <Icon name={icon} color={colors.secondary} />
      </Row>
    </Tappable>
  );
}
