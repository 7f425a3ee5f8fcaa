import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { useAccount, useServices } from '../../RuntimeContext';
import { ErrorNotice, Notice } from '../../ui/Notice';
import { useAction } from '../../ui/useAction';
import { addEquipment, suggestWing } from '../equipment/equipment';
import type { FlightDetailsForm } from '../flights/FlightDetailsFields';

interface NamedWingNoticeProps {
  gliderName?: string;
  form: FlightDetailsForm;
}

/** Offers to add the wing that a file names, if the pilot has none like it and has chosen no other. */
export function NamedWingNotice({ gliderName, form }: NamedWingNoticeProps): ReactNode {
  const services = useServices();
  const { data } = useAccount();
  const wingId = useWatch({ control: form.control, name: 'equipmentId' });
  const addWing = useAction((model: string) => {
    const { id } = addEquipment(services, data, { kind: 'wing', model });
    form.setValue('equipmentId', id, { shouldDirty: true });
  });
  if (!gliderName || wingId || suggestWing(data, gliderName)) {
    return null;
  }
  return (
    <>
      <Notice
        message={`The file names the wing “${gliderName}”.`}
        action={{ label: 'Add it', onPress: () => addWing.run(gliderName) }}
      />
      <ErrorNotice error={addWing.error} />
    </>
  );
}
