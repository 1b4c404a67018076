import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {Component, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import type {CrashReporter} from '../services/device/crashReporter';
import {Button} from './ui/Button';
import {EmptyState} from './ui/EmptyState';
import {Header} from './ui/Header';
import {Wordmark} from './ui/Logo';
import {Screen} from './ui/Screen';

type Props = {crashReporter: CrashReporter; children: ReactNode};

/** Restarts the screens after a render error. The services above it keep the draft and the queue. */
export class ErrorBoundary extends Component<Props, {hasError: boolean}> {
  state = {hasError: false};

  static getDerivedStateFromError() {
    return {hasError: true};
  }

  componentDidCatch(error: Error) {
    this.props.crashReporter.reportRenderError(error);
  }

  render() {
    if (this.state.hasError) {
      return <CrashScreen onRestart={() => this.setState({hasError: false})} />;
    }
    return this.props.children;
  }
}

function CrashScreen({onRestart}: {onRestart: () => void}) {
  const {t} = useTranslation();
  return (
    <Screen header={<Header title={<Wordmark />} left={null} />}>
      <EmptyState
        icon={TriangleAlert}
        tone="warning"
        title={t('common.crashTitle')}
        message={t('common.crashMessage')}
      >
        <Button label={t('common.crashAction')} onPress={onRestart} />
      </EmptyState>
    </Screen>
  );
}
