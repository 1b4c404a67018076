import {useQuery} from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import SearchX from 'lucide-react-native/icons/search-x';
import Share from 'lucide-react-native/icons/share';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ComponentProps} from 'react';
import {useTranslation} from 'react-i18next';

import type {ExportInput} from '../../models/api';
import {findExceededLimit} from '../../models/exportOptions';
import type {FileRef} from '../../services/device/files';
import {getExportCountQuery} from '../../services/queries/exports';
import {useErrorText} from '../../translation/useErrorText';
import {useCurrentProject} from '../projects/ProjectProvider';
import {useIsOnline, useServices} from '../ServicesContext';
import {Button} from '../ui/Button';
import {Notice} from '../ui/Notice';
import {useAnnouncement} from '../ui/useAnnouncement';
import {ExportProgressFooter} from './ExportProgressFooter';
import type {ExportState} from './useExport';

type NoticeProps = ComponentProps<typeof Notice>;

type Props = {
  input: ExportInput;
  isInputValid: boolean;
  state: ExportState;
  onStart: () => void;
  onCancel: () => void;
  onShare: (file: FileRef) => void;
};

/** The main action, with the reason why it is unavailable or how it ended. */
export function ExportFooter({
  input,
  isInputValid,
  state,
  onStart,
  onCancel,
  onShare,
}: Props) {
  const {t} = useTranslation();
  const {weldCount, blockingNotice} = useAvailability(input, isInputValid);
  const resultNotice = useResultNotice(state);
  useAnnouncement(resultNotice?.message);

  if (state.status === 'running') {
    return <ExportProgressFooter progress={state} onCancel={onCancel} />;
  }
  if (state.status === 'ready') {
    return (
      <>
        <Notice
          isPinned
          tone="ok"
          icon={CircleCheck}
          title={t('protocols.readyTitle')}
          message={state.file.name}
        />
        <Button
          icon={Share}
          label={t('protocols.shareAgain')}
          onPress={() => onShare(state.file)}
        />
      </>
    );
  }

  const notice = blockingNotice ?? resultNotice;
  const hasFailed = notice?.tone === 'failed';
  const startLabel = weldCount
    ? t('protocols.startWithCount', {count: weldCount})
    : t('protocols.start');
  return (
    <>
      {notice && <Notice {...notice} isPinned />}
      <Button
        icon={hasFailed ? RefreshCw : Share}
        label={hasFailed ? t('common.tryAgain') : startLabel}
        isDisabled={!isInputValid || blockingNotice !== null}
        onPress={onStart}
      />
    </>
  );
}

/** An unknown count blocks nothing, because the server checks the request again. */
function useAvailability(input: ExportInput, isInputValid: boolean) {
  const {t} = useTranslation();
  const {api} = useServices();
  const project = useCurrentProject();
  const isOnline = useIsOnline();
  const emptyNotice = useEmptyNotice();
  const {data: count} = useQuery({
    ...getExportCountQuery(api, project.id, input),
    enabled: isInputValid,
  });

  function getBlockingNotice(): NoticeProps | null {
    if (!isOnline) {
      return {
        tone: 'warning',
        icon: CloudOff,
        title: t('common.offlineTitle'),
        message: t('protocols.offlineMessage'),
      };
    }
    if (count?.weldCount === 0) {
      return emptyNotice;
    }
    const max = count ? findExceededLimit(input, count) : null;
    if (max === null) {
      return null;
    }
    return {
      tone: 'warning',
      icon: TriangleAlert,
      title: t('protocols.tooLargeTitle'),
      message: input.includePhotos
        ? t('protocols.tooLargeWithPhotosMessage', {max})
        : t('protocols.tooLargeMessage', {max}),
    };
  }

  return {weldCount: count?.weldCount, blockingNotice: getBlockingNotice()};
}

function useEmptyNotice(): NoticeProps {
  const {t} = useTranslation();
  const {weldCount} = useCurrentProject();
  return {
    tone: 'accent',
    icon: SearchX,
    title: t('protocols.emptyTitle'),
    message:
      weldCount === 0
        ? t('protocols.emptyProjectMessage')
        : t('protocols.emptyMessage'),
  };
}

function useResultNotice(state: ExportState): NoticeProps | null {
  const {t} = useTranslation();
  const getErrorText = useErrorText();
  const emptyNotice = useEmptyNotice();
  const createFailureNotice = (message: string): NoticeProps => ({
    tone: 'failed',
    icon: CircleAlert,
    title: t('protocols.failedTitle'),
    message,
  });
  switch (state.status) {
    case 'empty':
      return emptyNotice;
    case 'failed':
      return createFailureNotice(t(`protocols.failures.${state.cause}`));
    case 'requestFailed':
      return createFailureNotice(getErrorText(state.error));
    default:
      return null;
  }
}
