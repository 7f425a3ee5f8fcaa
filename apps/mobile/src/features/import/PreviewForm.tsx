import { DEFAULT_FLIGHT_DETAILS } from '@flight-logger/contract';
import { getFlightTimeRange, getTakeoffPosition } from '@flight-logger/core';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { useAccount, useServices } from '../../RuntimeContext';
import { Button } from '../../ui/Button';
import { formatCount } from '../../ui/formatCount';
import { FormFooter } from '../../ui/FormFooter';
import { ErrorNotice, Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Caption } from '../../ui/Text';
import { useAction } from '../../ui/useAction';
import { useDiscardGuard } from '../../ui/useDiscardGuard';
import { suggestEquipment } from '../equipment/equipment';
import {
  FlightDetailsFields,
  useFlightDetailsForm,
  type FlightDetails,
} from '../flights/FlightDetailsFields';
import { saveFlight } from '../flights/flightDraft';
import { findDuplicates } from './duplicates';
import { formatFlightStart } from './formatFlightStart';
import { NamedWingNotice } from './NamedWingNotice';
import type { Preview, PreviewFlight } from './preview';
import { PreviewFlightCard } from './PreviewFlightCard';

/** Shows the flights of one file, and saves the selected ones with the same details. */
export function PreviewForm({ preview }: { preview: Preview }): ReactNode {
  const services = useServices();
  const { data } = useAccount();
  const navigation = useNavigation();
  const { flights, header, warnings, bytes, sha256 } = preview;
  const [selectedFlights, setSelectedFlights] = useState(
    flights.filter(({ isLikelyFlight }) => isLikelyFlight),
  );
  const firstFlight = selectedFlights.at(0) ?? flights[0];
  const form = useFlightDetailsForm({
    ...DEFAULT_FLIGHT_DETAILS,
    ...firstFlight.site,
    ...suggestEquipment(data, header.gliderType),
    visibility: data.settings.get().defaultVisibility,
  });
  const disableDiscardGuard = useDiscardGuard(form.formState.isDirty);

  /** Until the pilot chooses a site, the form shows the first flight's and each flight keeps its own. */
  function hasChosenSite(): boolean {
    const { siteId, siteName } = form.getValues();
    return siteId !== firstFlight.site.siteId || siteName !== firstFlight.site.siteName;
  }

  function selectFlight(flight: PreviewFlight, isSelected: boolean): void {
    const newSelection = flights.filter((other) =>
      other === flight ? isSelected : selectedFlights.includes(other),
    );
    if (!hasChosenSite()) {
      const { site } = newSelection.at(0) ?? flights[0];
      form.setValue('siteId', site.siteId);
      form.setValue('siteName', site.siteName);
    }
    setSelectedFlights(newSelection);
  }

  async function confirmDuplicates(): Promise<boolean> {
    // After a save that failed part of the way, some of the selection is in the logbook already.
    const otherFlights = data.flights
      .getAll()
      .filter(({ id }) => !flights.some((flight) => flight.id === id));
    const duplicates = selectedFlights.flatMap(({ draft }) =>
      findDuplicates(otherFlights, getFlightTimeRange(draft), sha256).slice(0, 1),
    );
    if (duplicates.length === 0) {
      return true;
    }
    const choice = await services.dialogs.showDialog({
      title: 'Already in your logbook',
      message: `You already have a flight from ${duplicates.map(formatFlightStart).join(' and ')}. If you keep both, only the longer one counts in your totals.`,
      buttons: [
        { label: 'Cancel', choice: false, style: 'cancel' },
        { label: 'Keep both', choice: true },
      ],
    });
    return choice === true;
  }

  async function saveSelectedFlights(values: FlightDetails): Promise<void> {
    if (!(await confirmDuplicates())) {
      return;
    }
    for (const { id, draft, site } of selectedFlights) {
      const details = hasChosenSite() ? values : { ...values, ...site };
      await saveFlight(services, data, { id, draft, bytes, details, source: 'igc' });
    }
    services.system.playHaptic('success');
    disableDiscardGuard();
    const savedFlightIds = selectedFlights.map(({ id }) => id);
    navigation.dispatch(
      StackActions.replace('FlightDetail', { flightId: firstFlight.id, savedFlightIds }),
    );
  }

  const save = useAction(form.handleSubmit(saveSelectedFlights));
  return (
    <>
      <Screen>
        {flights.map((flight) => (
          <PreviewFlightCard
            key={flight.id}
            flight={flight}
            hasSwitch={flights.length > 1 || !flight.isLikelyFlight}
            isSelected={selectedFlights.includes(flight)}
            onChange={(isSelected) => selectFlight(flight, isSelected)}
          />
        ))}
        {warnings.map(({ code, recordCount, lineNumber }) => (
          <Notice
            key={code}
            tone="warning"
            message={`Skipped ${formatCount(recordCount, 'damaged record')}, starting on line ${lineNumber}.`}
          />
        ))}
        <NamedWingNotice gliderName={header.gliderType} form={form} />
        <FlightDetailsFields form={form} takeoff={getTakeoffPosition(firstFlight.draft)} />
      </Screen>
      <FormFooter>
        <ErrorNotice error={save.error} />
        {selectedFlights.length === 0 && <Caption>Switch on a flight above to save it.</Caption>}
        <Button
          label={selectedFlights.length > 1 ? `Save ${selectedFlights.length} flights` : 'Save'}
          isDisabled={selectedFlights.length === 0}
          isPending={save.isPending}
          onPress={save.run}
        />
      </FormFooter>
    </>
  );
}
