import { pickFields } from './localRecord';

/**
 * Returns the fields of a form that differ from when it opened. Saving the others too would undo
 * what another device has changed in the meantime.
 */
export function getChangedFields<Values extends object>(
  initialValues: Values,
  values: Values,
): Partial<Values> {
  const initialByName = new Map(Object.entries(initialValues));
  const changedNames = Object.entries(values)
    .filter(([name, value]) => JSON.stringify(value) !== JSON.stringify(initialByName.get(name)))
    .map(([name]) => name);
  return pickFields(values, changedNames);
}
