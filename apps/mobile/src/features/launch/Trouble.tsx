import { Button } from '@shared/components/Button';
import { EmptyState } from '@shared/components/EmptyState';
import { Card } from '@shared/components/Layout';
import { useSession } from '@store/session';
import { Component, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Welcome } from '../signIn/Welcome';

export type TroubleKind = 'otherTab' | 'newerData' | 'cannotOpen' | 'crashed';

export function Trouble({ kind, onRetry }: { kind: TroubleKind; onRetry?(): unknown }): ReactNode {
  const { t } = useTranslation();
  return (
    <Welcome>
      <Card>
        <EmptyState
          icon="database-alert-outline"
          title={t(`trouble.${kind}.title`)}
          hint={t(`trouble.${kind}.hint`)}
        >
          {onRetry && <Button main label={t('tryAgain')} onPress={onRetry} />}
        </EmptyState>
      </Card>
    </Welcome>
  );
}

/** Catches a screen that fails to draw. Trying again starts from the Dashboard, in case that screen would fail again. */
export class CrashGuard extends Component<{ children: ReactNode }, { crashed: boolean }> {
  state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  retry = (): void => {
    useSession.setState({ resume: undefined });
    this.setState({ crashed: false });
  };

  render(): ReactNode {
    return this.state.crashed ? <Trouble kind="crashed" onRetry={this.retry} /> : this.props.children;
  }
}
