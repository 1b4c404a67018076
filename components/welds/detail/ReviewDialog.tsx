import {zodResolver} from '@hookform/resolvers/zod';
import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';

import type {Weld, WeldHistoryEntry} from '../../../models/api';
import {REVIEW_TEXT_MAX_LENGTH} from '../../../models/textLimits';
import {applyWeldUpdate} from '../../../services/queries/weldUpdates';
import {useErrorText} from '../../../translation/useErrorText';
import {useServices} from '../../ServicesContext';
import {Dialog} from '../../ui/Dialog';
import {DiscardDialog} from '../../ui/DiscardDialog';
import {FormTextField} from '../../ui/FormTextField';
import {createRequiredTextSchema} from '../../ui/textSchemas';

export type ReviewKind = WeldHistoryEntry['kind'];

type Props = {kind: ReviewKind; weld: Weld; onClose: () => void};

/** Asks a manager for a note, or for the reason to mark a weld invalid. */
export function ReviewDialog({kind, weld, onClose}: Props) {
  const {t} = useTranslation();
  const getErrorText = useErrorText();
  const {api, queryClient} = useServices();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const form = useForm({
    resolver: zodResolver(
      z.object({
        text: createRequiredTextSchema(
          t,
          REVIEW_TEXT_MAX_LENGTH,
          t(`weldDetail.${kind}.required`),
        ),
      }),
    ),
    defaultValues: {text: ''},
  });
  const save = useMutation({
    mutationFn: (text: string) =>
      kind === 'note'
        ? api.welds.addNote(weld.id, text)
        : api.welds.invalidateWeld(weld.id, text),
    onSuccess(detail) {
      applyWeldUpdate(queryClient, detail);
      onClose();
    },
  });

  if (isConfirmingDiscard) {
    return (
      <DiscardDialog
        onDiscard={onClose}
        onKeepEditing={() => setIsConfirmingDiscard(false)}
      />
    );
  }
  return (
    <Dialog
      title={t(`weldDetail.${kind}.title`, {number: weld.unitWeldNo})}
      message={t(`weldDetail.${kind}.message`)}
      error={save.error ? getErrorText(save.error) : undefined}
      confirmLabel={t(`weldDetail.${kind}.confirm`)}
      isDestructive={kind === 'invalidation'}
      isBusy={save.isPending}
      onConfirm={() => form.handleSubmit(({text}) => save.mutate(text))()}
      onCancel={() =>
        form.getValues('text').trim() ? setIsConfirmingDiscard(true) : onClose()
      }
    >
      <FormTextField
        autoFocus
        multiline
        control={form.control}
        name="text"
        label={t(`weldDetail.${kind}.label`)}
      />
    </Dialog>
  );
}
