import type { LatLon } from '@flight-logger/core';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactNode } from 'react';

import { RowGroup } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { PickerButton } from '../../ui/PickerField';
import type { FlightSite } from './siteCache';
import { SitePickerSheet } from './SitePickerSheet';

interface FlightSiteFieldProps {
  siteName: string;
  takeoff?: LatLon;
  onChange(site: FlightSite): void;
}

/** Chooses a listed site, or names a place that is not listed. */
export function FlightSiteField({ siteName, takeoff, onChange }: FlightSiteFieldProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);

  function renderUnlistedPlace(placeName: string): ReactNode {
    return placeName ? (
      <RowGroup>
        <ListRow
          icon={MapPin}
          title={`Use “${placeName}”`}
          subtitle="A place that is not listed"
          onPress={() => {
            onChange({ siteId: null, siteName: placeName });
            setIsOpen(false);
          }}
        />
      </RowGroup>
    ) : null;
  }

  return (
    <>
      <PickerButton
        label="Takeoff site"
        valueLabel={siteName || 'Choose'}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <SitePickerSheet
          origin={takeoff}
          renderAlternatives={renderUnlistedPlace}
          onSelect={(site) => onChange({ siteId: site.id, siteName: site.name })}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
