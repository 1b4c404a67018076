import {memo} from 'react';
import {useTranslation} from 'react-i18next';

import type {Component} from '../../models/api';
import {formatBarcode} from '../../models/barcode';
import {hasOutcome} from '../../models/componentSearch';
import {type CountedOutcome, sumCounts} from '../../models/weld';
import {Badge} from '../ui/Badge';
import {FittingDrawing} from '../ui/FittingDrawing';
import {Tile} from '../ui/Tile';
import {OUTCOME_STYLES} from '../welds/OutcomeBadge';
import {ResultRow} from '../welds/ResultRow';
import {useComponentName} from '../welds/useComponentName';
import {useOutcomeCountTexts} from '../welds/useOutcomeCountTexts';

const BARCODE_TAIL_LENGTH = 8;
const OUTCOMES_BY_URGENCY: CountedOutcome[] = ['failed', 'ok', 'invalid'];

type Props = {component: Component; onPress: (componentId: string) => void};

export const ComponentRow = memo(function Row({component, onPress}: Props) {
  const {t} = useTranslation();
  const getComponentName = useComponentName();
  const getCountTexts = useOutcomeCountTexts();
  const barcodeTail = formatBarcode(
    component.barcode.slice(-BARCODE_TAIL_LENGTH),
  );
  const outcome =
    OUTCOMES_BY_URGENCY.find(other => hasOutcome(component, other)) ?? 'ok';
  const countKey = `${outcome}Count` as const;
  const otherCounts = getCountTexts({...component, [countKey]: 0});

  return (
    <ResultRow
      leading={
        <Tile>
          <FittingDrawing componentType={component.componentType} />
        </Tile>
      }
      title={getComponentName(component)}
      subtitle={[component.manufacturerCode, `…${barcodeTail}`]
        .filter(Boolean)
        .join(' · ')}
      badge={
        <Badge
          {...OUTCOME_STYLES[outcome]}
          label={t(`welds.${countKey}`, {count: component[countKey]})}
        />
      }
      figures={
        otherCounts.join(', ') ||
        t('common.weldCount', {count: sumCounts(component)})
      }
      onPress={() => onPress(component.id)}
    />
  );
});
