import {useNavigation} from '@react-navigation/native';
import {useLayoutEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppButton, CaptionText, Card, ColumnPair, EmptyState} from 'components';
import {
  countChanges,
  isSourceKit,
  listCopiesToStart,
  type KitSetup,
} from 'domain/setupCopy';
import {useAppDispatch, useAppSelector} from 'hooks';
import {selectIsKitReachable} from 'store/connectionSlice';
import {selectRuleEntries} from 'store/rulesSlice';
import {readKitSetup, startRules} from 'store/setupCopyThunks';
import {strings} from 'strings';
import {layout} from 'theme';
import {useKitRead} from '../useKitRead';
import type {VisitedKit} from './addressStep';
import {listItemStatuses} from './itemStatus';
import {KitPair} from './kitPair';
import {RunNotice} from './runNotice';
import {SetupList} from './setupList';
import {SetupReadState} from './setupReadState';
import {isRunComplete, useSetupCopy} from './useSetupCopy';

type Props = {
  source: KitSetup;
  /** Returns to the address form. `visitedKit` is absent if nothing was attempted on this kit. */
  onNextKit(visitedKit?: VisitedKit): void;
  onCompletionChange(isComplete: boolean): void;
};

function StartCopiesButton({source}: {source: KitSetup}) {
  const dispatch = useAppDispatch();
  const isReachable = useAppSelector(selectIsKitReachable);
  const copies = listCopiesToStart(
    source,
    useAppSelector(selectRuleEntries) ?? [],
  );
  const [isStarting, setIsStarting] = useState(false);

  async function startCopies() {
    setIsStarting(true);
    await dispatch(startRules(copies));
    setIsStarting(false);
  }

  if (copies.length === 0) {
    return null;
  }
  return (
    <View style={styles.start}>
      <AppButton
        testID="start-copies-button"
        variant="secondary"
        icon="play"
        title={strings.copySetup.formatStartTitle(copies.length)}
        disabled={!isReachable}
        isBusy={isStarting}
        onPress={startCopies}
      />
      <CaptionText style={styles.startDetail}>
        {strings.copySetup.formatStartDetail(source.device.name)}
      </CaptionText>
    </View>
  );
}

function AnotherKitButton(props: {onPress(): void; disabled?: boolean}) {
  return (
    <AppButton
      {...props}
      testID="another-kit-button"
      variant="plain"
      title={strings.copySetup.anotherKit}
    />
  );
}

function CopyReview({
  source,
  destination,
  onNextKit,
  onCompletionChange,
}: Props & {destination: KitSetup}) {
  const navigation = useNavigation();
  const isReachable = useAppSelector(selectIsKitReachable);
  const kitEntries = useAppSelector(selectRuleEntries) ?? [];
  const {run, applyChanges} = useSetupCopy(source, destination);
  const isComplete = isRunComplete(run);
  const isCopying = run.phase === 'copying';
  const hasEnded = run.phase === 'ended';
  const visitedKit = {
    name: destination.device.name,
    address: destination.address,
    isComplete,
  };

  // A passive effect would deactivate the leave guard only after Done is already pressable.
  useLayoutEffect(() => {
    onCompletionChange(isComplete);
    return () => onCompletionChange(false);
  }, [isComplete, onCompletionChange]);

  return (
    <ColumnPair
      first={
        <Card>
          <KitPair source={source} destination={destination} />
          <RunNotice run={run} />
          {isComplete ? (
            <>
              <StartCopiesButton source={source} />
              <View style={styles.buttons}>
                <AppButton
                  testID="copy-done-button"
                  variant="secondary"
                  title={strings.copySetup.done}
                  onPress={() => navigation.goBack()}
                  style={styles.button}
                />
                <AppButton
                  testID="next-kit-button"
                  title={strings.copySetup.nextKit}
                  onPress={() => onNextKit(visitedKit)}
                  style={styles.button}
                />
              </View>
            </>
          ) : (
            <View>
              <AppButton
                testID="copy-apply-button"
                title={
                  hasEnded
                    ? strings.copySetup.copyRest
                    : strings.copySetup.formatApplyTitle(countChanges(run.plan))
                }
                disabled={!isReachable}
                isBusy={isCopying}
                onPress={applyChanges}
              />
              <AnotherKitButton
                disabled={isCopying}
                onPress={() => onNextKit(hasEnded ? visitedKit : undefined)}
              />
            </View>
          )}
        </Card>
      }
      second={
        <SetupList
          setup={source}
          statuses={listItemStatuses(run, source, kitEntries)}
        />
      }
    />
  );
}

/** Reads the connected kit, and then reviews and applies the copy to it. */
export function DestinationStep(props: Props) {
  const {source, onNextKit} = props;
  const {result, retryRead} = useKitRead(readKitSetup);
  if (!result?.ok) {
    return (
      <SetupReadState failure={result?.failure} onRetry={retryRead}>
        <AnotherKitButton onPress={onNextKit} />
      </SetupReadState>
    );
  }
  if (isSourceKit(source, result.value)) {
    return (
      <EmptyState
        icon="chip"
        title={strings.copySetup.sameKitTitle}
        message={strings.copySetup.sameKit}>
        <AppButton
          testID="another-kit-button"
          title={strings.copySetup.anotherKit}
          onPress={onNextKit}
        />
      </EmptyState>
    );
  }
  return <CopyReview {...props} destination={result.value} />;
}

const styles = StyleSheet.create({
  start: {gap: 4},
  startDetail: {textAlign: 'center'},
  buttons: {flexDirection: 'row', flexWrap: 'wrap', gap: layout.gap},
  button: {flexGrow: 1, flexBasis: 110},
});
