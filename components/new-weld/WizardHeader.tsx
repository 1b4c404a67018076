import {useNavigation} from '@react-navigation/native';
import BluetoothConnected from 'lucide-react-native/icons/bluetooth-connected';
import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {DRAFT_STEPS, type Draft} from '../../models/draft';
import {createStyles} from '../../stylesheets/theme';
import {PAGE_MARGIN} from '../../stylesheets/tokens';
import {useIsUnitConnected} from '../pairing/useIsUnitConnected';
import {CloseButton, Header} from '../ui/Header';
import {IconButton} from '../ui/IconButton';
import {useStepTitle} from './useStepTitle';

type Props = {draft: Draft; onClose: () => void};

export function WizardHeader({draft, onClose}: Props) {
  const {t} = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const isConnected = useIsUnitConnected();
  const getStepTitle = useStepTitle();
  const stepIndex = DRAFT_STEPS.indexOf(draft.step);
  return (
    <Header
      title={getStepTitle(draft.step)}
      subtitle={draft.project.name}
      left={<CloseButton onPress={onClose} />}
      right={
        <IconButton
          variant="bar"
          icon={isConnected ? BluetoothConnected : BluetoothOff}
          label={
            isConnected
              ? t('wizard.unitConnected')
              : t('wizard.unitDisconnected')
          }
          onPress={() => navigation.navigate('Pairing')}
        />
      }
    >
      <View aria-hidden style={styles.progress}>
        {DRAFT_STEPS.map((step, index) => (
          <View
            key={step}
            style={[styles.segment, index <= stepIndex && styles.reached]}
          />
        ))}
      </View>
    </Header>
  );
}

const useStyles = createStyles(({colors}) => ({
  progress: {
    flexDirection: 'row',
    gap: 4,
    paddingHorizontal: PAGE_MARGIN,
    paddingTop: 2,
    paddingBottom: 12,
  },
  segment: {
    flex: 1,
    height: 5,
    borderRadius: 3,
    backgroundColor: colors.barHighlight,
  },
  reached: {backgroundColor: colors.create},
}));
