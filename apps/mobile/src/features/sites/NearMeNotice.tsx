import type { ReactNode } from 'react';

import { ErrorNotice, Notice } from '../../ui/Notice';
import { usePositionRequest } from './usePhonePosition';
import { useSearchOrigin } from './useSearchOrigin';

interface NearMeNoticeProps {
  message: string;
  onPosition?(): void;
}

/** Offers the phone's position to a pilot who has no home site and no flight to start from. */
export function NearMeNotice({ message, onPosition }: NearMeNoticeProps): ReactNode {
  const origin = useSearchOrigin();
  const request = usePositionRequest(onPosition);
  if (origin) {
    return null;
  }
  if (request.isPending) {
    return <Notice message="Finding your position…" />;
  }
  return (
    <>
      <Notice message={message} action={{ label: 'Near me', onPress: request.run }} />
      <ErrorNotice error={request.error} />
    </>
  );
}
