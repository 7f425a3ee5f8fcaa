import type { ReactNode } from 'react';

import { useAccount } from '../../../RuntimeContext';
import { useEntities } from '../../../sync/hooks';
import { formatCount } from '../../../ui/formatCount';
import { PickerField } from '../../../ui/PickerField';
import { Section } from '../../../ui/Section';
import type { Option } from '../../../ui/SegmentedControl';
import { getEquipmentOptions } from '../../equipment/FlightEquipmentFields';
import { selectNewWingChoices, type WingChoice } from './wingChoices';

interface WingChoiceFieldsProps {
  choices: WingChoice[];
  onChange(choices: WingChoice[]): void;
}

/** Includes the wings that other names add, because instruments spell one wing in many ways. */
function getNewWingOptions(choices: WingChoice[], choice: WingChoice): Option<string | null>[] {
  return [...new Set([choice, ...selectNewWingChoices(choices)])]
    .filter(({ gliderName }) => gliderName !== '')
    .map(({ gliderName, newWingId }) => ({ value: newWingId, label: `New wing: ${gliderName}` }));
}

export function WingChoiceFields({ choices, onChange }: WingChoiceFieldsProps): ReactNode {
  const wingOptions = getEquipmentOptions(useEntities(useAccount().data.equipment), 'wing');
  return (
    <Section title="Wings named in the files">
      {choices.map((choice) => (
        <PickerField
          key={choice.gliderName}
          label={`${choice.gliderName || 'No name'} (${formatCount(choice.fileCount, 'file')})`}
          options={[
            ...wingOptions,
            ...getNewWingOptions(choices, choice),
            { value: null, label: 'No wing' },
          ]}
          value={choice.wingId}
          onChange={(wingId) =>
            onChange(choices.map((other) => (other === choice ? { ...choice, wingId } : other)))
          }
        />
      ))}
    </Section>
  );
}
