import {useState} from 'react';
import {RefreshControl, type RefreshControlProps} from 'react-native';

import {useTheme} from '../../stylesheets/theme';
import {useIsOnline} from '../ServicesContext';

// Android's ScrollView passes its style and children to this element.
type Props = Omit<RefreshControlProps, 'refreshing' | 'onRefresh'> & {
  onRefresh: () => Promise<unknown>;
};

/** A list's `refreshControl`. It spins only for a refresh that the user pulled. */
export function PullToRefresh({onRefresh, ...props}: Props) {
  const {colors} = useTheme();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function refreshList() {
    setIsRefreshing(true);
    void onRefresh().finally(() => setIsRefreshing(false));
  }

  return (
    <RefreshControl
      {...props}
      // Offline, a refetch is paused instead of failing.
      refreshing={isRefreshing && isOnline}
      onRefresh={refreshList}
      tintColor={colors.accent}
      colors={[colors.primary]}
    />
  );
}
