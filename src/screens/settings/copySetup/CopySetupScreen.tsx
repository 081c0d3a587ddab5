import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {
  AppButton,
  EmptyState,
  ScreenFrame,
  ScreenHeader,
  WideScrollColumn,
} from 'components';
import {isSetupEmpty, type KitSetup} from 'domain/setupCopy';
import {useAppSelector} from 'hooks';
import {ReconnectingBanner} from 'screens/shared/connectionStates';
import {LeaveGuard} from 'screens/shared/leaveGuard';
import {selectKitAddress} from 'store/connectionSlice';
import {selectKitIdentity} from 'store/kitIdentity';
import {readKitSetup} from 'store/setupCopyThunks';
import {strings} from 'strings';
import {useKitRead} from '../useKitRead';
import {AddressStep, type VisitedKit} from './addressStep';
import {DestinationStep} from './destinationStep';
import {SetupReadState} from './setupReadState';

/** Alternates between asking for an address and copying to the kit at that address. */
function CopySteps({source}: {source: KitSetup}) {
  const kitIdentity = useAppSelector(selectKitIdentity);
  const isOnSource = useAppSelector(
    state => selectKitAddress(state) === source.address,
  );
  const [hasDestination, setHasDestination] = useState(false);
  const [visitedKits, setVisitedKits] = useState<VisitedKit[]>([]);
  const [isComplete, setIsComplete] = useState(false);
  const isInProgress = hasDestination
    ? !isComplete
    : !isOnSource || visitedKits.length > 0;

  function askForNextKit(visitedKit?: VisitedKit) {
    if (visitedKit) {
      const otherKits = visitedKits.filter(
        ({address, name}) =>
          address !== visitedKit.address || name !== visitedKit.name,
      );
      setVisitedKits([visitedKit, ...otherKits]);
    }
    setHasDestination(false);
  }

  return (
    <>
      {hasDestination ? (
        // The key starts a new review for each kit, also for one that takes over the address.
        // Every button is disabled while copying, so the column itself takes keyboard focus.
        <WideScrollColumn key={kitIdentity} tabIndex={0}>
          <ReconnectingBanner />
          <DestinationStep
            source={source}
            onNextKit={askForNextKit}
            onCompletionChange={setIsComplete}
          />
        </WideScrollColumn>
      ) : (
        <WideScrollColumn>
          <AddressStep
            source={source}
            visitedKits={visitedKits}
            onConnected={() => setHasDestination(true)}
          />
        </WideScrollColumn>
      )}
      <LeaveGuard isActive={isInProgress} {...strings.copySetup.leave} />
    </>
  );
}

function EmptySetupState() {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="content-copy"
      title={strings.copySetup.emptyTitle}
      message={strings.copySetup.empty}>
      <AppButton
        testID="open-rules-button"
        title={strings.copySetup.openRules}
        onPress={() =>
          navigation.navigate('Tabs', {screen: 'Rules'}, {pop: true})
        }
      />
    </EmptyState>
  );
}

export function CopySetupScreen() {
  const {result, retryRead} = useKitRead(readKitSetup);
  return (
    <ScreenFrame>
      <ScreenHeader title={strings.copySetup.title} />
      {result?.ok && !isSetupEmpty(result.value) ? (
        <CopySteps source={result.value} />
      ) : (
        <WideScrollColumn>
          <ReconnectingBanner />
          {result?.ok ? (
            <EmptySetupState />
          ) : (
            <SetupReadState failure={result?.failure} onRetry={retryRead} />
          )}
        </WideScrollColumn>
      )}
    </ScreenFrame>
  );
}
