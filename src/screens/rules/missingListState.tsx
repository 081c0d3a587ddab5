import {AppButton, EmptyState, LoadingState} from 'components';
import {useAppDispatch, useAppSelector} from 'hooks';
import {NoKitState} from 'screens/shared/connectionStates';
import {pollRequested} from 'store/connectionListeners';
import {selectHasKit, selectIsKitReachable} from 'store/connectionSlice';
import {selectRulesReadFailure} from 'store/rulesSlice';
import {refreshRules} from 'store/ruleThunks';
import {strings} from 'strings';

/** Says why the app does not have the kit's rule list, and what to do next. */
export function MissingListState() {
  const dispatch = useAppDispatch();
  const hasKit = useAppSelector(selectHasKit);
  const isReachable = useAppSelector(selectIsKitReachable);
  const failure = useAppSelector(selectRulesReadFailure);

  if (!hasKit) {
    return <NoKitState message={strings.rules.noKit} />;
  }
  if (isReachable && !failure) {
    return <LoadingState message={strings.rules.loading} />;
  }
  return (
    <EmptyState
      icon="alert-circle-outline"
      title={strings.rules.loadFailed}
      message={
        isReachable && failure
          ? strings.describeFailure(failure)
          : strings.connection.stoppedAnswering
      }>
      <AppButton
        testID="rules-retry-button"
        title={strings.common.retry}
        onPress={() =>
          isReachable ? dispatch(refreshRules()) : dispatch(pollRequested())
        }
      />
    </EmptyState>
  );
}
