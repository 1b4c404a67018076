import {useNavigation} from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {Project} from '../../models/api';
import {useFormat} from '../../translation/useFormat';
import {SyncBadge} from '../sync/SyncBadge';
import {IconLine, ListRow} from '../ui/ListRow';
import {Text} from '../ui/Text';
import {Tile} from '../ui/Tile';
import {useLastActivityText} from './useLastActivityText';

export function ProjectRow({project}: {project: Project}) {
  const navigation = useNavigation();
  const lastActivityText = useLastActivityText(project);
  return (
    <ListRow
      leading={<WeldCountTile count={project.weldCount} />}
      title={project.name}
      onPress={() => navigation.navigate('Project', {projectId: project.id})}
    >
      {project.siteAddress && (
        <IconLine icon={MapPin} text={project.siteAddress} />
      )}
      <View style={styles.status}>
        <Text variant="detail" color="secondary" style={styles.activity}>
          {lastActivityText}
        </Text>
        <SyncBadge projectId={project.id} />
      </View>
    </ListRow>
  );
}

function WeldCountTile({count}: {count: number}) {
  const {t} = useTranslation();
  const {formatNumber} = useFormat();
  return (
    <Tile>
      <Text
        variant={count < 1000 ? 'title' : 'label'}
        color="accent"
        allowFontScaling={false}
      >
        {formatNumber(count)}
      </Text>
      <Text variant="captionStrong" color="accent" allowFontScaling={false}>
        {t('projects.weldUnit', {count})}
      </Text>
    </Tile>
  );
}

const styles = StyleSheet.create({
  activity: {flexShrink: 1},
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
    rowGap: 2,
  },
});
