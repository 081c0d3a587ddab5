import {
  Banner,
  ColumnPair,
  ListGroup,
  ListRow,
  LoadingState,
  RadioRow,
  SectionLabel,
  Toggle,
} from 'components';
import {useAppTheme} from 'contexts';
import type {AccentName, IconName} from 'domain/cards';
import {OUTPUTS} from 'domain/outputs';
import {
  changePotTarget,
  getMappedOutput,
  POT_TARGETS,
  type PotMapping,
  type PotTarget,
} from 'domain/potMapping';
import {useAppDispatch, useAppSelector, useLivePolling} from 'hooks';
import {selectIsKitReachable} from 'store/connectionSlice';
import {selectKitIdentity} from 'store/kitIdentity';
import {selectPotMapping} from 'store/potMappingSlice';
import {changePotMapping, refreshPotMapping} from 'store/potMappingThunks';
import {strings} from 'strings';
import {KitScreen} from '../kitScreen';
import {useKitRead} from '../useKitRead';
import {KnobCard} from './knobCard';

const TARGET_MARKS: Record<PotTarget, {icon: IconName; accent?: AccentName}> = {
  none: {icon: 'circle-off-outline'},
  led: OUTPUTS.led,
  servo: OUTPUTS.servo,
  rgb_r: {icon: OUTPUTS.rgb.icon, accent: 'red'},
  rgb_g: {icon: OUTPUTS.rgb.icon, accent: 'green'},
  rgb_b: {icon: OUTPUTS.rgb.icon, accent: 'blue'},
};

function formatSwitchDetail(mapping: PotMapping | null): string {
  const output = getMappedOutput(mapping);
  if (output) {
    return strings.potMapping.formatLock(strings.cardNames[output]);
  }
  return mapping && mapping.target !== 'none'
    ? strings.potMapping.paused
    : strings.potMapping.chooseTarget;
}

/** `mapping` is null if the kit's could not be read. A new one can still be chosen. */
function MappingRows({mapping}: {mapping: PotMapping | null}) {
  const dispatch = useAppDispatch();
  const {accents, colors} = useAppTheme();
  const isReachable = useAppSelector(selectIsKitReachable);
  return (
    <>
      <ListGroup>
        <ListRow
          icon={
            getMappedOutput(mapping)
              ? 'lock-outline'
              : 'lock-open-variant-outline'
          }
          title={strings.potMapping.enable}
          subtitle={formatSwitchDetail(mapping)}
          trailing={
            <Toggle
              testID="pot-mapping-switch"
              label={strings.potMapping.enable}
              value={mapping?.enabled ?? false}
              disabled={!isReachable || !mapping}
              onChange={enabled =>
                mapping && dispatch(changePotMapping({...mapping, enabled}))
              }
            />
          }
        />
      </ListGroup>
      <SectionLabel>{strings.potMapping.targetSection}</SectionLabel>
      <ListGroup
        role="radiogroup"
        aria-label={strings.potMapping.targetSection}>
        {POT_TARGETS.map(target => {
          const {icon, accent} = TARGET_MARKS[target];
          return (
            <RadioRow
              key={target}
              testID={`pot-target-${target}-option`}
              icon={icon}
              iconColor={
                accent && isReachable ? accents[accent] : colors.outline
              }
              title={strings.potMapping.targets[target]}
              isSelected={target === mapping?.target}
              disabled={!isReachable}
              onPress={() =>
                dispatch(changePotMapping(changePotTarget(mapping, target)))
              }
            />
          );
        })}
      </ListGroup>
    </>
  );
}

function MappingEditor() {
  const mapping = useAppSelector(selectPotMapping);
  const {result, retryRead} = useKitRead(refreshPotMapping);
  if (!mapping && !result) {
    return <LoadingState message={strings.potMapping.loading} />;
  }
  return (
    <>
      {!mapping && result?.ok === false && (
        <Banner
          testID="pot-mapping-error"
          tone="danger"
          icon="alert-circle-outline"
          action={{title: strings.common.retry, onPress: retryRead}}>
          {strings.potMapping.formatReadFailure(
            strings.describeFailure(result.failure),
          )}
        </Banner>
      )}
      <MappingRows mapping={mapping} />
    </>
  );
}

export function PotMappingScreen() {
  useLivePolling();
  const kitIdentity = useAppSelector(selectKitIdentity);
  return (
    <KitScreen
      title={strings.potMapping.title}
      noKitMessage={strings.potMapping.noKit}>
      <ColumnPair
        first={<KnobCard />}
        second={<MappingEditor key={kitIdentity} />}
      />
    </KitScreen>
  );
}
