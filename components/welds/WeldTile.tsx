import type {Weld} from '../../models/api';
import {FittingDrawing} from '../ui/FittingDrawing';
import {Text} from '../ui/Text';
import {Tile} from '../ui/Tile';

export function WeldTile({
  weld,
}: {
  weld: Pick<Weld, 'componentType' | 'unitWeldNo'>;
}) {
  return (
    <Tile>
      <FittingDrawing componentType={weld.componentType} width={48} />
      <Text
        variant={weld.unitWeldNo < 100_000 ? 'heading' : 'captionStrong'}
        color="accent"
        allowFontScaling={false}
        adjustsFontSizeToFit
        numberOfLines={1}
      >
        {weld.unitWeldNo}
      </Text>
    </Tile>
  );
}
