import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {formatBarcode} from '../../../models/barcode';
import type {Draft} from '../../../models/draft';
import {hasGoodPosition} from '../../../models/draftPosition';
import {formatCoordinate} from '../../../models/geo';
import {useFormat} from '../../../translation/useFormat';
import {useUserServices} from '../../ServicesContext';
import {Button} from '../../ui/Button';
import {InlineError} from '../../ui/InlineError';
import {LabeledValue, ValueGrid} from '../../ui/LabeledValue';
import {Notice} from '../../ui/Notice';
import {Screen, ScrollContent} from '../../ui/Screen';
import {Section} from '../../ui/SectionLabel';
import {Tile} from '../../ui/Tile';
import {CoolingNotice} from '../CoolingNotice';
import {DraftPhotoImage} from '../photos/DraftPhotoImage';
import {RecordSummary} from '../RecordSummary';
import {StepFooter} from '../StepFooter';
import type {StepProps} from '../stepProps';
import {useSaveWeld} from './useSaveWeld';

export function ReviewStep({
  draft,
  onBack,
  onSaved,
}: StepProps & {onSaved: () => void}) {
  const {t} = useTranslation();
  const {formatDateTime} = useFormat(draft.project.timeZone);
  const {status, saveWeld} = useSaveWeld(draft, onSaved);
  const {barcode, record, traceabilityCode} = draft;

  return (
    <Screen
      footer={
        <>
          {status === 'failed' && (
            <InlineError message={t('wizard.review.saveFailed')} />
          )}
          <StepFooter
            onBack={onBack}
            label={t('wizard.review.save')}
            isBusy={status === 'saving'}
            onPress={saveWeld}
          />
        </>
      }
    >
      <ScrollContent>
        <RecordSummary draft={draft} />
        <ValueGrid>
          {record && (
            <LabeledValue
              label={t('wizard.review.started')}
              value={formatDateTime(record.startedAt)}
            />
          )}
          {record && (
            <LabeledValue
              label={t('wizard.review.unit')}
              value={record.unitSerial}
            />
          )}
          {barcode && (
            <LabeledValue
              isWide
              label={t('wizard.steps.barcode')}
              value={formatBarcode(barcode.code)}
            />
          )}
          {traceabilityCode !== null && (
            <LabeledValue
              isWide
              label={t('wizard.barcode.traceability')}
              value={formatBarcode(traceabilityCode)}
            />
          )}
        </ValueGrid>
        <PositionReview draft={draft} />
        <Section title={t('wizard.steps.photos')}>
          <View style={styles.photos}>
            {draft.photos.map((photo, index) => (
              <Tile key={photo.id}>
                <DraftPhotoImage photo={photo} index={index} />
              </Tile>
            ))}
          </View>
        </Section>
        <CoolingNotice draft={draft} />
      </ScrollContent>
    </Screen>
  );
}

function PositionReview({draft}: {draft: Draft}) {
  const {t} = useTranslation();
  const draftService = useUserServices().draft;
  const {position} = draft;
  const value = position
    ? `${formatCoordinate(position)} · ±${Math.ceil(position.accuracyM)} m`
    : t('wizard.position.none');
  return (
    <>
      <View style={styles.position}>
        <View style={styles.positionValue}>
          <LabeledValue
            isWide
            label={t('wizard.steps.position')}
            value={value}
          />
        </View>
        <Button
          isCompact
          variant="link"
          label={t('wizard.review.change')}
          aria-label={t('wizard.review.changePosition')}
          onPress={() => draftService.goToStep('position')}
        />
      </View>
      {!hasGoodPosition(draft) && (
        <Notice
          tone="warning"
          icon={MapPinOff}
          message={
            position
              ? t('wizard.position.inaccurateMessage')
              : t('wizard.position.noneMessage')
          }
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  photos: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
  position: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    marginVertical: -6,
  },
  positionValue: {flex: 1},
});
