import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {
  AppButton,
  EmptyState,
  ScreenFrame,
  ScreenHeader,
  ScrollColumn,
} from 'components';
import {isSetupEmpty, type KitSetup} from 'domain/setupCopy';
import {useAppSelector} from 'hooks';
import {ReconnectingBanner} from 'screens/shared/connectionStates';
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
  const [hasDestination, setHasDestination] = useState(false);
  const [visitedKits, setVisitedKits] = useState<VisitedKit[]>([]);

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

  if (!hasDestination) {
    return (
      <ScrollColumn>
        <AddressStep
          source={source}
          visitedKits={visitedKits}
          onConnected={() => setHasDestination(true)}
        />
      </ScrollColumn>
    );
  }
  // The key starts a new review, scrolled to the top, for each kit, also for one that takes over the address.
  return (
    <ScrollColumn key={kitIdentity}>
      <ReconnectingBanner />
      <DestinationStep source={source} onNextKit={askForNextKit} />
    </ScrollColumn>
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
        <ScrollColumn>
          <ReconnectingBanner />
          {result?.ok ? (
            <EmptySetupState />
          ) : (
            <SetupReadState failure={result?.failure} onRetry={retryRead} />
          )}
        </ScrollColumn>
      )}
    </ScreenFrame>
  );
}
