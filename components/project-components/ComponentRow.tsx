import {memo} from 'react';

import type {Component} from '../../models/api';
import {formatBarcode} from '../../models/barcode';
import {sumCounts} from '../../models/weld';
import {CountPill} from '../ui/CountPill';
import {FittingDrawing} from '../ui/FittingDrawing';
import {ListRow} from '../ui/ListRow';
import {Tile} from '../ui/Tile';
import {OutcomeCountBadges} from '../welds/OutcomeCountBadges';
import {useComponentName} from '../welds/useComponentName';

const BARCODE_TAIL_LENGTH = 8;

type Props = {component: Component; onPress: (componentId: string) => void};

export const ComponentRow = memo(function Row({component, onPress}: Props) {
  const getComponentName = useComponentName();
  const barcodeTail = formatBarcode(
    component.barcode.slice(-BARCODE_TAIL_LENGTH),
  );

  return (
    <ListRow
      leading={
        <Tile>
          <FittingDrawing componentType={component.componentType} />
        </Tile>
      }
      title={getComponentName(component)}
      titleAccessory={<CountPill count={sumCounts(component)} />}
      subtitle={[component.manufacturerCode, `…${barcodeTail}`]
        .filter(Boolean)
        .join(' · ')}
      onPress={() => onPress(component.id)}
    >
      <OutcomeCountBadges counts={component} />
    </ListRow>
  );
});
