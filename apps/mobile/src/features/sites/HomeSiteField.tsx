import type { Site } from '@flight-logger/contract';
import { useState, type ReactNode } from 'react';

import { Button } from '../../ui/Button';
import { PickerButton } from '../../ui/PickerField';
import { useSite } from './queries';
import { SitePickerSheet } from './SitePickerSheet';

interface HomeSiteFieldProps {
  siteId: string | null;
  onChange(siteId: string | null): void;
}

export function HomeSiteField({ siteId, onChange }: HomeSiteFieldProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const [selectedSite, setSelectedSite] = useState<Site>();
  const { site = selectedSite, query } = useSite(siteId);
  const missingNameLabel = query.isLoading ? 'Loading…' : 'Name unavailable';

  function selectSite(nextSite: Site | undefined): void {
    setSelectedSite(nextSite);
    onChange(nextSite?.id ?? null);
    setIsOpen(false);
  }

  return (
    <>
      <PickerButton
        label="Home site"
        hint="Shown on your pilot page. The takeoffs around it are saved for use offline."
        valueLabel={siteId ? (site?.name ?? missingNameLabel) : 'Choose'}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <SitePickerSheet
          title="Home site"
          renderAlternatives={() =>
            siteId && (
              <Button
                label="No home site"
                variant="secondary"
                onPress={() => selectSite(undefined)}
              />
            )
          }
          onSelect={selectSite}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
