import {useTranslation} from 'react-i18next';

import type {Component} from '../../models/api';

type Product = Pick<Component, 'componentType' | 'diameterMm'>;

/** Returns a function that names a fitting as the trade does: "Coupler d110". */
export function useComponentName(): (product: Product) => string {
  const {t} = useTranslation();
  return ({componentType, diameterMm}) => {
    const typeName = t(`welds.types.${componentType}`);
    return diameterMm === null ? typeName : `${typeName} d${diameterMm}`;
  };
}
