import {useNavigation, type StaticScreenProps} from '@react-navigation/native';
import {
  AppButton,
  Banner,
  EmptyState,
  ListGroup,
  ListRow,
  ScreenFrame,
  ScreenHeader,
  ScrollColumn,
} from 'components';
import {listThresholds} from 'domain/chartThresholds';
import {MAX_RULE_COUNT} from 'domain/rules';
import {SENSORS, type SensorKey} from 'domain/sensors';
import {useAppSelector, useLivePolling} from 'hooks';
import {NoKitState, ReconnectingBanner} from 'screens/shared/connectionStates';
import {selectHasKit, selectIsKitReachable} from 'store/connectionSlice';
import {selectIsKitFull, selectRuleEntries} from 'store/rulesSlice';
import {selectSensorStatus} from 'store/sensorStatus';
import {strings} from 'strings';
import {SensorHistory} from './sensorHistory';
import {ThresholdList} from './thresholdList';

const text = strings.sensorDetail;
const MAX_CHART_WIDTH = 900;

type Params = {sensorKey: SensorKey};

function SensorContent({sensorKey}: Params) {
  const navigation = useNavigation();
  const status = useAppSelector(state => selectSensorStatus(state, sensorKey));
  const isReachable = useAppSelector(selectIsKitReachable);
  const isKitFull = useAppSelector(selectIsKitFull);
  const ruleEntries = useAppSelector(selectRuleEntries);
  const thresholds = listThresholds(ruleEntries ?? [], sensorKey);
  const {icon, guideId} = SENSORS[sensorKey];
  const openGuide = () => navigation.navigate('Guide', {guideId});

  if (status === 'notOnKit') {
    return (
      <EmptyState
        icon={icon}
        title={strings.readings.notOnKit}
        message={text.notOnKit}>
        <AppButton title={strings.readings.seeGuide} onPress={openGuide} />
      </EmptyState>
    );
  }

  // The banner is below the chart, so a reading that comes and goes does not move it.
  return (
    <>
      <SensorHistory sensorKey={sensorKey} thresholds={thresholds} />
      {status === 'noReading' && (
        <Banner
          tone="warning"
          icon="alert-outline"
          action={{title: strings.readings.checkWiring, onPress: openGuide}}>
          {strings.guide.noReading}
        </Banner>
      )}
      <ListGroup>
        <ListRow
          testID="detail-guide-row"
          icon="book-open-variant"
          title={text.formatGuideTitle(strings.cardNames[sensorKey])}
          subtitle={text.guideDetail}
          onPress={openGuide}
        />
        <ListRow
          testID="detail-new-rule-row"
          icon="plus-circle-outline"
          title={text.newRule}
          subtitle={
            isKitFull ? text.describeRuleLimit(MAX_RULE_COUNT) : undefined
          }
          disabled={isKitFull || !isReachable}
          onPress={() => navigation.navigate('RuleEditor', {sensorKey})}
        />
      </ListGroup>
      {thresholds.length > 0 && (
        <ThresholdList sensorKey={sensorKey} thresholds={thresholds} />
      )}
    </>
  );
}

export function SensorDetailScreen({route}: StaticScreenProps<Params>) {
  useLivePolling();
  const {sensorKey} = route.params;
  const hasKit = useAppSelector(selectHasKit);
  return (
    <ScreenFrame>
      <ScreenHeader title={strings.cardNames[sensorKey]} />
      <ScrollColumn maxWidth={MAX_CHART_WIDTH}>
        <ReconnectingBanner />
        {hasKit ? (
          <SensorContent key={sensorKey} sensorKey={sensorKey} />
        ) : (
          <NoKitState message={text.noKit} />
        )}
      </ScrollColumn>
    </ScreenFrame>
  );
}
