import { useState } from 'react';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { useDiscardGuard } from '../../ui/discard';
import { FormFailure } from '../../ui/form';
import { Bleed, Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { SwitchRow } from '../../ui/switch-row';
import { UnitsChoice } from '../profile/units-choice';
import { DeliveryNote } from './delivery-note';
import { PagesEditor } from './pages-editor';
import { draftOf } from './setup-form.ts';
import { AlertsSection, ColoursSection } from './speed-sections';
import { t } from './strings.ts';
import { useSetupForm } from './use-setup-form';
import { WatchPreview } from './watch-preview';

export function WatchSetupScreen() {
  const form = useSetupForm();
  const { pages, units, waterLock } = form.values;
  const [page, setPage] = useState(0);
  useDiscardGuard(form.dirty);

  const footer = (
    <>
      <FormFailure form={form} />
      {form.unitsNotSaved && <Banner tone="warning" text={t('unitsNotSaved')} />}
      <DeliveryNote form={form} />
      <Button variant="primary" label={t('send')} onPress={form.submit} busy={form.isSubmitting} />
    </>
  );

  return (
    <Screen flush footer={footer}>
      <Bleed>
        <WatchPreview config={draftOf(form.values)} page={page} onSwipe={setPage} />
      </Bleed>
      <PagesEditor
        pages={pages}
        page={page}
        onChange={(changed, shown) => {
          void form.setFieldValue('pages', changed);
          setPage(shown);
        }}
      />
      <Section title={t('units')}>
        <UnitsChoice value={units} onChange={form.changeUnits} />
      </Section>
      <AlertsSection form={form} />
      <ColoursSection form={form} />
      <Section title={t('onTheWater')}>
        <SwitchRow
          title={t('waterLock')}
          subtitle={t('waterLockHint')}
          value={waterLock}
          onChange={(on) => form.setFieldValue('waterLock', on)}
        />
      </Section>
    </Screen>
  );
}
