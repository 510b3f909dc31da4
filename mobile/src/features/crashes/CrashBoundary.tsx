import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { Column, EmptyState, Screen } from '../../design/index.ts';
import { useServices } from '../../services/ServicesContext.ts';

interface ErrorBoundaryProps extends PropsWithChildren {
  onError: (error: unknown) => void;
}

class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  override componentDidCatch(error: unknown): void {
    this.props.onError(error);
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <Screen>
        <Column grow justify="center">
          <EmptyState
            Icon={LifeBuoy}
            title="Something went wrong"
            message="Everything you saved is still on this phone."
            action={{ label: 'Try again', onPress: () => this.setState({ hasError: false }) }}
          />
        </Column>
      </Screen>
    );
  }
}

/** Without a boundary, a render error becomes a native crash whose report holds the message. */
export function CrashBoundary({ children }: PropsWithChildren): ReactNode {
  const { crashReporter } = useServices();
  return <ErrorBoundary onError={crashReporter.recordError}>{children}</ErrorBoundary>;
}
