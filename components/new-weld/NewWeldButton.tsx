import {useNavigation} from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import {useTranslation} from 'react-i18next';

import {canCreateWeld} from '../../models/permissions';
import {useCurrentProject} from '../projects/ProjectProvider';
import {IconButton} from '../ui/IconButton';

/** The project header's action. Renders nothing for a viewer or a completed project. */
export function NewWeldButton() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const project = useCurrentProject();
  return (
    canCreateWeld(project) && (
      <IconButton
        variant="create"
        icon={Plus}
        label={t('wizard.newWeld')}
        onPress={() => navigation.navigate('NewWeld', {projectId: project.id})}
      />
    )
  );
}
