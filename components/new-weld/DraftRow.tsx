import {useNavigation} from '@react-navigation/native';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useTranslation} from 'react-i18next';

import {Icon} from '../ui/Icon';
import {IconLine, ListRow} from '../ui/ListRow';
import {Tile} from '../ui/Tile';
import {useStepTitle} from './useStepTitle';
import {useUnfinishedDraft} from './useUnfinishedDraft';

/** Leads back to the user's unfinished weld. Renders nothing without one. */
export function DraftRow() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const getStepTitle = useStepTitle();
  const draft = useUnfinishedDraft();
  return (
    draft && (
      <ListRow
        hasChevron
        title={t('wizard.draft.title')}
        subtitle={`${draft.project.name}\n${getStepTitle(draft.step)}`}
        leading={
          <Tile>
            <Icon icon={NotebookPen} color="accent" size={28} />
          </Tile>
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
    )
  );
}
