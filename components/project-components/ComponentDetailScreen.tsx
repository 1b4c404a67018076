import {useQuery} from '@tanstack/react-query';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {Component} from '../../models/api';
import {formatBarcode} from '../../models/barcode';
import type {RootScreenProps} from '../../navigation/routes';
import {getComponentsQuery} from '../../services/queries/welds';
import {PAGE_MARGIN} from '../../stylesheets/tokens';
import {ProjectProvider} from '../projects/ProjectProvider';
import {useServices} from '../ServicesContext';
import {FittingDrawing} from '../ui/FittingDrawing';
import {LabeledValue, ValueGrid} from '../ui/LabeledValue';
import {Text} from '../ui/Text';
import {Tile} from '../ui/Tile';
import {NominalValues} from '../welds/detail/WeldValues';
import {FilteredWeldList} from '../welds/FilteredWeldList';
import {OutcomeCountBadges} from '../welds/OutcomeCountBadges';
import {useComponentName} from '../welds/useComponentName';

export function ComponentDetailScreen({
  route,
}: RootScreenProps<'ComponentDetail'>) {
  const {t} = useTranslation();
  const {api} = useServices();
  const {projectId, componentId} = route.params;
  const filter = useMemo(() => ({componentId}), [componentId]);
  const {data: components} = useQuery(getComponentsQuery(api, projectId));
  const component = components?.find(({id}) => id === componentId);
  return (
    <ProjectProvider projectId={projectId}>
      <FilteredWeldList
        title={t('components.component')}
        filter={filter}
        listHeader={component && <ProductInformation component={component} />}
      />
    </ProjectProvider>
  );
}

function ProductInformation({component}: {component: Component}) {
  const {t} = useTranslation();
  const getComponentName = useComponentName();
  const {barcode, componentType, diameterMm, manufacturerCode} = component;
  return (
    <View style={styles.product}>
      <View style={styles.headline}>
        <Tile size={88}>
          <FittingDrawing componentType={componentType} width={76} />
        </Tile>
        <View style={styles.summary}>
          <Text role="heading" variant="subtitle">
            {getComponentName(component)}
          </Text>
          <OutcomeCountBadges counts={component} />
        </View>
      </View>
      <ValueGrid>
        <LabeledValue
          label={t('weldDetail.manufacturer')}
          value={manufacturerCode ?? t('weldDetail.unknown')}
        />
        <LabeledValue
          label={t('welds.diameter')}
          value={
            diameterMm === null ? t('weldDetail.unknown') : `${diameterMm} mm`
          }
        />
        <NominalValues barcode={barcode} />
        <LabeledValue
          isWide
          label={t('weldDetail.barcode')}
          value={formatBarcode(barcode)}
        />
      </ValueGrid>
    </View>
  );
}

const styles = StyleSheet.create({
  product: {gap: 16, padding: PAGE_MARGIN, paddingBottom: 4},
  headline: {flexDirection: 'row', alignItems: 'center', gap: 14},
  summary: {flex: 1, gap: 4},
});
