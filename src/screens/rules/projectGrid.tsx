import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {
  CaptionText,
  Card,
  CardHeading,
  PartIcon,
  SectionLabel,
} from 'components';
import {useAppTheme} from 'contexts';
import {
  findMissingSensor,
  getRuleAccent,
  listRuleParts,
} from 'domain/ruleAnalysis';
import {STARTER_PROJECTS, type StarterProject} from 'domain/starterProjects';
import {useAppSelector} from 'hooks';
import {selectDevice} from 'store/connectionSlice';
import {strings} from 'strings';
import {layout} from 'theme';
import {useColumnCount} from './useColumnCount';

const MIN_CARD_WIDTH = 144;
const MAX_COLUMN_COUNT = 4;

function ProjectCard({project}: {project: StarterProject}) {
  const navigation = useNavigation();
  const {accents} = useAppTheme();
  const {name, description} = strings.starterProjects[project.id];
  const {sensors, outputs} = listRuleParts(project);
  const parts = [...sensors, ...outputs];
  return (
    <Card
      testID={`rule-template-${project.id}`}
      style={styles.card}
      onPress={() =>
        navigation.navigate('RuleEditor', {projectId: project.id})
      }>
      <CardHeading
        title={name}
        icon={project.icon}
        accentColor={accents[getRuleAccent(project)]}
      />
      <CaptionText style={styles.description}>{description}</CaptionText>
      <View style={styles.parts}>
        {parts.map(id => (
          <View key={id} style={styles.part}>
            <PartIcon id={id} size={15} />
            <CaptionText tone="text" style={styles.partName}>
              {strings.cardNames[id]}
            </CaptionText>
          </View>
        ))}
      </View>
    </Card>
  );
}

/** The starter projects whose sensors the kit has. */
export function ProjectGrid() {
  const kitSensors = useAppSelector(selectDevice)?.sensors ?? [];
  const columnCount = Math.min(
    useColumnCount(MIN_CARD_WIDTH),
    MAX_COLUMN_COUNT,
  );
  const projects = STARTER_PROJECTS.filter(
    project => !findMissingSensor(project, kitSensors),
  );
  return (
    <View>
      <SectionLabel>{strings.rules.projects}</SectionLabel>
      <View style={styles.grid}>
        {projects.map(project => (
          <View
            key={project.id}
            style={[styles.cell, {width: `${Math.floor(100 / columnCount)}%`}]}>
            <ProjectCard project={project} />
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    margin: -layout.gap / 2,
    marginTop: layout.gap / 2,
  },
  cell: {flexGrow: 1, padding: layout.gap / 2},
  card: {flexGrow: 1, gap: 4},
  description: {flexGrow: 1},
  parts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 8,
    rowGap: 2,
    marginTop: 4,
  },
  part: {flexDirection: 'row', alignItems: 'center', gap: 3},
  partName: {fontSize: 12, fontWeight: '600'},
});
