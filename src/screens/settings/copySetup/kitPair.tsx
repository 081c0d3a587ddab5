import {StyleSheet, View} from 'react-native';
import {BodyText, CaptionText, Icon} from 'components';
import {useAppTheme} from 'contexts';
import type {KitSetup} from 'domain/setupCopy';
import {strings} from 'strings';
import {BoardTile} from '../boardTile';

const TILE_SIZE = 64;

function KitSummary({label, setup}: {label: string; setup?: KitSetup}) {
  const {colors} = useAppTheme();
  const name = setup?.device.name ?? strings.copySetup.nextKit;
  return (
    <View accessible style={styles.kit}>
      {setup ? (
        <BoardTile size={TILE_SIZE} />
      ) : (
        <View style={[styles.placeholder, {borderColor: colors.outline}]}>
          <Icon name="plus" size={26} />
        </View>
      )}
      <CaptionText style={styles.label}>{label}</CaptionText>
      <BodyText
        numberOfLines={2}
        tone={setup ? 'text' : 'mutedText'}
        style={styles.name}>
        {name}
      </BodyText>
      {setup && (
        <CaptionText style={styles.address}>{setup.address}</CaptionText>
      )}
    </View>
  );
}

type Props = {source: KitSetup; destination?: KitSetup};

/** The two kits of a copy, with an arrow between them. */
export function KitPair({source, destination}: Props) {
  const {colors} = useAppTheme();
  return (
    <View testID="kit-pair" style={styles.row}>
      <KitSummary label={strings.copySetup.from} setup={source} />
      <View style={styles.arrow}>
        <Icon name="arrow-right" size={28} color={colors.primary} />
      </View>
      <KitSummary label={strings.copySetup.to} setup={destination} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', paddingVertical: 4},
  kit: {flex: 1, alignItems: 'center'},
  placeholder: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderRadius: TILE_SIZE / 4,
  },
  arrow: {height: TILE_SIZE, justifyContent: 'center'},
  label: {marginTop: 6},
  name: {maxWidth: '100%', fontWeight: '700', textAlign: 'center'},
  address: {maxWidth: '100%', textAlign: 'center'},
});
