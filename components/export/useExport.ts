import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';

import type {ExportInput} from '../../models/api';
import type {FileRef} from '../../services/device/files';
import {
  downloadExport,
  type ExportProgress,
  type ExportResult,
} from '../../services/export/downloadExport';
import {useServices} from '../ServicesContext';
import {showBanner} from '../ui/showBanner';

export type ExportState =
  | {status: 'idle'}
  | ({status: 'running'} & ExportProgress)
  | {status: 'requestFailed'; error: unknown}
  | ExportResult;

/** Runs one export at a time. Leaving the screen cancels it. */
export function useExport(projectId: string) {
  const {t} = useTranslation();
  const services = useServices();
  const [state, setState] = useState<ExportState>({status: 'idle'});
  const controllerRef = useRef<AbortController | null>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  async function shareFile(file: FileRef) {
    try {
      await services.device.shareSheet.shareFiles([file]);
    } catch {
      showBanner({tone: 'failed', message: t('protocols.shareFailed')});
    }
  }

  async function startExport(input: ExportInput) {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    const {signal} = controllerRef.current;
    setState({status: 'running', stage: 'creating', fraction: 0});

    const result = await downloadExport(services, {
      projectId,
      input,
      signal,
      onProgress(progress) {
        if (!signal.aborted) {
          setState({status: 'running', ...progress});
        }
      },
    }).catch((error): ExportState => ({status: 'requestFailed', error}));
    if (signal.aborted) {
      return;
    }
    setState(result);
    if (result.status === 'ready') {
      await shareFile(result.file);
    }
  }

  function resetExport() {
    controllerRef.current?.abort();
    setState({status: 'idle'});
  }

  return {state, startExport, resetExport, shareFile};
}
