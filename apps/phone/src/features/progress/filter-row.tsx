import type { NamedTotals } from '@pumpfoil/core/api/progress';
import { useState } from 'react';
import { View } from 'react-native';
import { Loaded } from '../../ui/loaded';
import { Row } from '../../ui/row';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { type FilterKey, useTotalsBy } from './queries.ts';
import { t } from './strings.ts';

interface Props {
  by: FilterKey;
  chosen: NamedTotals | undefined;
  onChange(chosen: NamedTotals | undefined): void;
}

/** Narrows progress to one of the foils or spots that the rider has sessions with. */
export function FilterRow({ by, chosen, onChange }: Props) {
  const [open, setOpen] = useState(false);
  const choose = (option: NamedTotals | undefined) => {
    setOpen(false);
    onChange(option);
  };
  return (
    <>
      <Row title={t(by)} value={chosen?.name ?? t(`${by}All`)} onPress={() => setOpen(true)} />
      {open && (
        <Sheet visible title={t(by)} onClose={() => setOpen(false)}>
          <Options by={by} chosen={chosen} onChange={choose} />
        </Sheet>
      )}
    </>
  );
}

function Options({ by, chosen, onChange }: Props) {
  const query = useTotalsBy(by);
  return (
    <>
      <View role="radiogroup" aria-label={t(by)}>
        <Row title={t(`${by}All`)} selected={!chosen} onPress={() => onChange(undefined)} />
        {query.data?.map((option) => (
          <Row
            key={option.id}
            title={option.name}
            subtitle={t('sessions', { count: option.sessionCount })}
            selected={option.id === chosen?.id}
            onPress={() => onChange(option)}
          />
        ))}
      </View>
      <Loaded query={query}>{(options) => options.length === 0 && <Text color="muted">{t(`${by}None`)}</Text>}</Loaded>
    </>
  );
}
