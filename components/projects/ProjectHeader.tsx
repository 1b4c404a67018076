import {useNavigation} from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Info from 'lucide-react-native/icons/info';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {canManageProject} from '../../models/permissions';
import {useLayout} from '../../stylesheets/layout';
import {NewWeldButton} from '../new-weld/NewWeldButton';
import {OfflineNotice} from '../sync/OfflineNotice';
import {useUnsentCount} from '../sync/useUnsentCount';
import {CompleteDialog} from '../team/CompleteDialog';
import {CompletedNotice} from '../team/CompletedNotice';
import {ReopenDialog} from '../team/ReopenDialog';
import {Header} from '../ui/Header';
import {IconButton} from '../ui/IconButton';
import {Menu, type MenuItem} from '../ui/Menu';
import {useCurrentProject} from './ProjectProvider';

export function ProjectHeader() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const project = useCurrentProject();
  const unsentCount = useUnsentCount(project.id);
  const [overlay, setOverlay] = useState<'menu' | 'complete' | 'reopen' | null>(
    null,
  );
  const closeOverlay = () => setOverlay(null);
  const {isNarrow} = useLayout();
  const params = {projectId: project.id};

  // A narrow header has room only for the count that calls for action.
  const countTexts: string[] = isNarrow
    ? []
    : [t('common.weldCount', {count: project.weldCount})];
  const menuItems: MenuItem[] = [
    {
      icon: Info,
      label: t('projects.details'),
      onPress: () => navigation.navigate('ProjectInfo', params),
    },
  ];
  if (unsentCount > 0) {
    countTexts.push(t('sync.toSend', {count: unsentCount}));
    menuItems.push({
      icon: CloudUpload,
      label: t('sync.title'),
      onPress: () => navigation.navigate('SyncQueue'),
    });
  }
  if (canManageProject(project)) {
    menuItems.push(
      {
        icon: Pencil,
        label: t('projects.edit'),
        onPress: () => navigation.navigate('ProjectForm', params),
      },
      {
        icon: Archive,
        label: t('completion.complete'),
        onPress: () => setOverlay('complete'),
      },
    );
  } else if (project.role === 'manager') {
    menuItems.push({
      icon: ArchiveRestore,
      label: t('completion.reopenProject'),
      onPress: () => setOverlay('reopen'),
    });
  }

  return (
    <>
      <Header
        title={project.name}
        subtitle={countTexts.join(' · ') || undefined}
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
              onPress={() => setOverlay('menu')}
            />
          </>
        }
      />
      <OfflineNotice />
      <CompletedNotice onReopen={() => setOverlay('reopen')} />
      {overlay === 'complete' && <CompleteDialog onClose={closeOverlay} />}
      {overlay === 'reopen' && <ReopenDialog onClose={closeOverlay} />}
      {overlay === 'menu' && (
        <Menu title={project.name} items={menuItems} onClose={closeOverlay} />
      )}
    </>
  );
}
