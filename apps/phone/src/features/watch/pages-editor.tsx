import { MAX_FIELDS_PER_PAGE, MAX_PAGES, WATCH_FIELDS, type WatchField } from '@pumpfoil/core/watch/config';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../ui/button';
import { Row } from '../../ui/row';
import { Section } from '../../ui/section';
import { Segmented } from '../../ui/segmented';
import { Sheet } from '../../ui/sheet';
import { t } from './strings.ts';

interface Props {
  pages: WatchField[][];
  /** The one being edited. */
  page: number;
  onChange(pages: WatchField[][], page: number): void;
}

export function PagesEditor({ pages, page, onChange }: Props) {
  const fields = pages[page];
  /** The place on the page whose field is being chosen. One past the last adds a field. */
  const [slot, setSlot] = useState<number | null>(null);
  const replaced = slot === null ? undefined : fields.at(slot);

  function setFields(changed: WatchField[]) {
    setSlot(null);
    onChange(
      pages.map((old, index) => (index === page ? changed : old)),
      page,
    );
  }

  /** A field that is on the page already changes places with the one it replaces. */
  function choose(chosen: WatchField) {
    if (!replaced) return setFields([...fields, chosen]);
    setFields(fields.map((field) => (field === replaced ? chosen : field === chosen ? replaced : field)));
  }

  const addPage = () => onChange([...pages, ['speed']], pages.length);
  const removePage = () =>
    onChange(
      pages.filter((_, index) => index !== page),
      Math.max(0, page - 1),
    );
  const removeField = () => setFields(fields.filter((field) => field !== replaced));

  return (
    <Section
      title={t('pages')}
      action={
        <Button
          variant="plain"
          icon={Plus}
          label={t('addPage')}
          disabled={pages.length >= MAX_PAGES}
          onPress={addPage}
        />
      }
    >
      <Segmented
        label={t('pages')}
        options={pages.map((_, index) => ({ value: index, label: t('page', { number: index + 1 }) }))}
        value={page}
        onChange={(chosen) => onChange(pages, chosen)}
      />
      {fields.map((field, index) => (
        <Row key={field} title={t(`field_${field}`)} onPress={() => setSlot(index)} />
      ))}
      {fields.length < MAX_FIELDS_PER_PAGE && (
        <Row icon={Plus} title={t('addField')} onPress={() => setSlot(fields.length)} />
      )}
      {pages.length > 1 && (
        <Row destructive icon={Trash} title={t('removePage', { number: page + 1 })} onPress={removePage} />
      )}
      <Sheet
        visible={slot !== null}
        title={t(replaced ? 'changeField' : 'addField')}
        onClose={() => setSlot(null)}
        footer={
          replaced && fields.length > 1 && <Button variant="danger" label={t('removeField')} onPress={removeField} />
        }
      >
        <View role="radiogroup" aria-label={t('page', { number: page + 1 })}>
          {WATCH_FIELDS.filter((field) => replaced || !fields.includes(field)).map((field) => (
            <Row key={field} title={t(`field_${field}`)} selected={field === replaced} onPress={() => choose(field)} />
          ))}
        </View>
      </Sheet>
    </Section>
  );
}
