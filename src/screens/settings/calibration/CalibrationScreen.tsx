import {useNavigation} from '@react-navigation/native';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {
  AppButton,
  Banner,
  ColumnPair,
  EmptyState,
  useTwoColumns,
} from 'components';
import {SENSORS} from 'domain/sensors';
import {useAppSelector, useLivePolling} from 'hooks';
import {LeaveGuard} from 'screens/shared/leaveGuard';
import {selectIsSensorOnKit} from 'store/connectionSlice';
import {selectHasReadings, selectSoilRaw} from 'store/readingsSlice';
import {strings} from 'strings';
import {layout} from 'theme';
import {KitScreen} from '../kitScreen';
import {SaveCard} from './saveCard';
import {SoilCard} from './soilCard';
import {StepCard} from './stepCard';
import {useCalibrationForm} from './useCalibrationForm';

const FIELDS = ['dryRaw', 'wetRaw'] as const;

function CalibrationForm() {
  const form = useCalibrationForm();
  const {width, height} = useWindowDimensions();
  // In landscape, the raw value must stay in view beside the capture buttons.
  const isSideBySide = useTwoColumns().hasTwoColumns && width > height;
  const isTyped = useAppSelector(
    state => selectHasReadings(state) && selectSoilRaw(state) === null,
  );
  const currentField = FIELDS.find(field => form.draft[field] === '');
  const saveCard = (
    <SaveCard
      attempt={form.attempt}
      isSaved={form.isSaved}
      hasBothValues={currentField === undefined}
      onSave={form.submitDraft}
    />
  );
  return (
    <>
      {form.isKitReplaced && (
        <Banner tone="warning" icon="swap-horizontal">
          {strings.calibration.otherKit}
        </Banner>
      )}
      <ColumnPair
        isStacked={!isSideBySide}
        first={
          <>
            <SoilCard
              previewCalibration={form.usableCalibration}
              isRawReported={!isTyped}
            />
            {isSideBySide && saveCard}
          </>
        }
        second={
          <>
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
            {!isSideBySide && saveCard}
          </>
        }
      />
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
});
