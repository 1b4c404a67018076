import {useNavigation} from '@react-navigation/native';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Info from 'lucide-react-native/icons/info';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {canManageProject} from '../../models/permissions';
import {NewWeldButton} from '../new-weld/NewWeldButton';
import {OfflineNotice} from '../sync/OfflineNotice';
import {Header} from '../ui/Header';
import {IconButton} from '../ui/IconButton';
import {Menu, type MenuItem} from '../ui/Menu';
import {useCurrentProject} from './ProjectProvider';

export function ProjectHeader() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const project = useCurrentProject();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const params = {projectId: project.id};

  const menuItems: MenuItem[] = [
    {
      icon: Info,
      label: t('projects.details'),
      onPress: () => navigation.navigate('ProjectInfo', params),
    },
  ];
  if (canManageProject(project)) {
    menuItems.push({
      icon: Pencil,
      label: t('projects.edit'),
      onPress: () => navigation.navigate('ProjectForm', params),
    });
  }

  return (
    <>
      <Header
        title={project.name}
        subtitle={t('common.weldCount', {count: project.weldCount})}
        titleAlign="start"
        right={
          <>
            <NewWeldButton />
            <IconButton
              variant="bar"
              icon={Share}
              label={t('protocols.title')}
              onPress={() => navigation.navigate('Export', params)}
            />
            <IconButton
              variant="bar"
              icon={EllipsisVertical}
              label={t('projects.moreActions')}
              onPress={() => setIsMenuOpen(true)}
            />
          </>
        }
      />
      <OfflineNotice />
      {isMenuOpen && (
        <Menu
          title={project.name}
          items={menuItems}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </>
  );
}
