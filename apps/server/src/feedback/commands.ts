import { awardBadge, listFeedback } from '@pumpfoil/core/api/feedback';
import { parseDecimal } from '@pumpfoil/core/decimal';
import type { Command } from 'commander';
import { type Flags, readSettings } from '../settings.ts';
import { callAsStaff } from '../staff/call-as-staff.ts';
import { printable, quoted } from '../staff/printable.ts';

export function addFeedbackCommands(staff: Command): void {
  staff.command('feedback').description("list riders' feedback, newest first").action(printFeedback);

  staff
    .command('badge')
    .description('award a supporter badge')
    .argument('<rider>', "the rider's id, as `staff feedback` shows it, or their handle")
    .argument('<level>', '1 to 3; 0 takes the badge away', parseDecimal)
    .action(setBadge);
}

async function printFeedback(flags: Flags): Promise<void> {
  const settings = readSettings(flags);
  let cursor: string | undefined;
  do {
    const { items, nextCursor } = await callAsStaff(settings, listFeedback, { query: { cursor } });
    if (!cursor && items.length === 0) console.log('No feedback yet.');
    for (const { createdAt, rider, text } of items) {
      console.log(`${createdAt}  rider ${rider.id}  badge ${rider.badgeLevel}  ${printable(rider.displayName)}`);
      console.log(`${quoted(text)}\n`);
    }
    cursor = nextCursor ?? undefined;
  } while (cursor);
}

async function setBadge(rider: string, level: number, flags: Flags): Promise<void> {
  const { displayName, badgeLevel } = await callAsStaff(readSettings(flags), awardBadge, { body: { rider, level } });
  console.log(`${printable(displayName)} now has badge level ${badgeLevel}.`);
}
