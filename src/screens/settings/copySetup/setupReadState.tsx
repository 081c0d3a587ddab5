import type {ReactNode} from 'react';
import {AppButton, EmptyState, LoadingState} from 'components';
import type {RequestFailure} from 'domain/requestResult';
import {strings} from 'strings';

type Props = {
  /** Undefined while the read is in progress. */
  failure?: RequestFailure;
  onRetry(): void;
  /** Further buttons. */
  children?: ReactNode;
};

/** The loading state or the error state of a set-up read. */
export function SetupReadState({failure, onRetry, children}: Props) {
  if (!failure) {
    return (
      <>
        <LoadingState message={strings.copySetup.reading} />
        {children}
      </>
    );
  }
  return (
    <EmptyState
      testID="setup-read-error"
      icon="alert-circle-outline"
      title={strings.copySetup.readFailedTitle}
      message={strings.copySetup.formatReadFailure(
        strings.describeFailure(failure),
      )}>
      <AppButton
        testID="setup-retry-button"
        title={strings.common.retry}
        onPress={onRetry}
      />
      {children}
    </EmptyState>
  );
}
