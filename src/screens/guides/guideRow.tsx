import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {BodyText, CaptionText, Card, Icon} from 'components';
import type {GuideId} from 'domain/cards';
import {GUIDES} from 'guides/catalog';
import {layout} from 'theme';
import {PartTile} from './partTile';

export function GuideRow({guideId}: {guideId: GuideId}) {
  const navigation = useNavigation();
  const guide = GUIDES[guideId];
  return (
    <Card
      testID={`guide-row-${guideId}`}
      style={styles.card}
      onPress={() => navigation.navigate('Guide', {guideId})}>
      <PartTile guide={guide} width={96} />
      <View style={styles.texts}>
        <BodyText style={styles.title}>{guide.title}</BodyText>
        <CaptionText>{guide.partName}</CaptionText>
      </View>
      <Icon name="chevron-right" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    padding: 8,
    margin: layout.gap / 2,
  },
  texts: {flex: 1, marginLeft: 12},
  title: {fontWeight: '600'},
});
