import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {Statistics} from '../../models/api';
import {useCurrentProject} from '../projects/ProjectProvider';
import {ChipRow} from '../ui/ChipRow';
import {CountPill} from '../ui/CountPill';
import {ListRow} from '../ui/ListRow';
import {type Group, type Grouping, GROUPINGS, useGroups} from './useGroups';

export function Groupings({statistics}: {statistics: Statistics}) {
  const {t} = useTranslation();
  const [grouping, setGrouping] = useState<Grouping>('welder');
  const groups = useGroups(statistics, grouping);
  return (
    <View>
      <ChipRow
        isScrollable
        label={t('statistics.groupBy')}
        values={GROUPINGS}
        selectedValue={grouping}
        getLabel={value => t(`statistics.groupings.${value}`)}
        onSelect={setGrouping}
      />
      {groups.map(group => (
        <GroupRow key={group.key ?? ''} group={group} />
      ))}
    </View>
  );
}

function GroupRow({group}: {group: Group}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {id: projectId} = useCurrentProject();
  const {title, filter, weldCount, failedCount} = group;
  return (
    <ListRow
      title={title}
      subtitle={
        failedCount === undefined
          ? undefined
          : t('welds.failedCount', {count: failedCount})
      }
      trailing={<CountPill count={weldCount} />}
      hasChevron={filter !== null}
      onPress={
        filter
          ? () => navigation.navigate('WeldList', {projectId, filter, title})
          : undefined
      }
    />
  );
}
