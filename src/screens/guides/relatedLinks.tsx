import {StackActions, useNavigation} from '@react-navigation/native';
import {ListGroup, ListRow, SectionLabel} from 'components';
import {useAppTheme} from 'contexts';
import {CARDS, type CardId} from 'domain/cardPrefs';
import type {GuideId} from 'domain/cards';
import {isSensorKey} from 'domain/sensors';
import {findStarterProject, GUIDES, listRelatedCards} from 'guides/catalog';
import {strings} from 'strings';

/** The set-up screen that belongs to a part. */
const SETUP_LINKS = {
  esp32: {route: 'Device', icon: 'chip'},
  soil: {route: 'Calibration', icon: 'tune-variant'},
  potentiometer: {route: 'PotMapping', icon: 'link-variant'},
} as const;

function hasSetupLink(guideId: GuideId): guideId is keyof typeof SETUP_LINKS {
  return guideId in SETUP_LINKS;
}

function RelatedCardRow({cardId}: {cardId: CardId}) {
  const navigation = useNavigation();
  const {accents} = useAppTheme();
  const {icon, accent} = CARDS[cardId];
  const isSensor = isSensorKey(cardId);
  return (
    <ListRow
      testID={`related-card-row-${cardId}`}
      icon={icon}
      iconColor={accents[accent]}
      title={strings.guide.formatCardTitle(strings.cardNames[cardId])}
      subtitle={
        isSensor
          ? strings.guide.sensorCardDetail
          : strings.guide.outputCardDetail
      }
      onPress={() =>
        isSensor
          ? navigation.navigate('SensorDetail', {sensorKey: cardId})
          : navigation.dispatch(
              StackActions.popTo('Tabs', {screen: 'Dashboard'}),
            )
      }
    />
  );
}

export function RelatedLinks({guideId}: {guideId: GuideId}) {
  const navigation = useNavigation();
  const project = findStarterProject(guideId);
  const {furtherReading} = GUIDES[guideId];
  return (
    <>
      <SectionLabel>{strings.guide.next}</SectionLabel>
      <ListGroup>
        {listRelatedCards(guideId).map(cardId => (
          <RelatedCardRow key={cardId} cardId={cardId} />
        ))}
        {hasSetupLink(guideId) && (
          <ListRow
            testID="guide-setup-row"
            icon={SETUP_LINKS[guideId].icon}
            {...strings.guide.setupLinks[guideId]}
            onPress={() => navigation.navigate(SETUP_LINKS[guideId].route)}
          />
        )}
        {project && (
          <ListRow
            testID="guide-project-row"
            icon={project.icon}
            title={strings.guide.formatProjectTitle(
              strings.starterProjects[project.id].name,
            )}
            subtitle={strings.starterProjects[project.id].description}
            onPress={() =>
              navigation.navigate('RuleEditor', {projectId: project.id})
            }
          />
        )}
        {furtherReading && (
          <ListRow
            testID="further-reading-row"
            role="link"
            icon="web"
            title={furtherReading.title}
            subtitle={strings.guide.needsInternet}
            onPress={() =>
              navigation.navigate('WebPage', {url: furtherReading.url})
            }
          />
        )}
      </ListGroup>
    </>
  );
}
