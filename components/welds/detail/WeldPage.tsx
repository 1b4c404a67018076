import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';

import {useCurrentProject} from '../../projects/ProjectProvider';
import {Notice} from '../../ui/Notice';
import {QueryState} from '../../ui/QueryState';
import {ScrollContent} from '../../ui/Screen';
import {SkeletonRows} from '../../ui/SkeletonRows';
import {JointSchematic} from '../JointSchematic';
import {PhotoStrip} from './PhotoStrip';
import {useWeld} from './useWeld';
import {WeldHeadline} from './WeldHeadline';
import {WeldHistory} from './WeldHistory';
import {WeldNotices} from './WeldNotices';
import {WeldPosition} from './WeldPosition';
import {UnitRecord, WeldIdentity} from './WeldValues';

type Props = {
  weldId: string;
  isActive: boolean;
  onOpenPhoto: (index: number) => void;
};

export const WeldPage = memo(function Page({
  weldId,
  isActive,
  onOpenPhoto,
}: Props) {
  const {t} = useTranslation();
  const project = useCurrentProject();
  const {query, weld, syncState, photos, history} = useWeld(project.id, weldId);
  if (!weld) {
    return (
      <QueryState
        query={query}
        skeleton={
          <SkeletonRows cardHeights={[64, 156, 120, 160]} rowCount={0} />
        }
      />
    );
  }
  return (
    <ScrollContent>
      <WeldHeadline weld={weld} syncState={syncState} />
      <WeldNotices weld={weld} syncState={syncState} />
      <JointSchematic weld={weld} />
      <WeldIdentity weld={weld} />
      {query.isLoadingError && (
        <Notice
          tone="warning"
          icon={RefreshCw}
          message={t('weldDetail.detailFailed')}
          action={{label: t('common.tryAgain'), onPress: () => query.refetch()}}
        />
      )}
      <PhotoStrip weld={weld} photos={photos} onOpenPhoto={onOpenPhoto} />
      <WeldPosition weld={weld} isActive={isActive} />
      <UnitRecord weld={weld} />
      {history && <WeldHistory weld={weld} history={history} />}
    </ScrollContent>
  );
});
