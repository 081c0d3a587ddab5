import {useState} from 'react';
import {AccessibilityInfo, Keyboard} from 'react-native';
import {
  isSameCalibration,
  isUsableCalibration,
  parseCalibrationDraft,
  parseSoilRawInput,
  type CalibrationDraft,
  type SoilCalibration,
} from 'domain/calibration';
import type {RequestFailure} from 'domain/requestResult';
import {useAppDispatch, useAppSelector} from 'hooks';
import {selectCalibration} from 'store/calibrationSlice';
import {saveCalibration} from 'store/calibrationThunks';
import {selectKitIdentity} from 'store/kitIdentity';
import {strings} from 'strings';

const EMPTY_DRAFT: CalibrationDraft = {dryRaw: '', wetRaw: ''};

/** The outcome of the last press of Save. An edit clears it. */
export type SaveAttempt =
  | {status: 'invalid' | 'tooClose' | 'saving'}
  | {status: 'failed'; failure: RequestFailure};

export function useCalibrationForm() {
  const dispatch = useAppDispatch();
  const kitIdentity = useAppSelector(selectKitIdentity);
  const kitCalibration = useAppSelector(selectCalibration);
  const [edits, setEdits] = useState<{
    kitIdentity: string | null;
    draft: CalibrationDraft;
  } | null>(null);
  const [attempt, setAttempt] = useState<SaveAttempt | null>(null);

  // Raw values describe one probe, so those taken from a replaced kit are ignored.
  const isKitReplaced = edits !== null && edits.kitIdentity !== kitIdentity;
  const draft = edits && !isKitReplaced ? edits.draft : EMPTY_DRAFT;
  const calibration = parseCalibrationDraft(draft);
  const usableCalibration =
    calibration && isUsableCalibration(calibration) ? calibration : null;
  const isSaved =
    usableCalibration !== null &&
    kitCalibration !== null &&
    isSameCalibration(usableCalibration, kitCalibration);

  function changeField(field: keyof SoilCalibration, text: string) {
    setEdits({kitIdentity, draft: {...draft, [field]: text}});
    setAttempt(null);
  }

  function getFieldError(field: keyof SoilCalibration) {
    const result = parseSoilRawInput(draft[field]);
    return attempt?.status === 'invalid' && !isKitReplaced && !result.ok
      ? result.error
      : undefined;
  }

  async function submitDraft() {
    if (!calibration) {
      setAttempt({status: 'invalid'});
      return;
    }
    Keyboard.dismiss();
    if (!usableCalibration) {
      setAttempt({status: 'tooClose'});
      AccessibilityInfo.announceForAccessibility(strings.calibration.tooClose);
      return;
    }
    setAttempt({status: 'saving'});
    const result = await dispatch(saveCalibration(usableCalibration));
    setAttempt(result.ok ? null : {status: 'failed', failure: result.failure});
    AccessibilityInfo.announceForAccessibility(
      result.ok
        ? strings.calibration.saved
        : strings.describeFailure(result.failure),
    );
  }

  return {
    draft,
    attempt: isKitReplaced ? null : attempt,
    usableCalibration,
    isKitReplaced,
    isSaved,
    hasUnsavedValues: !isSaved && (draft.dryRaw + draft.wetRaw).trim() !== '',
    changeField,
    getFieldError,
    submitDraft,
  };
}
