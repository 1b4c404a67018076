import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {COUNTED_OUTCOMES, type OutcomeCounts} from '../../models/weld';
import {Badge} from '../ui/Badge';
import {OUTCOME_STYLES} from './outcomeStyles';

/** One badge for each count above zero: "110 OK", "2 failed". */
export function OutcomeCountBadges({counts}: {counts: OutcomeCounts}) {
  const {t} = useTranslation();
  return (
    <View style={styles.badges}>
      {COUNTED_OUTCOMES.map(outcome => {
        const key = `${outcome}Count` as const;
        const count = counts[key];
        return (
          count > 0 && (
            <Badge
              key={outcome}
              {...OUTCOME_STYLES[outcome]}
              label={t(`welds.${key}`, {count})}
            />
          )
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: {flexDirection: 'row', flexWrap: 'wrap', gap: 4, paddingTop: 3},
});
