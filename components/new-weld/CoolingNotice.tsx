import Snowflake from 'lucide-react-native/icons/snowflake';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {Draft} from '../../models/draft';
import {getCoolingEndMs} from '../../models/weld';
import {useFormat} from '../../translation/useFormat';
import {useCurrentTime} from '../hooks/useCurrentTime';
import {Card} from '../ui/Card';
import {Icon} from '../ui/Icon';
import {Text} from '../ui/Text';
import {formatCountdown} from './formatCountdown';

/** Not a `Notice`, whose live region would read out every second. */
export function CoolingNotice({draft: {project, record}}: {draft: Draft}) {
  const {t} = useTranslation();
  const {formatTime} = useFormat(project.timeZone);
  const timeMs = useCurrentTime(1000);
  const endMs = record && getCoolingEndMs(record);
  if (endMs === null) {
    return null;
  }
  return (
    <Card style={styles.card}>
      <Icon icon={Snowflake} color="accent" size={24} />
      {endMs > timeMs ? (
        <View style={styles.texts}>
          <Text variant="strong" style={styles.countdown}>
            {t('wizard.cooling.title', {
              remaining: formatCountdown((endMs - timeMs) / 1000),
            })}
          </Text>
          <Text variant="detail" color="secondary">
            {t('wizard.cooling.message', {time: formatTime(endMs)})}
          </Text>
        </View>
      ) : (
        <Text style={styles.texts}>{t('wizard.cooling.done')}</Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row', alignItems: 'center', gap: 12},
  texts: {flex: 1},
  countdown: {fontVariant: ['tabular-nums']},
});
