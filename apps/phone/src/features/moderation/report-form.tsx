import { type Content, REPORT_REASONS, type ReportReason } from '@pumpfoil/core/api/moderation';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../ui/button';
import { FormFailure } from '../../ui/form';
import { Row } from '../../ui/row';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { useToast } from '../../ui/toast';
import { useReport } from './queries.ts';
import { t } from './strings.ts';

export function ReportForm({ content, onDone }: { content: Content; onDone(): void }) {
  const toast = useToast();
  const report = useReport(content);
  const [chosen, choose] = useState<ReportReason>();

  function onSuccess() {
    toast({ text: t('reported') });
    onDone();
  }

  return (
    <>
      <Section title={t('why')}>
        <View role="radiogroup" aria-label={t('why')}>
          {REPORT_REASONS.map((reason) => (
            <Row
              key={reason}
              title={t(`${reason}Reason`)}
              selected={reason === chosen}
              onPress={() => choose(reason)}
            />
          ))}
        </View>
      </Section>
      <Text variant="caption" color="muted">
        {t('reportNote')}
      </Text>
      <FormFailure form={{ failure: report.error }} />
      <Button
        variant="primary"
        label={t('sendReport')}
        disabled={!chosen}
        busy={report.isPending}
        onPress={() => chosen && report.mutate(chosen, { onSuccess })}
      />
    </>
  );
}
