import { createMakerKey, endpoints, type Maker, type MakerKind } from '@hemlore/contract';
import { joinDetails } from '../../format/labels';
import { formatCount } from '../../format/numbers';

export const MAKER_KIND_DETAILS = {
  brand: {
    label: 'Brand',
    relatedTitle: 'Designers',
    listEndpoint: endpoints.listBrands,
    detailEndpoint: endpoints.getBrand,
  },
  designer: {
    label: 'Designer',
    relatedTitle: 'Designed for',
    listEndpoint: endpoints.listDesigners,
    detailEndpoint: endpoints.getDesigner,
  },
};

export function getMakerPath(kind: MakerKind, name: string): string {
  return `/${kind}s/${encodeURIComponent(createMakerKey(name))}`;
}

/** For example "1962–2025 · 8 pieces". */
export function formatMakerSummary({ firstYear, lastYear, entryCount }: Maker): string {
  return joinDetails([...new Set([firstYear, lastYear])].join('–'), formatCount(entryCount, 'piece'));
}
