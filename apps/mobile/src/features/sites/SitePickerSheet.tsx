import type { Site } from '@flight-logger/contract';
import type { LatLon } from '@flight-logger/core';
import { useState, type ReactNode } from 'react';

import { SearchField } from '../../ui/SearchField';
import { Sheet } from '../../ui/Sheet';
import { SiteList } from './SiteList';
import { useSearchOrigin } from './useSearchOrigin';

interface SitePickerSheetProps {
  title?: string;
  /** The nearest sites come first. The default is that of useSearchOrigin. */
  origin?: LatLon;
  /** Other choices, shown above the sites. */
  renderAlternatives?(searchText: string): ReactNode;
  onSelect(site: Site): void;
  /** Also called after onSelect. */
  onClose(): void;
}

export function SitePickerSheet(props: SitePickerSheetProps): ReactNode {
  const { title = 'Choose a takeoff', origin, renderAlternatives, onSelect, onClose } = props;
  const defaultOrigin = useSearchOrigin();
  const [searchText, setSearchText] = useState('');
  return (
    <Sheet title={title} onClose={onClose}>
      <SiteList
        searchText={searchText}
        origin={origin ?? defaultOrigin?.position}
        header={
          <>
            <SearchField label="Takeoff name" value={searchText} onChange={setSearchText} />
            {renderAlternatives?.(searchText.trim())}
          </>
        }
        onSelect={(site) => {
          onSelect(site);
          onClose();
        }}
      />
    </Sheet>
  );
}
