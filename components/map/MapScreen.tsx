import {Screen} from '../ui/Screen';
import {SkeletonRows} from '../ui/SkeletonRows';

export function MapScreen() {
  return (
    <Screen>
      <SkeletonRows />
    </Screen>
  );
}
