import type { ReactElement } from 'react';
import type { RecordOrigin } from '@/common/api/top-names-record';
import { describeOrigin } from '@/common/wording/top-names-record';
import { Notice } from '@/components/Notice';

/** Goes with every figure of the record. */
export function OriginNotice({ origin }: { origin: RecordOrigin }): ReactElement | null {
  const message = describeOrigin(origin);
  return message === null ? null : <Notice tone="caution" message={message} />;
}
