import { routes, type Site, type SiteFields } from '@flight-logger/contract';
import {
  ALTITUDE_UNITS,
  DUPLICATE_SITE_RADIUS_M,
  formatShortDistance,
  getDistanceM,
} from '@flight-logger/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';

import { ScreenHeader } from '../../navigation/screenOptions';
import { useAccount, useServices } from '../../RuntimeContext';
import { Button } from '../../ui/Button';
import { FormTextField } from '../../ui/FormTextField';
import { ErrorNotice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Caption } from '../../ui/Text';
import { useAction } from '../../ui/useAction';
import { useConfirm } from '../../ui/useConfirm';
import { useDiscardGuard } from '../../ui/useDiscardGuard';
import { useFormat } from '../profile/useFormat';
import { refreshSites } from './queries';
import { createSiteFormSchema, getSiteFormValues } from './siteForm';
import { SitePositionField } from './SitePositionField';
import { WindDirectionsField } from './WindDirectionsField';

/** Adds a site, or edits the pilot's own pending one. */
export function EditSiteScreen({
  route,
}: StaticScreenProps<{ site: Site } | undefined>): ReactNode {
  const site = route.params?.site;
  const account = useAccount();
  const { crypto } = useServices();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const format = useFormat();
  const altitudeUnit = ALTITUDE_UNITS[format.units.altitude];
  // One id for every attempt, so that a retry after a lost response adds no second site.
  const [siteId] = useState(() => site?.id ?? crypto.createId());
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createSiteFormSchema(altitudeUnit)),
    defaultValues: getSiteFormValues(site, altitudeUnit),
  });
  const disableDiscardGuard = useDiscardGuard(formState.isDirty);

  async function confirmDistinctSite({ lat, lon }: SiteFields): Promise<boolean> {
    const nearestSites = await account.api.request(routes.listSites, { query: { lat, lon } });
    const neighbour = nearestSites.find(({ id }) => id !== siteId);
    const distanceM = neighbour ? getDistanceM(neighbour, { lat, lon }) : Infinity;
    if (!neighbour || distanceM > DUPLICATE_SITE_RADIUS_M) {
      return true;
    }
    return confirm({
      title: 'Is this takeoff already listed?',
      message: `${neighbour.name} is only ${formatShortDistance(distanceM, format.units).text} away.`,
      confirmLabel: 'Save anyway',
    });
  }

  const save = useAction(
    handleSubmit(async (fields) => {
      if (!(await confirmDistinctSite(fields))) {
        return;
      }
      await account.api.request(routes.putSite, { params: { id: siteId }, body: fields });
      void refreshSites(account, fields);
      disableDiscardGuard();
      navigation.goBack();
      if (site) {
        void account.sites.reloadNear(site);
      } else {
        navigation.navigate('SiteDetail', { siteId });
      }
    }),
  );

  return (
    <Screen>
      {site && <ScreenHeader title="Edit takeoff" />}
      <FormTextField control={control} name="name" label="Name" autoCapitalize="words" />
      <Controller
        control={control}
        name="position"
        render={({ field, fieldState }) => (
          <SitePositionField
            position={field.value}
            errorMessage={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
      <FormTextField
        control={control}
        name="altitude"
        label={`Altitude (${altitudeUnit.symbol}, optional)`}
        inputMode="numeric"
      />
      <Controller
        control={control}
        name="windDirs"
        render={({ field }) => (
          <WindDirectionsField windDirs={field.value} onChange={field.onChange} />
        )}
      />
      <FormTextField
        control={control}
        name="notes"
        label="Notes"
        hint="Access, local rules, hazards and where to land."
        multiline
      />
      <Caption>
        Every pilot sees this takeoff, without your name. It is pending until two others confirm it.
      </Caption>
      <ErrorNotice error={save.error} />
      <Button label="Save" isPending={save.isPending} onPress={save.run} />
    </Screen>
  );
}
