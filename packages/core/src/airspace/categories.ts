import type { Airspace } from './airspace';

/** In order of precedence: an airspace has the first category that its class or type names. */
export const AIRSPACE_CATEGORIES = [
  'prohibited',
  'restricted',
  'danger',
  'controlled',
  'radioOrTransponder',
  'airSport',
  'classE',
  'other',
] as const;
export type AirspaceCategory = (typeof AIRSPACE_CATEGORIES)[number];

/** Visual flight needs no clearance in class E, which covers whole countries at thermal height. */
export const DEFAULT_WARNING_CATEGORIES: readonly AirspaceCategory[] = AIRSPACE_CATEGORIES.filter(
  (category) => category !== 'classE',
);

const CODES_BY_CATEGORY: Partial<Record<AirspaceCategory, string[]>> = {
  prohibited: ['P', 'GP'],
  restricted: ['R', 'TRA', 'TSA', 'TFR', 'OFR'],
  danger: ['Q'],
  controlled: ['A', 'B', 'C', 'D', 'CTR'],
  radioOrTransponder: ['RMZ', 'TMZ'],
  airSport: ['GSEC', 'ASRA', 'W'],
};
const CONTROL_AREA_TYPES = ['TMA', 'CTA', 'AWY'];

export function getAirspaceCategory({
  airspaceClass,
  type = airspaceClass,
}: Pick<Airspace, 'airspaceClass' | 'type'>): AirspaceCategory {
  const namedCategory = AIRSPACE_CATEGORIES.find((category) => {
    const codes = CODES_BY_CATEGORY[category];
    return codes?.includes(airspaceClass) || codes?.includes(type);
  });
  if (namedCategory) {
    return namedCategory;
  }
  const isControlArea = CONTROL_AREA_TYPES.includes(type);
  // Any other type may restrict flight. Files use classes F and G for airfields and drop zones.
  if (airspaceClass === 'E' && (isControlArea || type === airspaceClass)) {
    return 'classE';
  }
  return isControlArea ? 'controlled' : 'other';
}
