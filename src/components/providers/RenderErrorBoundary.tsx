import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type PropsWithChildren, type ReactNode } from 'react';
import PillButton from '../buttons/PillButton';
import EmptyState from '../containers/EmptyState';
import ScreenContainer from '../containers/ScreenContainer';
import ScreenScrollView from '../containers/ScreenScrollView';
import IconCircle from '../icons/IconCircle';

interface RenderErrorBoundaryState {
  hasError: boolean;
}

export default class RenderErrorBoundary extends Component<
  PropsWithChildren,
  RenderErrorBoundaryState
> {
  state: RenderErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): RenderErrorBoundaryState {
    return { hasError: true };
  }

  render(): ReactNode {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <ScreenContainer>
        <ScreenScrollView>
          <EmptyState
            illustration={<IconCircle icon={TriangleAlert} tone="danger" />}
            title="Something went wrong"
            message="This screen couldn't be shown. Everything you saved is still on this phone."
          >
            <PillButton
              label="Try again"
              onPress={() => this.setState({ hasError: false })}
            />
          </EmptyState>
        </ScreenScrollView>
      </ScreenContainer>
    );
  }
}
