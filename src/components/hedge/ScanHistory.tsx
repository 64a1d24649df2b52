import type { ReactElement } from 'react';
import type { Position } from '@/common/api/positions';
import { Button } from '@/components/Button';
import { Cell } from '@/components/Cell';
import { Group } from '@/components/Group';
import { Notice } from '@/components/Notice';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { useNow } from '@/src/hooks/clock';
import { useScanList } from '@/src/hooks/scans';
import { messageOf } from '@/src/utils/api-problem';
import { showToast } from '@/src/utils/toast';
import { ScanRow } from './ScanRow';

type ScanList = ReturnType<typeof useScanList>;

/** A position's earlier scans, the saved ones first. */
export function ScanHistory({ position }: { position: Position }): ReactElement {
  const saved = useScanList(position.id, { saved: true });
  const others = useScanList(position.id, { saved: false });
  const lists = [saved, others];
  const failed = lists.filter((list) => list.isError && !list.data);
  const isEmpty = !saved.data?.length && !others.data?.length;

  return (
    <>
      <ScanGroup title="Saved" list={saved} />
      <ScanGroup title="Earlier scans" list={others} />
      {failed[0] && (
        <Notice message={`Earlier scans could not be loaded. ${messageOf(failed[0].error)}`}>
          <Button
            variant="plain"
            label="Try again"
            onPress={() => failed.forEach((list) => void list.refetch())}
          />
        </Notice>
      )}
      {isEmpty && !failed[0] && (
        <Group title="Earlier scans">
          <Cell>
            <Text variant="detail" color="textMuted">
              {lists.some((list) => list.isPending)
                ? 'Loading…'
                : 'None yet. Each scan that you run is kept here.'}
            </Text>
          </Cell>
        </Group>
      )}
    </>
  );
}

function ScanGroup({ title, list }: { title: string; list: ScanList }): ReactElement | null {
  const nowMs = useNow();
  if (!list.data?.length && !list.hasNextPage) return null;

  const showMore = async (): Promise<void> => {
    const { error } = await list.fetchNextPage();
    if (error) showToast(messageOf(error));
  };
  return (
    <Group title={title}>
      {list.data?.map((scan) => (
        <ScanRow key={scan.id} scan={scan} nowMs={nowMs} />
      ))}
      {list.hasNextPage && (
        <Row label="Show more" action="accent" busy={list.isFetchingNextPage} onPress={showMore} />
      )}
    </Group>
  );
}
