import CloudOff from 'lucide-react-native/icons/cloud-off';
import SearchX from 'lucide-react-native/icons/search-x';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {hasOutcome} from '../../models/componentSearch';
import {COUNTED_OUTCOMES, type CountedOutcome} from '../../models/weld';
import {useFormat} from '../../translation/useFormat';
import {Button} from '../ui/Button';
import {ChipRow} from '../ui/ChipRow';
import {EmptyState} from '../ui/EmptyState';
import {FittingDrawing} from '../ui/FittingDrawing';
import {Notice} from '../ui/Notice';
import {QueryState} from '../ui/QueryState';
import {Screen} from '../ui/Screen';
import {SkeletonRows} from '../ui/SkeletonRows';
import {ComponentList} from './ComponentList';
import {SearchField} from './SearchField';
import {useComponentSearch} from './useComponentSearch';

const STATUS_OPTIONS = ['all', ...COUNTED_OUTCOMES] as const;

export function ComponentsScreen() {
  return (
    <Screen>
      <ComponentsContent />
    </Screen>
  );
}

function ComponentsContent() {
  const {t} = useTranslation();
  const {formatNumber} = useFormat();
  const [text, setText] = useState('');
  const [status, setStatus] = useState<CountedOutcome | 'all'>('all');
  const search = text.trim();
  const {query, components, hasBatchMatch, isPartial, isSearching} =
    useComponentSearch(search);

  if (!query.data) {
    return (
      <QueryState
        query={query}
        skeleton={<SkeletonRows cardHeights={[52]} />}
      />
    );
  }
  if (query.data.length === 0) {
    return (
      <EmptyState
        drawing={<FittingDrawing componentType="tee" width={112} />}
        title={t('components.emptyTitle')}
        message={t('components.emptyMessage')}
      />
    );
  }

  const selectComponents = (option: typeof status) =>
    components.filter(component => hasOutcome(component, option));
  const getStatusLabel = (option: typeof status) =>
    [
      option === 'all' ? t('components.all') : t(`welds.outcomes.${option}`),
      formatNumber(selectComponents(option).length),
    ].join(' ');
  const visibleComponents = selectComponents(status);
  const noMatches = isSearching ? (
    <SkeletonRows rowCount={2} />
  ) : (
    <EmptyState
      icon={SearchX}
      title={t('components.noMatchTitle')}
      message={t('components.noMatchMessage')}
    >
      <Button
        variant="secondary"
        label={t('components.showAll')}
        onPress={() => {
          setText('');
          setStatus('all');
        }}
      />
    </EmptyState>
  );
  return (
    <>
      <SearchField text={text} onChangeText={setText} />
      <ChipRow
        isScrollable
        label={t('components.status')}
        values={STATUS_OPTIONS}
        selectedValue={status}
        getLabel={getStatusLabel}
        onSelect={setStatus}
      />
      {isPartial && (
        <Notice
          isStrip
          tone="neutral"
          icon={CloudOff}
          message={t('components.partialSearch')}
        />
      )}
      {visibleComponents.length > 0 ? (
        <ComponentList
          components={visibleComponents}
          traceabilityCode={hasBatchMatch ? search : null}
          onRefresh={query.refetch}
        />
      ) : (
        noMatches
      )}
    </>
  );
}
