import type { Command } from 'commander';
import { DATA_OPTION } from '../cli/data-option.ts';
import { addFeedbackCommands } from '../feedback/commands.ts';
import { addModerationCommands } from '../moderation/commands.ts';

export function addStaffCommands(staff: Command): void {
  addFeedbackCommands(staff);
  addModerationCommands(staff);
  for (const command of staff.commands) command.option(...DATA_OPTION);
}
