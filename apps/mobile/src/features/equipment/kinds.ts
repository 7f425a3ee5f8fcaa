import type { EquipmentKind } from '@flight-logger/contract';

export const KIND_LABELS: Record<EquipmentKind, { singular: string; plural: string }> = {
  wing: { singular: 'Wing', plural: 'Wings' },
  harness: { singular: 'Harness', plural: 'Harnesses' },
  reserve: { singular: 'Reserve', plural: 'Reserves' },
  vario: { singular: 'Vario', plural: 'Varios' },
  motor: { singular: 'Motor', plural: 'Motors' },
  other: { singular: 'Other', plural: 'Other' },
};

/** The kinds that a flight names, and which therefore gather hours. */
export const FLIGHT_EQUIPMENT_FIELDS = [
  { kind: 'wing', fieldName: 'equipmentId' },
  { kind: 'harness', fieldName: 'harnessId' },
  { kind: 'reserve', fieldName: 'reserveId' },
  { kind: 'motor', fieldName: 'motorId' },
] as const;

export function hasUsage(kind: EquipmentKind): boolean {
  return FLIGHT_EQUIPMENT_FIELDS.some((field) => field.kind === kind);
}
