import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';
import { Component, type ReactNode } from 'react';
import { ScreenHeader } from '../components/ui/screen-header';
import { ErrorScreen } from './error-screen';

interface BoundaryProps {
  onBack?: () => void;
  children: ReactNode;
}

interface BoundaryState {
  failure: { error: unknown } | null;
}

/** Confines a rendering error to one screen. The runtime, and so a running log, continues. */
export class ScreenErrorBoundary extends Component<
  BoundaryProps,
  BoundaryState
> {
  override state: BoundaryState = { failure: null };

  static getDerivedStateFromError(error: unknown): BoundaryState {
    return { failure: { error } };
  }

  override render(): ReactNode {
    const { onBack, children } = this.props;

    if (this.state.failure === null) {
      return children;
    }

    return (
      <ErrorScreen
        header={onBack && <ScreenHeader title="Error" onBack={onBack} />}
        icon={TriangleAlertIcon}
        title="This screen could not be shown"
        description="Your PIDs and logs are safe, and a running log continues."
        error={this.state.failure.error}
        onRetry={() => this.setState({ failure: null })}
      />
    );
  }
}
