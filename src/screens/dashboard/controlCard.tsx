import {StyleSheet} from 'react-native';
import {Card, CardHeading} from 'components';
import {useAppTheme} from 'contexts';
import {OUTPUTS, type OutputKey} from 'domain/outputs';
import {useAppSelector} from 'hooks';
import {OutputControl} from 'screens/shared/controls/outputControl';
import {selectIsKitReachable} from 'store/connectionSlice';
import {strings} from 'strings';

export function ControlCard({target}: {target: OutputKey}) {
  const {accents, colors} = useAppTheme();
  const isReachable = useAppSelector(selectIsKitReachable);
  const {accent, icon} = OUTPUTS[target];
  return (
    <Card testID={`card-${target}`} style={styles.card}>
      <CardHeading
        title={strings.cardNames[target]}
        icon={icon}
        accentColor={isReachable ? accents[accent] : colors.outline}
      />
      <OutputControl target={target} />
    </Card>
  );
}

const styles = StyleSheet.create({card: {flexGrow: 1, paddingTop: 12}});
