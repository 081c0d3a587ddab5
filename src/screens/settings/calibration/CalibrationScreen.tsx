import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {AppButton, Banner, EmptyState, ListGroup, ListRow} from 'components';
import {
  isUsableCalibration,
  MIN_CALIBRATION_SPAN,
  type SoilCalibration,
} from 'domain/calibration';
import {SENSORS} from 'domain/sensors';
import {useAppSelector, useLivePolling} from 'hooks';
import {selectCalibration} from 'store/calibrationSlice';
import {refreshCalibration} from 'store/calibrationThunks';
import {selectIsKitReachable, selectIsSensorOnKit} from 'store/connectionSlice';
import {selectKitIdentity} from 'store/kitIdentity';
import {selectHasReadings, selectSoilRaw} from 'store/readingsSlice';
import {strings} from 'strings';
import {layout} from 'theme';
import {KitScreen} from '../kitScreen';
import {LeaveGuard} from 'screens/shared/leaveGuard';
import {useKitRead} from '../useKitRead';
import {SoilCard} from './soilCard';
import {StepCard} from './stepCard';
import {useCalibrationForm, type SaveAttempt} from './useCalibrationForm';

const FIELDS = ['dryRaw', 'wetRaw'] as const;

function formatCalibration(calibration: SoilCalibration): string {
  return isUsableCalibration(calibration)
    ? strings.calibration.presentValues(calibration.dryRaw, calibration.wetRaw)
    : strings.calibration.notCalibrated;
}

function PresentCalibration() {
  const calibration = useAppSelector(selectCalibration);
  const {result, retryRead} = useKitRead(refreshCalibration);
  const failure = !calibration && result?.ok === false ? result.failure : null;
  const statusText = failure
    ? strings.describeFailure(failure)
    : strings.readings.waiting;
  return (
    <ListRow
      testID="kit-calibration-row"
      icon="chip"
      title={strings.calibration.present}
      subtitle={calibration ? formatCalibration(calibration) : statusText}
      trailing={
        failure && (
          <AppButton
            testID="calibration-retry-button"
            variant="plain"
            title={strings.common.retry}
            onPress={retryRead}
          />
        )
      }
    />
  );
}

function SaveNotice({
  attempt,
  isSaved,
}: {
  attempt: SaveAttempt | null;
  isSaved: boolean;
}) {
  const {saved, saveFailed, tooClose, tooCloseDetail} = strings.calibration;
  if (isSaved) {
    return (
      <Banner
        testID="calibration-status"
        tone="success"
        icon="check-circle-outline">
        {saved}
      </Banner>
    );
  }
  if (attempt?.status !== 'tooClose' && attempt?.status !== 'failed') {
    return null;
  }
  return (
    <Banner
      testID="calibration-status"
      tone="danger"
      icon="alert-circle-outline">
      {attempt.status === 'failed'
        ? saveFailed(strings.describeFailure(attempt.failure))
        : `${tooClose}. ${tooCloseDetail(MIN_CALIBRATION_SPAN)}`}
    </Banner>
  );
}

function CalibrationForm() {
  const form = useCalibrationForm();
  const kitIdentity = useAppSelector(selectKitIdentity);
  const isReachable = useAppSelector(selectIsKitReachable);
  const isTyped = useAppSelector(
    state => selectHasReadings(state) && selectSoilRaw(state) === null,
  );
  const currentField = FIELDS.find(field => form.draft[field] === '');
  return (
    <>
      {form.isKitReplaced && (
        <Banner tone="warning" icon="swap-horizontal">
          {strings.calibration.otherKit}
        </Banner>
      )}
      <SoilCard
        previewCalibration={form.usableCalibration}
        isRawReported={!isTyped}
      />
      {isTyped && (
        <Banner tone="info" icon="keyboard-outline">
          {strings.calibration.noRawValue}
        </Banner>
      )}
      <View style={styles.steps}>
        {FIELDS.map(field => (
          <StepCard
            key={field}
            field={field}
            text={form.draft[field]}
            error={form.getFieldError(field)}
            isTyped={isTyped}
            isRejected={form.attempt?.status === 'tooClose'}
            isCurrent={field === currentField}
            onChange={text => form.changeField(field, text)}
          />
        ))}
      </View>
      <ListGroup>
        <PresentCalibration key={kitIdentity} />
        <View style={styles.saveArea}>
          <SaveNotice attempt={form.attempt} isSaved={form.isSaved} />
          <AppButton
            testID="calibration-save-button"
            title={strings.common.save}
            disabled={
              !isReachable || form.isSaved || currentField !== undefined
            }
            isBusy={form.attempt?.status === 'saving'}
            onPress={form.submitDraft}
          />
        </View>
      </ListGroup>
      <LeaveGuard
        isActive={form.hasUnsavedValues}
        {...strings.calibration.leave}
      />
    </>
  );
}

function NoSensorState() {
  const navigation = useNavigation();
  const {icon, guideId} = SENSORS.soil;
  return (
    <EmptyState
      icon={icon}
      title={strings.calibration.noSensorTitle}
      message={strings.calibration.noSensor}>
      <AppButton
        title={strings.readings.seeGuide}
        onPress={() => navigation.navigate('Guide', {guideId})}
      />
    </EmptyState>
  );
}

export function CalibrationScreen() {
  useLivePolling();
  const hasSensor = useAppSelector(state => selectIsSensorOnKit(state, 'soil'));
  return (
    <KitScreen
      title={strings.calibration.title}
      noKitMessage={strings.calibration.noKit}>
      {hasSensor ? <CalibrationForm /> : <NoSensorState />}
    </KitScreen>
  );
}

const styles = StyleSheet.create({
  steps: {flexDirection: 'row', flexWrap: 'wrap', gap: layout.gap},
  saveArea: {gap: layout.gap, padding: 12},
});
