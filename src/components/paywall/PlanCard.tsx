import type { ReactElement } from 'react';
import { type Product, PRODUCT_NAMES } from '../../../common/api/entitlements';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { Group } from '../../../components/Group';
import { IconText } from '../../../components/IconText';
import { Notice } from '../../../components/Notice';
import { Inline, Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import type { Subscription } from '../../hooks/useSubscriptions';
import type { Plan } from '../../utils/billing';
import { describeEntitlement } from '../../utils/subscription-status';

const PITCHES: Record<Product, { summary: string; points: string[] }> = {
  collars: {
    summary: 'Pay less for protection by giving up gains past a limit that you choose.',
    points: ['The cheapest collar for any position', 'Your best and worst case, in dollars'],
  },
  topnames: {
    summary: "The publisher's top ten, each trading day. It is a ranking and promises no returns.",
    points: ['Ten ranked names with their prices', 'What each one costs to protect'],
  },
};

interface Props {
  product: Product;
  /** Missing where the product is not for sale. */
  plan: Plan | undefined;
  subscription: Subscription;
  isMain: boolean;
  isBuying: boolean;
  disabled: boolean;
  onSubscribe: () => void;
}

export function PlanCard({
  product,
  plan,
  subscription: { entitlement, isUnconfirmed },
  isMain,
  isBuying,
  disabled,
  onSubscribe,
}: Props): ReactElement {
  const name = PRODUCT_NAMES[product];
  const { summary, points } = PITCHES[product];
  const { status, detail } = describeEntitlement(entitlement);
  const isHeld = entitlement !== undefined && entitlement.status !== 'expired';

  return (
    <Group padded>
      <Stack gap="xs">
        <Inline spread>
          <Text variant="headline" heading={2}>
            {name}
          </Text>
          {entitlement && (
            <Badge label={status} tone={entitlement.status === 'active' ? 'accent' : 'caution'} />
          )}
        </Inline>
        {plan && (
          <Text variant={isMain ? 'figure' : 'title'}>
            {plan.price}
            <Text color="textMuted"> a {plan.period}</Text>
          </Text>
        )}
        <Text variant="detail" color="textMuted">
          {detail ?? (plan ? 'Renews until you cancel' : 'Not for sale here')}
        </Text>
      </Stack>
      <Text>{summary}</Text>
      <Stack gap="sm">
        {points.map((point) => (
          <IconText key={point} icon="check" color="accent">
            <Text variant="detail">{point}</Text>
          </IconText>
        ))}
      </Stack>
      {plan && !isHeld && isUnconfirmed && (
        <Notice
          tone="caution"
          message="Your purchase is not confirmed yet. The app tries again each time it opens, and you will not pay twice."
        />
      )}
      {plan && !isHeld && (
        <Button
          label={isUnconfirmed ? 'Confirm purchase' : 'Subscribe'}
          accessibilityLabel={
            isUnconfirmed ? `Confirm purchase of ${name}` : `Subscribe to ${name}`
          }
          variant={isMain ? 'filled' : 'soft'}
          busy={isBuying}
          disabled={disabled}
          onPress={onSubscribe}
        />
      )}
    </Group>
  );
}
