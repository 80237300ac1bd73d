import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useState } from 'react';
import { errorText } from '../../i18n/errors.ts';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/row';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { useFormat } from '../auth/account';
import type { ImportLine, ImportReport } from './import-files.ts';
import { t } from './strings.ts';

const FIRST_ROWS = 5;
const MORE_ROWS = 100;

type OnOpen = (id: string) => void;

export function reportTitle({ lines }: ImportReport): string {
  const count = lines.filter((line) => line.kind === 'added').length;
  return count === 0 ? t('nothingImported') : t('imported', { count });
}

const noticeCount = (line: ImportLine) => (line.kind === 'refused' ? 0 : line.notices.length);

/** What needs the rider's attention comes first. */
export function Report({ report: { lines, end }, onOpen }: { report: ImportReport; onOpen: OnOpen }) {
  const sorted = [...lines].sort((a, b) => noticeCount(b) - noticeCount(a));
  return (
    <>
      {end === 'cancelled' && <Banner text={t('cancelled')} />}
      {end === 'storage_full' && <Banner tone="danger" text={errorText({ code: end })} />}
      {(['refused', 'added', 'known'] as const).map((kind) => (
        <Group key={kind} title={t(kind)} lines={sorted.filter((line) => line.kind === kind)} onOpen={onOpen} />
      ))}
    </>
  );
}

function Group({ title, lines, onOpen }: { title: string; lines: ImportLine[]; onOpen: OnOpen }) {
  const format = useFormat();
  const [rows, setRows] = useState(FIRST_ROWS);
  if (lines.length === 0) return null;
  return (
    <Section title={title} action={<Text variant="value">{format.number(lines.length)}</Text>}>
      {lines.slice(0, rows).map((line, index) => (
        <Line key={index} line={line} onOpen={onOpen} />
      ))}
      {lines.length > rows && (
        <Button variant="plain" label={t('showMore')} onPress={() => setRows(rows + MORE_ROWS)} />
      )}
    </Section>
  );
}

function Line({ line, onOpen }: { line: ImportLine; onOpen: OnOpen }) {
  const format = useFormat();
  const fileName = line.name.slice(line.name.lastIndexOf('/') + 1);
  if (line.kind === 'refused') {
    return (
      <Row leading={<Icon icon={CircleAlert} color="danger" />} title={fileName} subtitle={errorText(line.failure)} />
    );
  }
  const { id, startedAt, timeZone } = line.facts;
  return (
    <Row title={format.dateTime(startedAt, timeZone)} subtitle={fileName} onPress={() => onOpen(id)}>
      {line.notices.map((notice) => (
        <Text key={notice} variant="caption" color="warning">
          {t(notice)}
        </Text>
      ))}
    </Row>
  );
}
