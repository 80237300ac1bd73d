import type { ListedSpot } from '@pumpfoil/core/api/spots';
import { Row } from '../../ui/row';
import { useFormat } from '../auth/account';

interface Props {
  spot: Pick<ListedSpot, 'name' | 'distanceM'>;
  onPress(): void;
  selected?: boolean;
  disabled?: boolean;
}

export function SpotRow({ spot: { name, distanceM }, ...row }: Props) {
  const format = useFormat();
  return <Row title={name} value={distanceM === null ? undefined : format.text(format.distance(distanceM))} {...row} />;
}
