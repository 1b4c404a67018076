import {useNavigation} from '@react-navigation/native';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {useTheme} from '../../stylesheets/theme';
import {Icon} from '../ui/Icon';
import {IconLine, ListRow} from '../ui/ListRow';
import {TILE_SIZE} from '../ui/Tile';
import {useStepTitle} from './useStepTitle';
import {useUnfinishedDraft} from './useUnfinishedDraft';

/** Leads back to the user's unfinished weld. Renders nothing without one. */
export function DraftRow() {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const navigation = useNavigation();
  const getStepTitle = useStepTitle();
  const draft = useUnfinishedDraft();
  return (
    draft && (
      <View style={{backgroundColor: colors.warningBackground}}>
        <ListRow
          hasChevron
          title={t('wizard.draft.title')}
          subtitle={`${draft.project.name}\n${getStepTitle(draft.step)}`}
          leading={
            <View style={styles.icon}>
              <Icon icon={NotebookPen} color="warning" size={34} />
            </View>
          }
          onPress={() =>
            navigation.navigate('NewWeld', {projectId: draft.project.id})
          }
        >
          {draft.record && (
            <IconLine
              isStrong
              icon={TriangleAlert}
              color="warning"
              text={t('wizard.draft.hasRecord', {
                weldNo: draft.record.unitWeldNo,
              })}
            />
          )}
        </ListRow>
      </View>
    )
  );
}

const styles = StyleSheet.create({
  icon: {width: TILE_SIZE, alignItems: 'center'},
});
