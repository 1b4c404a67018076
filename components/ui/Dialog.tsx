import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {Button} from './Button';
import {InlineError} from './FieldFrame';
import {Overlay} from './Overlay';
import {Text} from './Text';

type Props = {
  title: string;
  message?: string;
  /** Further content, such as a text field. */
  children?: ReactNode;
  error?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isBusy?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
};

/** Asks for a confirmation. It is open for as long as it is mounted. */
export function Dialog({
  title,
  message,
  children,
  error,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isBusy = false,
  onConfirm,
  onCancel,
}: Props) {
  const {t} = useTranslation();
  return (
    <Overlay label={title} position="center" onDismiss={onCancel}>
      <View style={styles.content}>
        <Text role="heading" variant="title">
          {title}
        </Text>
        {message !== undefined && <Text color="secondary">{message}</Text>}
        {children}
        {error !== undefined && <InlineError message={error} />}
        <View style={styles.actions}>
          <Button
            variant={isDestructive ? 'destructive' : 'primary'}
            label={confirmLabel}
            isBusy={isBusy}
            onPress={onConfirm}
          />
          <Button
            variant="secondary"
            label={cancelLabel ?? t('common.cancel')}
            onPress={onCancel}
          />
        </View>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  content: {gap: 12, padding: 20},
  actions: {gap: 8, marginTop: 8},
});
