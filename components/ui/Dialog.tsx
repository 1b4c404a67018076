import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {Button} from './Button';
import {InlineError} from './InlineError';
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
  /** While the confirmed action runs. The dialog then stays open, so that its result is seen. */
  isBusy?: boolean;
  /** While content that the user must read before confirming loads. */
  isLoading?: boolean;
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
  isLoading = false,
  onConfirm,
  onCancel,
}: Props) {
  const {t} = useTranslation();
  const actions = (
    <View style={styles.footer}>
      {error !== undefined && <InlineError message={error} />}
      <View style={styles.actions}>
        <Button
          variant={isDestructive ? 'destructive' : 'primary'}
          label={confirmLabel}
          isBusy={isBusy || isLoading}
          onPress={onConfirm}
          style={styles.action}
        />
        <Button
          variant="secondary"
          label={cancelLabel ?? t('common.cancel')}
          isDisabled={isBusy}
          onPress={onCancel}
          style={styles.action}
        />
      </View>
    </View>
  );
  return (
    <Overlay
      label={title}
      position="center"
      footer={actions}
      onDismiss={() => {
        if (!isBusy) {
          onCancel();
        }
      }}
    >
      <View style={styles.content}>
        <Text role="heading" variant="subtitle">
          {title}
        </Text>
        {message !== undefined && <Text color="secondary">{message}</Text>}
        {children}
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  content: {gap: 12, padding: 20, paddingBottom: 8},
  footer: {gap: 12, padding: 20, paddingTop: 12},
  // Side by side if both labels fit, and otherwise with the confirmation on top.
  actions: {flexDirection: 'row-reverse', flexWrap: 'wrap', gap: 8},
  action: {flexGrow: 1, minWidth: '40%', maxWidth: '100%'},
});
