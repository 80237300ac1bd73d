import type { Content } from '@pumpfoil/core/api/moderation';
import type { PublicRider } from '@pumpfoil/core/api/sharing';
import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../ui/button';
import { FormFailure } from '../../ui/form';
import { Row } from '../../ui/row';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { useToast } from '../../ui/toast';
import { useBlocking } from './queries.ts';
import { ReportForm } from './report-form';
import { t } from './strings.ts';

interface Props {
  content: Content;
  /** Without one, there is nobody to block. */
  author?: PublicRider;
  onDone(what: 'reported' | 'blocked'): void;
}

/** Report and Block, for the inside of a sheet. Each takes the place of the two rows, as sheets do not stack. */
export function ModerationRows({ content, author, onDone }: Props) {
  const [step, setStep] = useState<'report' | 'block'>();
  if (!author || step === 'report') return <ReportForm content={content} onDone={() => onDone('reported')} />;
  if (step === 'block') return <BlockQuestion rider={author} onDone={() => onDone('blocked')} />;
  return (
    <View>
      <Row icon={Flag} title={t(`report_${content.kind}`)} onPress={() => setStep('report')} />
      <Row icon={Ban} title={t('blockRider', { name: author.displayName })} onPress={() => setStep('block')} />
    </View>
  );
}

function BlockQuestion({ rider: { id, displayName: name }, onDone }: { rider: PublicRider; onDone(): void }) {
  const toast = useToast();
  const blocking = useBlocking('block', id, () => {
    toast({ text: t('blocked', { name }) });
    onDone();
  });
  return (
    <>
      <Section title={t('blockRider', { name })}>
        <Text>{t('blockNote')}</Text>
      </Section>
      <FormFailure form={{ failure: blocking.error }} />
      <Button variant="danger" icon={Ban} label={t('block')} busy={blocking.isPending} onPress={blocking.mutate} />
    </>
  );
}
