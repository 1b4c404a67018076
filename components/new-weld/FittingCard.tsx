import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {formatBarcode, parseBarcode} from '../../models/barcode';
import {Card} from '../ui/Card';
import {FittingDrawing} from '../ui/FittingDrawing';
import {Text} from '../ui/Text';
import {useComponentName} from '../welds/useComponentName';

type Props = {
  barcode: string;
  /** Replaces the line of decoded values. */
  children?: ReactNode;
};

export function FittingCard({barcode, children}: Props) {
  const {t} = useTranslation();
  const getComponentName = useComponentName();
  const fitting = parseBarcode(barcode);
  const {manufacturerCode, voltageV, fusionTimeS} = fitting;
  const details = [
    manufacturerCode !== null &&
      t('wizard.barcode.manufacturer', {code: manufacturerCode}),
    voltageV !== null && `${voltageV}\u00a0V`,
    fusionTimeS !== null && `${fusionTimeS}\u00a0s`,
  ].filter(Boolean);

  return (
    <Card style={styles.card}>
      <FittingDrawing componentType={fitting.componentType} width={68} />
      <View style={styles.texts}>
        <Text variant="heading">{getComponentName(fitting)}</Text>
        {children ?? (
          <Text variant="detail" color="secondary">
            {details.join(' · ') || formatBarcode(barcode)}
          </Text>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row', alignItems: 'center', gap: 14},
  texts: {flex: 1, gap: 2},
});
