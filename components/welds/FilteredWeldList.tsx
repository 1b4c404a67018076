import ArrowDownWideNarrow from 'lucide-react-native/icons/arrow-down-wide-narrow';
import ArrowUpNarrowWide from 'lucide-react-native/icons/arrow-up-narrow-wide';
import ListChecks from 'lucide-react-native/icons/list-checks';
import {type ReactElement, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';

import type {WeldFilter} from '../../models/weldList';
import {useCurrentProject} from '../projects/ProjectProvider';
import {EmptyState} from '../ui/EmptyState';
import {Header} from '../ui/Header';
import {IconButton} from '../ui/IconButton';
import {Screen} from '../ui/Screen';
import {LastUpdateNotice} from './LastUpdateNotice';
import {WeldList} from './WeldList';

type Props = {title: string; filter: WeldFilter; listHeader?: ReactElement};

/** A whole screen with the welds that match `filter` and a sort toggle. */
export function FilteredWeldList({title, filter, listHeader}: Props) {
  const {t} = useTranslation();
  const project = useCurrentProject();
  const [isOldestFirst, setIsOldestFirst] = useState(false);
  const sortedFilter = useMemo<WeldFilter>(
    () => (isOldestFirst ? {...filter, order: 'oldest'} : filter),
    [filter, isOldestFirst],
  );

  const sortToggle = (
    <IconButton
      variant="bar"
      icon={isOldestFirst ? ArrowUpNarrowWide : ArrowDownWideNarrow}
      label={t(
        isOldestFirst ? 'welds.showNewestFirst' : 'welds.showOldestFirst',
      )}
      onPress={() => setIsOldestFirst(!isOldestFirst)}
    />
  );
  return (
    <Screen
      header={
        <Header title={title} subtitle={project.name} right={sortToggle} />
      }
      notice={<LastUpdateNotice />}
    >
      <WeldList
        // A new order or filter starts at the top instead of following a row.
        key={JSON.stringify(sortedFilter)}
        filter={sortedFilter}
        header={listHeader}
        emptyState={
          <EmptyState
            icon={ListChecks}
            title={t('welds.noMatchTitle')}
            message={t('welds.noMatchMessage')}
          />
        }
      />
    </Screen>
  );
}
