import {Component, type ReactNode} from 'react';
import {strings} from 'strings';
import {AppButton} from './buttons';
import {EmptyState} from './emptyState';
import {ScreenFrame, ScrollColumn} from './screenFrame';

/** Replaces children that threw while rendering with a screen that mounts them again. */
export class ErrorBoundary extends Component<{children: ReactNode}> {
  state = {hasError: false};

  static getDerivedStateFromError() {
    return {hasError: true};
  }

  render() {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <ScreenFrame>
        <ScrollColumn>
          <EmptyState
            icon="alert-circle-outline"
            title={strings.crash.title}
            message={strings.crash.message}>
            <AppButton
              title={strings.crash.restart}
              onPress={() => this.setState({hasError: false})}
            />
          </EmptyState>
        </ScrollColumn>
      </ScreenFrame>
    );
  }
}
