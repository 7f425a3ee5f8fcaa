import { wingClassSchema, type Profile } from '@flight-logger/contract';

export const WING_CLASS_LABELS: Record<Profile['wingClass'], string> = {
  para: 'Paraglider',
  hang: 'Hang glider',
  paramotor: 'Paramotor',
};

export const WING_CLASS_OPTIONS = wingClassSchema.options.map((value) => ({
  value,
  label: WING_CLASS_LABELS[value],
}));
