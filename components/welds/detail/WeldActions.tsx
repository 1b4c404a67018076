import {useNavigation} from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import Boxes from 'lucide-react-native/icons/boxes';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import Tag from 'lucide-react-native/icons/tag';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import type {Weld} from '../../../models/api';
import {canManageProject} from '../../../models/permissions';
import {useCurrentProject} from '../../projects/ProjectProvider';
import {IconButton} from '../../ui/IconButton';
import {Menu, type MenuItem} from '../../ui/Menu';
import {ReviewDialog, type ReviewKind} from './ReviewDialog';

type Props = {
  weld: Weld;
  isOnServer: boolean;
  /** These two offer the swipe to those who cannot swipe. */
  onShowPrevious?: () => void;
  onShowNext?: () => void;
};

/** The header's menu button, with the dialogs that it opens. */
export function WeldActions({
  weld,
  isOnServer,
  onShowPrevious,
  onShowNext,
}: Props) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const project = useCurrentProject();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [reviewKind, setReviewKind] = useState<ReviewKind | null>(null);
  const {projectId, componentId, traceabilityCode} = weld;

  const canReview = isOnServer && canManageProject(project);
  const items: MenuItem[] = [];
  if (canReview) {
    items.push({
      icon: StickyNote,
      label: t('weldDetail.note.action'),
      onPress: () => setReviewKind('note'),
    });
  }
  if (canReview && weld.status === 'valid') {
    items.push({
      icon: Ban,
      label: t('weldDetail.invalidation.action'),
      isDestructive: true,
      onPress: () => setReviewKind('invalidation'),
    });
  }
  if (isOnServer) {
    items.push({
      icon: Boxes,
      label: t('weldDetail.showComponent'),
      onPress: () =>
        navigation.navigate('ComponentDetail', {projectId, componentId}),
    });
  }
  if (traceabilityCode !== null) {
    items.push({
      icon: Tag,
      label: t('weldDetail.showBatch'),
      onPress: () =>
        navigation.navigate('WeldList', {
          projectId,
          filter: {traceabilityCode},
          title: t('weldDetail.batchTitle'),
        }),
    });
  }
  if (onShowPrevious) {
    const label = t('weldDetail.previousWeld');
    items.push({icon: ChevronLeft, label, onPress: onShowPrevious});
  }
  if (onShowNext) {
    const label = t('weldDetail.nextWeld');
    items.push({icon: ChevronRight, label, onPress: onShowNext});
  }

  return (
    <>
      {items.length > 0 && (
        <IconButton
          variant="bar"
          icon={EllipsisVertical}
          label={t('weldDetail.actions')}
          onPress={() => setIsMenuOpen(true)}
        />
      )}
      {isMenuOpen && (
        <Menu
          title={t('weldDetail.title', {number: weld.unitWeldNo})}
          items={items}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
      {reviewKind && (
        <ReviewDialog
          kind={reviewKind}
          weld={weld}
          onClose={() => setReviewKind(null)}
        />
      )}
    </>
  );
}
