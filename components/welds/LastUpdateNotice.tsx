import {useQuery} from '@tanstack/react-query';
import History from 'lucide-react-native/icons/history';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {toCalendarDate} from '../../models/calendar';
import {getSummaryQuery} from '../../services/queries/welds';
import {createStyles} from '../../stylesheets/theme';
import {MAX_BAR_FONT_SCALE, PAGE_MARGIN} from '../../stylesheets/tokens';
import {useFormat} from '../../translation/useFormat';
import {useToday} from '../hooks/useToday';
import {useCurrentProject} from '../projects/ProjectProvider';
import {useIsOnline, useServices} from '../ServicesContext';
import {Icon} from '../ui/Icon';
import {Text} from '../ui/Text';

type Props = {
  /** For data that live events do not keep current in the background. */
  updatedAtMs?: number;
};

/** Says how old the project's data is while the server cannot be reached. */
export function LastUpdateNotice({updatedAtMs}: Props) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {api} = useServices();
  const {id, timeZone} = useCurrentProject();
  const {formatDateTime, formatTime} = useFormat(timeZone);
  const today = useToday(timeZone);
  const isOnline = useIsOnline();
  const summary = useQuery(getSummaryQuery(api, id));
  const dataUpdatedAt = updatedAtMs ?? summary.dataUpdatedAt;
  if (dataUpdatedAt === 0 || (isOnline && !summary.isError)) {
    return null;
  }

  const time =
    toCalendarDate(dataUpdatedAt, timeZone) === today
      ? formatTime(dataUpdatedAt)
      : formatDateTime(dataUpdatedAt);
  return (
    <View aria-live="polite" style={styles.strip}>
      <Icon icon={History} color="warning" size={20} />
      <Text
        variant="detail"
        color="warning"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.text}
      >
        {t(isOnline ? 'welds.serverUnreachable' : 'welds.lastUpdate', {
          time,
        })}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({colors}) => ({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: PAGE_MARGIN,
    paddingVertical: 6,
    backgroundColor: colors.warningBackground,
  },
  text: {flex: 1},
}));
