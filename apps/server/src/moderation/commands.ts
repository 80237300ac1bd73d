import {
  banRider,
  CONTENT_KINDS,
  type ContentKind,
  dismissReport,
  listBans,
  listReports,
  type Report,
  removeContent,
  unbanRider,
} from '@pumpfoil/core/api/moderation';
import { Argument, type Command } from 'commander';
import { type Flags, readSettings } from '../settings.ts';
import { callAsStaff } from '../staff/call-as-staff.ts';
import { printable, quoted } from '../staff/printable.ts';

const RIDER = ['<rider>', "the rider's id, as `staff reports` or `staff bans` shows it"] as const;

export function addModerationCommands(staff: Command): void {
  staff.command('reports').description('list the open reports, newest first').action(printReports);

  staff
    .command('dismiss')
    .description('close a report and leave its content')
    .argument('<report>', "the report's id")
    .action(dismiss);

  staff
    .command('remove')
    .description('take content out of the community for good, and close its reports')
    .addArgument(new Argument('<kind>', 'what to remove').choices(CONTENT_KINDS))
    .argument('<id>', "the content's id")
    .action(remove);

  staff
    .command('ban')
    .description('close the community to a rider and hide what they posted')
    .argument(...RIDER)
    .action(ban);

  staff
    .command('unban')
    .description('lift a ban')
    .argument(...RIDER)
    .action(unban);

  staff.command('bans').description('list the banned riders').action(printBans);
}

function describe({ id, createdAt, reason, reporterId, content, authorId, authorName, text }: Report): string {
  const author = authorId ? `rider ${authorId}  ${printable(authorName ?? '')}` : 'a deleted account';
  return [
    `${createdAt}  report ${id}  ${reason}  from rider ${reporterId}`,
    `${content.kind} ${content.id}  by ${author}`,
    `${quoted(text)}\n`,
  ].join('\n');
}

async function printReports(flags: Flags): Promise<void> {
  const settings = readSettings(flags);
  let cursor: string | undefined;
  do {
    const { items, nextCursor } = await callAsStaff(settings, listReports, { query: { cursor } });
    if (!cursor && items.length === 0) console.log('No open reports.');
    for (const report of items) console.log(describe(report));
    cursor = nextCursor ?? undefined;
  } while (cursor);
}

async function dismiss(id: string, flags: Flags): Promise<void> {
  await callAsStaff(readSettings(flags), dismissReport, { params: { id } });
  console.log('The report is dismissed.');
}

async function remove(kind: ContentKind, id: string, flags: Flags): Promise<void> {
  await callAsStaff(readSettings(flags), removeContent, { params: { kind, id } });
  console.log(`The ${kind} is removed, and its reports are closed.`);
}

async function ban(id: string, flags: Flags): Promise<void> {
  const { displayName } = await callAsStaff(readSettings(flags), banRider, { params: { id } });
  console.log(`${printable(displayName)} is banned.`);
}

async function unban(id: string, flags: Flags): Promise<void> {
  const { displayName } = await callAsStaff(readSettings(flags), unbanRider, { params: { id } });
  console.log(`${printable(displayName)} is no longer banned.`);
}

async function printBans(flags: Flags): Promise<void> {
  const { items } = await callAsStaff(readSettings(flags), listBans);
  if (items.length === 0) console.log('Nobody is banned.');
  for (const { bannedAt, id, displayName } of items) console.log(`${bannedAt}  rider ${id}  ${printable(displayName)}`);
}
