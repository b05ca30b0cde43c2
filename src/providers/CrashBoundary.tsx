import { Component, type ReactNode } from 'react';
import { Button, EmptyState } from '@/components';
import { i18n } from '@/i18n/i18n';
import { logFailure } from '@/utils/log';

/** Keeps a fault in one screen from leaving the user with a blank app. */
export class CrashBoundary extends Component<
  { children: ReactNode; onBack?: () => void },
  { crashed: boolean }
> {
  override state = { crashed: false };

  static getDerivedStateFromError = () => ({ crashed: true });

  override componentDidCatch(error: unknown) {
    logFailure('render', error);
  }

  override render() {
    if (!this.state.crashed) return this.props.children;
    return (
      <EmptyState
        icon="bug"
        tone="danger"
        title={i18n.t('common.crashed.title')}
        text={i18n.t('common.crashed.text')}
      >
        <Button label={i18n.t('common.retry')} onPress={() => this.setState({ crashed: false })} />
        {this.props.onBack && (
          <Button variant="plain" label={i18n.t('common.back')} onPress={this.props.onBack} />
        )}
      </EmptyState>
    );
  }
}
