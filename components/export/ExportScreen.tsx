import {useNavigation} from '@react-navigation/native';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet, View} from 'react-native';

import {
  createExportOptions,
  type ExportOptions,
  hasInvalidDelimiter,
  hasReversedDates,
  toExportInput,
} from '../../models/exportOptions';
import type {RootScreenProps} from '../../navigation/routes';
import {useToday} from '../hooks/useToday';
import {ProjectProvider, useCurrentProject} from '../projects/ProjectProvider';
import {useQueuedWelds} from '../sync/useQueuedWelds';
import {CloseButton, Header} from '../ui/Header';
import {Notice} from '../ui/Notice';
import {Screen, ScrollContent} from '../ui/Screen';
import {ExportFooter} from './ExportFooter';
import {ExportForm} from './ExportForm';
import {useExport} from './useExport';

export function ExportScreen({route}: RootScreenProps<'Export'>) {
  return (
    <ProjectProvider projectId={route.params.projectId}>
      <ExportContent />
    </ProjectProvider>
  );
}

function ExportContent() {
  const {t} = useTranslation();
  const project = useCurrentProject();
  const today = useToday(project.timeZone);
  const [options, setOptions] = useState(() => createExportOptions(today));
  const {state, startExport, resetExport, shareFile} = useExport(project.id);
  const input = toExportInput(options, today);
  const isRunning = state.status === 'running';

  function changeOptions(changes: Partial<ExportOptions>) {
    resetExport();
    setOptions(current => ({...current, ...changes}));
  }

  function submitExport() {
    Keyboard.dismiss();
    void startExport(input);
  }

  return (
    <Screen
      header={
        <Header
          title={t('protocols.title')}
          subtitle={project.name}
          left={<CloseButton />}
        />
      }
      footer={
        <ExportFooter
          input={input}
          isInputValid={
            !hasInvalidDelimiter(options) && !hasReversedDates(options)
          }
          state={state}
          onStart={submitExport}
          onCancel={resetExport}
          onShare={shareFile}
        />
      }
    >
      <ScrollContent>
        <UnsentNotice projectId={project.id} />
        <View
          aria-hidden={isRunning}
          aria-disabled={isRunning}
          style={[styles.form, isRunning && styles.locked]}
        >
          <ExportForm options={options} onChange={changeOptions} />
        </View>
      </ScrollContent>
    </Screen>
  );
}

function UnsentNotice({projectId}: {projectId: string}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const count = useQueuedWelds(projectId).length;
  if (count === 0) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      icon={CloudUpload}
      title={t('protocols.unsentTitle', {count})}
      message={t('protocols.unsentMessage')}
      action={{
        label: t('protocols.openQueue'),
        onPress: () => navigation.navigate('SyncQueue'),
      }}
    />
  );
}

const styles = StyleSheet.create({
  form: {gap: 16},
  locked: {opacity: 0.5, pointerEvents: 'none'},
});
