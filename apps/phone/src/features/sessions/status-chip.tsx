import type { SessionStatus } from '@pumpfoil/core/api/sessions';
import { Chip, type Tone } from '../../ui/chip';
import { t } from './strings.ts';

const TONES: Record<SessionStatus, Tone> = {
  recorded: 'warning',
  uploading: 'muted',
  analyzing: 'muted',
  analyzed: 'good',
  failed: 'danger',
};

export function StatusChip({ status }: { status: SessionStatus }) {
  return <Chip label={t(status)} tone={TONES[status]} />;
}
