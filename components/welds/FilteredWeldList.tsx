import ArrowDownWideNarrow from 'lucide-react-native/icons/arrow-down-wide-narrow';
import ArrowUpNarrowWide from 'lucide-react-native/icons/arrow-up-narrow-wide';
import ListChecks from 'lucide-react-native/icons/list-checks';
import {type ReactElement, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';

import type {WeldFilter} from '../../models/weldList';
import {useCurrentProject} from '../projects/ProjectProvider';
import {EmptyState} from '../ui/EmptyState';
import {Header} from '../ui/Header';
import {Screen} from '../ui/Screen';
import {SortToggle} from '../ui/SortToggle';
import {LastUpdateNotice} from './LastUpdateNotice';
import {WeldList} from './WeldList';

type Props = {title: string; filter: WeldFilter; listHeader?: ReactElement};

/** A whole screen with the welds that match `filter` and a sort toggle. */
export function FilteredWeldList({title, filter, listHeader}: Props) {
  const {t} = useTranslation();
  const project = useCurrentProject();
  const [order, setOrder] = useState<'newest' | 'oldest'>('newest');
  const sortedFilter = useMemo<WeldFilter>(
    () => (order === 'oldest' ? {...filter, order} : filter),
    [filter, order],
  );

  const sortToggle = (
    <SortToggle
      value={order}
      options={[
        {
          order: 'newest',
          icon: ArrowDownWideNarrow,
          label: t('welds.showNewestFirst'),
        },
        {
          order: 'oldest',
          icon: ArrowUpNarrowWide,
          label: t('welds.showOldestFirst'),
        },
      ]}
      onChange={setOrder}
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
