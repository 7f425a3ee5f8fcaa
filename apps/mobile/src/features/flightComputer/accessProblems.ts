import type { LocationAccess } from '../../services/location';

export type AccessProblem = Exclude<LocationAccess, 'granted'>;

const NO_PERMISSION = {
  title: 'Location is not allowed',
  remedy: 'Allow location for Flight Logger in Settings.',
};

export const ACCESS_PROBLEMS: Record<AccessProblem, { title: string; remedy: string }> = {
  undetermined: NO_PERMISSION,
  denied: NO_PERMISSION,
  approximate: {
    title: 'Precise location is off',
    remedy: 'An approximate position is kilometres out. Turn on precise location in Settings.',
  },
  disabled: {
    title: 'Location is turned off',
    remedy: 'Turn on location for the whole phone, then try again.',
  },
};
