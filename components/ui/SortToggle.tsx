import type {LucideIcon} from 'lucide-react-native';

import {IconButton} from './IconButton';

type SortOption<Order> = {
  order: Order;
  icon: LucideIcon;
  /** Names the action that selects this order. */
  label: string;
};

type Props<Order extends string> = {
  value: Order;
  options: [SortOption<Order>, SortOption<Order>];
  onChange: (order: Order) => void;
};

/** A header action that shows the current order and switches to the other one. */
export function SortToggle<Order extends string>({
  value,
  options: [first, second],
  onChange,
}: Props<Order>) {
  const [current, next] =
    value === first.order ? [first, second] : [second, first];
  return (
    <IconButton
      variant="bar"
      icon={current.icon}
      label={next.label}
      onPress={() => onChange(next.order)}
    />
  );
}
