import {StackActions, useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {Banner, BodyText, CaptionText, Icon, ListRow} from 'components';
import {createThemedStyles} from 'contexts';
import {GUIDE_IDS, GUIDES} from 'guides/catalog';
import type {Wiring} from 'guides/wiring/wiring';
import {listGpioPins, listPinRows, type PinRow} from 'guides/wiring/wiringText';
import {strings} from 'strings';
import {layout} from 'theme';
import {SectionCard} from './sectionCard';

function PinChip({text}: {text: string}) {
  const styles = useStyles();
  return (
    <View style={styles.chip}>
      <CaptionText tone="onTint" style={styles.chipText}>
        {text}
      </CaptionText>
    </View>
  );
}

function PinTableRow({name, purpose, destination, route}: PinRow) {
  const styles = useStyles();
  return (
    <View accessible testID={`pin-row-${name}`} style={styles.row}>
      <View style={styles.pin}>
        <BodyText style={styles.pinName}>{name}</BodyText>
        <CaptionText>{purpose}</CaptionText>
      </View>
      <View style={styles.destination}>
        {destination ? (
          <PinChip text={destination} />
        ) : (
          <CaptionText>{strings.guide.unusedPin}</CaptionText>
        )}
        {route && <CaptionText style={styles.route}>{route}</CaptionText>}
      </View>
    </View>
  );
}

export function PinTableCard({wiring}: {wiring: Wiring}) {
  return (
    <SectionCard
      title={strings.guide.pins}
      trailing={<CaptionText>{strings.guide.destinationColumn}</CaptionText>}>
      {listPinRows(wiring).map(row => (
        <PinTableRow key={row.name} {...row} />
      ))}
      <Banner tone="info" icon="label-outline">
        {strings.guide.defaultPinMap}
      </Banner>
    </SectionCard>
  );
}

/** The GPIO pins of every module, each a link to its guide. */
export function PinMapCard() {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <SectionCard title={strings.guide.pinMap}>
      <View style={styles.pinMap}>
        {GUIDE_IDS.map(guideId => {
          const {title, wiring} = GUIDES[guideId];
          const pins = listGpioPins(wiring);
          return (
            pins.length > 0 && (
              <ListRow
                key={guideId}
                testID={`pin-map-row-${guideId}`}
                title={title}
                trailing={
                  <View style={styles.pinMapTrailing}>
                    <PinChip text={pins.join(', ')} />
                    <Icon name="chevron-right" />
                  </View>
                }
                onPress={() =>
                  navigation.dispatch(StackActions.push('Guide', {guideId}))
                }
              />
            )
          );
        })}
      </View>
    </SectionCard>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: layout.gap,
    paddingTop: layout.gap,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
  },
  pin: {flex: 1},
  pinName: {fontWeight: '600'},
  destination: {maxWidth: '55%', alignItems: 'flex-end', gap: 2},
  route: {textAlign: 'right'},
  chip: {
    flexShrink: 1,
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: 8,
    backgroundColor: colors.tint,
  },
  chipText: {fontSize: 14, fontWeight: '700'},
  pinMap: {marginHorizontal: -layout.cardPadding},
  pinMapTrailing: {
    maxWidth: '55%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
  },
}));
