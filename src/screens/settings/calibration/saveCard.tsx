import {StyleSheet, View} from 'react-native';
import {AppButton, Banner, ListGroup, ListRow} from 'components';
import {
  isUsableCalibration,
  MIN_CALIBRATION_SPAN,
  type SoilCalibration,
} from 'domain/calibration';
import {useAppSelector} from 'hooks';
import {selectCalibration} from 'store/calibrationSlice';
import {refreshCalibration} from 'store/calibrationThunks';
import {selectIsKitReachable} from 'store/connectionSlice';
import {selectKitIdentity} from 'store/kitIdentity';
import {strings} from 'strings';
import {layout} from 'theme';
import {useKitRead} from '../useKitRead';
import type {SaveAttempt} from './useCalibrationForm';

function formatCalibration(calibration: SoilCalibration): string {
  return isUsableCalibration(calibration)
    ? strings.calibration.formatValues(calibration.dryRaw, calibration.wetRaw)
    : strings.calibration.notCalibrated;
}

function KitCalibrationRow() {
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

type SaveState = {attempt: SaveAttempt | null; isSaved: boolean};

function SaveNotice({attempt, isSaved}: SaveState) {
  const {saved, formatSaveFailure, tooClose, formatMinSpan} =
    strings.calibration;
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
        ? formatSaveFailure(strings.describeFailure(attempt.failure))
        : `${tooClose}\n${formatMinSpan(MIN_CALIBRATION_SPAN)}`}
    </Banner>
  );
}

type Props = SaveState & {hasBothValues: boolean; onSave(): void};

/** The calibration that the kit holds, and the button that replaces it. */
export function SaveCard({attempt, isSaved, hasBothValues, onSave}: Props) {
  const kitIdentity = useAppSelector(selectKitIdentity);
  const isReachable = useAppSelector(selectIsKitReachable);
  return (
    <ListGroup>
      <KitCalibrationRow key={kitIdentity} />
      <View style={styles.saveArea}>
        <SaveNotice attempt={attempt} isSaved={isSaved} />
        <AppButton
          testID="calibration-save-button"
          title={strings.common.save}
          disabled={!isReachable || isSaved || !hasBothValues}
          isBusy={attempt?.status === 'saving'}
          onPress={onSave}
        />
      </View>
    </ListGroup>
  );
}

const styles = StyleSheet.create({saveArea: {gap: layout.gap, padding: 12}});
