import { Component } from 'react';
import { useWording } from '../i18n/wording';
import { usePlatform } from '../runtime';
import { Button } from './Button';
import { Message } from './Message';

function Crashed({ onRetry }) {
  const { t } = useWording();
  const { reload = onRetry } = usePlatform();
  return (
    <Message icon="warning-outline" title={t('failure.failed')} text={t('failure.crashed')}>
      <Button label={t('common.retry')} onPress={reload} />
    </Message>
  );
}

export class CrashBoundary extends Component {
  state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  render() {
    return this.state.hasCrashed ? (
      <Crashed onRetry={() => this.setState({ hasCrashed: false })} />
    ) : (
      this.props.children
    );
  }
}
