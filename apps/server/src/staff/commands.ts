import type { Command } from 'commander';
import { DATA_OPTION } from '../cli/data-option.ts';

export function addStaffCommands(staff: Command): void {
  for (const command of staff.commands) command.option(...DATA_OPTION);
}
