import { settingsFieldsSchema } from '@flight-logger/contract';
import type { ReactNode } from 'react';

import { useAccount } from '../../RuntimeContext';
import { useSingleton } from '../../sync/hooks';
import { ChoiceField } from '../../ui/Field';
import { ErrorNotice } from '../../ui/Notice';
import { useAction } from '../../ui/useAction';
import type { LiveShare } from './audience';
import { describeAudience, LIVE_SHARE_LABELS } from './labels';
import { useLive, useOwnStatus } from './useLive';

const OPTIONS = settingsFieldsSchema.shape.liveShare.options.map((value) => ({
  value,
  label: LIVE_SHARE_LABELS[value],
}));
const UNSYNCED_HINT =
  'Waiting for the server. Until then, your earlier choice still covers your trackers and the positions already sent.';

export function AudienceField(): ReactNode {
  const { settings } = useAccount().data;
  const { liveShare } = useSingleton(settings);
  const { audience } = useLive();
  const status = useOwnStatus();
  const update = useAction((value: LiveShare) => settings.update({ liveShare: value }));
  return (
    <>
      <ChoiceField
        label="Who can see you live"
        hint={audience.isUnsynced ? UNSYNCED_HINT : describeAudience(liveShare, status)}
        options={OPTIONS}
        value={liveShare}
        onChange={update.run}
      />
      <ErrorNotice error={update.error} />
    </>
  );
}
