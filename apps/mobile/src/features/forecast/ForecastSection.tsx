import { routes, type Site } from '@flight-logger/contract';
import {
  getForecastDays,
  MINUTE_MS,
  SPEED_UNITS,
  type Forecast,
  type ForecastDay,
} from '@flight-logger/core';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';

import { useAccount, useServices } from '../../RuntimeContext';
import { Card } from '../../ui/Card';
import { formatDate } from '../../ui/dates';
import { LoadingState } from '../../ui/EmptyState';
import { Notice } from '../../ui/Notice';
import { Section } from '../../ui/Section';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Caption } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { useAction } from '../../ui/useAction';
import { useNowMs } from '../../ui/useNowMs';
import { useFormat } from '../profile/useFormat';
import { describeWindMatch } from './describeWindMatch';
import { ForecastTable } from './ForecastTable';

const FORECAST_TIMEOUT_MS = 12_000;
const REFETCH_INTERVAL_MS = 15 * MINUTE_MS;
const NEAR_DAY_LABELS = ['Today', 'Tomorrow'];

function getDayLabel({ date, dayOffset }: ForecastDay): string {
  return NEAR_DAY_LABELS[dayOffset] ?? formatDate(date, 'weekday');
}

function Attribution({ text, url }: Forecast['attribution']): ReactNode {
  const { system } = useServices();
  const openUrl = useAction((sourceUrl: string) => system.openUrl(sourceUrl));
  if (!url) {
    return <Caption>{text}</Caption>;
  }
  return (
    <Touchable role="link" onPress={() => openUrl.run(url)}>
      <Caption color="accent">{text}</Caption>
    </Touchable>
  );
}

function ForecastContent({ site }: { site: Site }): ReactNode {
  const { api } = useAccount();
  const nowMs = useNowMs(MINUTE_MS);
  const [selectedDate, setSelectedDate] = useState<string>();
  const query = useQuery({
    queryKey: ['forecasts', site.id, site.lat, site.lon],
    queryFn: () =>
      api.request(routes.getSiteForecast, {
        params: { id: site.id },
        timeoutMs: FORECAST_TIMEOUT_MS,
      }),
    // Offline, the request must fail: a paused query would keep showing an old forecast.
    networkMode: 'always',
    refetchOnReconnect: true,
    refetchInterval: REFETCH_INTERVAL_MS,
    retry: false,
  });
  if (query.isPending) {
    return <LoadingState />;
  }
  const days = query.isSuccess ? getForecastDays(query.data, nowMs) : [];
  if (!query.isSuccess || days.length === 0) {
    const action = { label: 'Try again', onPress: () => void query.refetch() };
    return <Notice tone="warning" message="Forecast unavailable" action={action} />;
  }
  const { date, hours } = days.find((day) => day.date === selectedDate) ?? days[0];
  return (
    <Card>
      <SegmentedControl
        label="Day"
        options={days.map((day) => ({ value: day.date, label: getDayLabel(day) }))}
        value={date}
        onChange={setSelectedDate}
      />
      <ForecastTable key={date} hours={hours} windDirs={site.windDirs} />
      <Caption color="text">{describeWindMatch(hours, site.windDirs)}</Caption>
      <Attribution {...query.data.attribution} />
    </Card>
  );
}

export function ForecastSection({ site }: { site: Site }): ReactNode {
  const { symbol } = SPEED_UNITS[useFormat().units.speed];
  return (
    <Section title="Forecast" trailing={<Caption>local time, {symbol}</Caption>}>
      <ForecastContent site={site} />
    </Section>
  );
}
