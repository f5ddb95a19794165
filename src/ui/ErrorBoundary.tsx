import Bug from 'lucide-react-native/icons/bug';
import { Component, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../errors/getErrorMessage';
import { Button } from './Button';
import { CodeBlock } from './CodeBlock';
import { EmptyState } from './EmptyState';

interface RenderFailureProps {
  errorMessage: string;
  onRetry: () => void;
  onBack?: () => void;
}

function RenderFailure({ errorMessage, onRetry, onBack }: RenderFailureProps): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState icon={Bug} tone="danger" title={t('renderFailure.title')} message={t('renderFailure.message')}>
      <CodeBlock code={errorMessage} numberOfLines={6} />
      <Button label={t('retry')} onPress={onRetry} />
      {onBack && <Button label={t('back')} variant="secondary" onPress={onBack} />}
    </EmptyState>
  );
}

interface ErrorBoundaryProps {
  children: ReactNode;
  onBack?: () => void;
}

interface ErrorBoundaryState {
  errorMessage: string | null;
}

/** Contains a render error, so that the sessions and the screens around `children` keep running. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { errorMessage: null };

  static getDerivedStateFromError(error: unknown): ErrorBoundaryState {
    return { errorMessage: getErrorMessage(error) };
  }

  override render(): ReactNode {
    const { errorMessage } = this.state;
    if (errorMessage === null) return this.props.children;
    return (
      <RenderFailure
        errorMessage={errorMessage}
        onRetry={() => this.setState({ errorMessage: null })}
        onBack={this.props.onBack}
      />
    );
  }
}
