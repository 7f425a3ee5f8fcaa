import { listFlightYears, listSiteNames, type LogbookFilter } from '@flight-logger/core';
import { useMemo, type ReactNode } from 'react';

import { useAccount } from '../../RuntimeContext';
import { useEntities } from '../../sync/hooks';
import { FieldRow } from '../../ui/FieldRow';
import { PickerField } from '../../ui/PickerField';
import { SearchField } from '../../ui/SearchField';
import type { Option } from '../../ui/SegmentedControl';
import { getEquipmentOptions } from '../equipment/FlightEquipmentFields';
import { useOwnFlights } from '../flights/queries';

const ALL_OPTION: Option<string | null> = { value: null, label: 'All' };

function createOptions(values: string[]): Option<string | null>[] {
  return [ALL_OPTION, ...values.map((value) => ({ value, label: value }))];
}

interface FilterFieldsProps {
  filter: LogbookFilter;
  onChange(filter: LogbookFilter): void;
}

export function FilterFields({ filter, onChange }: FilterFieldsProps): ReactNode {
  const flights = useOwnFlights();
  const items = useEntities(useAccount().data.equipment);
  const siteOptions = useMemo(
    () => createOptions(listSiteNames(flights).sort(new Intl.Collator().compare)),
    [flights],
  );
  return (
    <>
      <SearchField
        label="Search takeoffs, notes, wings"
        value={filter.text}
        onChange={(text) => onChange({ ...filter, text })}
        autoFocus
      />
      <FieldRow>
        <PickerField
          label="Year"
          options={createOptions(listFlightYears(flights))}
          value={filter.year}
          onChange={(year) => onChange({ ...filter, year })}
        />
        <PickerField
          label="Takeoff"
          options={siteOptions}
          value={filter.siteName}
          onChange={(siteName) => onChange({ ...filter, siteName })}
        />
        <PickerField
          label="Wing"
          options={[ALL_OPTION, ...getEquipmentOptions(items, 'wing')]}
          value={filter.wingId}
          onChange={(wingId) => onChange({ ...filter, wingId })}
        />
      </FieldRow>
    </>
  );
}
